import type { PhotoLibrary, ShareSheet } from '../../src/services/adapters/types';
import { getPreviewOption } from './previewOptions';

const IMAGE_FILE_NAME = 'understudy.png';
const NOTIFICATION_DURATION_MS = 4000;

function downloadFile(url: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

function showNotification(text: string): void {
  const notification = document.createElement('output');
  notification.textContent = text;
  notification.style.cssText = `
    position: fixed; inset: auto 12px 12px; z-index: 10000; padding: 12px 16px;
    border-radius: 12px; background: #333; color: #fff; font: 14px/20px system-ui;
    white-space: pre-line; overflow-wrap: anywhere; pointer-events: none`;
  document.body.append(notification);
  setTimeout(() => notification.remove(), NOTIFICATION_DURATION_MS);
}

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showNotification(`Copied to the clipboard:\n${message}`);
  },
  shareImage: (uri) => downloadFile(uri, IMAGE_FILE_NAME),
  shareFile: ({ fileName, mimeType, content }) =>
    downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), fileName),
  // A download leaves no copy in the app.
  removeSharedFiles: () => undefined,
};

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (getPreviewOption('photoAccess') === 'denied') return 'denied';
    await downloadFile(uri, IMAGE_FILE_NAME);
    return 'saved';
  },
};
