import { useAccount } from '../../../services/account/AccountContext';
import { useAuthStore } from '../../../store/authStore';

/** Returns a function that revokes the token and erases the account's data from the phone. */
export function useSignOut(): () => Promise<void> {
  const account = useAccount();
  const eraseAccount = useAuthStore(state => state.eraseAccount);

  return async () => {
    const erasure = eraseAccount(account, 'requested');
    // Sign-out must work offline. A token that could not be revoked is gone from the phone anyway.
    account.api.delete('/auth/session').catch(() => undefined);
    await erasure;
  };
}
