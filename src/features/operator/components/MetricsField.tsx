import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, FieldError } from '../../../components';
import type { Schemas } from '../../../services/api/types';
import type { StationFormValues } from '../utils/stationForm';
import { LabeledField } from './FormControls';

type MeasurementType = Schemas['MeasurementType'];

const OPTIONS = [
  'bloodPressure',
  'glucose',
  'totalChol',
  'weight',
  'bmi',
  'bodyFatPct',
  'muscleKg',
  'height',
  'waistCm',
  'stress',
] as const;

interface MetricsFieldProps {
  control: Control<StationFormValues, unknown, Schemas['NewStation']>;
}

export function MetricsField({ control }: MetricsFieldProps): ReactElement {
  const { t } = useTranslation(['operator', 'common']);
  const { field, fieldState } = useController({ control, name: 'metrics' });
  return (
    <LabeledField label={t('stations.metrics')}>
      <ChipGroup>
        {OPTIONS.map(option => {
          const types: MeasurementType[] =
            option === 'bloodPressure' ? ['systolic', 'diastolic'] : [option];
          const otherTypes = field.value.filter(type => !types.includes(type));
          const isSelected = otherTypes.length < field.value.length;
          return (
            <Chip
              key={option}
              label={t(`common:metrics.${option}`)}
              icon={isSelected ? Check : undefined}
              selected={isSelected}
              onPress={() => field.onChange(isSelected ? otherTypes : [...otherTypes, ...types])}
            />
          );
        })}
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
    </LabeledField>
  );
}
