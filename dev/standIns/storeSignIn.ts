import type { Dependencies } from '../../src/platform/dependencies';
import { writeStoredUser } from '../../src/services/account/storedUser';
import type { Schemas } from '../../src/services/api/types';

/** Writes what a sign-in leaves on the phone, so that the next launch restores that account. */
export async function storeSignIn(
  { storage, tokenStore }: Pick<Dependencies, 'storage' | 'tokenStore'>,
  { token, user }: Schemas['SignIn'],
): Promise<void> {
  writeStoredUser(await storage.openAccountStore(user.id), user);
  await tokenStore.save({ token, userId: user.id });
}
