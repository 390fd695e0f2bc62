import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { FirstLineSlot } from './FirstLineSlot';
import { Icon } from './Icon';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID?: string;
}

export function Checkbox({
  label,
  description,
  checked,
  onChange,
  testID,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID={testID}
    >
      <FirstLineSlot variant="bodyStrong">
        <View style={[styles.box, checked && styles.checkedBox]}>
          {checked && <Icon icon={Check} size={16} color="onPrimary" strokeWidth={3} />}
        </View>
      </FirstLineSlot>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  pressed: { opacity: 0.6 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flex: 1, gap: spacing.xxs },
}));
