import { launchImageLibrary, type ImageLibraryOptions } from 'react-native-image-picker';
import type { ImagePicker } from '../types';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: 1800,
  maxHeight: 1800,
  // At quality 1, an HEIC image that needs no resizing is returned unchanged under a .jpg name.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

export const imagePicker: ImagePicker = {
  async pickImage() {
    // The promise never rejects: a failure is reported in the response.
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) return null;

    const { uri, fileName = 'image.jpg', type: mimeType = 'image/jpeg' } = assets?.[0] ?? {};
    if (!uri)
      throw new Error(`The image picker failed: ${errorMessage ?? errorCode ?? 'no asset'}`);
    return { uri, fileName, mimeType };
  },

  createFormData(fieldName, image) {
    const formData = new FormData();
    formData.append(fieldName, { uri: image.uri, name: image.fileName, type: image.mimeType });
    return Promise.resolve(formData);
  },
};
