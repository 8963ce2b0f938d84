import { cp } from 'node:fs/promises';
import path from 'node:path';
import { PREVIEW_PAGE_DIRECTORY, runExpoCommand } from '../expoCli';
import { PROJECT_DIRECTORY } from '../processes';

/** Builds the preview in production mode, with the URL layout that Metro serves in development. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  await runExpoCommand([
    'export:embed',
    '--platform=web',
    '--dev=false',
    '--entry-file=dev/index.ts',
    `--bundle-output=${path.join(outputDirectory, 'dev/index.bundle')}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await cp(path.join(PROJECT_DIRECTORY, PREVIEW_PAGE_DIRECTORY), outputDirectory, {
    recursive: true,
  });
}
