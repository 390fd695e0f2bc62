import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDependencies } from '../../../platform/dependencies';
import type { ApiError } from '../../../services/api/ApiError';
import { createApiClient, type ApiClient } from '../../../services/api/client';
import { useAuthStore } from '../../../store/authStore';
import { authenticateWithPasskey } from '../service/passkeyService';

function useAnonymousApi(): ApiClient {
  const { config, httpAdapter } = useDependencies();
  return useMemo(
    () => createApiClient({ apiUrl: config.apiUrl, httpAdapter }),
    [config, httpAdapter],
  );
}

/** The mutation's variable is the email address. */
export function useRequestEmailCode(): UseMutationResult<void, ApiError, string> {
  const api = useAnonymousApi();
  const { language } = useFormatters();
  return useMutation({
    mutationFn: email => api.post('/auth/email-codes', { body: { email, language } }),
  });
}

/** The mutation's variable is the code. */
export function useEmailCodeSignIn(email: string): UseMutationResult<void, ApiError, string> {
  const api = useAnonymousApi();
  const signIn = useAuthStore(state => state.signIn);
  return useMutation({
    mutationFn: async code =>
      signIn(await api.post('/auth/email-codes/verify', { body: { email, code } })),
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const api = useAnonymousApi();
  const { passkeys } = useDependencies();
  const signIn = useAuthStore(state => state.signIn);
  return useMutation<void, Error>({
    async mutationFn() {
      const result = await authenticateWithPasskey(api, passkeys);
      if (result) {
        await signIn(result);
      }
    },
  });
}
