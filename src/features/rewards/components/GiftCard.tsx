import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Pill, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';
import { GiftArtwork } from './GiftArtwork';

const LOW_STOCK = 10;

interface GiftCardProps {
  gift: Schemas['Gift'];
  balance: number;
  onPress: () => void;
}

export function GiftCard({ gift, balance, onPress }: GiftCardProps): ReactElement {
  const { t } = useTranslation('rewards');
  const format = useFormatters();
  const isSoldOut = gift.stock === 0;

  function describeAvailability(): string | undefined {
    if (isSoldOut) {
      return t('gift.soldOut');
    }
    if (gift.cost > balance) {
      return t('gift.pointsToGo', { points: gift.cost - balance });
    }
    return gift.stock <= LOW_STOCK ? t('gift.stockLeft', { count: gift.stock }) : undefined;
  }
  const availability = describeAvailability();

  return (
    <Card onPress={onPress} style={styles.card} testID="gift-card">
      <GiftArtwork category={gift.category} height={104} isUnavailable={isSoldOut} />
      <View style={styles.body}>
        <Text variant="bodyStrong" color={isSoldOut ? 'muted' : 'text'}>
          {format.localized(gift.name)}
        </Text>
        <Row justify="space-between" gap={spacing.xs} style={styles.priceRow}>
          <Pill tone={isSoldOut ? 'neutral' : 'points'} label={format.points(gift.cost)} />
          {availability && (
            <Text variant="caption" color="muted">
              {availability}
            </Text>
          )}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  // The availability wraps upwards, so that the prices of adjacent cards stay level.
  priceRow: { flexWrap: 'wrap-reverse' },
  body: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
});
