import { randomBytes } from 'node:crypto';

import type { QueryResultRow } from 'pg';

import { POSTGRES_URL, runSql, urlOfDatabase } from '../postgres';

export interface ScratchDatabase {
  url: string;
  query(text: string, values?: unknown[]): Promise<QueryResultRow[]>;
  empty(): Promise<unknown>;
  drop(): Promise<unknown>;
}

/** An empty database on the real PostgreSQL. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `dot_matrix_timer_test_${randomBytes(6).toString('hex')}`;
  await runSql(POSTGRES_URL, `CREATE DATABASE ${name}`).catch((cause: unknown) => {
    throw new Error(
      'This needs PostgreSQL, and a user who may create databases. ' +
        'Start it on localhost:5432, or set DATABASE_URL.',
      { cause },
    );
  });

  const url = urlOfDatabase(name);
  return {
    url,
    query: (text, values) => runSql(url, text, values),
    empty: () => runSql(url, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public'),
    drop: () => runSql(POSTGRES_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
