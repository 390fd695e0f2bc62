import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import type { Schemas } from '../../../services/api/types';
import { parseDecimal } from '../../../utils/parseDecimal';

type Rule = Schemas['MeasurementTypeRule'];
type MeasurementType = Schemas['MeasurementType'];

export interface ManualEntryValues {
  /** The typed text of each measurement type; blank when it was not measured. */
  texts: Partial<Record<string, string>>;
  when: 'now' | 'earlier';
  /** `YYYY-MM-DD`; used with `time` when `when` is `earlier`. */
  date: string;
  time: string;
}

const TIME_PATTERN = /^([01]?\d|2[0-3]):?([0-5]\d)$/;

/** Returns null unless `time` is a 24-hour time such as `7:30`, `07:30` or `0730`. */
export function parseLocalDateTime(date: string, time: string): Date | null {
  const match = TIME_PATTERN.exec(time.normalize('NFKC').trim());
  return match && parseISO(`${date}T${match[1].padStart(2, '0')}:${match[2]}`);
}

function parseValue(text: string, { decimals }: Rule): number | null {
  const value = parseDecimal(text);
  return value === null ? null : Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function buildItems(
  { texts }: ManualEntryValues,
  rules: readonly Rule[],
): Schemas['MeasurementInput'][] {
  return rules.flatMap(rule => {
    const value = parseValue(texts[rule.type] ?? '', rule);
    return value === null ? [] : [{ type: rule.type, value, unit: rule.unit }];
  });
}

function findValueErrors(
  values: ManualEntryValues,
  rules: readonly Rule[],
  t: TFunction<'results'>,
): Map<MeasurementType, string> {
  const errors = new Map<MeasurementType, string>();
  const isFilled = (type: MeasurementType) => Boolean(values.texts[type]?.trim());

  for (const rule of rules.filter(({ type }) => isFilled(type))) {
    const { type, minimum, maximum } = rule;
    const value = parseValue(values.texts[type] ?? '', rule);
    if (value === null) {
      errors.set(type, t('entry.errors.number'));
    } else if (value < minimum || value > maximum) {
      errors.set(type, t('entry.errors.range', { minimum, maximum }));
    }
  }

  const items = buildItems(values, rules).filter(({ type }) => !errors.has(type));
  const systolic = items.find(({ type }) => type === 'systolic');
  const diastolic = items.find(({ type }) => type === 'diastolic');
  if (isFilled('systolic') !== isFilled('diastolic')) {
    errors.set(isFilled('systolic') ? 'diastolic' : 'systolic', t('entry.errors.pair'));
  } else if (systolic && diastolic && systolic.value <= diastolic.value) {
    errors.set('diastolic', t('entry.errors.order'));
  }
  return errors;
}

function findTimeError(
  { when, date, time }: ManualEntryValues,
  t: TFunction<'results'>,
): string | undefined {
  if (when === 'now') {
    return undefined;
  }
  const measuredAt = parseLocalDateTime(date, time);
  if (!measuredAt) {
    return t('entry.errors.time');
  }
  return measuredAt > new Date() ? t('entry.errors.future') : undefined;
}

/** The ranges come from the server, which checks every value again. */
export function createManualEntrySchema(
  rules: readonly Rule[],
  t: TFunction<'results'>,
): z.ZodType<ManualEntryValues, z.ZodTypeDef, ManualEntryValues> {
  return z
    .object({
      texts: z.record(z.string(), z.string().optional()),
      when: z.enum(['now', 'earlier']),
      date: z.string(),
      time: z.string(),
    })
    .superRefine((values, context) => {
      findValueErrors(values, rules, t).forEach((message, type) => {
        context.addIssue({ code: 'custom', path: ['texts', type], message });
      });
      const timeError = findTimeError(values, t);
      if (timeError) {
        context.addIssue({ code: 'custom', path: ['time'], message: timeError });
      }
    });
}
