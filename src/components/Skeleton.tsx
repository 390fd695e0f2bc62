import { useEffect, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius as radii, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Row } from './Row';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = radii.sm, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style,
        pulseStyle,
      ]}
    />
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <View style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap={spacing.md}>
            <Skeleton width={44} height={44} radius={14} />
            <View style={styles.lines}>
              <Skeleton width="60%" height={16} />
              <Skeleton width="40%" height={12} />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
