import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radius, type Tone } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  disabled = false,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      onPress={() => onPress()}
      disabled={disabled}
      pressedScale={0.92}
      aria-label={accessibilityLabel}
      style={[styles.button, disabled && styles.disabled, style]}
      testID={testID}
    >
      <Icon icon={icon} color={tone} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.4 },
}));
