import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Pill } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Coordinates } from '../../../platform/location';
import { formatDistance } from '../utils/formatDistance';
import { computeDistanceMeters } from '../utils/geometry';

export function DistancePill({ from, to }: { from: Coordinates; to: Coordinates }): ReactElement {
  const format = useFormatters();
  const label = formatDistance(format, computeDistanceMeters(from, to));
  return <Pill tone="primary" icon={Navigation} label={label} />;
}
