import { useMemo } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createApiClient } from './client';

export function useApiClient() {
  const services = useServices();
  return useMemo(() => createApiClient(services), [services]);
}
