import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '../../theme/textStyles';
import { AppText } from './AppText';

interface CenteredHeadingProps {
  title: string;
  titleVariant?: TextVariant;
  message?: string;
}

export function CenteredHeading({
  title,
  titleVariant = 'header',
  message,
}: CenteredHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant={titleVariant} style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="message" tone="secondaryLabel" style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { width: '100%', maxWidth: 400, gap: 6 },
  text: { textAlign: 'center' },
});
