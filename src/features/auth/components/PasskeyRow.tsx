import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';

interface PasskeyRowProps {
  passkey: Schemas['Passkey'];
  onRemove: () => void;
}

export function PasskeyRow({ passkey, onRemove }: PasskeyRowProps): ReactElement {
  const { t } = useTranslation('auth');
  const format = useFormatters();
  const date = format.date(passkey.createdAt);
  const lastUse = passkey.lastUsedAt
    ? t('passkeys.lastUsed', { date: format.date(passkey.lastUsedAt) })
    : t('passkeys.neverUsed');

  return (
    <ListRow
      icon={KeyRound}
      title={t(passkey.isSynced ? 'passkeys.synced' : 'passkeys.deviceBound')}
      subtitle={`${t('passkeys.addedOn', { date })}\n${lastUse}`}
      trailing={
        <IconButton
          icon={Trash}
          accessibilityLabel={t('passkeys.removeLabel', { date })}
          onPress={onRemove}
        />
      }
    />
  );
}
