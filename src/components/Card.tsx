import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, type Tone } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useTheme } from '../hooks/useTheme';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  tone?: Tone;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

export function Card({
  children,
  style,
  tone,
  onPress,
  accessibilityLabel,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const toneStyle = tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint };
  const cardStyle = [styles.card, toneStyle, style];

  if (onPress) {
    return (
      <PressableScale
        onPress={onPress}
        pressedScale={0.98}
        aria-label={accessibilityLabel}
        style={cardStyle}
        testID={testID}
      >
        {children}
      </PressableScale>
    );
  }
  return (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
