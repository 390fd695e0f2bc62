import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';
import { REDEMPTION_STATUS_STYLES } from '../../../constants/catalog';
import type { Schemas } from '../../../services/api/types';

export function RedemptionStatusPill({
  status,
}: Pick<Schemas['Redemption'], 'status'>): ReactElement {
  const { t } = useTranslation('rewards');
  return <Pill {...REDEMPTION_STATUS_STYLES[status]} label={t(`statuses.${status}`)} />;
}
