/** WebAuthn options or a credential in their JSON form, with binary fields in base64url. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyErrorCode = 'passkey_not_found' | 'passkey_exists' | 'passkey_failed';

export class PasskeyError extends Error {
  readonly code: PasskeyErrorCode;

  constructor(code: PasskeyErrorCode, message: string) {
    super(message);
    this.name = 'PasskeyError';
    this.code = code;
  }
}

/** Both ceremonies resolve to null when the user cancels the prompt, and reject with PasskeyError. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
