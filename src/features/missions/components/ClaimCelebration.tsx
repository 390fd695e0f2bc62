import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Coin, Text } from '../../../components';
import { radius, spacing, type Tone } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import {
  CELEBRATION_DURATION_MS,
  endCelebration,
  useCelebrationStore,
} from '../store/celebrationStore';

const PARTICLE_COUNT = 20;
const PARTICLE_TONES: Tone[] = ['points', 'primary', 'success', 'danger', 'violet'];

function Particle({ index, time }: { index: number; time: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const backgroundColor = tones[PARTICLE_TONES[index % PARTICLE_TONES.length]].graphic;
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = 130 + 22 * (index % 3);
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), [0, 0.9, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * time.get() },
      { translateY: Math.sin(angle) * distance * time.get() },
      { rotate: `${angle + 4 * time.get()}rad` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

function CelebrationCard({ points }: { points: number }): ReactElement {
  const { t } = useTranslation('missions');
  const styles = useStyles();
  const pointsText = useFormatters().signedPoints(points);
  const time = useSharedValue(0);
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(`${t('celebration')} ${pointsText}`);

  useEffect(() => {
    time.set(
      withTiming(1, { duration: CELEBRATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.55 }));
    const timer = setTimeout(endCelebration, CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [scale, time]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} testID="claim-celebration">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} time={time} />
      ))}
      <Animated.View style={[styles.card, scaleStyle]}>
        <Coin />
        <Text variant="title" color="points">
          {pointsText}
        </Text>
        <Text variant="label" color="muted">
          {t('celebration')}
        </Text>
      </Animated.View>
    </View>
  );
}

/** Appears above every screen after a claim, and lets touches through. */
export function ClaimCelebration(): ReactElement | null {
  const celebration = useCelebrationStore(state => state.celebration);
  // The next account on this phone must not see it.
  useEffect(() => endCelebration, []);
  return celebration ? <CelebrationCard key={celebration.id} points={celebration.points} /> : null;
}

const useStyles = createStyles(({ colors, shadow }) => ({
  overlay: {
    zIndex: 1,
    backgroundColor: `${colors.page}B3`,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 8, height: 14, borderRadius: 3 },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.xxl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
}));
