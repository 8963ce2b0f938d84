import { File, Paths } from 'expo-file-system';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../types';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  shareText: (message) => openShareSheet({ message }),
  shareImage: (uri) => openShareSheet({ url: uri, type: 'image/png' }),

  async shareFile({ fileName, mimeType, content }) {
    // On Android, the library's FileProvider exposes the cache directory to the receiving app.
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await openShareSheet({ url: file.uri, type: mimeType });
  },
};
