import { migrateDatabase } from '../database/database.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  await migrateDatabase(database);
  console.log('The database schema is up to date.');
});
