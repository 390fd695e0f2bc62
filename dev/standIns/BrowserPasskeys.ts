import { PasskeyError, type Passkeys, type WebAuthnJson } from '../../src/platform/passkeys';

async function completeCeremony(
  ceremony: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = (await ceremony) as PublicKeyCredential | null;
    return credential && credential.toJSON();
  } catch (thrown) {
    const { name, message } = thrown as DOMException;
    if (name === 'NotAllowedError') {
      return null;
    }
    throw new PasskeyError(
      name === 'InvalidStateError' ? 'passkey_exists' : 'passkey_failed',
      message,
    );
  }
}

/** Uses the browser's WebAuthn, which needs the preview to be opened on `localhost`. */
export class BrowserPasskeys implements Passkeys {
  isSupported(): boolean {
    return typeof PublicKeyCredential !== 'undefined';
  }

  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null> {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as WebAuthnJson & PublicKeyCredentialCreationOptionsJSON,
    );
    return completeCeremony(navigator.credentials.create({ publicKey }));
  }

  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null> {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as WebAuthnJson & PublicKeyCredentialRequestOptionsJSON,
    );
    return completeCeremony(navigator.credentials.get({ publicKey }));
  }
}
