import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components';
import { radius } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';

const PULSE_DURATION_MS = 900;

export function ScanIndicator({ isScanning }: { isScanning: boolean }): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);

  useEffect(() => {
    scale.set(
      isScanning
        ? withRepeat(withTiming(0.84, { duration: PULSE_DURATION_MS }), -1, true)
        : withTiming(1),
    );
  }, [isScanning, scale]);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.halo, haloStyle]} />
      <View style={styles.disc}>
        <Icon icon={BluetoothSearching} size={30} color="primary" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  frame: { width: 112, height: 112, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: 112,
    height: 112,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.tint,
    opacity: 0.45,
  },
  disc: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.primary.tint,
  },
}));
