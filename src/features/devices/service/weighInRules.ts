import { v4 as generateId, v5 as deriveId } from 'uuid';
import { DAY_MS, MINUTE_MS } from '../../../constants/time';
import type { WeighIn } from '../drivers/WeighInAssembler';

const WEIGH_IN_NAMESPACE = '5f0c2b7e-8d34-4c61-a9e2-71b6d3f4a8c0';
const REPEAT_WINDOW_MS = 10 * MINUTE_MS;
const MAX_STORED_AGE_MS = 365 * DAY_MS;
const MAX_UNCONFIRMED_CHANGE_KG = 5;

export interface ReceivedWeighIn {
  id: string;
  weightKg: number;
  receivedAtMs: number;
}

/** Gives every transmission of one weigh-in the same id. */
export function deriveWeighInId(
  memberId: string,
  weighIn: WeighIn,
  earlier: ReceivedWeighIn[],
): string {
  const { scaleTime, weightKg, receivedAtMs } = weighIn;
  if (scaleTime !== null) {
    return deriveId(`${memberId}/${scaleTime}/${weightKg.toFixed(2)}`, WEIGH_IN_NAMESPACE);
  }
  const original = earlier.find(
    other =>
      other.weightKg === weightKg &&
      Math.abs(receivedAtMs - other.receivedAtMs) <= REPEAT_WINDOW_MS,
  );
  return original?.id ?? generateId();
}

/** The scale's clock is trusted only for a stored reading, and only when its time is plausible. */
export function resolveMeasuredAt(
  { scaleTime, receivedAtMs }: WeighIn,
  origin: 'live' | 'stored',
): string {
  // A date-time without an offset parses as local time, which is what the scale's clock is set to.
  const scaleTimeMs =
    origin === 'stored' && scaleTime !== null ? Date.parse(scaleTime) : receivedAtMs;
  const isPlausible =
    scaleTimeMs <= receivedAtMs && receivedAtMs - scaleTimeMs <= MAX_STORED_AGE_MS;
  return new Date(isPlausible ? scaleTimeMs : receivedAtMs).toISOString();
}

export function isUnexpectedWeight(weightKg: number, lastWeightKg: number): boolean {
  // Compared in the displayed tenths, which also removes floating-point error at exactly 5 kg.
  return (
    Math.abs(Math.round(weightKg * 10) - Math.round(lastWeightKg * 10)) >
    MAX_UNCONFIRMED_CHANGE_KG * 10
  );
}
