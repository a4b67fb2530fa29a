// MIGRATIONS[n] takes the schema from version n to n + 1. A released entry is never edited.
export const MIGRATIONS = [
  [
    `CREATE TABLE records (
      id TEXT NOT NULL,
      type TEXT NOT NULL,
      stream TEXT NOT NULL,
      sync_status TEXT NOT NULL,
      is_deleted INTEGER NOT NULL,
      data TEXT NOT NULL,
      versions TEXT NOT NULL,
      PRIMARY KEY (id, type)
    )`,
    'CREATE INDEX records_by_sync_status ON records (stream, sync_status)',
    `CREATE TABLE remote_ciphertexts (
      id TEXT NOT NULL PRIMARY KEY,
      version TEXT NOT NULL,
      is_readable INTEGER NOT NULL
    )`,
    'CREATE TABLE device_state (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL)',
    'CREATE TABLE account_state (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL)',
  ],
];
