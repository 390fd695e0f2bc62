import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsServerUnreachable } from '../hooks/useIsServerUnreachable';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsServerUnreachable();
  if (isOnline && !isServerUnreachable) {
    return null;
  }
  return (
    <Row role="status" aria-live="polite" style={[styles.banner, style]} testID="offline-banner">
      <Icon icon={WifiOff} size={18} color="warning" />
      <Text variant="label" color="warning" maxFontSizeMultiplier={1.5} style={styles.message}>
        {isOnline ? t('offline.unreachable') : (message ?? t('offline.banner'))}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: 14,
    backgroundColor: tones.warning.tint,
  },
  message: { flex: 1 },
}));
