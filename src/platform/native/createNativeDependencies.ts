import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { Linking, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { WebSocketPushChannel } from '../../services/push/WebSocketPushChannel';
import type { Dependencies } from '../dependencies';
import { createBlePlxBluetooth } from './blePlxBluetooth';
import { canShowMap, readBuildConfig } from './config';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createNativeHealthStore } from './healthStore';
import { createKeychain } from './keychain';
import { locale } from './locale';
import { nativeLocation } from './location';
import { NativeMapView } from './NativeMapView';
import { createNotifications } from './notifications';
import { passkeys } from './passkeys';
import { permissions } from './permissions';
import { createDeviceStore, createStorage } from './storage';
import { createTokenStore } from './tokenStore';

export function createNativeDependencies(): Dependencies {
  const deviceStore = createDeviceStore();
  const keychain = createKeychain(deviceStore);

  return {
    bluetooth: createBlePlxBluetooth(),
    clipboard: { copyText: text => Clipboard.setString(text) },
    config: readBuildConfig(),
    connectivity: createConnectivity(),
    createPushChannel: options => new WebSocketPushChannel(options),
    DatePicker,
    healthStore: createNativeHealthStore(),
    httpAdapter: axios.getAdapter('xhr'),
    links: {
      canOpenUrl: url => Linking.canOpenURL(url),
      openUrl: url => Linking.openURL(url),
    },
    locale,
    location: nativeLocation,
    MapView: canShowMap() ? NativeMapView : null,
    notifications: createNotifications(),
    passkeys,
    permissions,
    sharing: {
      async shareText(message) {
        await Share.share({ message });
      },
    },
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    storage: createStorage(deviceStore, keychain),
    tokenStore: createTokenStore(keychain),
  };
}
