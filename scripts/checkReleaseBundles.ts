import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { runExpoCommand } from '../dev/expoCli';
import { runCommand, runMain } from '../dev/processes';
import { PLATFORMS, type Platform } from './native/platforms';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const MAX_BYTECODE_BYTES = 4_500_000;

/** Source paths in the map are relative to the project directory, with a leading slash. */
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server)\/|node_modules\/react-native-web\//;
const ENTRY_SOURCE = '/index.ts';

const HERMES_COMPILER_PATH = require.resolve(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

/** Runs the bundler and the Hermes compiler with the options of a native release build. */
async function buildReleaseBundle(platform: Platform, outputDirectory: string) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  await runExpoCommand([
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.ts',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const compilerFlags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  await runCommand(HERMES_COMPILER_PATH, [...compilerFlags, '-out', bytecodePath, bundlePath]);

  const { sources } = v.parse(sourceMapSchema, JSON.parse(await readFile(sourceMapPath, 'utf8')));
  return { sources, byteCount: (await stat(bytecodePath)).size };
}

async function checkReleaseBundle(platform: Platform): Promise<void> {
  const { sources, byteCount } = await withTemporaryDirectory((outputDirectory) =>
    buildReleaseBundle(platform, outputDirectory),
  );
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode from ${sources.length} modules`);

  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map has no ${ENTRY_SOURCE}, so its path format has changed.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenSources.join('\n')}`);
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode exceeds the limit of ${MAX_BYTECODE_BYTES} bytes.`);
  }
}

runMain(async () => {
  for (const platform of PLATFORMS) await checkReleaseBundle(platform);
});
