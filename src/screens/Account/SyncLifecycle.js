import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';

import { useServices } from '../../services/ServicesContext';
import { discardUnusedToken } from '../../store/account';
import { selectAuthSessionId } from '../../store/accountSelectors';
import { startAutoSync } from '../../store/autoSync';

export function SyncLifecycle() {
  const store = useStore();
  const services = useServices();
  const authSessionId = useSelector(selectAuthSessionId);

  useEffect(() => {
    if (authSessionId) {
      return startAutoSync(store, services);
    }
    // A keychain failure needs no message: the token is unused, and the next launch retries.
    store.dispatch(discardUnusedToken()).catch(() => {});
  }, [store, services, authSessionId]);

  return null;
}
