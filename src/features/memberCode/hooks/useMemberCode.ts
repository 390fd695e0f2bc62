import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../../../services/api/useApi';
import { issueMemberCode, type IssuedCode } from '../service/memberCodeService';

const MEMBER_CODE_KEY = ['memberCode'];

interface MemberCodeState {
  query: UseQueryResult<IssuedCode>;
  /** Removes the code at once and requests a new one, or waits for a connection to do so. */
  replaceCode: () => void;
}

/** Each visit gets a new code with its full time. */
export function useMemberCode(): MemberCodeState {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: MEMBER_CODE_KEY,
    queryFn: () => issueMemberCode(api),
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
  const replaceCode = useCallback(() => {
    queryClient.resetQueries({ queryKey: MEMBER_CODE_KEY });
  }, [queryClient]);
  return { query, replaceCode };
}
