import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../data/queryKeys';
import { useServices } from '../../services/ServicesContext';

/** `status` is undefined until it has been read, and is shared by every caller. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifications.getPermissionStatus(),
  });
  const request = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSettled: () => refetch(),
  });

  return { status, requestPermission: () => request.mutate() };
}
