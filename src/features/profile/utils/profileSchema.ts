import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { subYears } from 'date-fns/subYears';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import { limits } from '../../../services/api/limits.gen';
import type { Schemas } from '../../../services/api/types';
import { parseDecimal } from '../../../utils/parseDecimal';

export type ProfileInput = { birthDate: string; sex: string; heightCm: string };
export type ProfileValues = Pick<Schemas['Profile'], 'birthDate' | 'sex' | 'heightCm'>;

const { birthDate: ageLimits, heightCm: heightLimits } = limits.Profile;

/** Returns the inclusive range of birth dates, as YYYY-MM-DD, whose age on `today` is allowed. */
export function getBirthDateRange(today: Date): { earliest: string; latest: string } {
  const formatDate = (date: Date): string => formatISO(date, { representation: 'date' });
  return {
    earliest: formatDate(addDays(subYears(today, ageLimits.maximumAge + 1), 1)),
    latest: formatDate(subYears(today, ageLimits.minimumAge)),
  };
}

export function createProfileSchema(
  t: TFunction<'profile'>,
  today: Date,
): z.ZodType<ProfileValues, z.ZodTypeDef, ProfileInput> {
  const { earliest, latest } = getBirthDateRange(today);
  const heightMessage = t('height.invalid', heightLimits);

  return z.object({
    birthDate: z
      .string()
      .min(1, t('birthDate.required'))
      .refine(date => date >= earliest && date <= latest, t('birthDate.invalid', ageLimits)),
    sex: z.string().pipe(z.enum(['m', 'f'], { message: t('sex.required') })),
    heightCm: z
      .string()
      .transform(parseDecimal)
      .pipe(
        z
          .number({ message: heightMessage })
          .min(heightLimits.minimum, heightMessage)
          .max(heightLimits.maximum, heightMessage),
      ),
  });
}
