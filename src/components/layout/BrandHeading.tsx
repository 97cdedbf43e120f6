import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import markImage from '../../../assets/mark.png';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { CenteredHeading } from '../text/CenteredHeading';

interface BrandHeadingProps {
  title: string;
  message?: string;
}

export function BrandHeading({ title, message }: BrandHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Image source={markImage} fadeDuration={0} style={styles.mark} />
      <CenteredHeading title={title} titleVariant="display" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 6 },
  mark: { width: 72, height: 72, marginBottom: SPACING_SCALE.lg },
});
