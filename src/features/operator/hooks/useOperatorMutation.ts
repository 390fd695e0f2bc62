import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as generateId } from 'uuid';
import type { ApiError } from '../../../services/api/ApiError';
import type { ApiClient } from '../../../services/api/client';
import { useApi } from '../../../services/api/useApi';
import { invalidateRoots, type QueryRoot } from '../../../services/query/queryRoots';

/**
 * A console write. Afterwards it refreshes the console and `memberRoots`, the member screens that
 * show the same data. It also does so after a failure, which may mean that the data has changed.
 */
export function useOperatorMutation<Input, Result>(
  send: (api: ApiClient, input: Input, idempotencyKey: string) => Promise<Result>,
  memberRoots: QueryRoot[],
): UseMutationResult<Result, ApiError, Input> {
  const api = useApi();
  const queryClient = useQueryClient();
  // A key is reused until it succeeds, so that a retry after a lost response is applied once.
  const idempotencyKey = useRef<string>(undefined);
  return useMutation({
    mutationFn: (input: Input) => send(api, input, (idempotencyKey.current ??= generateId())),
    onSuccess: () => {
      idempotencyKey.current = undefined;
    },
    onSettled: () => {
      invalidateRoots(queryClient, ['operator', ...memberRoots]);
    },
    // A result may hold a station's key, which must not outlive its screen.
    gcTime: 0,
  });
}
