import { z } from 'zod/v3';
import { limits } from '../../../services/api/limits.gen';
import type { Schemas } from '../../../services/api/types';
import type { OperatorMission } from '../service/operatorService';
import { createIntegerSchema, createLocalizedTextSchema, type Translate } from './fieldSchemas';

type NewMission = Schemas['NewMission'];

export const MISSION_KINDS = ['steps', 'water', 'custom'] as const;
export const MISSION_PERIODS = ['daily', 'weekly'] as const;

export type MissionFormValues = Omit<NewMission, 'target' | 'points'> & {
  target: string;
  points: string;
};

export function createMissionValues(mission: OperatorMission | undefined): MissionFormValues {
  return {
    title: mission?.title ?? { ko: '', en: '' },
    kind: mission?.kind ?? 'steps',
    period: mission?.period ?? 'daily',
    target: mission?.target.toString() ?? '',
    points: mission?.points.toString() ?? '',
    active: mission?.active ?? true,
  };
}

export function createMissionSchema(
  t: Translate,
): z.ZodType<NewMission, z.ZodTypeDef, MissionFormValues> {
  return z.object({
    title: createLocalizedTextSchema(t),
    kind: z.enum(MISSION_KINDS),
    period: z.enum(MISSION_PERIODS),
    target: createIntegerSchema(t, limits.NewMission.target),
    points: createIntegerSchema(t, limits.NewMission.points),
    active: z.boolean(),
  });
}
