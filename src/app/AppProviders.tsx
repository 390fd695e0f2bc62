import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components';
import { DependenciesProvider, type Dependencies } from '../platform/dependencies';
import { AuthStoreProvider, type AuthStore } from '../store/authStore';

interface AppProvidersProps {
  dependencies: Dependencies;
  authStore: AuthStore;
  children: ReactNode;
}

export function AppProviders(props: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DependenciesProvider value={props.dependencies}>
            <AuthStoreProvider value={props.authStore}>{props.children}</AuthStoreProvider>
          </DependenciesProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
