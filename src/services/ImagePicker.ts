export type ImagePickResult =
  | { readonly status: 'picked'; readonly uri: string }
  | { readonly status: 'cancelled' }
  | { readonly status: 'denied' };

export interface ImagePicker {
  pickFromGallery: () => Promise<ImagePickResult>;
  takePhoto: () => Promise<ImagePickResult>;
  /** The image that was picked while Android had destroyed the activity, if any. */
  getPendingImageUri: () => Promise<string | null>;
}
