import { parseArgs } from 'node:util';
import { formatImportSummary, importCatalog } from '../catalog-files/import/import-catalog.js';
import { parseDirectoryArgument } from './parse-arguments.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { update: { type: 'boolean', default: false } },
  });
  const directory = parseDirectoryArgument(positionals, 'catalog:import -- <directory> [--update]');
  const records = await importCatalog(database, { directory, isUpdateAllowed: values.update });
  console.log(formatImportSummary(records));
});
