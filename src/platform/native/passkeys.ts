import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError as NativeError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { PasskeyError, type PasskeyErrorCode, type Passkeys, type WebAuthnJson } from '../passkeys';

const ERROR_CODES: Partial<Record<string, PasskeyErrorCode>> = {
  NoCredentials: 'passkey_not_found',
  CredentialAlreadyExists: 'passkey_exists',
};

async function completeCeremony(
  ceremony: Promise<{ id: string; rawId?: string }>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    // The library declares `type` and `rawId` as optional, but WebAuthn requires them.
    return { ...credential, type: 'public-key', rawId: credential.rawId ?? credential.id };
  } catch (thrown) {
    const { error, message } = thrown as NativeError;
    if (error === 'UserCancelled') {
      return null;
    }
    throw new PasskeyError(ERROR_CODES[error] ?? 'passkey_failed', message);
  }
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    completeCeremony(Passkey.create(options as WebAuthnJson & PasskeyCreateRequest)),
  getCredential: options =>
    completeCeremony(Passkey.get(options as WebAuthnJson & PasskeyGetRequest)),
};
