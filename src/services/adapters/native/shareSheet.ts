import { Directory, File, Paths } from 'expo-file-system';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../types';

/** On Android, the library's FileProvider exposes only the internal cache to the receiving app. */
const sharedDirectory = new Directory(Paths.cache, 'shared');

function getSharedFile(fileName: string): File {
  sharedDirectory.create({ idempotent: true });
  return new File(sharedDirectory, fileName);
}

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  shareText: (message) => openShareSheet({ message }),

  async shareImage(uri) {
    // view-shot writes to Android's external cache when that has more free space.
    const file = getSharedFile('understudy.png');
    await new File(uri).copy(file, { overwrite: true });
    await openShareSheet({ url: file.uri, type: 'image/png' });
  },

  async shareFile({ fileName, mimeType, content }) {
    const file = getSharedFile(fileName);
    file.write(content);
    await openShareSheet({ url: file.uri, type: mimeType });
  },

  removeSharedFiles() {
    if (sharedDirectory.exists) sharedDirectory.delete();
  },
};
