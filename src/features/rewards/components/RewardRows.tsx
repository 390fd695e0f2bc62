import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow, Text } from '../../../components';
import { GIFT_CATEGORY_STYLES } from '../../../constants/catalog';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';
import { RedemptionStatusPill } from './RedemptionStatusPill';

const REASON_STYLES = {
  mission: { icon: Target, tone: 'success' },
  redemption: { icon: Gift, tone: 'points' },
  refund: { icon: Undo2, tone: 'primary' },
} as const;

export function RedemptionRow({ redemption }: { redemption: Schemas['Redemption'] }): ReactElement {
  const format = useFormatters();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('RedemptionDetail', { redemptionId: redemption.id })}
      style={styles.card}
      testID="redemption-row"
    >
      <ListRow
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
      <ListRow
        {...REASON_STYLES[entry.reason]}
        title={format.localized(entry.title)}
        subtitle={`${t(`reasons.${entry.reason}`)} · ${format.dateTime(entry.createdAt)}`}
        trailing={
          <Text
            variant="bodyStrong"
            color={entry.delta > 0 ? 'success' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {format.signedPoints(entry.delta)}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xxs } });
