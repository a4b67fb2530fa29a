import { useMutation } from '@tanstack/react-query';

import { useApiClient } from './useApiClient';

export function useRequestCode() {
  const api = useApiClient();
  return useMutation({
    mutationFn: email => api.POST('/auth/request-code', { body: { email } }),
  });
}

/**
 * @param {(signIn: {accountId: string, email: string, token: string}) => Promise<void>} onVerified
 *   The mutation stays pending until it settles, and fails if it rejects.
 */
export function useVerifyCode(email, onVerified) {
  const api = useApiClient();
  return useMutation({
    async mutationFn(code) {
      const { data } = await api.POST('/auth/verify', { body: { email, code } });
      await onVerified({ ...data, email });
    },
  });
}
