import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

export const POSTGRES_URL = withUser(process.env.DATABASE_URL || 'postgres://localhost/postgres');

/** The user that `psql` would take. `pg` reads it from `USER`, which a container leaves unset. */
function withUser(address: string): string {
  const url = new URL(address);
  url.username ||= process.env.PGUSER || userInfo().username;
  return url.href;
}

/** The address of another database on the same PostgreSQL. */
export function urlOfDatabase(name: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

export async function runSql<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}
