import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { EXPIRY_CHECK_INTERVAL_MS, hasExpired, type Report } from '../service/reportService';

export function ActiveLinks({ reports }: { reports: Report[] }): ReactElement | null {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const format = useFormatters();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const activeReports = reports.filter(report => !hasExpired(report, now));

  if (activeReports.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('activeLinks')}>
      {activeReports.map(report => (
        <ListRow
          key={report.id}
          icon={QrCodeIcon}
          title={t('lastMonths', { count: report.months })}
          subtitle={t('expiresAt', { time: format.dateTime(report.expiresAt) })}
          onPress={() => navigation.navigate('ReportLink', { report })}
        />
      ))}
    </ListGroup>
  );
}
