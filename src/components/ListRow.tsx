import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../constants/theme';
import { useIsLargeText } from '../hooks/useScaledWidth';
import { useSinglePress } from '../hooks/useSinglePress';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => unknown;
  destructive?: boolean;
  showChevron?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  onPress,
  destructive = false,
  showChevron = onPress !== undefined && !destructive,
  disabled = false,
  testID,
}: ListRowProps): ReactElement {
  const handlePress = useSinglePress(onPress);
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && (
        <IconTile
          icon={icon}
          tone={destructive ? 'danger' : tone}
          size={subtitle ? 'medium' : 'small'}
        />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {value && isLargeText ? <Text color="muted">{value}</Text> : null}
      </View>
      {value && !isLargeText ? (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {showChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      disabled={disabled}
      style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed]}
      testID={testID}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '45%' },
  dimmed: { opacity: 0.5 },
});
