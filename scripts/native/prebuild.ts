import { cp, readdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { runExpoCommand } from '../../dev/expoCli';
import { PROJECT_DIRECTORY, runCommand } from '../../dev/processes';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { PLATFORMS } from './platforms';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** `pod install` writes these, and a team may commit them. */
const COCOAPODS_OUTPUT_PATTERN = /Podfile\.lock$|\.xcworkspace\//;

export async function generateNativeProjects(projectDirectory: string): Promise<void> {
  await runExpoCommand(['prebuild', projectDirectory, '--clean', '--no-install'], {
    EXPO_NO_GIT_STATUS: '1',
    // A globally installed sharp would resize the icons to different bytes.
    EXPO_IMAGE_UTILS_NO_SHARP: '1',
  });
}

async function listGeneratedFiles(projectDirectory: string): Promise<string[]> {
  const entries = await Promise.all(
    PLATFORMS.map((platform) =>
      readdir(path.join(projectDirectory, platform), { recursive: true, withFileTypes: true }),
    ),
  );
  return entries
    .flat()
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(projectDirectory, path.join(entry.parentPath, entry.name)));
}

async function readComparableContent(directory: string, file: string): Promise<string | null> {
  const content = await readFile(path.join(directory, file), 'latin1').catch(() => null);
  // The object ids in an Xcode project are random.
  return content && file.endsWith('.pbxproj') ? content.replace(/\b[0-9A-F]{24}\b/g, '') : content;
}

/** Compares the committed native projects with those that app.json generates. */
export function checkGeneratedProjects(): Promise<string[]> {
  return withTemporaryDirectory(async (directory) => {
    for (const input of PREBUILD_INPUTS) {
      await cp(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), {
        recursive: true,
      });
    }
    await symlink(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(directory, 'node_modules'),
    );
    await generateNativeProjects(directory);

    const trackedFiles = (await runCommand('git', ['ls-files', ...PLATFORMS])).trim().split('\n');
    const problems: string[] = [];
    for (const file of new Set([...trackedFiles, ...(await listGeneratedFiles(directory))])) {
      if (COCOAPODS_OUTPUT_PATTERN.test(file)) continue;
      const expectedContent = await readComparableContent(directory, file);
      if (expectedContent !== (await readComparableContent(PROJECT_DIRECTORY, file))) {
        problems.push(`${file} does not match app.json. Run "npm run native:generate".`);
      }
    }
    return problems;
  });
}
