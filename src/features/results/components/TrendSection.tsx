import { differenceInMonths } from 'date-fns/differenceInMonths';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile, QueryState, SegmentedTabs, Skeleton, Text } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import type { Schemas } from '../../../services/api/types';
import { useTrends } from '../hooks/useSessions';
import type { Reading } from '../utils/readings';
import { CHART_HEIGHT, TrendChart } from './TrendChart';
import { MAX_CONNECTED_POINT_COUNT } from './TrendSeries';

const MONTH_COUNTS = [3, 6, 12] as const;

/** The chart with its legend, so that the card keeps its height while a period loads. */
const CONTENT_HEIGHT = CHART_HEIGHT + 30;

interface TrendSectionProps {
  reading: Reading;
  measuredAt: string;
}

function TrendContent({
  trends,
  ...chartProps
}: TrendSectionProps & { trends: Schemas['Trend'][] }): ReactElement {
  const { t } = useTranslation('results');
  const pointCount = Math.min(...trends.map(trend => trend.points.length));

  if (pointCount === 0) {
    return (
      <View style={styles.empty}>
        <IconTile icon={ChartLine} tone="neutral" />
        <Text color="muted" align="center">
          {t('trend.empty')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <TrendChart trends={trends} {...chartProps} />
      {(pointCount === 1 || pointCount > MAX_CONNECTED_POINT_COUNT) && (
        <Text variant="caption" color="muted" align="center">
          {pointCount === 1 ? t('trend.single') : t('trend.average', { count: pointCount })}
        </Text>
      )}
    </>
  );
}

export function TrendSection({ reading, measuredAt }: TrendSectionProps): ReactElement {
  const { t } = useTranslation('results');
  const [monthCount, setMonthCount] = useState<Schemas['MonthCount']>(() =>
    differenceInMonths(new Date(), measuredAt) < 6 ? 6 : 12,
  );
  const query = useTrends(reading.kind, monthCount);

  return (
    <>
      <SegmentedTabs
        accessibilityLabel={t('trend.period')}
        options={MONTH_COUNTS.map(count => ({ value: count, label: t('trend.months', { count }) }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      <QueryState query={query} skeleton={<Skeleton height={CONTENT_HEIGHT} radius={radius.md} />}>
        {trends => <TrendContent trends={trends} reading={reading} measuredAt={measuredAt} />}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  empty: {
    minHeight: CONTENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
