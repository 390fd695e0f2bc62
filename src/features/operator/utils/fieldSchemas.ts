import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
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
): z.ZodMiniType<number, string> {
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform(text => parseText(text) ?? NaN),
    ),
    z.number(message).check(z.gte(minimum, message), z.lte(maximum, message)),
  );
}

export function createIntegerSchema(
  t: Translate,
  range: NumberLimits,
): z.ZodMiniType<number, string> {
  return createNumberSchema(parseInteger, range, t('validation.integer', { ...range }));
}

export function createDecimalSchema(
  t: Translate,
  range: NumberLimits,
): z.ZodMiniType<number, string> {
  return createNumberSchema(parseSignedDecimal, range, t('validation.decimal', { ...range }));
}

export function createTextSchema(
  t: Translate,
  { minLength = 0, maxLength }: { minLength?: number; maxLength: number },
): z.ZodMiniType<string, string> {
  return z
    .string()
    .check(
      z.trim(),
      z.minLength(minLength, t('validation.required')),
      z.maxLength(maxLength, t('validation.tooLong', { maxLength })),
    );
}

export function createLocalizedTextSchema(
  t: Translate,
): z.ZodMiniType<Schemas['LocalizedText'], Schemas['LocalizedText']> {
  return z.object({
    ko: createTextSchema(t, limits.LocalizedText.ko),
    en: createTextSchema(t, limits.LocalizedText.en),
  });
}
