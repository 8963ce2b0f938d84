import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { PROJECT_DIRECTORY } from '../../dev/processes';
import { getPackageDirectory, listLinkedPackages } from './autolinking';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.WRITE_EXTERNAL_STORAGE (up to API 28)',
].join(', ');

/** In merge order: the app's manifest overrides those of the libraries. */
async function listManifestPaths(): Promise<string[]> {
  const libraryManifestPaths = (await listLinkedPackages('android')).flatMap((packageName) =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((fileName) =>
      path.join(getPackageDirectory(packageName), 'android/src/main', fileName),
    ),
  );
  return [
    ...libraryManifestPaths.filter((manifestPath) => existsSync(manifestPath)),
    path.join(PROJECT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
  ];
}

export async function checkPermissions(): Promise<string[]> {
  const permissions = new Map<string, string>();
  for (const manifestPath of await listManifestPaths()) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const element of manifest['uses-permission'] ?? []) {
      const name = element.$['android:name'];
      const attributes: Partial<Record<string, string>> = element.$;
      const maxApiLevel = attributes['android:maxSdkVersion'];
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.set(name, maxApiLevel ? `${name} (up to API ${maxApiLevel})` : name);
    }
  }

  const actualPermissions = [...permissions.values()].sort().join(', ');
  if (actualPermissions === EXPECTED_PERMISSIONS) return [];
  return [`The Android permissions are ${actualPermissions}; expected ${EXPECTED_PERMISSIONS}.`];
}
