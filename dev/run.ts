import { once } from 'node:events';
import { ensureDevelopmentDatabase } from './backend/database';
import { addDemoData, TEST_CURATOR_EMAIL } from './backend/demoData';
import { buildServer, grantCurator, migrateDatabase } from './backend/serverCommands';
import { startServerInstance } from './backend/serverInstance';
import { startSmtpCatcher } from './backend/smtpCatcher';
import { startMetro } from './expoCli';
import { findFreePort } from './ports';
import { runMain, stopProcess, waitUntilReady } from './processes';

/** A phone on the same network connects to this machine's LAN address. */
const ALL_INTERFACES = '0.0.0.0';

const runningServices: { stop: () => Promise<void> }[] = [];

async function getPort(variableName: string, defaultPort: number): Promise<number> {
  const port = process.env[variableName]?.trim() || defaultPort;
  try {
    return await findFreePort(Number(port), ALL_INTERFACES);
  } catch {
    throw new Error(`Port ${port} is not available. Set ${variableName} to a free port.`);
  }
}

async function prepareDatabase(): Promise<string> {
  const databaseUrl = await ensureDevelopmentDatabase();
  console.log('Building the server and importing the starter catalog…');
  await buildServer();
  await migrateDatabase(databaseUrl);
  await addDemoData(databaseUrl);
  await grantCurator(databaseUrl, TEST_CURATOR_EMAIL);
  return databaseUrl;
}

/** Resolves on a termination signal. Rejects if a service cannot start or Metro fails. */
async function runServices(): Promise<void> {
  const primaryPort = await getPort('PRIMARY_API_PORT', 3000);
  const backupPort = await getPort('BACKUP_API_PORT', 3001);
  const metroPort = await getPort('METRO_PORT', 8081);
  const previewUrl = `http://localhost:${metroPort}`;
  const databaseUrl = await prepareDatabase();

  const termination = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);

  const smtpCatcher = await startSmtpCatcher((email, code) => {
    console.log(`Sign-in code for ${email}: ${code}`);
  });
  runningServices.push(smtpCatcher);

  for (const port of [primaryPort, backupPort]) {
    const instance = await startServerInstance({
      databaseUrl,
      smtpUrl: smtpCatcher.url,
      host: ALL_INTERFACES,
      port,
      settings: { CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${metroPort}` },
    });
    runningServices.push(instance);
  }

  const metro = startMetro(metroPort, {
    EXPO_PUBLIC_PRIMARY_API_PORT: String(primaryPort),
    EXPO_PUBLIC_BACKUP_API_PORT: String(backupPort),
  });
  runningServices.push({ stop: () => stopProcess(metro) });
  await waitUntilReady(metro, `${previewUrl}/status`);

  console.log(`
  Browser preview   ${previewUrl}
  Metro for phones  ${previewUrl}
  Primary API       http://localhost:${primaryPort}
  Backup API        http://localhost:${backupPort}
  Test curator      ${TEST_CURATOR_EMAIL} (sign in by e-mail; each code is printed here)

  Press Ctrl-C to stop.
`);

  await Promise.race([termination, once(metro, 'exit')]);
  if (metro.exitCode) throw new Error(`Metro exited with code ${metro.exitCode}.`);
}

runMain(async () => {
  try {
    await runServices();
  } finally {
    await Promise.all(runningServices.map((service) => service.stop()));
  }
});
