import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, radius, type Tone } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useTheme } from '../hooks/useTheme';

interface ProgressBarProps {
  value: number;
  max: number;
  tone?: Tone;
  accessibilityLabel: string;
}

export function ProgressBar({
  value,
  max,
  tone = 'primary',
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const clampedValue = Math.min(Math.max(value, 0), max);
  const targetPercent = max > 0 ? (100 * clampedValue) / max : 0;
  const percent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    percent.set(withTiming(targetPercent, { duration: durations.progress }));
  }, [percent, targetPercent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].graphic }, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
