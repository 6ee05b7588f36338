import { randomBytes } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { SetupError } from './setupError';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/tiledrop_dev?sslmode=disable';
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(
      `DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`
    );
  }
  return databaseUrl;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
  );
}

async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (cause) {
    const problem =
      cause instanceof DatabaseError
        ? `refused the login (${cause.message}). Set DATABASE_URL to a login that works`
        : `is unreachable (${cause}). Start it, or set DATABASE_URL to its address`;
    throw new SetupError(
      `PostgreSQL at ${client.host}:${client.port} ${problem}, in the form ${DEFAULT_DATABASE_URL}`,
      { cause }
    );
  }
}

async function runMaintenanceStatement(databaseUrl: string, statement: string) {
  const client = await connectClient(
    replaceDatabaseName(databaseUrl, 'postgres')
  );
  try {
    await client.query(statement);
  } catch (cause) {
    throw new SetupError(
      `PostgreSQL at ${client.host}:${client.port} refused ${statement} (${cause}). Set DATABASE_URL to a login with the CREATEDB privilege.`,
      { cause }
    );
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, if it is missing. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const isMissing =
      error instanceof SetupError &&
      error.cause instanceof DatabaseError &&
      error.cause.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`
    );
  }
}

/** Creates an empty database on the configured server and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `tiledrop_e2e_${randomBytes(6).toString('hex')}`
  );
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`
  );
}
