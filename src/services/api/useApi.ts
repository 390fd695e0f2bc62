import { useAccount } from '../account/AccountContext';
import type { ApiClient } from './client';

/** Returns the client of the signed-in account. */
export function useApi(): ApiClient {
  return useAccount().api;
}
