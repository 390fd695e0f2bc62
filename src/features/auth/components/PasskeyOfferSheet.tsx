import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import { useDependencies } from '../../../platform/dependencies';
import { usePreference, useSetPreferences } from '../../../services/account/usePreferences';
import { useAddPasskey } from '../hooks/usePasskeys';

/** Appears once, over Home, after a new member has saved the profile. */
export function PasskeyOfferSheet(): ReactElement {
  const { t } = useTranslation('auth');
  const { passkeys } = useDependencies();
  const isPending = usePreference('isPasskeyOfferPending');
  const setPreferences = useSetPreferences();
  const addPasskey = useAddPasskey();

  function closeOffer(): void {
    setPreferences({ isPasskeyOfferPending: false });
  }

  return (
    <ConfirmSheet
      visible={isPending && passkeys.isSupported()}
      icon={KeyRound}
      title={t('passkeyOffer.title')}
      message={t('passkeyOffer.message')}
      confirmLabel={t('passkeys.add')}
      cancelLabel={t('passkeyOffer.decline')}
      loading={addPasskey.isPending}
      error={addPasskey.error}
      onConfirm={() => addPasskey.mutate(undefined, { onSuccess: added => added && closeOffer() })}
      onClose={closeOffer}
    />
  );
}
