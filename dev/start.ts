import path from 'node:path';
import { checkDatabaseEmpty, seedDatabase } from './seed/seedDatabase';
import { announceServices } from './services/announce';
import { createControlApi } from './services/controlApi';
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from './services/database';
import { buildServer, requireGo, runServerCommand, startServer } from './services/goServer';
import { Inbox } from './services/Inbox';
import { startMetro } from './services/metro';
import { CACHE_DIRECTORY } from './services/paths';
import { LOOPBACK_ADDRESS, requireFreePort } from './services/ports';
import { startPreview } from './services/previewServer';
import { runUntilStopped } from './services/runUntilStopped';
import { loadSecretKey } from './services/secretKey';
import { startSmtpServer } from './services/smtpServer';

void runUntilStopped(async (services, signal) => {
  await requireGo();
  const previewPort = await requireFreePort('PREVIEW_PORT');
  const apiPort = await requireFreePort('API_PORT');
  const metroPort = await requireFreePort('METRO_PORT');
  const smtpPort = await requireFreePort('SMTP_PORT');
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  console.log('Building the server…');
  await buildServer(signal);
  await runServerCommand(databaseUrl, 'migrate');

  const previewUrl = `http://localhost:${previewPort}`;
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${apiPort}`;
  const inbox = new Inbox();
  services.add(await startSmtpServer(inbox, smtpPort));
  const server = services.add(
    await startServer({
      databaseUrl,
      port: apiPort,
      smtpPort,
      previewUrl,
      secretKey: loadSecretKey(),
      uploadDirectory: path.join(CACHE_DIRECTORY, 'uploads'),
      signal,
    }),
  );

  if (await checkDatabaseEmpty(databaseUrl)) {
    console.log('Seeding the database…');
    await seedDatabase({ apiUrl, inbox }, databaseUrl);
  }

  const controlApi = createControlApi({ apiUrl, inbox });
  services.add(await startPreview({ port: previewPort, apiUrl, controlApi }));
  const metro = services.add(await startMetro(metroPort, signal));

  announceServices(
    {
      Preview: previewUrl,
      API: apiUrl,
      Metro: `http://${LOOPBACK_ADDRESS}:${metroPort}`,
      'SMTP inbox': `smtp://${LOOPBACK_ADDRESS}:${smtpPort}`,
      Database: getDatabaseName(databaseUrl),
    },
    inbox,
  );
  return [server, metro];
});
