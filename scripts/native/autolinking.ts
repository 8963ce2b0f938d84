import { existsSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { PROJECT_DIRECTORY, runCommand } from '../../dev/processes';
import packageManifest from '../../package.json';
import { PLATFORMS, type Platform } from './platforms';

const reactNativeConfigSchema = v.object({ dependencies: v.record(v.string(), v.unknown()) });
const expoModulesSchema = v.object({ modules: v.array(v.object({ packageName: v.string() })) });
const verificationSchema = v.object({ duplicates: v.array(v.object({ name: v.string() })) });

async function runAutolinking(command: string, platform: Platform): Promise<unknown> {
  const commandArguments = ['expo-modules-autolinking', command, '--json', '--platform', platform];
  return JSON.parse(await runCommand('npx', commandArguments));
}

export function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

export async function listLinkedPackages(platform: Platform): Promise<string[]> {
  const { dependencies } = v.parse(
    reactNativeConfigSchema,
    await runAutolinking('react-native-config', platform),
  );
  const { modules } = v.parse(expoModulesSchema, await runAutolinking('resolve', platform));
  return [...Object.keys(dependencies), ...modules.map((module) => module.packageName)];
}

/** Each dependency that has native code must be linked on both platforms, in one version. */
export async function checkAutolinking(): Promise<string[]> {
  const nativePackages = Object.keys(packageManifest.dependencies).filter((name) =>
    PLATFORMS.some((platform) => existsSync(path.join(getPackageDirectory(name), platform))),
  );

  const problems: string[] = [];
  for (const platform of PLATFORMS) {
    const linkedPackages = await listLinkedPackages(platform);
    const unlinkedPackages = nativePackages.filter((name) => !linkedPackages.includes(name));
    const { duplicates } = v.parse(verificationSchema, await runAutolinking('verify', platform));
    problems.push(
      ...unlinkedPackages.map((name) => `${name} is not linked on ${platform}.`),
      ...duplicates.map(({ name }) => `${name} is installed more than once for ${platform}.`),
    );
  }
  return problems;
}
