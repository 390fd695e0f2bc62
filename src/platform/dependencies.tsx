import type { AxiosAdapter } from 'axios';
import { createContext, useContext, type ComponentType } from 'react';
import type { PushChannelFactory } from '../services/push/PushChannel';
import type { Bluetooth } from './bluetooth';
import type { Clipboard } from './clipboard';
import type { AppConfig } from './config';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { HealthStore } from './healthStore';
import type { Links } from './links';
import type { Locale } from './locale';
import type { LocationProvider } from './location';
import type { MapViewComponent } from './mapView';
import type { Notifications } from './notifications';
import type { Passkeys } from './passkeys';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { Splash } from './splash';
import type { AppStorage } from './storage';
import type { TokenStore } from './tokenStore';

/** Every capability that the app takes from its host. The entry point supplies them. */
export interface Dependencies {
  bluetooth: Bluetooth;
  clipboard: Clipboard;
  config: AppConfig;
  connectivity: Connectivity;
  createPushChannel: PushChannelFactory;
  DatePicker: ComponentType<DatePickerProps>;
  healthStore: HealthStore;
  httpAdapter: AxiosAdapter;
  links: Links;
  locale: Locale;
  location: LocationProvider;
  /** Null on a phone that cannot show a map. */
  MapView: MapViewComponent | null;
  notifications: Notifications;
  passkeys: Passkeys;
  permissions: Permissions;
  sharing: Sharing;
  splash: Splash;
  storage: AppStorage;
  tokenStore: TokenStore;
}

const DependenciesContext = createContext<Dependencies | null>(null);

export const DependenciesProvider = DependenciesContext.Provider;

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies must be called inside DependenciesProvider');
  }
  return dependencies;
}
