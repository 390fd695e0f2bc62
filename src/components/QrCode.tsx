import type { ReactElement } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { radius, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useTheme } from '../hooks/useTheme';

interface QrCodeProps {
  value: string;
  size?: number;
  accessibilityLabel: string;
}

/** Dark on white with a margin in both themes, because many readers fail on inverted codes. */
export function QrCode({ value, size = 208, accessibilityLabel }: QrCodeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.quietZone}>
      <QrCodeSvg value={value} size={size} color={colors.ink} backgroundColor={colors.white} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radius.button,
    backgroundColor: colors.white,
  },
}));
