import type { Passkeys } from '../../../platform/passkeys';
import type { ApiClient } from '../../../services/api/client';
import type { Schemas } from '../../../services/api/types';

/** Resolves to null when the member cancels the system prompt. */
export async function registerPasskey(
  api: ApiClient,
  passkeys: Passkeys,
): Promise<Schemas['Passkey'] | null> {
  const { publicKey } = await api.post('/auth/passkeys/registration/begin');
  const credential = await passkeys.createCredential(publicKey);
  return credential && api.post('/auth/passkeys/registration/finish', { body: credential });
}

/** Resolves to null when the member cancels the system prompt. */
export async function authenticateWithPasskey(
  api: ApiClient,
  passkeys: Passkeys,
): Promise<Schemas['SignIn'] | null> {
  const { publicKey } = await api.post('/auth/passkeys/login/begin');
  const credential = await passkeys.getCredential(publicKey);
  return credential && api.post('/auth/passkeys/login/finish', { body: credential });
}
