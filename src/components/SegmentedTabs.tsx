import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durations, MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { Text } from './Text';

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

export function SegmentedTabs<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex(option => option.value === value);
  const thumbStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: durations.segment }),
  }));

  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      <View style={styles.thumbArea}>
        <Animated.View style={[styles.thumb, { width: `${widthPercent}%` }, thumbStyle]} />
      </View>
      {options.map(option => (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
        >
          <Text
            variant="label"
            color={option.value === value ? 'primary' : 'muted'}
            align="center"
            maxFontSizeMultiplier={1.35}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: 14,
    backgroundColor: colors.fill,
  },
  thumbArea: { position: 'absolute', inset: spacing.xs },
  thumb: {
    position: 'absolute',
    height: '100%',
    borderRadius: 11,
    backgroundColor: colors.thumb,
    boxShadow: `0px 1px 3px ${colors.backdrop}22`,
  },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: spacing.xs },
  pressed: { opacity: 0.6 },
}));
