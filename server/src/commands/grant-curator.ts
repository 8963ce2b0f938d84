import { grantCurator } from '../curator/curators.repository.js';
import { parseEmailArgument } from './parse-arguments.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const email = parseEmailArgument(process.argv.slice(2), 'curator:grant -- <email>');
  await grantCurator(database, email);
  console.log(`${email} is a curator. Sign in to the app with this address.`);
});
