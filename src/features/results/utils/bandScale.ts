import type { Schemas } from '../../../services/api/types';

/** An open-ended range is drawn as spanning this share of its one limit. */
const OPEN_RANGE_SHARE = 0.35;

/** Keeps the marker inside its segment, so that a value on a limit is clearly in one band. */
const SEGMENT_INSET = 0.08;

/** Returns the position of `value`, from 0 to 1, on a scale whose ranges are equally wide. */
export function computeMarkerPosition(
  ranges: readonly Schemas['BandRange'][],
  value: number,
): number {
  const index = ranges.findIndex(({ to }) => to === undefined || value < to);
  const { from, to } = ranges[index];
  const start = from ?? (to ?? 0) * (1 - OPEN_RANGE_SHARE);
  const end = to ?? start * (1 + OPEN_RANGE_SHARE);
  const fraction = Math.min(
    Math.max((value - start) / (end - start), SEGMENT_INSET),
    1 - SEGMENT_INSET,
  );
  return (index + fraction) / ranges.length;
}
