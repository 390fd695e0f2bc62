import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { CACHE_DIRECTORY, REPOSITORY_ROOT } from './paths';
import { LOOPBACK_ADDRESS } from './ports';
import { startProcess, type ProcessService } from './processes';
import { SetupError } from './SetupError';

export const SERVER_BINARY = path.join(CACHE_DIRECTORY, 'bin/jaeda');

const runFile = promisify(execFile);

export async function requireGo(): Promise<void> {
  try {
    await runFile('go', ['version']);
  } catch {
    throw new SetupError('Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl.');
  }
}

export async function buildServer(signal?: AbortSignal): Promise<void> {
  const cwd = path.join(REPOSITORY_ROOT, 'server');
  await runFile('go', ['build', '-buildvcs=false', '-o', SERVER_BINARY, './cmd/jaeda'], {
    cwd,
    signal,
  });
}

/** Runs a `jaeda` subcommand, such as `migrate`, to completion. */
export async function runServerCommand(databaseUrl: string, ...args: string[]): Promise<void> {
  await runFile(SERVER_BINARY, args, { env: { ...process.env, DATABASE_URL: databaseUrl } });
}

interface ServerOptions {
  databaseUrl: string;
  port: number;
  smtpPort: number;
  previewUrl: string;
  secretKey: string;
  uploadDirectory: string;
  signal?: AbortSignal;
}

export function startServer(options: ServerOptions): Promise<ProcessService> {
  const { databaseUrl, port, smtpPort, previewUrl, secretKey, uploadDirectory, signal } = options;
  return startProcess({
    name: 'The Go server',
    command: SERVER_BINARY,
    args: ['serve'],
    readinessUrl: `http://${LOOPBACK_ADDRESS}:${port}/readyz`,
    signal,
    env: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      HTTP_ADDRESS: `${LOOPBACK_ADDRESS}:${port}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      // WebAuthn accepts localhost as a relying party, but no IP address.
      PUBLIC_URL: `http://localhost:${port}`,
      PASSKEY_ORIGINS: previewUrl,
      SECRET_KEY: secretKey,
      SMTP_HOST: LOOPBACK_ADDRESS,
      SMTP_PORT: String(smtpPort),
      SMTP_FROM: 'Jaeda <no-reply@jaeda.test>',
      SMTP_TLS: 'none',
      SMTP_USERNAME: '',
      SMTP_PASSWORD: '',
      UPLOAD_DIRECTORY: uploadDirectory,
    },
  });
}
