import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Account } from './account';

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount must be called inside AccountProvider');
  }
  return account;
}
