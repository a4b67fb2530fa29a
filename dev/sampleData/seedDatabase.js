import { createAppStore } from '../../src/store/createStore';
import { commitChanges } from '../../src/store/records';

/**
 * Writes records and device state into the database of services. Call it before App starts.
 * @param {Parameters<typeof commitChanges>[0]} changes
 */
export async function seedDatabase(services, changes) {
  const store = await createAppStore(services);
  await store.dispatch(commitChanges(changes));
}
