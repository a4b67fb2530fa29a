import { useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { queryKeys } from '../../data/queryKeys';
import { fetchAccount } from '../../store/account';
import { selectAuthSessionId } from '../../store/accountSelectors';

export function useAccount() {
  const dispatch = useDispatch();
  const authSessionId = useSelector(selectAuthSessionId);

  return useQuery({
    queryKey: queryKeys.account(authSessionId),
    queryFn: () => dispatch(fetchAccount()),
    enabled: Boolean(authSessionId),
  });
}
