import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePicker, ImagePickResult } from '../services/ImagePicker';
import { hasErrorCode } from './hasErrorCode';

// Full quality, so that ImageCompressor is the only lossy step.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function toPickResult(result: ImagePickerResult): ImagePickResult {
  const asset = result.assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
}

export const deviceImagePicker: ImagePicker = {
  // The system photo picker needs no permission.
  pickFromGallery: async () => toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS)),
  takePhoto: async () => {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    try {
      return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // Up to Android 9, launchCameraAsync also requests the storage permission.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
      throw error;
    }
  },
  getPendingImageUri: async () => {
    const result = await getPendingResultAsync();
    if (!result) return null;
    if ('code' in result) {
      throw new Error(`getPendingResultAsync failed with code ${result.code}: ${result.message}`);
    }
    return result.assets?.[0]?.uri ?? null;
  },
};
