import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, type Theme } from '../constants/theme';
import { useIsLargeText } from '../hooks/useScaledWidth';
import { useSinglePress } from '../hooks/useSinglePress';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { getTextColor, Text, type TextColor } from './Text';

/** `surface` replaces `neutral` on a tinted card. */
type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'surface' | 'destructive' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  /** Counts every tap. By default a double tap acts once. */
  repeatable?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function getButtonColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  isDisabled: boolean,
): { backgroundColor: string; color: TextColor } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.primary, color: 'onPrimary' };
    case 'secondary':
      return { backgroundColor: tones.primary.tint, color: 'primary' };
    case 'neutral':
      return { backgroundColor: colors.fill, color: 'text' };
    case 'surface':
      return { backgroundColor: colors.card, color: 'text' };
    case 'plain':
      // A disabled plain button may carry a countdown, so it stays legible.
      return { backgroundColor: 'transparent', color: isDisabled ? 'muted' : 'primary' };
    case 'destructive':
      return { backgroundColor: tones.danger.text, color: 'onPrimary' };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  repeatable = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const handleSinglePress = useSinglePress(onPress);
  const { backgroundColor, color } = getButtonColors(theme, variant, disabled && !loading);
  const isDimmed = disabled && !loading && variant !== 'plain';
  const isLarge = size === 'large';

  return (
    <PressableScale
      onPress={repeatable ? () => onPress() : handleSinglePress}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={accessibilityLabel ?? label}
      pressedScale={isLarge ? 0.98 : 0.96}
      style={[styles.button, styles[size], { backgroundColor }, isDimmed && styles.dimmed, style]}
      testID={testID}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && !isLargeText && <Icon icon={icon} size={isLarge ? 20 : 16} color={color} />}
        <Text
          variant={isLarge ? 'headline' : 'label'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {loading && (
        <ActivityIndicator
          aria-hidden
          color={getTextColor(theme, color)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.sm, borderCurve: 'continuous' },
  large: { minHeight: 54, paddingHorizontal: spacing.lg, borderRadius: radius.button },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 64,
    paddingHorizontal: 14,
    borderRadius: 14,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  dimmed: { opacity: 0.55 },
  hidden: { opacity: 0 },
});
