import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Notice } from '../../../components';
import { useOfflineQueue, usePendingEntryCount } from '../../../services/queue/useOfflineQueue';
import { useSignOut } from '../../auth';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ visible, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const queue = useOfflineQueue();
  const unsentCount = usePendingEntryCount();
  const signOut = useSignOut();
  const hasUnsentEntries = unsentCount > 0;

  // Entries that are only waiting for a retry can still be saved while the member reads.
  useEffect(() => {
    if (visible) {
      queue.flush();
    }
  }, [queue, visible]);

  return (
    <ConfirmSheet
      visible={visible}
      destructive={hasUnsentEntries}
      icon={LogOut}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasUnsentEntries ? 'signOut.confirmDiscard' : 'signOut.confirm')}
      onConfirm={signOut}
      onClose={onClose}
    >
      {hasUnsentEntries && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          title={t('signOut.unsentTitle', { count: unsentCount })}
          message={t('signOut.unsentMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
