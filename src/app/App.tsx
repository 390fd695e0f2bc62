import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { showErrorToast } from '../components';
import { useTheme } from '../hooks/useTheme';
import type { Dependencies } from '../platform/dependencies';
import { configureQueryManagers } from '../services/query/queryManagers';
import { createAuthStore, useAuthStore, type AuthStore } from '../store/authStore';
import { applyLanguage, readDeviceLanguage } from '../store/language';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { queueKinds } from './queueKinds';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

interface AppProps {
  dependencies: Dependencies;
}

async function startApp(dependencies: Dependencies, authStore: AuthStore): Promise<void> {
  applyLanguage(dependencies.storage.deviceStore, readDeviceLanguage(dependencies));
  configureQueryManagers(dependencies.connectivity);
  await authStore.getState().restore();
}

function AppContent(): ReactElement | null {
  const isRestoring = useAuthStore(state => state.isRestoring);
  const account = useAuthStore(state => state.account);

  if (isRestoring) {
    return null;
  }
  return account ? <SignedInApp key={account.userId} account={account} /> : <SignedOutApp />;
}

export function App({ dependencies }: AppProps): ReactElement {
  const { isDark } = useTheme();
  const [authStore] = useState(() =>
    createAuthStore({ dependencies, queueKinds, onEntryRefused: showErrorToast }),
  );

  useEffect(() => {
    startApp(dependencies, authStore);
    // Android can destroy the activity and later mount a second App in the same JavaScript runtime.
    return () => authStore.getState().account?.close();
  }, [authStore, dependencies]);

  return (
    <AppProviders dependencies={dependencies} authStore={authStore}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary onError={() => dependencies.splash.hide()}>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}
