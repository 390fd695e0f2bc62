import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components';

const LOW_LEVEL = 20;
const FULL_LEVEL = 80;

export function BatteryPill({ level }: { level: number }): ReactElement {
  const { t } = useTranslation('devices');
  const isLow = level <= LOW_LEVEL;
  const chargedIcon = level >= FULL_LEVEL ? BatteryFull : BatteryMedium;
  return (
    <View accessible role="img" aria-label={t('battery', { level })}>
      <Pill
        label={`${level}%`}
        tone={isLow ? 'danger' : 'success'}
        icon={isLow ? BatteryLow : chargedIcon}
      />
    </View>
  );
}
