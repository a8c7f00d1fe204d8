import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import { Client, type ClientConfig } from 'pg';

const STATEMENT_TIMEOUT_MS = 60_000;

/** Without this, a server that is cut off while it holds the lock blocks the others for hours. */
const END_SESSION_WHEN_SILENT = `SET idle_session_timeout = '10s';
  SET idle_in_transaction_session_timeout = '10s'`;

/** Applies the new migrations, all or none. Servers that start at once take turns. */
export async function migrate(
  connection: ClientConfig,
  dir: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const client = new Client({ ...connection, query_timeout: STATEMENT_TIMEOUT_MS });
  // A lost connection fails the run below. It also emits an event, which ends the process unless
  // something listens to it.
  client.on('error', (error) => log.debug(error.message));
  await client.connect();
  try {
    await client.query(END_SESSION_WHEN_SILENT);
    await runner({
      dbClient: client,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    });
  } finally {
    await client.end();
  }
}
