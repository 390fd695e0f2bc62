import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/theme';
import { useIsLargeText } from '../hooks/useScaledWidth';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconComponent } from './Icon';

const ICON_SIZES = { small: 18, medium: 22, large: 28 };

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

/** Decorative, so it gives up its space to large text. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 'medium',
}: IconTileProps): ReactElement | null {
  const { tones } = useTheme();
  if (useIsLargeText()) {
    return null;
  }
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tones[tone].tint }]}>
      <Icon icon={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  small: { width: 36, height: 36, borderRadius: 12 },
  medium: { width: 44, height: 44, borderRadius: 14 },
  large: { width: 56, height: 56, borderRadius: 18 },
});
