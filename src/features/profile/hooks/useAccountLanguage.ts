import { useLayoutEffect } from 'react';
import type { Language } from '../../../i18n';
import { useDependencies } from '../../../platform/dependencies';
import { useCurrentUserSelector } from '../../../services/account/useCurrentUser';
import { usePreference, useSetPreferences } from '../../../services/account/usePreferences';
import { applyLanguage } from '../../../store/language';

/** Shows the app in the member's language. Until a profile exists, the choice on Welcome stays. */
export function useAccountLanguage(): void {
  const { storage } = useDependencies();
  const savedLanguage = useCurrentUserSelector(user => (user.birthDate ? user.language : null));
  const language = usePreference('unsavedLanguage') ?? savedLanguage;

  useLayoutEffect(() => {
    if (language) {
      applyLanguage(storage.deviceStore, language);
    }
  }, [language, storage]);
}

/** The change applies at once, also offline. `useProfileSync` saves it. */
export function useChangeLanguage(): (language: Language) => void {
  const setPreferences = useSetPreferences();
  return unsavedLanguage => setPreferences({ unsavedLanguage });
}
