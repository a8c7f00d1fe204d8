import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import { Pool, type QueryConfig, type QueryResultRow } from 'pg';

import type { Limits } from './limits';
import { migrate } from './migrate';
import { storeUnavailable } from './refusal';

export interface Database {
  /** Rejects with a 503 when the database fails or is slow. */
  query<Row extends QueryResultRow>(statement: QueryConfig): Promise<Row[]>;
  close(): Promise<void>;
}

export const NO_DATABASE: Database = {
  query: () => Promise.reject(storeUnavailable()),
  close: () => Promise.resolve(),
};

/**
 * Returns at once, whether or not PostgreSQL is up. The database is migrated when it first answers,
 * and again after each failure, because it may come back empty or as an older backup.
 */
export function openDatabase(
  url: string,
  migrationsDir: string,
  { databaseTimeoutMs, databaseRetryMs }: Limits,
  log: FastifyBaseLogger,
): Database {
  const connection = { connectionString: url, connectionTimeoutMillis: databaseTimeoutMs };
  // The first time-out frees the caller, and the second frees PostgreSQL of the abandoned query.
  const pool = new Pool({
    ...connection,
    query_timeout: databaseTimeoutMs,
    statement_timeout: databaseTimeoutMs,
  });
  let isReady = false;
  let migration: Promise<void> | undefined;
  let loggedReason: string | undefined;

  function markReady(): void {
    isReady = true;
    loggedReason = undefined;
    log.info('The database is ready');
  }

  // Only the reason is logged, because the pool attaches its whole client to the error.
  function markUnavailable(error: NodeJS.ErrnoException): void {
    isReady = false;
    const reason = error.message || error.code;
    if (reason !== loggedReason) log.warn(`The database is unavailable: ${reason}`);
    loggedReason = reason;
  }

  function startMigration(): void {
    migration ??= migrate(connection, migrationsDir, log)
      .then(markReady, markUnavailable)
      .finally(() => (migration = undefined));
  }

  /** Gives up after the time-out, since a migration may take far longer than a caller can wait. */
  function waitForMigration(): Promise<void> {
    return Promise.race([migration, sleep(databaseTimeoutMs, undefined, { ref: false })]);
  }

  pool.on('error', markUnavailable);
  startMigration();
  const retries = setInterval(() => {
    if (!isReady) startMigration();
  }, databaseRetryMs);

  return {
    async query<Row extends QueryResultRow>(statement: QueryConfig): Promise<Row[]> {
      if (!isReady) {
        startMigration();
        await waitForMigration();
      }
      if (!isReady) throw storeUnavailable();

      const { rows } = await pool.query<Row>(statement).catch((error: Error) => {
        markUnavailable(error);
        throw storeUnavailable();
      });
      return rows;
    },

    async close(): Promise<void> {
      clearInterval(retries);
      await Promise.all([pool.end(), waitForMigration()]);
    },
  };
}
