import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/nightround';

/** Returns `DATABASE_URL`, optionally pointed at another database of the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName ?? url.pathname;
  return url.href;
}

export function getDatabaseName(): string {
  return decodeURIComponent(new URL(getDatabaseUrl()).pathname.slice(1));
}

/** Runs a statement in the maintenance database. Exits when PostgreSQL is unreachable. */
export async function runAdminQuery(
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  name: string,
  templateName = 'template1',
): Promise<void> {
  const { rowCount } = await runAdminQuery(
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}

export async function listDatabaseNames(prefix: string): Promise<string[]> {
  const { rows } = await runAdminQuery(
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  return rows.map(row => row.datname);
}
