import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';

export function ActivePill({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation('operator');
  return isActive ? (
    <Pill tone="success" icon={Check} label={t('active')} />
  ) : (
    <Pill tone="neutral" icon={EyeOff} label={t('inactive')} />
  );
}
