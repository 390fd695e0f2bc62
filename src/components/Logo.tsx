import GaugeIcon from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  const { gradients } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <GradientFill colors={gradients.brand} />
      <Icon icon={GaugeIcon} size={size * 0.62} color="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
