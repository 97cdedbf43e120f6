import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import markImage from '../../../assets/mark.png';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';

interface BrandHeadingProps {
  title: string;
  message?: string;
}

export function BrandHeading({ title, message }: BrandHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Image source={markImage} fadeDuration={0} style={styles.mark} />
      <AppText role="heading" variant="display" style={styles.text}>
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
  heading: { alignItems: 'center', gap: 6 },
  mark: { width: 72, height: 72, marginBottom: SPACING_SCALE.lg },
  text: { textAlign: 'center' },
});
