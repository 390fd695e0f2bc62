import { onlineManager, QueryClient } from '@tanstack/react-query';
import { MemoryStore } from '../../../dev/standIns/FakeStorage';
import { StubApi, StubError } from '../../../dev/standIns/StubApi';
import { createApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { OfflineQueue } from './OfflineQueue';
import { defineQueueKind, type QueueKind } from './queueKind';

const tapKind = defineQueueKind({
  name: 'tap',
  send: (api, id: string) =>
    api.post('/water-taps', { body: { id, tappedAt: '2027-01-10T00:00:00Z' } }),
});
const samplesKind = defineQueueKind({
  name: 'samples',
  send: (api, body: Schemas['DeviceSampleBatch']) => api.post('/device-samples', { body }),
});

let stub: StubApi;
let store: MemoryStore;
let onRefused: jest.Mock;
let queues: OfflineQueue[];

function openQueue(kinds: QueueKind[] = [tapKind, samplesKind]): OfflineQueue {
  const api = createApiClient({ apiUrl: 'https://api.example.com', httpAdapter: stub.adapter });
  const queue = new OfflineQueue({ api, kinds, onRefused, queryClient: new QueryClient(), store });
  queues.push(queue);
  return queue;
}

/** Answers the next taps with `errors`, in order, and accepts the ones after that. */
function failTaps(...errors: StubError[]): void {
  stub.on('POST /water-taps', () => {
    const error = errors.shift();
    if (error) {
      throw error;
    }
    return {};
  });
}

function getSentTapIds(): string[] {
  return stub.getBodies('POST /water-taps').map(body => (body as Schemas['Tap']).id);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  onlineManager.setOnline(true);
  stub = new StubApi();
  stub.on('POST /water-taps', () => ({}));
  stub.on('POST /device-samples', () => ({}));
  store = new MemoryStore();
  onRefused = jest.fn();
  queues = [];
});

