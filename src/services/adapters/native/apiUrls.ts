import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { AppConfig } from '../../config';

type ApiUrls = Pick<AppConfig, 'primaryApiUrl' | 'backupApiUrl'>;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** On a phone, `localhost` is the phone. The host that serves the bundle also runs the API. */
function getDebugUrl(port: string | undefined): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  if (!port || !scriptURL.startsWith('http')) {
    throw new Error(`A debug build must load its bundle from "npm run dev", not from ${scriptURL}`);
  }
  return `http://${new URL(scriptURL).hostname}:${port}`;
}

function parseReleaseUrl(variableName: string, value = ''): string {
  const url = value.trim().replace(/\/+$/, '');
  if (!/^https:\/\/\S+$/i.test(url)) {
    throw new Error(`${variableName} must be an https:// URL in a release build; it is "${value}"`);
  }
  return url;
}

/** The bundler replaces each `process.env.EXPO_PUBLIC_*` expression with its value. */
export function getApiUrls(): ApiUrls {
  if (__DEV__) {
    return {
      primaryApiUrl: getDebugUrl(process.env.EXPO_PUBLIC_PRIMARY_API_PORT),
      backupApiUrl: getDebugUrl(process.env.EXPO_PUBLIC_BACKUP_API_PORT),
    };
  }
  return {
    primaryApiUrl: parseReleaseUrl(
      'EXPO_PUBLIC_PRIMARY_API_URL',
      process.env.EXPO_PUBLIC_PRIMARY_API_URL,
    ),
    backupApiUrl: parseReleaseUrl(
      'EXPO_PUBLIC_BACKUP_API_URL',
      process.env.EXPO_PUBLIC_BACKUP_API_URL,
    ),
  };
}
