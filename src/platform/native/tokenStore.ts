import type { Credentials, TokenStore } from '../tokenStore';
import type { Keychain } from './keychain';

const SERVICE = 'com.jaeda.app.credentials';

export function createTokenStore(keychain: Keychain): TokenStore {
  return {
    async load() {
      const serialized = await keychain.read(SERVICE);
      return serialized ? (JSON.parse(serialized) as Credentials) : null;
    },
    save: credentials => keychain.write(SERVICE, JSON.stringify(credentials)),
    clear: () => keychain.remove(SERVICE),
  };
}
