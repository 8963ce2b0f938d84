import { parseArgs } from 'node:util';
import { exportCatalog } from '../catalog-files/export/export-catalog.js';
import { parseDirectoryArgument } from './parse-arguments.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const outputDirectory = parseDirectoryArgument(positionals, 'catalog:export -- <directory>');
  const titleCount = await exportCatalog(database, outputDirectory);
  console.log(`Exported the catalog to ${outputDirectory}. Titles: ${titleCount}.`);
});
