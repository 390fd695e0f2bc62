import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CapsuleBar, computeTicks, Pill } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import { computeAverage } from '../utils/summaries';
import { createTimeSlots } from '../utils/timeSlots';
import { ChartCard, type ActivityCardProps } from './ChartCard';
import { ColumnChart, type Column } from './ColumnChart';

const MIN_HOURLY_SCALE = 100;

function StepGoalStatus({
  activity: { days, stepGoal },
  period,
}: ActivityCardProps): ReactElement | null {
  const { t } = useTranslation('activity');
  const reachedCount = days.filter(day => (day.stepCount ?? 0) >= stepGoal).length;
  if (period.length === 'week') {
    const label = t('steps.goalDays', {
      reachedCount,
      dayCount: days.filter(day => day.date <= period.today).length,
    });
    return reachedCount > 0 ? (
      <Pill label={label} tone="success" icon={Check} />
    ) : (
      <Pill label={label} />
    );
  }
  if (reachedCount > 0) {
    return <Pill label={t('steps.goalReached')} tone="success" icon={Check} />;
  }
  const stepCount = stepGoal - (days[0]?.stepCount ?? 0);
  return period.from === period.today ? (
    <Pill label={t('steps.goalRemaining', { stepCount })} tone="primary" />
  ) : null;
}

export function StepsCard({ activity, period }: ActivityCardProps): ReactElement {
  const { t } = useTranslation('activity');
  const format = useFormatters();
  const { colors, graphics, tones } = useTheme();
  const { days, stepGoal } = activity;
  const isWeek = period.length === 'week';
  const stepCount = computeAverage(days.map(day => day.stepCount));
  const slots = createTimeSlots(period.length, days, format);
  const maximum = Math.max(
    isWeek ? stepGoal : MIN_HOURLY_SCALE,
    ...slots.map(slot => slot.stepCount ?? 0),
  );

  function getBarColor(count: number | null): string {
    if (!count) {
      return colors.fill;
    }
    return isWeek && count < stepGoal ? graphics.mutedBar : tones.primary.graphic;
  }

  const columns = slots.map(({ axisLabel, caption, stepCount: count }): Column => ({
    axisLabel,
    caption,
    valueText: count === null ? null : t('steps.value', { count }),
    renderBar: ({ x, width, scaleY }) => (
      <CapsuleBar
        x={x}
        width={width}
        top={scaleY(count ?? 0)}
        bottom={scaleY(0)}
        color={getBarColor(count)}
      />
    ),
  }));
  const gridValues = isWeek ? [stepGoal] : computeTicks(0, maximum, 3).filter(value => value > 0);

  return (
    <ChartCard
      icon={Footprints}
      tone="primary"
      title={t(isWeek && stepCount !== null ? 'steps.dailyAverage' : 'steps.title')}
      value={stepCount === null ? null : format.number(stepCount)}
      unit={t('steps.unit', { count: stepCount ?? 0 })}
      pill={<StepGoalStatus activity={activity} period={period} />}
      emptyMessage={t('steps.empty')}
    >
      <ColumnChart
        testID="steps-chart"
        title={t('steps.title')}
        columns={columns}
        domain={[0, maximum]}
        gridLines={gridValues.map(value => ({
          value,
          label: format.number(value),
          isGoal: isWeek,
        }))}
      />
    </ChartCard>
  );
}
