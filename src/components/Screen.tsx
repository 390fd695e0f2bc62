import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { OfflineBanner } from './OfflineBanner';

/** Room for a field's error line between the focused field and the keyboard or footer. */
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  children: ReactNode;
  /** When false, `children` fill the screen without padding and must scroll by themselves. */
  scrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  offlineMessage?: string;
  showOfflineBanner?: boolean;
  background?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  header,
  footer,
  children,
  scrollable = true,
  onRefresh,
  offlineMessage,
  showOfflineBanner = true,
  background,
  contentStyle,
  testID,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const refreshProps = usePullToRefresh(onRefresh);
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerHeightAboveKeyboard = footer ? Math.max(footerHeight - insets.bottom, 0) : 0;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
      testID={testID}
    >
      {background}
      {header}
      {showOfflineBanner && <OfflineBanner message={offlineMessage} style={styles.banner} />}
      {scrollable ? (
        <KeyboardAwareScrollView
          {...measurementProps}
          tabIndex={0}
          bottomOffset={footerHeightAboveKeyboard + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.lg : bottomClearance },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              isOverflowing && styles.footerEdge,
              { paddingBottom: bottomClearance },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.page,
    backgroundColor: colors.page,
  },
  footerEdge: { borderTopColor: colors.border },
}));
