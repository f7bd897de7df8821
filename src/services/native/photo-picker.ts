import ImagePicker, { type Options } from 'react-native-image-crop-picker';
import type { PhotoPickerService } from '../device/picker-services';

// Resizing and a quality below 1 force a new JPEG. Otherwise the library can return the original, with its GPS metadata.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  cropping: true,
  width: 480,
  height: 480,
  compressImageQuality: 0.8,
  forceJpg: true,
  includeBase64: true,
} satisfies Options;

export const photoPicker: PhotoPickerService = {
  async pickPhoto(source) {
    try {
      const image = await (source === 'camera'
        ? ImagePicker.openCamera(PICKER_OPTIONS)
        : ImagePicker.openPicker(PICKER_OPTIONS));
      // Removing the temporary files is best effort: the library rejects when there are none.
      await Promise.allSettled([ImagePicker.clean()]);
      return image.data ?? null;
    } catch (error) {
      if (
        typeof error === 'object' &&
        error !== null &&
        'code' in error &&
        error.code === 'E_PICKER_CANCELLED'
      ) {
        return null;
      }
      throw error;
    }
  },
};
