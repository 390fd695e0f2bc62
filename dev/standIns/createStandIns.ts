import axios from 'axios';
import { version } from '../../package.json';
import type { Dependencies } from '../../src/platform/dependencies';
import { WebSocketPushChannel } from '../../src/services/push/WebSocketPushChannel';
import { FakePushChannel } from '../FakePushChannel';
import { BrowserPasskeys } from './BrowserPasskeys';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeLocation } from './FakeLocation';
import { FakeMapView } from './FakeMapView';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { createWebStore, FakeStorage, FakeTokenStore, MemoryStore } from './FakeStorage';
import { FakeClipboard, FakeLinks, FakeLocale, FakeSharing, FakeSplash } from './FakeSystem';
import { StubApi } from './StubApi';

export interface StandIns extends Dependencies {
  /** Answers requests when no `apiUrl` is given. */
  api: StubApi;
  bluetooth: FakeBluetooth;
  clipboard: FakeClipboard;
  connectivity: FakeConnectivity;
  healthStore: FakeHealthStore;
  links: FakeLinks;
  locale: FakeLocale;
  location: FakeLocation;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  pushChannel: FakePushChannel;
  sharing: FakeSharing;
  splash: FakeSplash;
  storage: FakeStorage;
}

interface StandInOptions {
  /** The address of a running server, for HTTP and the WebSocket. */
  apiUrl?: string;
  /** Keeps the stores across a page reload. They are in memory otherwise. */
  webStorage?: Storage;
  onOpenUrl?: (url: string) => void;
}

export function createStandIns({ apiUrl, webStorage, onOpenUrl }: StandInOptions = {}): StandIns {
  const api = new StubApi();
  const backingStore = webStorage ? createWebStore(webStorage) : new MemoryStore();
  const connectivity = new FakeConnectivity();
  const pushChannel = new FakePushChannel();

  return {
    api,
    bluetooth: new FakeBluetooth(),
    clipboard: new FakeClipboard(),
    config: { apiUrl: apiUrl ?? 'https://api.invalid', appVersion: version },
    connectivity,
    createPushChannel(options) {
      if (apiUrl) {
        pushChannel.setUpstream(new WebSocketPushChannel(options));
      }
      return pushChannel;
    },
    DatePicker: FakeDatePicker,
    healthStore: new FakeHealthStore(),
    httpAdapter: connectivity.wrapAdapter(apiUrl ? axios.getAdapter('xhr') : api.adapter),
    links: new FakeLinks(onOpenUrl),
    locale: new FakeLocale(),
    location: new FakeLocation(),
    MapView: FakeMapView,
    notifications: new FakeNotifications(),
    passkeys: new BrowserPasskeys(),
    permissions: new FakePermissions(backingStore),
    pushChannel,
    sharing: new FakeSharing(),
    splash: new FakeSplash(),
    storage: new FakeStorage(backingStore),
    tokenStore: new FakeTokenStore(backingStore),
  };
}
