import { existsSync } from 'node:fs';
import { buildServer } from '../../dev/backend/serverCommands';
import { buildPreview } from '../../dev/preview/buildPreview';
import { PREVIEW_DIRECTORY } from './outputDirectories';

/** With `E2E_REUSE_BUILD=1`, a run uses the preview and the server that the previous run built. */
export default async function buildTestTargets(): Promise<void> {
  if (process.env.E2E_REUSE_BUILD === '1' && existsSync(PREVIEW_DIRECTORY)) return;
  await Promise.all([buildServer(), buildPreview(PREVIEW_DIRECTORY)]);
}
