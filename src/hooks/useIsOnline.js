import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

export function useIsOnline() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => network.watchConnectivity(setIsOnline), [network]);

  return isOnline;
}
