import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../constants/theme';
import { useSinglePress } from '../hooks/useSinglePress';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Row } from './Row';
import { Text } from './Text';

/** Headers do not scroll, so at the full font scale they would leave no room for content. */
const HEADER_MAX_FONT_SCALE = 1.3;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
}

function Subtitle({ text }: { text: string | undefined }): ReactElement | null {
  return text ? (
    <Text
      variant="caption"
      color="muted"
      numberOfLines={2}
      maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
    >
      {text}
    </Text>
  ) : null;
}

export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Row style={subtitle ? styles.rowAboveSubtitle : null}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
          >
            {title}
          </Text>
        </View>
        {actions}
      </Row>
      <Subtitle text={subtitle} />
    </View>
  );
}

export function StackHeader({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handleBack = useSinglePress(onBack ?? (() => navigation.goBack()));
  return (
    <Row style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('back')}
        onPress={handleBack}
        style={styles.backButton}
      />
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        <Subtitle text={subtitle} />
      </View>
      {actions}
    </Row>
  );
}

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactElement {
  return (
    <Row wrap={caption !== undefined} justify="space-between" style={styles.section}>
      <Text role="heading" variant="headline" style={styles.shrinking}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="muted" style={styles.shrinking}>
          {caption}
        </Text>
      ) : null}
      {action && (
        <PressableScale onPress={() => action.onPress()} style={styles.sectionAction}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  rowAboveSubtitle: { marginBottom: -spacing.xs },
  backButton: { marginRight: spacing.xs },
  section: { minHeight: 28, rowGap: 0, alignContent: 'center' },
  shrinking: { flexShrink: 1 },
  sectionAction: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
