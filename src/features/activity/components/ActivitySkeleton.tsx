import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Skeleton } from '../../../components';
import { radius, spacing } from '../../../constants/theme';

const BAR_HEIGHTS = [88, 64, 104, 80, 52, 120, 76];

function ChartCardSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap={spacing.md}>
        <Skeleton width={44} height={44} radius={radius.md} />
        <View style={styles.texts}>
          <Skeleton width={72} height={12} />
          <Skeleton width={120} height={20} />
        </View>
      </Row>
      <Row align="flex-end" justify="space-around" style={styles.chart}>
        {BAR_HEIGHTS.map(height => (
          <Skeleton key={height} width={24} height={height} radius={radius.md} />
        ))}
      </Row>
    </Card>
  );
}

export function ActivitySkeleton(): ReactElement {
  return (
    <>
      <ChartCardSkeleton />
      <ChartCardSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm },
  chart: { height: 156, paddingBottom: spacing.xxl },
});
