import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { photoLibrary } from './photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const IMAGE_URI = 'file:///cache/image.png';

afterEach(() => {
  jest.restoreAllMocks();
  CameraRoll.saveAsset.mockReset();
});

describe('on Android', () => {
  function simulateDevice({ apiLevel, permissionStatus }) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permissionStatus);
  }

  it.each([29, 33])('saves without a permission request on API %i', async (apiLevel) => {
    simulateDevice({ apiLevel, permissionStatus: 'never_ask_again' });

    await expect(photoLibrary.saveImage(IMAGE_URI)).resolves.toBe('saved');
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('saves on API 28 after the user grants the permission', async () => {
    simulateDevice({ apiLevel: 28, permissionStatus: 'granted' });

    await expect(photoLibrary.saveImage(IMAGE_URI)).resolves.toBe('saved');
    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(IMAGE_URI, { type: 'photo' });
  });

  it('saves nothing on API 28 when the user denies the permission', async () => {
    simulateDevice({ apiLevel: 28, permissionStatus: 'denied' });

    await expect(photoLibrary.saveImage(IMAGE_URI)).resolves.toBe('denied');
    expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  function rejectSave(code, domain = 'RCTErrorDomain') {
    CameraRoll.saveAsset.mockRejectedValue(Object.assign(new Error(code), { code, domain }));
  }

  it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
    'reports %s as denied',
    async (code) => {
      rejectSave(code);

      await expect(photoLibrary.saveImage(IMAGE_URI)).resolves.toBe('denied');
    },
  );

  it('reports success when add-only access prevents reading the saved image back', async () => {
    rejectSave('E_UNABLE_TO_SAVE');

    await expect(photoLibrary.saveImage(IMAGE_URI)).resolves.toBe('saved');
  });

  it('rejects when the photo library reports an error', async () => {
    rejectSave('E_UNABLE_TO_SAVE', 'PHPhotosErrorDomain');

    await expect(photoLibrary.saveImage(IMAGE_URI)).rejects.toThrow('E_UNABLE_TO_SAVE');
  });
});
