import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Gradient } from '../constants/theme';

interface GradientFillProps {
  colors: Gradient;
  direction?: 'vertical' | 'diagonal';
  startOpacity?: number;
}

/** Fills its parent, which needs `overflow: 'hidden'` when it has rounded corners. */
export function GradientFill({
  colors,
  direction = 'diagonal',
  startOpacity = 1,
}: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fill]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y2={1}
          >
            <Stop offset={0} stopColor={colors[0]} stopOpacity={startOpacity} />
            <Stop offset={1} stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { pointerEvents: 'none' } });
