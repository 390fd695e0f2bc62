import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, showErrorToast, showToast } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schemas } from '../../../services/api/types';
import { useCancelRedemption } from '../hooks/useRedemption';

export function CancelRedemptionButton({
  redemption,
}: {
  redemption: Schemas['Redemption'];
}): ReactElement {
  const { t } = useTranslation('rewards');
  const format = useFormatters();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cancel = useCancelRedemption(redemption.id);
  const points = format.points(redemption.cost);
  const name = format.localized(redemption.giftName);
  const isCancellable = redemption.status === 'requested';

  function cancelRedemption(): void {
    cancel.mutate(undefined, {
      onSuccess: () => showToast({ tone: 'success', message: t('cancel.done', { points }) }),
      onError(error) {
        if (error.code === 'redemption_not_pending') {
          showErrorToast(error);
        }
      },
    });
  }

  return (
    <>
      {isCancellable && (
        <Button label={t('cancel.action')} variant="neutral" onPress={() => setIsSheetOpen(true)} />
      )}
      <ConfirmSheet
        visible={isSheetOpen && isCancellable}
        icon={Undo2}
        destructive
        title={t('cancel.title')}
        message={isOnline ? t('cancel.message', { points, name }) : t('cancel.offline')}
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        confirmDisabled={!isOnline}
        loading={cancel.isPending}
        error={cancel.error}
        onConfirm={cancelRedemption}
        onClose={() => setIsSheetOpen(false)}
        onHidden={cancel.reset}
      />
    </>
  );
}
