import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/processes';

/** Concurrent runs need different values of `E2E_OUTPUT_DIRECTORY`. */
const OUTPUT_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.E2E_OUTPUT_DIRECTORY ?? 'build/e2e',
);

export const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');
export const RESULTS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'results');
export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
