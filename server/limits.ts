export interface Limits {
  bodyBytes: number;
  /** How long a client may take to send its whole request. */
  requestTimeoutMs: number;
  /** How long a call waits for a connection to the database, and then for its answer. */
  databaseTimeoutMs: number;
  /** How often a database that is down is tried again. */
  databaseRetryMs: number;
  /** In a minute. Calls are counted by token, since a whole hall can share one address. */
  callsPerToken: number;
  /** In a minute. Anyone can make tokens up, so the one call that stores a row has this limit too. */
  purchasesPerAddress: number;
}

export const LIMITS: Limits = {
  bodyBytes: 4096,
  requestTimeoutMs: 10_000,
  databaseTimeoutMs: 2000,
  databaseRetryMs: 1000,
  callsPerToken: 300,
  purchasesPerAddress: 1000,
};
