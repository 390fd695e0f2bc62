import { useState } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useCurrentUser } from '../../../services/account/useCurrentUser';
import {
  getLocalDate,
  getPeriodRange,
  shiftDate,
  type DateRange,
  type PeriodLength,
} from '../utils/periods';

const CLOCK_INTERVAL_MS = 60_000;

export interface Period extends DateRange {
  length: PeriodLength;
  today: string;
  setLength: (length: PeriodLength) => void;
  shiftPeriod: (direction: -1 | 1) => void;
}

export function usePeriod(): Period {
  const { timeZone } = useCurrentUser();
  const today = getLocalDate(useNow(CLOCK_INTERVAL_MS), timeZone);
  const [length, setLength] = useState<PeriodLength>('day');
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = selectedDate ?? today;

  return {
    ...getPeriodRange(length, date),
    length,
    today,
    setLength,
    shiftPeriod(direction) {
      const shiftedDate = shiftDate(length, date, direction, today);
      setSelectedDate(shiftedDate === today ? null : shiftedDate);
    },
  };
}
