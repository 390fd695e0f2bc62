import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from './paths';

const KEY_FILE = path.join(CACHE_DIRECTORY, 'development-secret-key');

/** Returns this checkout's random SECRET_KEY, which keeps sign-ins valid across restarts. */
export function loadSecretKey(): string {
  if (!existsSync(KEY_FILE)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(KEY_FILE, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(KEY_FILE, 'utf8');
}
