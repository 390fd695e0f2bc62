import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { hideToast, useToastStore } from './toastStore';

const TOAST_DURATION_MS = 4000;

/** Clears both the tab bar and a screen's footer action. */
const BOTTOM_OFFSET = 92;

const TOAST_ICONS = { success: CircleCheck, danger: CircleAlert, neutral: Info };

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  if (!toast) {
    return null;
  }
  const { message, caption, tone = 'neutral' } = toast;
  return (
    <Animated.View
      role="status"
      entering={FadeInDown}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      testID="toast"
    >
      <IconTile icon={TOAST_ICONS[tone]} tone={tone} size="small" />
      <View style={styles.texts}>
        <Text variant="label">{message}</Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.thumb,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
}));
