import { runCommand } from './commands/run-command.js';
import { createApp } from './create-app.js';
import { createLogger } from './logging/logger.js';
import { parseSettings } from './settings/settings.js';

await runCommand(async () => {
  const settings = parseSettings(process.env);
  const app = await createApp(settings, createLogger(settings.LOG_LEVEL));
  // On SIGTERM or SIGINT, requests in progress finish before the database pool closes.
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(settings.PORT, settings.HOST);
});
