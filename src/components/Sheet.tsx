import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { useTheme } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useSheetQueue } from './useSheetQueue';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  /** Shown beside a close button. Without it, `children` must offer a way to close. */
  title?: string;
  /** Shown between the title and the close button. */
  titleAccessory?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** Called after the exit animation. */
  onHidden?: () => void;
  /** Leaves what is behind the sheet undimmed, such as the map pin that it describes. */
  isBackdropClear?: boolean;
  testID?: string;
}

export function Sheet({
  visible,
  onClose,
  title,
  titleAccessory,
  children,
  footer,
  onHidden,
  isBackdropClear = false,
  testID,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const isMotionReduced = useReducedMotion();
  const { isPresented, setIsOnScreen } = useSheetQueue(visible);

  function handleHidden(): void {
    setIsOnScreen(false);
    onHidden?.();
  }

  return (
    <Modal
      isVisible={isPresented}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={() => setIsOnScreen(true)}
      onModalHide={handleHidden}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      backdropColor={colors.backdrop}
      backdropOpacity={isBackdropClear ? 0 : 0.55}
      useNativeDriverForBackdrop
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.keyboardArea, { paddingTop: insets.top + spacing.xxl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
          testID={testID}
        >
          {title ? (
            <Row style={styles.header}>
              <Text role="heading" variant="value" style={styles.title}>
                {title}
              </Text>
              {titleAccessory}
              <IconButton icon={X} accessibilityLabel={t('close')} onPress={onClose} />
            </Row>
          ) : null}
          <ScrollView
            {...measurementProps}
            tabIndex={0}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.footer, isOverflowing && styles.footerEdge]}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  modal: { margin: 0 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  header: { paddingHorizontal: spacing.xl },
  title: { flex: 1 },
  scrollView: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: {
    gap: spacing.sm,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
  footerEdge: { borderTopColor: colors.border },
}));
