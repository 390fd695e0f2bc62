import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ListRow, Row, Text } from '../../../components';
import { GIFT_CATEGORY_STYLES } from '../../../constants/catalog';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText, useIsNarrow } from '../../../hooks/useScaledWidth';
import type { Schemas } from '../../../services/api/types';
import { RedemptionStatusPill } from './RedemptionStatusPill';

const REASON_STYLES = {
  mission: { icon: Target, tone: 'success' },
  redemption: { icon: Gift, tone: 'points' },
  refund: { icon: Undo2, tone: 'primary' },
} as const;

/** Drops the icon on a narrow screen, and moves `trailing` below the text when the text is large. */
function RewardRow({ icon, trailing, ...props }: ComponentProps<typeof ListRow>): ReactElement {
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  if (!isLargeText) {
    return <ListRow {...props} icon={isNarrow ? undefined : icon} trailing={trailing} />;
  }
  return (
    <View>
      <ListRow {...props} />
      <Row style={styles.trailing}>{trailing}</Row>
    </View>
  );
}

export function RedemptionRow({ redemption }: { redemption: Schemas['Redemption'] }): ReactElement {
  const format = useFormatters();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('RedemptionDetail', { redemptionId: redemption.id })}
      style={styles.card}
      testID="redemption-row"
    >
      <RewardRow
        {...GIFT_CATEGORY_STYLES[redemption.giftCategory]}
        title={format.localized(redemption.giftName)}
        subtitle={`${format.monthDay(redemption.createdAt)} · ${format.points(redemption.cost)}`}
        trailing={<RedemptionStatusPill status={redemption.status} />}
      />
    </Card>
  );
}

export function PointEntryRow({ entry }: { entry: Schemas['PointEntry'] }): ReactElement {
  const { t } = useTranslation('rewards');
  const format = useFormatters();
  return (
    <Card style={styles.card} testID="point-entry-row">
      <RewardRow
        {...REASON_STYLES[entry.reason]}
        title={format.localized(entry.title)}
        subtitle={`${t(`reasons.${entry.reason}`)} · ${format.dateTime(entry.createdAt)}`}
        trailing={
          <Text variant="bodyStrong" color={entry.delta > 0 ? 'success' : 'text'}>
            {format.signedPoints(entry.delta)}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  trailing: { paddingBottom: spacing.md },
});
