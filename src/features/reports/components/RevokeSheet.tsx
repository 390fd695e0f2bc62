import { useNavigation } from '@react-navigation/native';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, showToast } from '../../../components';
import { useRevokeReport } from '../hooks/useReports';

interface RevokeSheetProps {
  reportId: string;
  visible: boolean;
  onClose: () => void;
}

/** Leaves the link's screen once the link is revoked. */
export function RevokeSheet({ reportId, visible, onClose }: RevokeSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const revocation = useRevokeReport(reportId);

  function handleHidden(): void {
    if (revocation.isSuccess) {
      showToast({ tone: 'success', message: t('revoke.done') });
      navigation.goBack();
    } else {
      revocation.reset();
    }
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible && !revocation.isSuccess}
      icon={Link2Off}
      title={t('revoke.title')}
      message={t('revoke.message')}
      confirmLabel={t('revoke.confirm')}
      loading={revocation.isPending}
      error={revocation.error}
      onConfirm={() => revocation.mutate()}
      onClose={onClose}
      onHidden={handleHidden}
    />
  );
}
