import type { PushChannel, PushEvent, PushListener } from '../src/services/push/PushChannel';

/** Emits an event on demand. With an upstream channel it also relays that channel's events. */
export class FakePushChannel implements PushChannel {
  isRegistered = false;
  private readonly listeners = new Set<PushListener>();
  private upstream?: PushChannel;

  setUpstream(upstream: PushChannel): void {
    this.upstream = upstream;
    upstream.subscribe(event => this.emit(event));
  }

  subscribe(onSession: PushListener): () => void {
    this.listeners.add(onSession);
    return () => this.listeners.delete(onSession);
  }

  registerDevice(): void {
    this.isRegistered = true;
    this.upstream?.registerDevice();
  }

  close(): void {
    this.isRegistered = false;
    this.upstream?.close();
  }

  emit(event: PushEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
