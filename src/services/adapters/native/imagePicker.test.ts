import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const image = { uri: 'file:///cache/poster.png', fileName: 'poster.png', mimeType: 'image/png' };

beforeEach(() => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: image.uri, fileName: image.fileName, type: image.mimeType }],
  });
});

it('returns the picked image', async () => {
  await expect(imagePicker.pickImage()).resolves.toEqual(image);
});

it('requests a resized and re-encoded image, so that HEIC becomes JPEG', async () => {
  await imagePicker.pickImage();

  const [options] = launchImageLibrary.mock.lastCall;
  expect(options).toMatchObject({
    maxWidth: 1800,
    maxHeight: 1800,
    assetRepresentationMode: 'compatible',
  });
  expect(options.quality).toBeLessThan(1);
});

it('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await expect(imagePicker.pickImage()).resolves.toBeNull();
});

it('rejects when the response holds an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(imagePicker.pickImage()).rejects.toThrow('others');
});

it("appends the image in React Native's file format", async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();

  await imagePicker.createFormData('poster', image);

  expect(append).toHaveBeenCalledWith('poster', {
    uri: image.uri,
    name: 'poster.png',
    type: 'image/png',
  });
});
