import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BAND_TONES, spacing, type Band, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const BAND_ICONS: Partial<Record<Band, IconComponent>> = { low: ArrowDown, high: ArrowUp };

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

/** Stretches like any view in a column; put it in a `Row` to keep its own width. */
export function Pill({ label, tone = 'neutral', icon, style }: PillProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function BandPill({ band, label }: { band: Band; label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill label={label ?? t(`bands.${band}`)} tone={BAND_TONES[band]} icon={BAND_ICONS[band]} />
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 14,
  },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
