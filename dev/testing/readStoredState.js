import { createAppStore } from '../../src/store/createStore';

/** Returns the Redux state that a new launch would load from the database of services. */
export async function readStoredState(services) {
  const store = await createAppStore(services);
  return store.getState();
}
