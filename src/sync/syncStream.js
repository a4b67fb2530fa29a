import {
  buildStatusWrite,
  buildStreamRequeue,
  readPendingRecords,
} from '../data/syncQueueRepository';
import { prepareRestoreCompletion } from './export/restoredRecords';
import { splitIntoBatches } from './pushBatches';

const MAX_PUSH_RECORD_COUNT = 200;

/**
 * @typedef {import('../data/api/schema').components['schemas']} Schemas
 *
 * @typedef {object} StreamAdapter
 * @property {'progress' | 'routes'} name
 * @property {string} cursorKey The account state key of the stream's cursor.
 * @property {() => void} assertCurrent Throws when this run may no longer send or store records.
 * @property {(cursor?: string) => Promise<{data: Schemas['PullResult']}>} fetchPage
 * @property {(records: Schemas['SyncRecord'][]) => Promise<{data: Schemas['PushResult']}>} sendRecords
 * @property {(page: Schemas['PullResult']) => Promise<import('../data/storage').ChangeSet>} preparePage
 * @property {(records: object[]) => Promise<Array<Schemas['SyncRecord'] | null>>} encodeRecords
 *   Gives null for a record that must not be sent.
 */

function commitIfCurrent(storage, stream, prepareChanges) {
  return storage.runTransaction(() => {
    stream.assertCurrent();
    return prepareChanges();
  });
}

async function pullPages({ storage, getAccountState }, stream, onProgress) {
  let pulledCount = 0;
  let hasMore = true;
  while (hasMore) {
    stream.assertCurrent();
    const { data: page } = await stream.fetchPage(getAccountState()[stream.cursorKey]);
    await commitIfCurrent(storage, stream, async () => {
      const { accountState, ...changes } = await stream.preparePage(page);
      return { ...changes, accountState: { ...accountState, [stream.cursorKey]: page.cursor } };
    });
    pulledCount += page.records.length;
    onProgress?.({ pulledCount, totalCount: pulledCount + page.remainingCount });
    hasMore = page.hasMore;
  }
  await commitIfCurrent(storage, stream, () =>
    prepareRestoreCompletion(storage.database, stream.name, Date.now()),
  );
}

async function pullRecords(session, stream, onProgress) {
  try {
    await pullPages(session, stream, onProgress);
  } catch (error) {
    if (error.code !== 'cursor_unknown') {
      throw error;
    }
    // The server was restored from a backup and may lack any record that it had confirmed.
    await commitIfCurrent(session.storage, stream, () => ({
      statements: [buildStreamRequeue(stream.name)],
      accountState: { [stream.cursorKey]: undefined },
    }));
    await pullPages(session, stream, onProgress);
  }
}

async function pushRecords(storage, stream, records) {
  const encodedRecords = await stream.encodeRecords(records);
  const acceptedIds = new Set();
  for (const batch of splitIntoBatches(encodedRecords.filter(Boolean))) {
    stream.assertCurrent();
    const { data } = await stream.sendRecords(batch);
    batch.forEach(({ id }) => acceptedIds.add(id));
    data.rejected.forEach(({ id }) => acceptedIds.delete(id));
  }

  const rejectedRecords = records.filter(({ id }) => !acceptedIds.has(id));
  await commitIfCurrent(storage, stream, () => ({
    statements: rejectedRecords.map(record => buildStatusWrite(record, 'rejected')),
  }));
}

/** @returns {Promise<boolean>} Whether any record was pending. */
async function pushQueue(storage, stream) {
  const readAfter = afterRowId =>
    readPendingRecords(storage.database, stream.name, { afterRowId, limit: MAX_PUSH_RECORD_COUNT });

  let records = await readAfter(0);
  const hadPendingRecords = records.length > 0;
  while (records.length > 0) {
    await pushRecords(storage, stream, records);
    records = await readAfter(records.at(-1).rowId);
  }
  return hadPendingRecords;
}

/**
 * Runs pull, push, pull. The second pull confirms the push under a cursor, so a server that later
 * loses those records also loses that cursor.
 * @param {import('./authSession').AuthSession} session
 * @param {StreamAdapter} stream
 * @param {(progress: {pulledCount: number, totalCount: number}) => void} [onProgress]
 */
export async function syncStream(session, stream, onProgress) {
  await pullRecords(session, stream, onProgress);
  if (await pushQueue(session.storage, stream)) {
    await pullRecords(session, stream);
  }
}
