import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { REPOSITORY_ROOT } from './services/paths';
import { findFreePort } from './services/ports';

/** Runs `npm run dev` with free ports and a DATABASE_URL at which nothing listens. */
async function runStartScript(overrides: Record<string, string>) {
  const [previewPort, apiPort, metroPort, smtpPort, databasePort] = await Promise.all(
    Array.from({ length: 5 }, async () => String(await findFreePort())),
  );
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      PREVIEW_PORT: previewPort,
      API_PORT: apiPort,
      METRO_PORT: metroPort,
      SMTP_PORT: smtpPort,
      DATABASE_URL: `postgresql://127.0.0.1:${databasePort}/jaeda`,
      ...overrides,
    },
  });
  return { status, errorLines: stderr.trimEnd().split('\n') };
}

test('stops with one line when PostgreSQL is not running', async () => {
  expect(await runStartScript({})).toEqual({
    status: 1,
    errorLines: [expect.stringMatching(/^Cannot connect to PostgreSQL .* Start it/)],
  });
});

test('stops with one line when DATABASE_URL is malformed', async () => {
  expect(await runStartScript({ DATABASE_URL: 'localhost' })).toEqual({
    status: 1,
    errorLines: ['DATABASE_URL must have the form postgresql://USER@HOST:PORT/DATABASE.'],
  });
});

test('stops with one line when Go is missing', async () => {
  expect(await runStartScript({ PATH: '/nonexistent' })).toEqual({
    status: 1,
    errorLines: ['Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl.'],
  });
});

test('stops with one line when a port is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  const result = await runStartScript({ API_PORT: String(port) });
  server.close();

  expect(result).toEqual({
    status: 1,
    errorLines: [`Port ${port} is in use. Free it, or set API_PORT to another port.`],
  });
});
