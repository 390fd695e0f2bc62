import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Coin, GradientFill, Row, Text } from '../../../components';
import { darkTheme, radius, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText } from '../../../hooks/useScaledWidth';
import { useTheme } from '../../../hooks/useTheme';

interface BalanceCardProps {
  balance: number;
  earnedThisWeek: number | undefined;
}

export function BalanceCard({ balance, earnedThisWeek }: BalanceCardProps): ReactElement {
  const { t } = useTranslation('rewards');
  const format = useFormatters();
  const isLargeText = useIsLargeText();
  const { pointsHero } = useTheme().gradients;

  return (
    <Row style={[styles.card, { backgroundColor: pointsHero[0] }]}>
      <GradientFill colors={pointsHero} />
      <View style={styles.texts}>
        <Text variant="label" style={styles.label}>
          {t('balance')}
        </Text>
        <Text variant="display" color="white" style={styles.balance} testID="points-balance">
          {format.points(balance)}
        </Text>
        <Text variant="label" style={styles.earned}>
          {earnedThisWeek
            ? t('earnedThisWeek', { points: format.signedPoints(earnedThisWeek) })
            : t('earnHint')}
        </Text>
      </View>
      {!isLargeText && <Coin />}
    </Row>
  );
}

// The card is dark in both themes.
const styles = StyleSheet.create({
  card: { padding: spacing.xl, overflow: 'hidden', borderRadius: radius.card },
  texts: { flex: 1, gap: spacing.xxs },
  label: { color: darkTheme.tones.neutral.text },
  balance: { fontSize: 36, lineHeight: 46 },
  earned: { color: darkTheme.tones.points.text },
});
