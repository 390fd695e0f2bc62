import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/services/database';
import { runServerCommand, startServer } from '../../dev/services/goServer';
import { Inbox } from '../../dev/services/Inbox';
import { findFreePort, LOOPBACK_ADDRESS } from '../../dev/services/ports';
import { startBuiltPreview } from '../../dev/services/previewServer';
import type { ServiceGroup } from '../../dev/services/ServiceGroup';
import { startSmtpServer } from '../../dev/services/smtpServer';

export interface Stack {
  apiUrl: string;
  previewUrl: string;
  databaseUrl: string;
  inbox: Inbox;
}

/** Starts the built server and preview on free ports, with a temporary database. */
export async function startStack(services: ServiceGroup): Promise<Stack> {
  const databaseName = `jaeda_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  services.add({ stop: () => dropDatabase(databaseUrl) });
  await runServerCommand(databaseUrl, 'migrate');

  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'jaeda-e2e-'));
  services.add({ stop: () => rm(uploadDirectory, { recursive: true }) });

  const [port, smtpPort, previewPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const secretKey = randomBytes(32).toString('hex');
  const inbox = new Inbox();

  services.add(await startSmtpServer(inbox, smtpPort));
  services.add(
    await startServer({ databaseUrl, port, smtpPort, previewUrl, secretKey, uploadDirectory }),
  );
  services.add(await startBuiltPreview({ port: previewPort, apiUrl }));
  return { apiUrl, previewUrl, databaseUrl, inbox };
}
