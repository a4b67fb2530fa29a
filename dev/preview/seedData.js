import { PROFILE_ID } from '../../src/data/recordTypes';
import { createSampleHistory } from '../sampleData/createSampleHistory';
import { seedDatabase } from '../sampleData/seedDatabase';

const DEFAULT_PROFILE = {
  situations: ['bridges'],
  goals: ['Visit my sister across the river'],
  createdAt: '2026-01-05T09:00:00.000Z',
};

const buildProfileRecord = data => ({ type: 'profile', id: PROFILE_ID, data });

/** Stores the data of a user who has finished onboarding. The app must be stopped. */
export async function seedData(services, { sampleDayCount, profile, records = [], deviceState }) {
  await seedDatabase(services, {
    records: sampleDayCount
      ? createSampleHistory({ dayCount: sampleDayCount })
      : [buildProfileRecord(DEFAULT_PROFILE)],
  });
  await seedDatabase(services, {
    records: profile ? [buildProfileRecord(profile), ...records] : records,
    deviceState: { isOnboarded: true, ...deviceState },
  });
}
