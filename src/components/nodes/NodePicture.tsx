import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageStyle, type ViewStyle } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useServices } from '../../hooks/useServices';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import { getTranslucentFill } from '../../theme/colorTokens';
import { ICON_SIZES, SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';

interface NodePictureProps {
  imagePath: string;
  style: ImageStyle & ViewStyle;
  usage: 'thumbnail' | 'banner' | 'viewer';
}

/** A node's picture, or a placeholder when its file is missing or cannot be decoded. */
export function NodePicture({ imagePath, style, usage }: NodePictureProps): ReactElement {
  const { documentFiles } = useServices();
  const colors = useColorTokens();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const source = useMemo(
    () => (documentFiles.hasFile(imagePath) ? { uri: documentFiles.getUri(imagePath) } : null),
    [documentFiles, imagePath],
  );

  if (source === null || failedPath === imagePath) {
    return (
      <View
        accessible
        role="img"
        aria-label={NODE_STRINGS.missingPicture}
        style={[
          style,
          styles.placeholder,
          { backgroundColor: getTranslucentFill(colors.secondaryLabel) },
        ]}
      >
        <ImageOff
          size={usage === 'thumbnail' ? ICON_SIZES.toolbar : 32}
          color={colors.secondaryLabel}
        />
        {usage !== 'thumbnail' && (
          <AppText variant="footnote">{NODE_STRINGS.missingPicture}</AppText>
        )}
      </View>
    );
  }
  return (
    <Image
      accessible
      aria-label={NODE_STRINGS.picture}
      source={source}
      style={style}
      resizeMode={usage === 'viewer' ? 'contain' : 'cover'}
      // Android decodes at the view's size with "resize", and keeps all pixels for zooming with "none".
      resizeMethod={usage === 'viewer' ? 'none' : 'resize'}
      onError={() => setFailedPath(imagePath)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING_SCALE.sm },
});
