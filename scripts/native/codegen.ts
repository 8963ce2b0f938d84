import path from 'node:path';
import { PROJECT_DIRECTORY, runCommand } from '../../dev/processes';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { getPackageDirectory } from './autolinking';

const CODEGEN_SCRIPT_PATH = path.join(
  getPackageDirectory('react-native'),
  'scripts/generate-codegen-artifacts.js',
);

/** Rejects if React Native cannot generate the native interfaces that the libraries declare. */
export async function runCodegen(): Promise<void> {
  await withTemporaryDirectory((outputDirectory) =>
    runCommand(process.execPath, [
      CODEGEN_SCRIPT_PATH,
      `--path=${PROJECT_DIRECTORY}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ]),
  );
}
