import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { CapsuleBar } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import type { Schemas } from '../../../services/api/types';
import { getStageColors, SLEEP_STAGES } from '../utils/sleepStages';
import type { ActivityDay } from '../utils/summaries';
import { createDaySlot } from '../utils/timeSlots';
import { ColumnChart, type BarLayout, type Column } from './ColumnChart';

const GRID_MINUTES = [4 * 60, 8 * 60];
const BLOCK_GAP = 1.5;
const BLOCK_RADIUS = 5;

function sumMinutes(
  minutes: Schemas['SleepStageMinutes'] | undefined,
  stages: Schemas['SleepStage'][],
): number {
  return stages.reduce((sum, stage) => sum + (minutes?.[stage] ?? 0), 0);
}

function StageStack({
  minutes,
  layout: { x, width, scaleY },
}: {
  minutes: Schemas['SleepStageMinutes'];
  layout: BarLayout;
}): ReactElement {
  const stageColors = getStageColors(useTheme());
  return (
    <>
      {SLEEP_STAGES.map((stage, index) => {
        const top = scaleY(sumMinutes(minutes, SLEEP_STAGES.slice(index)));
        const height = scaleY(0) - scaleY(minutes[stage]) - BLOCK_GAP;
        return (
          height > 0 && (
            <Rect
              key={stage}
              x={x - width / 2}
              y={top}
              width={width}
              height={height}
              rx={Math.min(BLOCK_RADIUS, height / 2)}
              fill={stageColors[stage]}
            />
          )
        );
      })}
    </>
  );
}

export function WeeklySleepChart({ days }: { days: ActivityDay[] }): ReactElement {
  const { t } = useTranslation('activity');
  const format = useFormatters();
  const { colors } = useTheme();
  const maximum = Math.max(
    ...GRID_MINUTES,
    ...days.map(day => sumMinutes(day.sleepStages, SLEEP_STAGES)),
  );

  const columns = days.map((day): Column => ({
    ...createDaySlot(day, format),
    valueText: day.sleepMinutes === null ? null : format.duration(day.sleepMinutes),
    renderBar: layout =>
      day.sleepStages ? (
        <StageStack minutes={day.sleepStages} layout={layout} />
      ) : (
        <CapsuleBar
          x={layout.x}
          width={layout.width}
          top={layout.scaleY(0)}
          bottom={layout.scaleY(0)}
          color={colors.fill}
        />
      ),
  }));

  return (
    <ColumnChart
      testID="sleep-chart"
      title={t('sleep.title')}
      columns={columns}
      domain={[0, maximum]}
      gridLines={GRID_MINUTES.map(value => ({ value, label: format.duration(value) }))}
    />
  );
}
