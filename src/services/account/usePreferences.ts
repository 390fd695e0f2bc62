import { useStore } from 'zustand';
import type { Preferences } from '../../store/preferencesStore';
import { useAccount } from './AccountContext';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useAccount().preferences, preferences => preferences[name]);
}

export function useSetPreferences(): (changes: Partial<Preferences>) => void {
  return useAccount().preferences.setState;
}
