import type { ImagePicker } from '../../src/services/adapters/types';

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const file = await selectFile();
    if (!file) return null;
    return { uri: URL.createObjectURL(file), fileName: file.name, mimeType: file.type };
  },

  async createFormData(fieldName, image) {
    const response = await fetch(image.uri);
    const formData = new FormData();
    formData.append(fieldName, await response.blob(), image.fileName);
    return formData;
  },
};
