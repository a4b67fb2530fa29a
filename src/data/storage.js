import { Mutex } from 'async-mutex';

import { buildValueWrites } from './keyValueRepository';
import { buildRecordWrite, buildStreamRemoval } from './recordRepository';

/**
 * @typedef {object} ChangeSet
 * @property {import('./recordTypes').StoredRecord[]} [records]
 * @property {import('./recordTypes').Stream[]} [removedStreams] Emptied without tombstones.
 * @property {object} [deviceState] A patch.
 * @property {object} [accountState] A patch.
 * @property {Array<[string, unknown[]?]>} [statements]
 *   Sync bookkeeping that runs first and that onCommit does not receive.
 *
 * @typedef {ReturnType<typeof createStorage>} Storage
 */

/**
 * Creates the database's only writer.
 * @param {import('../services/types').Database} database
 * @param {(changes: ChangeSet) => void} onCommit
 */
export function createStorage(database, onCommit) {
  const mutex = new Mutex();

  /**
   * Commits the result of prepareChanges atomically. No other write runs between the reads of
   * prepareChanges and the commit.
   * @param {() => ChangeSet | Promise<ChangeSet>} prepareChanges
   */
  function runTransaction(prepareChanges) {
    return mutex.runExclusive(async () => {
      const { statements = [], ...changes } = await prepareChanges();
      const { removedStreams = [], records = [], deviceState, accountState } = changes;
      const batch = [
        ...statements,
        ...removedStreams.map(buildStreamRemoval),
        ...records.map(buildRecordWrite),
        ...buildValueWrites('device_state', deviceState),
        ...buildValueWrites('account_state', accountState),
      ];
      if (batch.length > 0) {
        await database.executeBatch(batch);
        onCommit({ removedStreams, records, deviceState, accountState });
      }
    });
  }

  return { database, runTransaction };
}
