import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { ChartFrame, ChartLabel, createLinearScale } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import type { Schemas } from '../../../services/api/types';
import { getStageColors, SLEEP_STAGES } from '../utils/sleepStages';

const ROW_HEIGHT = 26;
const BLOCK_HEIGHT = 20;
const BLOCK_RADIUS = 6;
const MIN_BLOCK_WIDTH = 3;
const LABEL_WIDTH = 50;
const LABEL_BASELINE = 14;
const CHART_HEIGHT = SLEEP_STAGES.length * ROW_HEIGHT + 22;

interface HypnogramProps {
  /** Not empty, and ordered by start. */
  segments: Schemas['SleepSegment'][];
}

export function Hypnogram({ segments }: HypnogramProps): ReactElement {
  const { t } = useTranslation('activity');
  const format = useFormatters();
  const stageColors = getStageColors(useTheme());
  const { start: firstStart } = segments[0];
  const { end: lastEnd } = segments[segments.length - 1];

  function computeBlocks(width: number) {
    const scaleX = createLinearScale(
      [Date.parse(firstStart), Date.parse(lastEnd)],
      [LABEL_WIDTH, width],
    );
    return segments.map(segment => ({
      ...segment,
      left: scaleX(Date.parse(segment.start)),
      right: scaleX(Date.parse(segment.end)),
    }));
  }

  return (
    <ChartFrame
      testID="sleep-chart"
      height={CHART_HEIGHT}
      summary={t('sleep.summary', { start: format.time(firstStart), end: format.time(lastEnd) })}
      getTargets={width =>
        computeBlocks(width).map(({ stage, start, end, left, right }) => ({
          x: (left + right) / 2,
          title: t(`sleep.stages.${stage}`),
          caption: `${format.time(start)} – ${format.time(end)}`,
        }))
      }
    >
      {({ width }) => (
        <>
          {SLEEP_STAGES.map((stage, rowIndex) => (
            <ChartLabel key={stage} x={0} y={rowIndex * ROW_HEIGHT + LABEL_BASELINE} anchor="start">
              {t(`sleep.stages.${stage}`)}
            </ChartLabel>
          ))}
          {computeBlocks(width).map(({ stage, start, left, right }) => {
            const blockWidth = Math.max(MIN_BLOCK_WIDTH, right - left);
            return (
              <Rect
                key={start}
                x={left}
                y={SLEEP_STAGES.indexOf(stage) * ROW_HEIGHT}
                width={blockWidth}
                height={BLOCK_HEIGHT}
                rx={Math.min(BLOCK_RADIUS, blockWidth / 2)}
                fill={stageColors[stage]}
              />
            );
          })}
          <ChartLabel x={LABEL_WIDTH} y={CHART_HEIGHT - 5} anchor="start">
            {format.time(firstStart)}
          </ChartLabel>
          <ChartLabel x={width} y={CHART_HEIGHT - 5} anchor="end">
            {format.time(lastEnd)}
          </ChartLabel>
        </>
      )}
    </ChartFrame>
  );
}
