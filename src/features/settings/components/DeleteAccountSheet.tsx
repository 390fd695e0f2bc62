import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Checkbox,
  ConfirmSheet,
  InlineError,
  ListGroup,
  ListRow,
  Skeleton,
} from '../../../components';
import { radius } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDeleteAccount, useDeletionSummary } from '../hooks/useAccountDeletion';
import type { DeletionSummary } from '../service/deletionService';

function LossList({ pointsBalance, pendingRedemptions }: DeletionSummary): ReactElement {
  const { t } = useTranslation('settings');
  const format = useFormatters();
  const giftNames = new Set(pendingRedemptions.map(({ giftName }) => format.localized(giftName)));

  return (
    <ListGroup>
      <ListRow
        icon={Coins}
        tone="points"
        title={format.points(pointsBalance)}
        subtitle={t('deletion.points')}
      />
      {pendingRedemptions.length > 0 && (
        <ListRow
          icon={Gift}
          tone="violet"
          title={t('deletion.gifts', { count: pendingRedemptions.length })}
          subtitle={[...giftNames].join(', ')}
        />
      )}
    </ListGroup>
  );
}

interface DeleteAccountSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ visible, onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const summary = useDeletionSummary(visible);
  const deleteAccount = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const isSummaryCurrent = summary.isSuccess && !summary.isFetching;

  function resetSheet(): void {
    setIsAcknowledged(false);
    deleteAccount.reset();
  }

  return (
    <ConfirmSheet
      visible={visible}
      destructive
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      confirmDisabled={!isSummaryCurrent || !isAcknowledged}
      loading={deleteAccount.isPending}
      error={deleteAccount.error}
      acknowledgement={
        isSummaryCurrent && (
          <Checkbox
            label={t('deletion.acknowledge')}
            checked={isAcknowledged}
            onChange={setIsAcknowledged}
          />
        )
      }
      onConfirm={() => deleteAccount.mutate()}
      onClose={onClose}
      onHidden={resetSheet}
    >
      {summary.isFetching && <Skeleton height={132} radius={radius.card} />}
      {summary.isError && !summary.isFetching && (
        <>
          <InlineError error={summary.error} />
          <Button variant="secondary" label={t('common:retry')} onPress={summary.refetch} />
        </>
      )}
      {isSummaryCurrent && <LossList {...summary.data} />}
    </ConfirmSheet>
  );
}
