import { useEffect, useEffectEvent, useState } from 'react';
import { Provider } from 'react-redux';
import { ScreenFrame } from './components/Screen/ScreenFrame';
import { useAsyncAction } from './hooks/useAsyncAction';
import { FailureScreen } from './screens/FailureScreen';
import { useServices } from './services/ServicesContext';
import { createAppStore } from './store/createStore';

/** Opens the database, then provides the Redux store to its children. */
export function StoreLoader({ children }) {
  const services = useServices();
  const [store, setStore] = useState(null);
  const loading = useAsyncAction(async () => setStore(await createAppStore(services)));
  const loadStore = useEffectEvent(loading.run);

  useEffect(() => {
    loadStore();
  }, []);

  if (loading.error) {
    return <FailureScreen cause="database" onRetry={loading.run} />;
  }
  return store ? <Provider store={store}>{children}</Provider> : <ScreenFrame backdrop={null} />;
}
