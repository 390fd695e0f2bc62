import { encodeUint16, type FrameReader } from './bytes';

/** Scales count from 1970 or 2000 until their clock is set. */
const EARLIEST_SET_YEAR = 2010;
const LATEST_YEAR = 9999;
const ADJUST_REASON_MANUAL = 1;

/**
 * Reads a 7-byte Date Time as `YYYY-MM-DDTHH:mm:ss` with no zone.
 * Returns null when the clock is unset or the fields name no calendar date.
 */
export function readDateTime(reader: FrameReader): string | null {
  const year = reader.readUint16();
  const [month = 0, day = 0, hour = 0, minute = 0, second = 0] = reader.readBytes(5);
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  const isCalendarDate = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  const isValid = isCalendarDate && hour < 24 && minute < 60 && second < 60;
  return isValid && year >= EARLIEST_SET_YEAR && year <= LATEST_YEAR
    ? date.toISOString().slice(0, 19)
    : null;
}

/** Encodes `date` in the phone's local time. */
export function encodeDateTime(date: Date): number[] {
  return [
    ...encodeUint16(date.getFullYear()),
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ];
}

/** Current Time (0x2A2B), whose weekdays run from 1 for Monday to 7 for Sunday. */
export function encodeCurrentTimeFrame(date: Date): Uint8Array {
  return Uint8Array.from([...encodeDateTime(date), date.getDay() || 7, 0, ADJUST_REASON_MANUAL]);
}
