import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import { Pool, type QueryConfig, type QueryResultRow } from 'pg';

import { migrate } from './migrate';
import { storeUnavailable } from './refusal';

/** How long a call waits for a connection, and then for its answer. */
const TIMEOUT_MS = 2000;
const RETRY_MS = 1000;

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
export function openDatabase(url: string, migrationsDir: string, log: FastifyBaseLogger): Database {
  const connection = { connectionString: url, connectionTimeoutMillis: TIMEOUT_MS };
  // The first time-out frees the caller, and the second frees PostgreSQL of the abandoned query.
  const pool = new Pool({
    ...connection,
    query_timeout: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
  });
  let isReady = false;
  let attempt: Promise<void> | undefined;
  let loggedReason: string | undefined;

  function noteReady(): void {
    isReady = true;
    loggedReason = undefined;
    log.info('The database is ready');
  }

  // Only the reason is logged, because the pool attaches its whole client to the error.
  function noteFailure(error: NodeJS.ErrnoException): void {
    isReady = false;
    const reason = error.message || error.code;
    if (reason !== loggedReason) log.warn(`The database is unavailable: ${reason}`);
    loggedReason = reason;
  }

  function getReady(): Promise<void> {
    attempt ??= migrate(connection, migrationsDir, log)
      .then(noteReady, noteFailure)
      .finally(() => (attempt = undefined));
    return attempt;
  }

  pool.on('error', noteFailure);
  void getReady();
  const retries = setInterval(() => {
    if (!isReady) void getReady();
  }, RETRY_MS);

  return {
    async query<Row extends QueryResultRow>(statement: QueryConfig): Promise<Row[]> {
      if (!isReady) await waitBriefly(getReady());
      if (!isReady) throw storeUnavailable();

      const { rows } = await pool.query<Row>(statement).catch((error: Error) => {
        noteFailure(error);
        throw storeUnavailable();
      });
      return rows;
    },

    async close(): Promise<void> {
      clearInterval(retries);
      await Promise.all([pool.end(), waitBriefly(attempt)]);
    },
  };
}

/** A migration may take far longer than anyone should wait for it. */
function waitBriefly(attempt: Promise<void> | undefined): Promise<void> {
  return Promise.race([attempt, sleep(TIMEOUT_MS, undefined, { ref: false })]);
}
