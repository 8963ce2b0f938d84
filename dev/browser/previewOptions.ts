import appManifest from '../../app.json';
import type { AppConfig } from '../../src/services/config';

/** The query parameters of the preview page. */
export interface PreviewOptions {
  /** The `understudy://` URL that launches the app. */
  link?: string;
  /** Top and bottom safe-area insets in points, such as `47,34`. */
  insets?: string;
  photoAccess?: 'denied';
  primaryApiUrl?: string;
  backupApiUrl?: string;
}

export function getPreviewOption(name: keyof PreviewOptions): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

function getLocalUrl(port: string | undefined): string {
  return `http://${window.location.hostname}:${port ?? ''}`;
}

export function getPreviewConfig(): AppConfig {
  return {
    primaryApiUrl:
      getPreviewOption('primaryApiUrl') ?? getLocalUrl(process.env.EXPO_PUBLIC_PRIMARY_API_PORT),
    backupApiUrl:
      getPreviewOption('backupApiUrl') ?? getLocalUrl(process.env.EXPO_PUBLIC_BACKUP_API_PORT),
    appVersion: appManifest.expo.version,
  };
}
