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
  [
    `CREATE TABLE restored_records (
      id TEXT NOT NULL,
      type TEXT NOT NULL,
      stream TEXT NOT NULL,
      has_remote_tombstone INTEGER NOT NULL DEFAULT 0,
      PRIMARY KEY (id, type)
    )`,
    // Version 1 did not record restores. In a stream that has never synced, only a restored record
    // can share its id with a remote tombstone, so listing all of them is equivalent.
    `INSERT INTO restored_records (id, type, stream)
     SELECT id, type, stream FROM records WHERE is_deleted = 0 AND (
       (stream = 'progress' AND NOT EXISTS (SELECT 1 FROM account_state WHERE key = 'lastAccountId'))
       OR (stream = 'routes' AND NOT EXISTS (
         SELECT 1 FROM account_state WHERE key IN ('routesCursor', 'routeKeyId')
       ))
     )`,
  ],
];
