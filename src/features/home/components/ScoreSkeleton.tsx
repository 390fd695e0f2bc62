import type { ReactElement } from 'react';
import { Card, Divider, Gauge, Row, Skeleton } from '../../../components';
import { radius } from '../../../constants/theme';

export function ScoreSkeleton(): ReactElement {
  return (
    <Card>
      <Gauge value={null}>
        <Skeleton width={72} height={48} radius={radius.md} />
      </Gauge>
      <Divider />
      <Row justify="space-between">
        <Skeleton width={132} height={50} radius={radius.md} />
        <Skeleton width={112} height={26} radius={radius.pill} />
      </Row>
    </Card>
  );
}
