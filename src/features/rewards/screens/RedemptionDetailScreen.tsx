import { useRoute } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Pill,
  QueryState,
  Row,
  Screen,
  showToast,
  Skeleton,
  SkeletonList,
  StackHeader,
  Text,
} from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/dependencies';
import type { Schemas } from '../../../services/api/types';
import { CancelRedemptionButton } from '../components/CancelRedemptionButton';
import { GiftArtwork } from '../components/GiftArtwork';
import { RedemptionStatusPill } from '../components/RedemptionStatusPill';
import { RedemptionTimeline } from '../components/RedemptionTimeline';
import { useRedemption } from '../hooks/useRedemption';

const skeleton = (
  <>
    <Card>
      <Skeleton height={124} radius={radius.md} />
      <Skeleton width="50%" height={24} />
      <Skeleton width={148} height={26} radius={radius.pill} />
    </Card>
    <SkeletonList rowCount={1} />
  </>
);

function GiftSummary({ redemption }: { redemption: Schemas['Redemption'] }): ReactElement {
  const format = useFormatters();
  const { giftCategory, giftName, cost, status } = redemption;
  return (
    <Card style={styles.summary}>
      <GiftArtwork category={giftCategory} height={140} isUnavailable={status === 'cancelled'} />
      <View style={styles.summaryBody}>
        <Text role="heading" variant="value">
          {format.localized(giftName)}
        </Text>
        <Row wrap>
          <Pill tone="points" label={format.points(cost)} />
          <RedemptionStatusPill status={status} />
        </Row>
      </View>
    </Card>
  );
}

function FulfillmentNote({ note }: { note: string }): ReactElement {
  const { t } = useTranslation(['rewards', 'common']);
  const { clipboard } = useDependencies();

  function copyNote(): void {
    clipboard.copyText(note);
    showToast({ tone: 'success', message: t('common:copied') });
  }

  return (
    <Card tone="primary">
      <Text variant="label" color="primary">
        {t('detail.note')}
      </Text>
      <Text variant="value" selectable>
        {note}
      </Text>
      <Button label={t('common:copy')} icon={Copy} size="small" onPress={copyNote} />
    </Card>
  );
}

export function RedemptionDetailScreen(): ReactElement {
  const { t } = useTranslation('rewards');
  const { params } = useRoute<RootScreenProps<'RedemptionDetail'>['route']>();
  const query = useRedemption(params.redemptionId);

  return (
    <Screen
      testID="redemption-screen"
      header={<StackHeader title={t('detail.title')} />}
      showOfflineBanner={query.data !== undefined}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={skeleton}>
        {redemption => (
          <>
            <GiftSummary redemption={redemption} />
            {redemption.fulfillmentNote && <FulfillmentNote note={redemption.fulfillmentNote} />}
            <RedemptionTimeline redemption={redemption} />
            <CancelRedemptionButton redemption={redemption} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 0, gap: 0, overflow: 'hidden' },
  summaryBody: { gap: spacing.sm, padding: spacing.lg },
});
