import { revokeCurator } from '../curator/curators.repository.js';
import { parseEmailArgument } from './parse-arguments.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const email = parseEmailArgument(process.argv.slice(2), 'curator:revoke -- <email>');
  const hasAccount = await revokeCurator(database, email);
  if (!hasAccount) throw new Error(`No account has the address ${email}.`);
  console.log(`${email} is not a curator any more.`);
});
