import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton, showToast } from '../../../components';
import { useDeleteSession } from '../hooks/useSessions';

export function DeleteSessionButton({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteSession(sessionId);
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet() {
    deletion.reset();
    setIsConfirming(true);
  }

  function leaveIfDeleted() {
    if (deletion.isSuccess) {
      showToast({ tone: 'success', message: t('delete.done') });
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton icon={Trash} accessibilityLabel={t('delete.action')} onPress={openSheet} />
      <ConfirmSheet
        destructive
        visible={isConfirming && !deletion.isSuccess}
        icon={Trash}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
        onHidden={leaveIfDeleted}
      />
    </>
  );
}
