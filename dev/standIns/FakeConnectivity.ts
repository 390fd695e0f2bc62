import { AxiosError, type AxiosAdapter } from 'axios';
import type { Connectivity } from '../../src/platform/connectivity';

export class FakeConnectivity implements Connectivity {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  /** Returns an adapter that fails like a phone without a network while `isOnline` is false. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return config =>
      this.isOnline
        ? adapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  }
}
