import type { Formatters } from '../../../utils/formatters';

/** Rounds to 10 m under 1 km, to 0.1 km under 100 km, and to 1 km beyond. */
export function formatDistance(format: Formatters, meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  return `${format.number(meters / 1000, meters < 100_000 ? 1 : 0)} km`;
}
