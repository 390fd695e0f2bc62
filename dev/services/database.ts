import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { SetupError } from './SetupError';

const CONNECT_TIMEOUT_MS = 5_000;
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const TABLES_FILLED_BY_MIGRATIONS = ['goose_db_version', 'station_catalog'];

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const INVALID_CATALOG_NAME = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns DATABASE_URL, or the local server's `jaeda_development` as the current user. */
export function getDatabaseUrl(): string {
  const configuredUrl = process.env.DATABASE_URL;
  if (!configuredUrl) {
    const host = SOCKET_DIRECTORIES.find(directory => existsSync(`${directory}/.s.PGSQL.5432`));
    const parameters = new URLSearchParams({
      host: host ?? '127.0.0.1',
      user: userInfo().username,
    });
    return `postgresql:///jaeda_development?${parameters}`;
  }
  const isValid =
    /^postgres(ql)?:\/\/[^/]*\/[^?]/.test(configuredUrl) && URL.canParse(configuredUrl);
  if (!isValid) {
    throw new SetupError('DATABASE_URL must have the form postgresql://USER@HOST:PORT/DATABASE.');
  }
  return configuredUrl;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function describeFailure(error: NodeJS.ErrnoException): string {
  const reason = error.message || error.code;
  switch (error.code) {
    case INVALID_AUTHORIZATION:
      return `PostgreSQL refused the user (${reason}). Create the role with "sudo -u postgres createuser --superuser $USER", or set DATABASE_URL.`;
    case INVALID_PASSWORD:
      return `PostgreSQL refused the password (${reason}). Correct DATABASE_URL.`;
    case INSUFFICIENT_PRIVILEGE:
      return `PostgreSQL refused the request (${reason}). Grant the role CREATEDB, or set DATABASE_URL to an existing database.`;
    default:
      return `Cannot connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL to a running server.`;
  }
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === INVALID_CATALOG_NAME) {
      return false;
    }
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (!(await checkDatabaseExists(databaseUrl))) {
      const name = escapeIdentifier(getDatabaseName(databaseUrl));
      await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${name}`);
    }
  } catch (error) {
    throw new SetupError(describeFailure(error as NodeJS.ErrnoException));
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), `DROP DATABASE ${name} (FORCE)`);
}

/** Returns the database to its state after the migrations. */
export async function truncateTables(databaseUrl: string): Promise<void> {
  const tables = await runQuery<{ tablename: string }>(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [TABLES_FILLED_BY_MIGRATIONS],
  );
  const names = tables.map(table => escapeIdentifier(table.tablename));
  // TRUNCATE does not fire the trigger that invalidates the server's cached station list.
  await runQuery(databaseUrl, `TRUNCATE ${names.join(', ')}; DELETE FROM stations`);
}
