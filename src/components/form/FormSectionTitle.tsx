import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';

interface FormSectionTitleProps {
  title: string;
  details?: string;
}

export function FormSectionTitle({ title, details }: FormSectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="footnote" tone="secondaryLabel">
        {title}
      </AppText>
      {details !== undefined && (
        <AppText variant="footnote" tone="secondaryLabel">
          {details}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING_SCALE.lg,
    paddingBottom: 6,
  },
});
