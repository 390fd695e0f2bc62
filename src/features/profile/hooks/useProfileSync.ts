import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useDependencies } from '../../../platform/dependencies';
import { useAccount } from '../../../services/account/AccountContext';
import { useCurrentUserSelector } from '../../../services/account/useCurrentUser';
import { usePreference } from '../../../services/account/usePreferences';
import { useSaveProfileChanges } from './useSaveProfile';

/** Runs `sync` while online: on mount, when `value` changes, on reconnection and in the foreground. */
function useSyncTrigger(value: string | null, sync: () => void): void {
  const isOnline = useIsOnline();
  const onTrigger = useEffectEvent(sync);

  useEffect(() => {
    if (isOnline) {
      onTrigger();
    }
  }, [isOnline, value]);
  useOnForeground(() => isOnline && sync());
}

/**
 * Saves the phone's time zone and an unsaved language to the profile. They are separate requests,
 * so that a zone which the server does not know cannot block the language.
 */
export function useProfileSync(): void {
  const { locale } = useDependencies();
  const { preferences } = useAccount();
  const savedTimeZone = useCurrentUserSelector(user => user.timeZone);
  const unsavedLanguage = usePreference('unsavedLanguage');
  const { mutate: saveTimeZone } = useSaveProfileChanges();
  const { mutate: saveLanguage } = useSaveProfileChanges();

  useSyncTrigger(savedTimeZone, () => {
    const timeZone = locale.getTimeZone();
    if (timeZone !== savedTimeZone) {
      saveTimeZone({ timeZone });
    }
  });

  useSyncTrigger(unsavedLanguage, () => {
    if (unsavedLanguage) {
      // Only the latest call's onSuccess runs, so a newer choice is never cleared.
      const onSuccess = (): void => preferences.setState({ unsavedLanguage: null });
      saveLanguage({ language: unsavedLanguage }, { onSuccess });
    }
  });
}
