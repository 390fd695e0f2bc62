import { useState } from 'react';
import { useToday } from '../../../hooks/useToday';
import { getPeriodRange, shiftDate, type DateRange, type PeriodLength } from '../utils/periods';

export interface Period extends DateRange {
  length: PeriodLength;
  today: string;
  setLength: (length: PeriodLength) => void;
  shiftPeriod: (direction: -1 | 1) => void;
}

export function usePeriod(): Period {
  const today = useToday();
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
