import type { QueryClient } from '@tanstack/react-query';
import { MemoryStore } from '../../../dev/standIns/FakeStorage';
import { startCachePersistence } from './cachePersistence';
import { createQueryClient } from './queryClient';

let store: MemoryStore;

async function launchClient(appVersion = '1.0.0') {
  const queryClient = createQueryClient();
  const stopPersistence = await startCachePersistence(queryClient, store, appVersion);
  return { queryClient, stopPersistence };
}

/** Lets the pending write finish, and returns the client of the next launch. */
async function restartClient(appVersion?: string): Promise<QueryClient> {
  await jest.advanceTimersByTimeAsync(500);
  return (await launchClient(appVersion)).queryClient;
}

beforeEach(() => {
  jest.useFakeTimers();
  store = new MemoryStore();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('startCachePersistence', () => {
  it('restores data after a restart, marked for refetching', async () => {
    const { queryClient } = await launchClient();
    queryClient.setQueryData(['score'], { index: 84 });

    const restored = await restartClient();

    expect(restored.getQueryState(['score'])).toMatchObject({
      data: { index: 84 },
      isInvalidated: true,
    });
  });

  it('keeps the last data of a query whose refetch failed', async () => {
    const { queryClient } = await launchClient();
    queryClient.setQueryData(['score'], { index: 84 });
    const queryFn = () => Promise.reject(new Error('request failed'));
    await queryClient.prefetchQuery({ queryKey: ['score'], queryFn, staleTime: 0, retry: false });

    const restored = await restartClient();

    expect(restored.getQueryState(['score'])).toMatchObject({
      data: { index: 84 },
      status: 'success',
    });
  });

  it('omits a query with meta.persist false', async () => {
    const { queryClient } = await launchClient();
    const queryFn = async () => '48201937';
    await queryClient.prefetchQuery({
      queryKey: ['memberCode'],
      queryFn,
      meta: { persist: false },
    });

    const restored = await restartClient();

    expect(restored.getQueryData(['memberCode'])).toBeUndefined();
  });

  it('keeps only the first page of an infinite query', async () => {
    const { queryClient } = await launchClient();
    queryClient.setQueryData(['pointEntries'], { pages: ['a', 'b'], pageParams: [null, 'cursor'] });

    const restored = await restartClient();

    expect(restored.getQueryData(['pointEntries'])).toEqual({ pages: ['a'], pageParams: [null] });
  });

  it('omits the oldest query when the size limit is exceeded', async () => {
    const { queryClient } = await launchClient();
    [1, 2, 3].forEach(updatedAt =>
      queryClient.setQueryData(['trends', updatedAt], 'x'.repeat(900_000), { updatedAt }),
    );

    const restored = await restartClient();

    expect(restored.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([
      ['trends', 3],
      ['trends', 2],
    ]);
  });

  it('discards the cache of another app version', async () => {
    const { queryClient } = await launchClient('1.0.0');
    queryClient.setQueryData(['score'], { index: 84 });

    const restored = await restartClient('1.1.0');

    expect(restored.getQueryData(['score'])).toBeUndefined();
  });

  it('discards an unreadable cache', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    store.set('queryCache', '{"timestamp":');

    await launchClient();

    expect(store.getAllKeys()).toEqual([]);
  });

  it('cancels a pending write when it is stopped', async () => {
    const { queryClient, stopPersistence } = await launchClient();
    queryClient.setQueryData(['score'], { index: 84 });

    stopPersistence();
    await jest.advanceTimersByTimeAsync(500);

    expect(store.getAllKeys()).toEqual([]);
  });
});
