import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components';
import { MINUTE_MS } from '../../../constants/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import type { Mission } from '../utils/periods';
import { MissionCard } from './MissionCard';

const DAY_MINUTES = 24 * 60;

function PeriodHeader({ period, periodEndsAt }: Mission): ReactElement {
  const { t } = useTranslation('missions');
  const format = useFormatters();
  const now = useNow(MINUTE_MS / 2);
  const minutes = Math.max(Math.ceil((Date.parse(periodEndsAt) - now.getTime()) / MINUTE_MS), 1);
  const caption =
    period === 'daily'
      ? t('resetsIn', { duration: format.duration(minutes) })
      : t('daysLeft', { count: Math.ceil(minutes / DAY_MINUTES) });
  return <SectionHeader title={t(`sections.${period}`)} caption={caption} />;
}

function renderCards(missions: Mission[]): ReactElement[] {
  return missions.map(mission => (
    <MissionCard key={`${mission.id} ${mission.periodStart}`} mission={mission} />
  ));
}

export function MissionSections({ missions }: { missions: Mission[] }): ReactElement {
  const { t } = useTranslation('missions');
  const daily = missions.filter(item => item.isCurrent && item.period === 'daily');
  const weekly = missions.filter(item => item.isCurrent && item.period === 'weekly');
  const earlier = missions.filter(item => !item.isCurrent);

  return (
    <>
      {earlier.length > 0 && (
        <SectionHeader title={t('sections.earlier')} caption={t('collectWithin')} />
      )}
      {renderCards(earlier)}
      {daily.length > 0 && <PeriodHeader {...daily[0]} />}
      {renderCards(daily)}
      {weekly.length > 0 && <PeriodHeader {...weekly[0]} />}
      {renderCards(weekly)}
    </>
  );
}
