import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';
import { useApi } from '../../../services/api/useApi';
import {
  buildPaginationOptions,
  flattenPages,
  type CursorPage,
} from '../../../services/query/pagination';
import type { PageRequest } from '../service/operatorService';

const SEARCH_DEBOUNCE_MS = 300;

interface ListOptions<Item> {
  name: string;
  fetchPage: (api: ApiClient, request: PageRequest) => Promise<CursorPage<Item>>;
  status?: Schemas['RedemptionStatus'];
}

export interface OperatorList<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  searchText: string;
  setSearchText: (text: string) => void;
}

/** A paginated list that the server searches. Operator data is never written to the phone. */
export function useOperatorList<Item>({
  name,
  fetchPage,
  status,
}: ListOptions<Item>): OperatorList<Item> {
  const api = useApi();
  const [searchText, setSearchText] = useState('');
  const [appliedText, setAppliedText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setAppliedText(searchText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const query = useInfiniteQuery({
    queryKey: ['operator', name, { status, appliedText }],
    ...buildPaginationOptions(({ query: { cursor }, signal }) =>
      fetchPage(api, { query: { query: appliedText || undefined, cursor, status }, signal }),
    ),
    select: flattenPages,
    // Other operators change these lists at any time.
    staleTime: 0,
    meta: { persist: false },
  });

  return { query, searchText, setSearchText };
}
