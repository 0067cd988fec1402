import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../src/config.js';
import { applyMigrations } from '../src/database/migrations.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/lapel';

const MISSING_DATABASE_SQLSTATE = '3D000';
/** Raised when another process creates the database first, or at the same time. */
const DUPLICATE_DATABASE_SQLSTATES = ['42P04', '23505'];

/** Returns DATABASE_URL, or the local default. */
export function getDatabaseUrl(): string {
  const schema = z.object({ DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL) });
  return parseEnvironment(schema).DATABASE_URL;
}

/** Returns the URL of a database that does not exist yet, on the server of DATABASE_URL. */
export function generateDatabaseUrl(namePrefix: string): string {
  return replaceDatabaseName(getDatabaseUrl(), `${namePrefix}_${randomBytes(8).toString('hex')}`);
}

/** Creates the database if it is missing, and applies the pending migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!(await checkDatabaseExists(databaseUrl))) {
    const sql = `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`;
    await runMaintenanceStatement(databaseUrl, sql).catch((error: pg.DatabaseError) => {
      if (!DUPLICATE_DATABASE_SQLSTATES.includes(error.code ?? '')) {
        throw error;
      }
    });
  }
  await applyMigrations(databaseUrl);
}

export function cloneDatabase(templateUrl: string, databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_SQLSTATE) {
      return false;
    }
    const reason = error instanceof pg.DatabaseError ? ` (${error.message})` : '';
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}${reason}: start it, or set DATABASE_URL to its address, such as postgres://user:password@127.0.0.1:5432/lapel.`,
      { cause: error },
    );
  }
}

/** A database cannot be created or dropped through a connection to itself. */
function runMaintenanceStatement(databaseUrl: string, sql: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}
