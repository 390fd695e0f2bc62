import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import { limits } from '../../../services/api/limits.gen';
import type { Schemas } from '../../../services/api/types';
import { parseDecimal } from '../../../utils/parseDecimal';

export type Translate = TFunction<'operator'>;

interface NumberLimits {
  minimum: number;
  maximum: number;
}

const INTEGER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;

/** Accepts thousands separators and full-width digits; returns null for any other text. */
export function parseInteger(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  return INTEGER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/,/g, '')) : null;
}

function parseSignedDecimal(text: string): number | null {
  const trimmedText = text.trim();
  const isNegative = trimmedText.startsWith('-');
  const magnitude = parseDecimal(isNegative ? trimmedText.slice(1) : trimmedText);
  return magnitude !== null && isNegative ? -magnitude : magnitude;
}

function createNumberSchema(
  parseText: (text: string) => number | null,
  { minimum, maximum }: NumberLimits,
  message: string,
): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .transform(parseText)
    .pipe(z.number({ message }).min(minimum, message).max(maximum, message));
}

export function createIntegerSchema(
  t: Translate,
  range: NumberLimits,
): z.ZodType<number, z.ZodTypeDef, string> {
  return createNumberSchema(parseInteger, range, t('validation.integer', { ...range }));
}

export function createDecimalSchema(
  t: Translate,
  range: NumberLimits,
): z.ZodType<number, z.ZodTypeDef, string> {
  return createNumberSchema(parseSignedDecimal, range, t('validation.decimal', { ...range }));
}

export function createTextSchema(
  t: Translate,
  { minLength = 0, maxLength }: { minLength?: number; maxLength: number },
): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(minLength, t('validation.required'))
    .max(maxLength, t('validation.tooLong', { maxLength }));
}

export function createLocalizedTextSchema(t: Translate): z.ZodType<Schemas['LocalizedText']> {
  return z.object({
    ko: createTextSchema(t, limits.LocalizedText.ko),
    en: createTextSchema(t, limits.LocalizedText.en),
  });
}
