export interface CompressionOptions {
  readonly maxLongEdgePx: number;
  readonly jpegQuality: number;
}

export interface ImageCompressor {
  /** Returns the URI of a temporary JPEG file. A smaller image is not enlarged. */
  compressImage: (sourceUri: string, options: CompressionOptions) => Promise<string>;
}
