import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import * as v from 'valibot';
import type { PhotoLibrary } from '../types';

/** Later versions save through MediaStore, and from API 33 they always refuse the permission. */
const LAST_API_LEVEL_WITH_WRITE_PERMISSION = 28;

const iosAccessErrorSchema = v.object({
  code: v.picklist(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED']),
});

/**
 * After a successful save, camera-roll reads the asset back, which add-only access forbids. That
 * rejection has no NSError, so it has React Native's domain; a failed save has the domain of Photos.
 */
const iosReadBackErrorSchema = v.object({
  code: v.literal('E_UNABLE_TO_SAVE'),
  domain: v.literal('RCTErrorDomain'),
});

/** On iOS, camera-roll itself requests add-only access. */
async function requestWriteAccess(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version > LAST_API_LEVEL_WITH_WRITE_PERMISSION) {
    return true;
  }
  const status = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
  return status === 'granted';
}

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (!(await requestWriteAccess())) return 'denied';
    try {
      await CameraRoll.saveAsset(uri, { type: 'photo' });
    } catch (error) {
      if (v.is(iosAccessErrorSchema, error)) return 'denied';
      if (!v.is(iosReadBackErrorSchema, error)) throw error;
    }
    return 'saved';
  },
};
