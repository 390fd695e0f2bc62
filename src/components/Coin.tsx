import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, radius } from '../constants/theme';
import { GradientFill } from './GradientFill';

/** The symbol of points. It is gold in both themes. */
export function Coin({ size = 64 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.coin, { width: size, height: size }]}>
      <GradientFill colors={lightTheme.gradients.coin} />
      <View>
        <Coins size={size / 2} color={lightTheme.tones.points.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  coin: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    boxShadow: `0px 0px 28px ${lightTheme.tones.points.graphic}66`,
  },
});
