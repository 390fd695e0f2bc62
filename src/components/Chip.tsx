import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { Icon, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** Adds a shadow, for a chip over a map. */
  floating?: boolean;
  /** `radio` when exactly one chip of the group is selected. */
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  floating = false,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <PressableScale
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, floating && styles.floating, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

interface ChipGroupProps {
  children: ReactNode;
  /** One row that scrolls across the parent's gutter, in place of wrapping. */
  scrollable?: boolean;
}

export function ChipGroup({ children, scrollable = false }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  if (!scrollable) {
    return <View style={styles.wrappingGroup}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  floating: { backgroundColor: colors.card, boxShadow: `0px 1px 3px ${colors.backdrop}22` },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
