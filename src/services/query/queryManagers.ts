import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Connectivity } from '../../platform/connectivity';

/** Makes react-query pause while offline, and refetch on reconnection and in the foreground. */
export function configureQueryManagers(connectivity: Connectivity): void {
  onlineManager.setEventListener(setOnline => connectivity.subscribe(setOnline));
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
