import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Schemas } from '../../../services/api/types';
import { computeChange, type Reading, type ReadingKind } from '../utils/readings';

const INTEGER_KINDS: ReadingKind[] = ['bloodPressure', 'glucose', 'totalChol', 'stress'];

function getDecimalCount(kind: ReadingKind): number {
  return INTEGER_KINDS.includes(kind) ? 0 : 1;
}

interface ReadingText {
  /** Joins the values of a blood pressure with a slash. */
  formatValues(kind: ReadingKind, values: readonly number[]): string;
  formatReading(reading: Reading): string;
  formatUnit(unit: string): string;
  formatNormalRange(kind: ReadingKind, range: Schemas['BandRange']): string;
  formatChange(reading: Reading, measuredAt: string): string | null;
}

export function useReadingText(): ReadingText {
  const { t } = useTranslation('results');
  const format = useFormatters();

  function formatValues(kind: ReadingKind, values: readonly number[]): string {
    return values.map(value => format.number(value, getDecimalCount(kind))).join('/');
  }

  function formatRange(kind: ReadingKind, { from, to }: Schemas['BandRange']): string {
    if (to === undefined) {
      return t('detail.rangeFrom', { limit: format.number(from ?? 0) });
    }
    if (from === undefined) {
      return t('detail.rangeBelow', { limit: format.number(to) });
    }
    // `to` is exclusive, but members know a range by its last value: 70–99.
    const lastValue = to - 10 ** -getDecimalCount(kind);
    return `${formatValues(kind, [from])}–${formatValues(kind, [lastValue])}`;
  }

  function formatChange(reading: Reading, measuredAt: string): string | null {
    const change = computeChange(reading);
    if (!change) {
      return null;
    }
    const { direction, differences, since } = change;
    const parts = differences.map(difference => {
      const sign = difference > 0 ? '+' : '−';
      return (
        (direction === 'mixed' ? sign : '') + formatValues(reading.kind, [Math.abs(difference)])
      );
    });
    const date = isSameYear(since, measuredAt) ? format.monthDay(since) : format.date(since);
    return t(`detail.${direction}`, { change: parts.join('/'), date });
  }

  return {
    formatValues,
    formatReading: ({ kind, items }) =>
      formatValues(
        kind,
        items.map(item => item.value),
      ),
    formatUnit: unit => (unit === 'score' ? t('scoreUnit') : unit.replace('m2', 'm²')),
    formatNormalRange: (kind, range) =>
      t('detail.normalRange', { range: formatRange(kind, range) }),
    formatChange,
  };
}
