import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { getTextColor, type TextColor } from './Text';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: TextColor;
  strokeWidth?: number;
}

/** A decorative icon in a theme colour; the text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={getTextColor(theme, color)} strokeWidth={strokeWidth} />
    </View>
  );
}
