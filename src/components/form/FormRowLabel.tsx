import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';

interface FormRowLabelProps {
  label: string;
  details?: string;
}

export function FormRowLabel({ label, details }: FormRowLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <AppText>{label}</AppText>
      {details !== undefined && (
        <AppText variant="footnote" tone="secondaryLabel">
          {details}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingVertical: SPACING_SCALE.sm },
});
