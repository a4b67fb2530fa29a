import { readRecords } from '../data/recordRepository';
import { toSyncRecord } from '../data/recordTypes';
import { markPending } from './localEdits';
import { areSeparateProfiles, joinProfiles } from './profileJoin';
import { prepareRemoteChanges } from './remoteChanges';

/**
 * @param {import('./authSession').AuthSession} session
 * @returns {import('./syncStream').StreamAdapter}
 */
export function createProgressStream({ api, headers, storage, getAccountState, assertCurrent }) {
  async function preparePage(page) {
    const changes = await prepareRemoteChanges(storage.database, 'progress', page.records);
    const remoteProfile = page.records.find(record => record.type === 'profile');
    if (!remoteProfile || !getAccountState().isProfileJoinPending) {
      return changes;
    }

    const [localProfile] = (await readRecords(storage.database, [remoteProfile])).values();
    if (!localProfile || !areSeparateProfiles(localProfile, remoteProfile)) {
      return { ...changes, accountState: { isProfileJoinPending: false } };
    }

    const { profile, goalCandidates } = joinProfiles(remoteProfile, localProfile, {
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
