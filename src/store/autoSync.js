import { AppState } from 'react-native';

import { watchRemoteChanges } from '../sync/liveUpdates';
import { createSyncScheduler } from '../sync/syncScheduler';
import { selectQueueSignature } from './accountSelectors';
import { runSync } from './sync';

const EDIT_DEBOUNCE_MS = 300;

/**
 * Syncs now, after each edit, on reconnect, on foreground and on a live update.
 * @returns {() => void} Stops syncing.
 */
export function startAutoSync(store, services) {
  const { requestSync, stopScheduler } = createSyncScheduler(() => store.dispatch(runSync()));
  let queueSignature = selectQueueSignature(store.getState());
  let isOnline = false;
  let isForeground = true;
  let stopLiveUpdates = null;

  function updateConnection() {
    if (!isOnline || !isForeground) {
      stopLiveUpdates?.();
      stopLiveUpdates = null;
    } else if (!stopLiveUpdates) {
      stopLiveUpdates = watchRemoteChanges(services, requestSync);
    }
    // The connectivity state can be wrong, so a sync is attempted offline too.
    if (isForeground) {
      requestSync();
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const previousSignature = queueSignature;
    queueSignature = selectQueueSignature(store.getState());
    if (queueSignature !== previousSignature) {
      requestSync(EDIT_DEBOUNCE_MS);
    }
  });
  const stopConnectivityWatcher = services.network.watchConnectivity(value => {
    isOnline = value;
    updateConnection();
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    isForeground = appState !== 'background';
    updateConnection();
  });

  return () => {
    stopScheduler();
    unsubscribeFromStore();
    stopConnectivityWatcher();
    appStateSubscription.remove();
    stopLiveUpdates?.();
  };
}
