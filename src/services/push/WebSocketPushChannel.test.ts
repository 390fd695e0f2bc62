import { MemoryStore } from '../../../dev/standIns/FakeStorage';
import type { PushEvent } from './PushChannel';
import { WebSocketPushChannel } from './WebSocketPushChannel';

const EVENT: PushEvent = { id: 'event-1', type: 'measurement_session.created', refId: 'session-1' };

let sockets: FakeWebSocket[];

class FakeWebSocket {
  readonly url: string;
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(url: string) {
    this.url = url;
    sockets.push(this);
  }

  send(message: string): void {
    this.sentMessages.push(JSON.parse(message));
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.({ code: 1000 });
  }
}

function openChannel(store = new MemoryStore()) {
  const onSession = jest.fn();
  const onTokenInvalid = jest.fn();
  const apiUrl = 'https://api.example.com';
  const channel = new WebSocketPushChannel({ apiUrl, token: 'token-1', store, onTokenInvalid });
  channel.subscribe(onSession);
  channel.registerDevice();
  return { channel, onSession, onTokenInvalid, store };
}

const getLatestSocket = () => sockets[sockets.length - 1];
const receiveEvent = (event: PushEvent) =>
  getLatestSocket().onmessage?.({ data: JSON.stringify(event) });

/** Drops the connection, and returns the milliseconds until the channel reconnects. */
function measureReconnectDelay(): number {
  const droppedAt = Date.now();
  getLatestSocket().onclose?.({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

const nativeWebSocket = globalThis.WebSocket;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => {
  Object.assign(globalThis, { WebSocket: nativeWebSocket });
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('WebSocketPushChannel', () => {
  it('sends the token in the first message, not in the URL', () => {
    openChannel();

    sockets[0].onopen?.();

    expect(sockets[0].url).toBe('wss://api.example.com/events');
    expect(sockets[0].sentMessages).toEqual([{ token: 'token-1' }]);
  });

  it('delivers a repeated event once', () => {
    const { onSession } = openChannel();

    receiveEvent(EVENT);
    receiveEvent(EVENT);

    expect(onSession.mock.calls).toEqual([[EVENT]]);
  });

  it('resumes after the last event, also after a restart', () => {
    const { channel, store } = openChannel();
    receiveEvent(EVENT);
    channel.close();

    openChannel(store);
    sockets[1].onopen?.();

    expect(sockets[1].sentMessages).toEqual([{ token: 'token-1', lastEventId: 'event-1' }]);
  });

  it('doubles the delay while the server accepts and drops connections', () => {
    openChannel();

    const delays = [1, 2, 3].map(() => {
      getLatestSocket().onopen?.();
      return measureReconnectDelay();
    });

    expect(delays).toEqual([1_000, 2_000, 4_000]);
  });

  it('resets the delay after a connection of 30 seconds', () => {
    openChannel();
    measureReconnectDelay();
    measureReconnectDelay();

    getLatestSocket().onopen?.();
    jest.advanceTimersByTime(30_000);

    expect(measureReconnectDelay()).toBe(1_000);
  });

  it('reports close code 4401 as an invalid token, and does not reconnect', () => {
    const { onTokenInvalid } = openChannel();

    sockets[0].onclose?.({ code: 4401 });
    jest.advanceTimersByTime(120_000);

    expect(onTokenInvalid).toHaveBeenCalledTimes(1);
    expect(sockets).toHaveLength(1);
  });

  it('cancels a pending reconnection when it is closed', () => {
    const { channel } = openChannel();
    sockets[0].onclose?.({ code: 1006 });

    channel.close();
    jest.advanceTimersByTime(120_000);

    expect(sockets).toHaveLength(1);
  });

  it('keeps one socket open when it is registered again', () => {
    const { channel } = openChannel();

    channel.registerDevice();
    jest.advanceTimersByTime(120_000);

    expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });
});
