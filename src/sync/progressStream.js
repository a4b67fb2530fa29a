import { readRecords } from '../data/recordRepository';
import { toSyncRecord } from '../data/recordTypes';
import { markPending } from './localEdits';
import { joinProfiles } from './profileJoin';
import { prepareRemoteChanges } from './remoteChanges';

/**
 * @param {import('./authSession').AuthSession} session
 * @returns {import('./syncStream').StreamAdapter}
 */
export function createProgressStream({ api, headers, storage, getAccountState, assertCurrent }) {
  async function preparePage(page) {
    const changes = await prepareRemoteChanges(storage.database, 'progress', page.records);
    if (!getAccountState().isProfileJoinPending) {
      return changes;
    }

    const remoteProfiles = page.records.filter(record => record.type === 'profile');
    const [localProfile] = (await readRecords(storage.database, remoteProfiles)).values();
    if (!localProfile) {
      const isProfileJoinPending = page.hasMore && remoteProfiles.length === 0;
      return { ...changes, accountState: { isProfileJoinPending } };
    }

    const { profile, goalCandidates } = joinProfiles(remoteProfiles[0], localProfile, {
      goalCandidates: getAccountState().goalCandidates,
      nowMs: Date.now(),
    });
    const otherRecords = changes.records.filter(record => record.type !== 'profile');
    return {
      statements: changes.statements,
      records: [...otherRecords, markPending(profile)],
      accountState: { isProfileJoinPending: false, goalCandidates },
    };
  }

  return {
    name: 'progress',
    cursorKey: 'progressCursor',
    assertCurrent,
    fetchPage: cursor => api.GET('/sync/progress', { headers, params: { query: { cursor } } }),
    sendRecords: records => api.PUT('/sync/progress', { headers, body: { records } }),
    preparePage,
    encodeRecords: async records => records.map(toSyncRecord),
  };
}
