import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, SegmentedTabs } from '../../../components';
import type { Schemas } from '../../../services/api/types';
import { RecordListScreen } from '../components/RecordListScreen';
import { RedemptionActionSheet } from '../components/RedemptionActionSheet';
import { RedemptionCard } from '../components/RedemptionCard';
import { useOperatorList } from '../hooks/useOperatorList';
import { useRedemptionAction } from '../hooks/useRedemptionAction';
import { pageFetchers } from '../service/operatorService';

const STATUSES = ['requested', 'fulfilled', 'cancelled'] as const;

export function RedemptionQueueScreen(): ReactElement {
  const { t } = useTranslation('operator');
  const [status, setStatus] = useState<Schemas['RedemptionStatus']>('requested');
  const list = useOperatorList({
    name: 'redemptions',
    fetchPage: pageFetchers.redemptions,
    status,
  });
  const actionState = useRedemptionAction();

  return (
    <>
      <RecordListScreen
        title={t('redemptions.title')}
        searchPlaceholder={t('redemptions.search')}
        list={list}
        tabs={
          <SegmentedTabs
            accessibilityLabel={t('redemptions.status')}
            options={STATUSES.map(value => ({ value, label: t(`redemptions.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={{
          icon: Inbox,
          title: t(`redemptions.empty.${status}.title`),
          message: t(`redemptions.empty.${status}.message`),
        }}
        renderItem={redemption => (
          <RedemptionCard
            redemption={redemption}
            onFulfill={() => actionState.openAction({ type: 'fulfill', redemption })}
            onCancel={() => actionState.openAction({ type: 'cancel', redemption })}
          />
        )}
      />
      <RedemptionActionSheet state={actionState} />
      <DiscardGuard hasChanges={actionState.hasUnsentNotes} />
    </>
  );
}
