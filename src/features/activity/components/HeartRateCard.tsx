import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CapsuleBar, computeTicks, Pill } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import { combineHeartRates, type HeartRateSummary } from '../utils/summaries';
import { createTimeSlots } from '../utils/timeSlots';
import { ChartCard, type ActivityCardProps } from './ChartCard';
import { ColumnChart, type Column } from './ColumnChart';

const DOMAIN_PADDING_BPM = 8;
const MAX_BAR_WIDTH = 10;

function formatRange({ minimum, maximum }: HeartRateSummary): string {
  return minimum === maximum ? `${minimum}` : `${minimum} – ${maximum}`;
}

export function HeartRateCard({ activity: { days }, period }: ActivityCardProps): ReactElement {
  const { t } = useTranslation('activity');
  const format = useFormatters();
  const { tones } = useTheme();
  const summary = combineHeartRates(days);
  const minimum = (summary?.minimum ?? 0) - DOMAIN_PADDING_BPM;
  const maximum = (summary?.maximum ?? 0) + DOMAIN_PADDING_BPM;

  const columns = createTimeSlots(period.length, days, format).map(
    ({ axisLabel, caption, heartRate }): Column => ({
      axisLabel,
      caption,
      valueText: heartRate ? t('heartRate.value', { range: formatRange(heartRate) }) : null,
      renderBar({ x, width, scaleY }) {
        // The caps are centred on the two values, so that a single reading is a dot.
        const capRadius = Math.min(width, MAX_BAR_WIDTH) / 2;
        return (
          heartRate && (
            <CapsuleBar
              x={x}
              width={2 * capRadius}
              top={scaleY(heartRate.maximum) - capRadius}
              bottom={scaleY(heartRate.minimum) + capRadius}
              color={tones.danger.graphic}
            />
          )
        );
      },
    }),
  );

  return (
    <ChartCard
      icon={Heart}
      tone="danger"
      title={t('heartRate.title')}
      value={summary && formatRange(summary)}
      unit={t('heartRate.unit')}
      pill={summary && <Pill label={t('heartRate.average', { bpm: summary.average })} />}
      emptyMessage={t('heartRate.empty')}
    >
      <ColumnChart
        testID="heart-rate-chart"
        title={t('heartRate.title')}
        columns={columns}
        domain={[minimum, maximum]}
        gridLines={computeTicks(minimum, maximum, 5).map(value => ({
          value,
          label: format.number(value),
        }))}
      />
    </ChartCard>
  );
}
