import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { averagePoints, buildDotsPath, buildLinePath, type Point } from '../utils/trendGeometry';

/** Above this count, a line through every point would be unreadable. */
export const MAX_CONNECTED_POINT_COUNT = 40;

const AVERAGE_BUCKET_WIDTH = 14;

interface TrendSeriesProps {
  points: readonly Point[];
  color: string;
  highlightedPoint: Point | undefined;
}

export function TrendSeries({ points, color, highlightedPoint }: TrendSeriesProps): ReactElement {
  const { colors } = useTheme();
  const isDense = points.length > MAX_CONNECTED_POINT_COUNT;
  const dotsPath = buildDotsPath(points);
  const linePath = buildLinePath(isDense ? averagePoints(points, AVERAGE_BUCKET_WIDTH) : points);

  return (
    <>
      {isDense && (
        <Path
          d={dotsPath}
          stroke={color}
          strokeOpacity={0.25}
          strokeWidth={3}
          strokeLinecap="round"
        />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {!isDense && (
        <>
          <Path d={dotsPath} stroke={color} strokeWidth={8} strokeLinecap="round" />
          <Path d={dotsPath} stroke={colors.card} strokeWidth={4} strokeLinecap="round" />
        </>
      )}
      {highlightedPoint && (
        <Circle
          cx={highlightedPoint.x}
          cy={highlightedPoint.y}
          r={7}
          fill={color}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </>
  );
}
