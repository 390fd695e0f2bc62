import { z } from 'zod/v3';
import { limits } from '../../../services/api/limits.gen';
import type { Schemas } from '../../../services/api/types';
import type { OperatorStation } from '../service/operatorService';
import { createDecimalSchema, createTextSchema, type Translate } from './fieldSchemas';

type NewStation = Schemas['NewStation'];

export type StationFormValues = Omit<NewStation, 'lat' | 'lng'> & { lat: string; lng: string };

export function createStationValues(station: OperatorStation | undefined): StationFormValues {
  return {
    name: station?.name ?? '',
    address: station?.address ?? '',
    hours: station?.hours ?? '',
    lat: station?.lat.toString() ?? '',
    lng: station?.lng.toString() ?? '',
    metrics: station?.metrics ?? [],
    active: station?.active ?? true,
  };
}

export function createStationSchema(
  t: Translate,
): z.ZodType<NewStation, z.ZodTypeDef, StationFormValues> {
  const { name, address, hours, lat, lng, metrics } = limits.NewStation;
  return z.object({
    name: createTextSchema(t, name),
    address: createTextSchema(t, address),
    hours: createTextSchema(t, hours),
    lat: createDecimalSchema(t, lat),
    lng: createDecimalSchema(t, lng),
    metrics: z
      .array(z.custom<Schemas['MeasurementType']>())
      .min(metrics.minItems, t('validation.metrics')),
    active: z.boolean(),
  });
}
