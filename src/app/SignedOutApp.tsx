import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SignInNavigator } from '../navigation/SignInNavigator';
import { createQueryClient } from '../services/query/queryClient';

export function SignedOutApp(): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot>
        <SignInNavigator />
      </NavigationRoot>
    </QueryClientProvider>
  );
}
