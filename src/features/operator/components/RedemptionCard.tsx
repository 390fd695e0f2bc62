import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Pill, Row, Text } from '../../../components';
import { GIFT_CATEGORY_STYLES, REDEMPTION_STATUS_STYLES } from '../../../constants/catalog';
import { useFormatters } from '../../../hooks/useFormatters';
import type { OperatorRedemption } from '../service/operatorService';
import { RecordCard } from './RecordCard';

interface RedemptionCardProps {
  redemption: OperatorRedemption;
  onFulfill: () => void;
  onCancel: () => void;
}

export function RedemptionCard({
  redemption,
  onFulfill,
  onCancel,
}: RedemptionCardProps): ReactElement {
  const { t } = useTranslation('operator');
  const format = useFormatters();
  const { status, fulfilledAt, cancelledAt, createdAt, fulfillmentNote } = redemption;
  return (
    <RecordCard
      {...GIFT_CATEGORY_STYLES[redemption.giftCategory]}
      title={format.localized(redemption.giftName)}
      subtitle={t('redemptions.member', { memberNo: redemption.memberNo })}
      pills={
        <>
          <Pill tone="points" label={format.points(redemption.cost)} />
          <Pill
            {...REDEMPTION_STATUS_STYLES[status]}
            label={format.dateTime(fulfilledAt ?? cancelledAt ?? createdAt)}
          />
        </>
      }
    >
      {fulfillmentNote && (
        <Text color="muted" selectable>
          {fulfillmentNote}
        </Text>
      )}
      {status === 'requested' && (
        <Row wrap>
          <Button
            variant="neutral"
            size="small"
            label={t('redemptions.cancel.action')}
            onPress={onCancel}
            style={styles.action}
          />
          <Button
            variant="secondary"
            size="small"
            icon={Check}
            label={t('redemptions.fulfill.action')}
            onPress={onFulfill}
            style={styles.action}
          />
        </Row>
      )}
    </RecordCard>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
