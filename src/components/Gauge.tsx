import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { durations } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const VIEW_WIDTH = 232;
const VIEW_HEIGHT = 164;
const STROKE_WIDTH = 18;
const CENTER = VIEW_WIDTH / 2;
const ARC_RADIUS = CENTER - STROKE_WIDTH / 2;
const SWEEP_RADIANS = (220 * Math.PI) / 180;
const ARC_LENGTH = ARC_RADIUS * SWEEP_RADIANS;

/** Returns the point at `fraction` (0 to 1) of the sweep, `distance` from the centre. */
function computeArcPoint(fraction: number, distance: number): { x: number; y: number } {
  'worklet';
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: CENTER + distance * Math.sin(angle), y: CENTER - distance * Math.cos(angle) };
}

const arcStart = computeArcPoint(0, ARC_RADIUS);
const arcEnd = computeArcPoint(1, ARC_RADIUS);
const ARC_PATH = `M${arcStart.x} ${arcStart.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${arcEnd.x} ${arcEnd.y}`;

const TICKS_PATH = Array.from({ length: 11 }, (_, index) => {
  const outer = computeArcPoint(index / 10, ARC_RADIUS - 17);
  const inner = computeArcPoint(index / 10, ARC_RADIUS - 22);
  return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
}).join('');

function GaugeFill({ value }: { value: number }): ReactElement {
  const { colors, gradients } = useTheme();
  const gradientId = useId();
  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - fraction.get()),
  }));
  const knobProps = useAnimatedProps(() => {
    const { x, y } = computeArcPoint(fraction.get(), ARC_RADIUS);
    return { cx: x, cy: y };
  });

  useEffect(() => {
    fraction.set(
      withTiming(value / 100, { duration: durations.gauge, easing: Easing.out(Easing.cubic) }),
    );
  }, [fraction, value]);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={gradients.brand[0]} />
          <Stop offset={1} stopColor={gradients.brand[1]} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        d={ARC_PATH}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
        animatedProps={arcProps}
      />
      <AnimatedCircle r={5} fill={colors.white} animatedProps={knobProps} />
    </>
  );
}

interface GaugeProps {
  /** 0 to 100; null draws the track alone. */
  value: number | null;
  width?: number;
  children: ReactNode;
}

export function Gauge({ value, width = VIEW_WIDTH, children }: GaugeProps): ReactElement {
  const { colors } = useTheme();
  const height = (width * VIEW_HEIGHT) / VIEW_WIDTH;
  return (
    <View style={[styles.gauge, { width, minHeight: height, paddingTop: height * 0.32 }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
          <Path
            d={ARC_PATH}
            fill="none"
            stroke={colors.fill}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
          <Path d={TICKS_PATH} stroke={colors.border} strokeWidth={1.5} strokeLinecap="round" />
          {value !== null && <GaugeFill value={value} />}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
