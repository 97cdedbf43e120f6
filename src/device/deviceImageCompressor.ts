import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImageCompressor } from '../services/ImageCompressor';

function scaleEdge(edgePx: number, scale: number): number {
  return Math.max(1, Math.round(edgePx * scale));
}

export const deviceImageCompressor: ImageCompressor = {
  compressImage: async (sourceUri, { maxLongEdgePx, jpegQuality }) => {
    const context = ImageManipulator.manipulate(sourceUri);
    let sourceImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      // Decoding applies the EXIF orientation, so width and height are those of the upright image.
      sourceImage = await context.renderAsync();
      const { width, height } = sourceImage;
      const scale = maxLongEdgePx / Math.max(width, height);
      if (scale < 1) {
        context.resize({ width: scaleEdge(width, scale), height: scaleEdge(height, scale) });
        resizedImage = await context.renderAsync();
      }
      const outputImage = resizedImage ?? sourceImage;
      const { uri } = await outputImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: jpegQuality,
      });
      return uri;
    } finally {
      // A decoded photo occupies tens of megabytes of native memory until it is released.
      resizedImage?.release();
      sourceImage?.release();
      context.release();
    }
  },
};