afterEach(() => {
  queues.forEach(queue => queue.close());
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('OfflineQueue', () => {
  it('sends an entry at once while online, and then removes it from the store', async () => {
    openQueue().enqueue(tapKind, 'a');

    await jest.advanceTimersByTimeAsync(0);

    expect(getSentTapIds()).toEqual(['a']);
    expect(store.getAllKeys()).toEqual([]);
  });

  it('holds entries while offline, and sends them in order on reconnection', async () => {
    onlineManager.setOnline(false);
    const queue = openQueue();
    ['a', 'b', 'c'].forEach(id => queue.enqueue(tapKind, id));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getSentTapIds()).toEqual([]);

    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentTapIds()).toEqual(['a', 'b', 'c']);
  });

  it('sends an entry once when flushes overlap', async () => {
    const queue = openQueue();
    queue.enqueue(tapKind, 'a');

    await Promise.all([queue.flush(), queue.flush()]);

    expect(getSentTapIds()).toEqual(['a']);
  });

  it('counts two taps as 2 when both are committed and both responses are lost', async () => {
    const committedIds = new Set<string>();
    stub.on('POST /water-taps', ({ body }) => {
      const { id } = body as Schemas['Tap'];
      if (!committedIds.has(id)) {
        committedIds.add(id);
        throw StubError.timeout();
      }
      return {};
    });
    const queue = openQueue();

    queue.enqueue(tapKind, 'a');
    queue.enqueue(tapKind, 'b');
    await jest.advanceTimersByTimeAsync(2_000);

    expect(getSentTapIds()).toEqual(['a', 'a', 'b', 'b']);
    expect(committedIds.size).toBe(2);
    expect(queue.log.getEntries()).toEqual([]);
  });

  it('reports a refused 21st tap, and still uploads the samples behind it', async () => {
    failTaps(new StubError(409, 'water_limit_reached'));
    const queue = openQueue();

    queue.enqueue(tapKind, 'tap-21');
    queue.enqueue(samplesKind, { samples: [] });
    await queue.flush();

    expect(onRefused.mock.calls).toMatchObject([[{ code: 'water_limit_reached' }]]);
    expect(stub.getBodies('POST /device-samples')).toEqual([{ samples: [] }]);
    expect(queue.log.getEntries()).toEqual([]);
  });

  it.each([
    ['a network error', StubError.network()],
    ['a timeout', StubError.timeout()],
    ['status 500', new StubError(500, 'internal_error')],
    ['status 429', new StubError(429, 'rate_limited')],
  ])('retries after %s before it sends the next entry', async (_name, error) => {
    failTaps(error);
    const queue = openQueue();

    queue.enqueue(tapKind, 'a');
    queue.enqueue(tapKind, 'b');
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getSentTapIds()).toEqual(['a', 'a', 'b']);
    expect(onRefused).not.toHaveBeenCalled();
  });

  it('doubles the retry delay up to one minute', async () => {
    const startedAt = Date.now();
    const attemptSeconds: number[] = [];
    stub.on('POST /water-taps', () => {
      attemptSeconds.push((Date.now() - startedAt) / 1000);
      throw StubError.network();
    });

    openQueue().enqueue(tapKind, 'a');
    await jest.advanceTimersByTimeAsync(200_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it('waits for Retry-After, also when another entry is added', async () => {
    failTaps(new StubError(429, 'rate_limited', { retryAfterSeconds: 30 }));
    const queue = openQueue();
    queue.enqueue(tapKind, 'a');
    await jest.advanceTimersByTimeAsync(10_000);

    queue.enqueue(tapKind, 'b');
    await jest.advanceTimersByTimeAsync(19_999);
    expect(getSentTapIds()).toEqual(['a']);

    await jest.advanceTimersByTimeAsync(1);
    expect(getSentTapIds()).toEqual(['a', 'a', 'b']);
  });

  it('keeps an entry after a 401, without a retry', async () => {
    failTaps(new StubError(401, 'token_invalid'));

    openQueue().enqueue(tapKind, 'a');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getSentTapIds()).toEqual(['a']);
    expect(store.getAllKeys()).toEqual(['queue.1']);
  });

  it('sends 1,000 stored entries once each and in order after a restart', async () => {
    const ids = Array.from({ length: 1_000 }, (_, index) => `tap-${index}`);
    onlineManager.setOnline(false);
    const firstQueue = openQueue();
    ids.forEach(id => firstQueue.enqueue(tapKind, id));
    firstQueue.close();
    jest.spyOn(store, 'getAllKeys').mockReturnValueOnce(store.getAllKeys().sort().reverse());

    onlineManager.setOnline(true);
    await openQueue().flush();

    expect(getSentTapIds()).toEqual(ids);
    expect(store.getAllKeys()).toEqual([]);
  });

  it('keeps the entry in flight, and sends no other, when it is closed', async () => {
    const queue = openQueue();
    stub.on('POST /water-taps', () => queue.close());

    queue.enqueue(tapKind, 'a');
    queue.enqueue(tapKind, 'b');
    await queue.flush();

    expect(getSentTapIds()).toEqual(['a']);
    expect(store.getAllKeys()).toEqual(['queue.1', 'queue.2']);
  });

  it('calls onSent with the response while the entry is still pending', async () => {
    const observed: unknown[] = [];
    const kind = defineQueueKind({
      name: 'observed',
      send: async () => 'response',
      onSent: ({ response }) => observed.push(response, queue.log.getEntries().length),
    });
    const queue = openQueue([kind]);

    queue.enqueue(kind, null);
    await queue.flush();

    expect(observed).toEqual(['response', 1]);
  });

  it('sends the following entries after a kind has failed to process a response', async () => {
    const failingKind = defineQueueKind({
      name: 'failing',
      send: async () => 'response',
      onSent() {
        throw new TypeError('response has no field "rejected"');
      },
    });
    const reportError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    failTaps();
    const queue = openQueue([failingKind, tapKind]);

    queue.enqueue(failingKind, null);
    queue.enqueue(tapKind, 'a');
    await queue.flush();

    expect(getSentTapIds()).toEqual(['a']);
    expect(reportError).toHaveBeenCalledTimes(1);
  });

  it('refuses to store a kind that it could not send after a restart', () => {
    expect(() => openQueue([tapKind]).enqueue(samplesKind, { samples: [] })).toThrow(
      'cannot enqueue kind "samples": it is not listed in queueKinds',
    );
  });
});
