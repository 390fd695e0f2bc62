import { z } from 'zod/v3';
import { limits } from '../../../services/api/limits.gen';
import type { Gift, GiftInput } from '../service/operatorService';
import { createIntegerSchema, createLocalizedTextSchema, type Translate } from './fieldSchemas';

export const GIFT_CATEGORIES = ['cafe', 'store', 'fitness', 'culture', 'health', 'other'] as const;
export const STOCK_DIRECTIONS = ['add', 'remove'] as const;

/** The direction is a separate field because a number pad has no minus key. */
export type GiftFormValues = Omit<GiftInput, 'cost' | 'stock'> & {
  cost: string;
  stock: string;
  stockDirection: (typeof STOCK_DIRECTIONS)[number];
};

export function createGiftValues(gift: Gift | undefined): GiftFormValues {
  return {
    name: gift?.name ?? { ko: '', en: '' },
    category: gift?.category ?? 'cafe',
    cost: gift?.cost.toString() ?? '',
    stock: '',
    stockDirection: 'add',
    active: gift?.active ?? true,
  };
}

export function createGiftSchema(
  t: Translate,
  isNew: boolean,
): z.ZodType<GiftInput, z.ZodTypeDef, GiftFormValues> {
  const fields = z.object({
    name: createLocalizedTextSchema(t),
    category: z.enum(GIFT_CATEGORIES),
    cost: createIntegerSchema(t, limits.NewGift.cost),
    stock: z
      .string()
      .transform(text => (!isNew && text.trim() === '' ? '0' : text))
      .pipe(createIntegerSchema(t, limits.NewGift.stock)),
    stockDirection: z.enum(STOCK_DIRECTIONS),
    active: z.boolean(),
  });
  return fields.transform(({ stockDirection, stock, ...otherFields }) => ({
    ...otherFields,
    stock: stockDirection === 'add' ? stock : -stock,
  }));
}
