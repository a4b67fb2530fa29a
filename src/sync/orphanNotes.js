import { readMapNotes, readRecords } from '../data/recordRepository';
import { getRecordKey } from '../data/recordTypes';
import { markPending } from './localEdits';
import { createTombstone } from './merge';

const getRouteReference = note => ({ type: 'route', id: note.data.routeId });

/**
 * Deletes the map notes that one phone added while another deleted their route.
 * @returns {Promise<import('../data/storage').ChangeSet>}
 */
export async function prepareOrphanNoteDeletion(database) {
  const notes = await readMapNotes(database);
  const routes = await readRecords(database, notes.map(getRouteReference));
  const orphans = notes.filter(note => routes.get(getRecordKey(getRouteReference(note)))?.deleted);
  return { records: orphans.map(note => markPending(createTombstone(note))) };
}
