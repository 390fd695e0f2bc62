import { computeBackoffMs } from '../../utils/backoff';
import type { Schemas } from '../api/types';
import type { PushChannel, PushChannelOptions, PushEvent, PushListener } from './PushChannel';

const LAST_EVENT_ID_KEY = 'push.lastEventId';
const TOKEN_INVALID_CLOSE_CODE = 4401;
/** A shorter connection counts as a failure, so a server that accepts and then closes is backed off. */
const STABLE_CONNECTION_MS = 30_000;

export class WebSocketPushChannel implements PushChannel {
  private readonly options: PushChannelOptions;
  private readonly listeners = new Set<PushListener>();
  private socket?: WebSocket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(options: PushChannelOptions) {
    this.options = options;
  }

  subscribe(onSession: PushListener): () => void {
    this.listeners.add(onSession);
    return () => this.listeners.delete(onSession);
  }

  /** Replaces an open socket, because one that survived a suspension may be half-open. */
  registerDevice(): void {
    this.close();
    const { apiUrl, token, store } = this.options;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    let openedAt: number | undefined;

    socket.onopen = () => {
      openedAt = Date.now();
      const subscription: Schemas['EventSubscription'] = {
        token,
        lastEventId: store.getString(LAST_EVENT_ID_KEY),
      };
      socket.send(JSON.stringify(subscription));
    };
    socket.onmessage = ({ data }) => this.deliverEvent(JSON.parse(data) as PushEvent);
    socket.onclose = ({ code }) => {
      if (code === TOKEN_INVALID_CLOSE_CODE) {
        this.options.onTokenInvalid();
        return;
      }
      const wasStable = openedAt !== undefined && Date.now() - openedAt >= STABLE_CONNECTION_MS;
      this.failureCount = wasStable ? 1 : this.failureCount + 1;
      const delayMs = computeBackoffMs(this.failureCount);
      this.reconnectTimer = setTimeout(() => this.registerDevice(), delayMs);
    };
    this.socket = socket;
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private deliverEvent(event: PushEvent): void {
    const { store } = this.options;
    if (event.id === store.getString(LAST_EVENT_ID_KEY)) {
      return;
    }
    store.set(LAST_EVENT_ID_KEY, event.id);
    this.listeners.forEach(listener => listener(event));
  }
}
