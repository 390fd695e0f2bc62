import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartFrame, ChartGridLine, ChartLabel, createLinearScale } from '../../../components';
import { useTheme } from '../../../hooks/useTheme';

const CHART_HEIGHT = 156;
const PLOT_TOP = 8;
const PLOT_BOTTOM = CHART_HEIGHT - 26;
const AXIS_BASELINE = CHART_HEIGHT - 5;
const VALUE_AXIS_WIDTH = 46;
const MAX_BAR_WIDTH = 24;
const BAR_WIDTH_RATIO = 0.62;
/** A label is centred on its column unless that would push it past the left edge. */
const LABEL_HALF_WIDTH = 13;

export interface BarLayout {
  x: number;
  width: number;
  scaleY: (value: number) => number;
}

export interface Column {
  axisLabel: string | null;
  caption: string;
  /** Null for a column without data. */
  valueText: string | null;
  renderBar: (layout: BarLayout) => ReactNode;
}

interface ColumnChartProps {
  title: string;
  columns: Column[];
  domain: [minimum: number, maximum: number];
  gridLines: { value: number; label: string; isGoal?: boolean }[];
  testID: string;
}

export function ColumnChart({
  title,
  columns,
  domain,
  gridLines,
  testID,
}: ColumnChartProps): ReactElement {
  const { t } = useTranslation('activity');
  const { colors } = useTheme();
  const scaleY = createLinearScale(domain, [PLOT_BOTTOM, PLOT_TOP]);
  const getColumnWidth = (chartWidth: number) => (chartWidth - VALUE_AXIS_WIDTH) / columns.length;
  const descriptions = columns.flatMap(({ caption, valueText }) =>
    valueText === null ? [] : `${caption}: ${valueText}`,
  );

  return (
    <ChartFrame
      testID={testID}
      height={CHART_HEIGHT}
      summary={[title, ...descriptions].join('. ')}
      getTargets={width =>
        columns.map(({ caption, valueText }, index) => ({
          x: (index + 0.5) * getColumnWidth(width),
          title: valueText ?? t('noData'),
          caption,
        }))
      }
    >
      {({ width }) => {
        const columnWidth = getColumnWidth(width);
        const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
        return (
          <>
            {gridLines.map(({ value, label, isGoal }) => (
              <ChartGridLine
                key={value}
                y={scaleY(value)}
                x1={0}
                x2={width - VALUE_AXIS_WIDTH}
                label={label}
                color={isGoal ? colors.outline : undefined}
              />
            ))}
            {columns.map(({ axisLabel, renderBar }, index) => {
              const x = (index + 0.5) * columnWidth;
              const isCentered = x >= LABEL_HALF_WIDTH;
              return (
                <Fragment key={index}>
                  {renderBar({ x, width: barWidth, scaleY })}
                  {axisLabel !== null && (
                    <ChartLabel
                      x={isCentered ? x : 0}
                      y={AXIS_BASELINE}
                      anchor={isCentered ? 'middle' : 'start'}
                    >
                      {axisLabel}
                    </ChartLabel>
                  )}
                </Fragment>
              );
            })}
          </>
        );
      }}
    </ChartFrame>
  );
}
