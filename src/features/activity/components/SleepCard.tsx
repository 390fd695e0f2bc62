import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';
import { BAND_TONES } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { computeAverage } from '../utils/summaries';
import { ChartCard, type ActivityCardProps } from './ChartCard';
import { Hypnogram } from './Hypnogram';
import { StageBreakdown } from './StageBreakdown';
import { WeeklySleepChart } from './WeeklySleepChart';

export function SleepCard({ activity: { days }, period }: ActivityCardProps): ReactElement {
  const { t } = useTranslation('activity');
  const format = useFormatters();
  const isWeek = period.length === 'week';
  const sleepMinutes = computeAverage(days.map(day => day.sleepMinutes));
  const band = isWeek ? undefined : days[0]?.sleepBand;
  const segments = days[0]?.sleepSegments ?? [];
  const dayTitle = t(period.from === period.today ? 'sleep.lastNight' : 'sleep.title');

  return (
    <ChartCard
      icon={Moon}
      tone="indigo"
      title={isWeek ? t('sleep.nightlyAverage') : dayTitle}
      value={sleepMinutes === null ? null : format.duration(sleepMinutes)}
      pill={band && <Pill label={t(`sleep.bands.${band}`)} tone={BAND_TONES[band]} />}
      emptyMessage={t('sleep.empty')}
    >
      {isWeek ? (
        <WeeklySleepChart days={days} />
      ) : (
        segments.length > 0 && <Hypnogram segments={segments} />
      )}
      <StageBreakdown days={days} />
    </ChartCard>
  );
}
