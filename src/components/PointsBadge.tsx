import Coins from 'lucide-react-native/icons/coins';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, radius, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useFormatters } from '../hooks/useFormatters';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface PointsBadgeProps {
  balance: number;
  onPress?: () => void;
}

export function PointsBadge({ balance, onPress }: PointsBadgeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const points = useFormatters().points(balance);
  const previousBalance = useRef(balance);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousBalance.current !== balance) {
      previousBalance.current = balance;
      scale.set(withSequence(withTiming(1.14, { duration: 140 }), withSpring(1)));
    }
  }, [balance, scale]);

  const badge = (
    <Animated.View style={[styles.badge, pulseStyle]}>
      <Icon icon={Coins} size={16} color="points" />
      <Text variant="label" color="points" maxFontSizeMultiplier={1.3}>
        {points}
      </Text>
    </Animated.View>
  );

  if (!onPress) {
    return badge;
  }
  return (
    <PressableScale
      onPress={() => onPress()}
      aria-label={t('pointsBalance', { points })}
      style={styles.target}
      testID="points-badge"
    >
      {badge}
    </PressableScale>
  );
}

const useStyles = createStyles(({ tones }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: tones.points.tint,
  },
}));
