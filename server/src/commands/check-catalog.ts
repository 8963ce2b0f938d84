import { fileURLToPath } from 'node:url';
import { checkCatalog } from '../catalog-files/check/check-catalog.js';
import { readCatalog } from '../catalog-files/read-catalog.js';
import { parseDirectoryArgument } from './parse-arguments.js';
import { runCommand } from './run-command.js';

const STARTER_CATALOG_DIRECTORY = fileURLToPath(new URL('../../catalog', import.meta.url));

await runCommand(async () => {
  const positionals = process.argv.slice(2);
  const directory =
    positionals.length === 0
      ? STARTER_CATALOG_DIRECTORY
      : parseDirectoryArgument(positionals, 'catalog:check [-- <directory>]');
  const { isValid, report } = checkCatalog(await readCatalog(directory));
  console.log(report);
  if (!isValid) process.exitCode = 1;
});
