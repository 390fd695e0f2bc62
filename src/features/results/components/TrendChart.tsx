import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import {
  ChartFrame,
  ChartGridLine,
  ChartLabel,
  ChartLegend,
  computeTicks,
  createLinearScale,
  type ChartTarget,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import type { Schemas } from '../../../services/api/types';
import { useReadingText } from '../hooks/useReadingText';
import type { Reading } from '../utils/readings';
import { computeValueDomain, listMonthTicks } from '../utils/trendGeometry';
import { TrendSeries } from './TrendSeries';

export const CHART_HEIGHT = 176;

const PLOT_TOP = 6;
const PLOT_BOTTOM = CHART_HEIGHT - 24;
const VALUE_AXIS_WIDTH = 38;
/** Leaves room for a marker or a month label on the first and last day. */
const TIME_AXIS_INSET = 12;

interface TrendChartProps {
  reading: Reading;
  /** One per item of `reading`, each with at least one point and all with the same instants. */
  trends: readonly Schemas['Trend'][];
  /** The instant of the open session, whose point is highlighted. */
  measuredAt: string;
}

export function TrendChart({ reading, trends, measuredAt }: TrendChartProps): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const { tones } = useTheme();
  const format = useFormatters();
  const { formatValues, formatUnit } = useReadingText();

  const [{ from, to, points }] = trends;
  const times = points.map(point => Date.parse(point.measuredAt));
  const isPair = trends.length > 1;
  const seriesColors = isPair
    ? [tones.violet.graphic, tones.primary.graphic]
    : [tones.primary.graphic];
  const normalRanges = reading.items.flatMap(
    item => item.bandRanges?.filter(range => range.band === 'normal') ?? [],
  );
  const values = trends.flatMap(trend => trend.points.map(point => point.value));
  const upperLimits = normalRanges.flatMap(range => range.to ?? []);
  const lowerLimits = normalRanges.flatMap(range => range.from ?? []);
  const [minValue, maxValue] = isPair
    ? computeValueDomain([...values, ...upperLimits], [])
    : computeValueDomain(values, [...lowerLimits, ...upperLimits]);
  const scaleY = createLinearScale([minValue, maxValue], [PLOT_BOTTOM, PLOT_TOP]);
  const scaleLimit = (limit: number) => scaleY(Math.min(Math.max(limit, minValue), maxValue));

  function createTimeScale(width: number): (time: number) => number {
    return createLinearScale(
      [Date.parse(from), Date.parse(to)],
      [TIME_AXIS_INSET, width - VALUE_AXIS_WIDTH - TIME_AXIS_INSET],
    );
  }

  function formatPoint(index: number): string {
    const pointValues = trends.flatMap(trend => trend.points[index]?.value ?? []);
    return `${formatValues(reading.kind, pointValues)} ${formatUnit(reading.unit)}`;
  }

  function getTargets(width: number): ChartTarget[] {
    const scaleX = createTimeScale(width);
    return points.map((point, index) => ({
      x: scaleX(times[index]),
      title: formatPoint(index),
      caption: [format.date(point.measuredAt), point.band && t(`common:bands.${point.band}`)]
        .filter(Boolean)
        .join(' · '),
    }));
  }

  // One series' shaded range would pass for the other's, so a pair gets limit lines in its colours.
  function renderNormalRange(
    range: Schemas['BandRange'],
    index: number,
    plotWidth: number,
  ): ReactElement {
    const top = scaleLimit(range.to ?? maxValue);
    const bottom = scaleLimit(range.from ?? minValue);
    return isPair ? (
      <ChartGridLine key={index} y={top} x1={0} x2={plotWidth} color={seriesColors[index]} />
    ) : (
      <Rect
        key={index}
        y={top}
        width={plotWidth}
        height={bottom - top}
        rx={4}
        fill={tones.success.graphic}
        fillOpacity={0.12}
      />
    );
  }

  function renderPlot({
    width,
    selectedIndex,
  }: {
    width: number;
    selectedIndex: number | null;
  }): ReactElement {
    const plotWidth = width - VALUE_AXIS_WIDTH;
    const scaleX = createTimeScale(width);
    const highlightedIndex = selectedIndex ?? times.indexOf(Date.parse(measuredAt));
    return (
      <>
        {computeTicks(minValue, maxValue, 6).map(tick => (
          <ChartGridLine
            key={tick}
            y={scaleY(tick)}
            x1={0}
            x2={plotWidth}
            label={format.number(tick)}
          />
        ))}
        {normalRanges.map((range, index) => renderNormalRange(range, index, plotWidth))}
        {listMonthTicks(new Date(from), new Date(to)).map(month => (
          <ChartLabel key={month.getTime()} x={scaleX(month.getTime())} y={CHART_HEIGHT - 4}>
            {format.month(month)}
          </ChartLabel>
        ))}
        {trends.map((trend, index) => {
          const seriesPoints = trend.points.map(point => ({
            x: scaleX(Date.parse(point.measuredAt)),
            y: scaleY(point.value),
          }));
          return (
            <TrendSeries
              key={index}
              points={seriesPoints}
              color={seriesColors[index]}
              highlightedPoint={seriesPoints[highlightedIndex]}
            />
          );
        })}
      </>
    );
  }

  const lastIndex = points.length - 1;
  const summary = t('trend.summary', {
    metric: t(`common:metrics.${reading.kind}`),
    count: points.length,
    first: formatPoint(0),
    firstDate: format.date(points[0].measuredAt),
    last: formatPoint(lastIndex),
    lastDate: format.date(points[lastIndex].measuredAt),
  });
  const legendItems = reading.items.map((item, index) => ({
    label: t(`common:metrics.${item.type}`),
    color: seriesColors[index],
  }));
  const normalLegendItem = isPair
    ? { label: t('trend.normalLimit'), color: tones.neutral.text, isDashed: true }
    : { label: t('trend.normalRange'), color: `${tones.success.graphic}66` };

  return (
    <>
      <ChartLegend
        items={normalRanges.length > 0 ? [...legendItems, normalLegendItem] : legendItems}
      />
      <ChartFrame
        key={`${from}-${points.length}`}
        height={CHART_HEIGHT}
        summary={summary}
        getTargets={getTargets}
        testID="trend-chart"
      >
        {renderPlot}
      </ChartFrame>
    </>
  );
}
