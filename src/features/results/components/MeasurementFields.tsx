import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, FormTextField, IconTile, Row, SectionHeader } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { Schemas } from '../../../services/api/types';
import { useReadingText } from '../hooks/useReadingText';
import type { ManualEntryValues } from '../utils/manualEntry';

/** BMI has no field, because the server derives it from the weight. */
const FIELD_GROUPS = [
  { name: 'bloodPressure', icon: HeartPulse, tone: 'violet', types: ['systolic', 'diastolic'] },
  { name: 'blood', icon: Droplet, tone: 'danger', types: ['glucose', 'totalChol'] },
  {
    name: 'body',
    icon: Weight,
    tone: 'primary',
    types: ['weight', 'bodyFatPct', 'muscleKg', 'waistCm'],
  },
  { name: 'other', icon: Activity, tone: 'success', types: ['height', 'stress'] },
] as const;

const PRESSURE_FIELDS: FieldPath<ManualEntryValues>[] = ['texts.systolic', 'texts.diastolic'];

const MIN_FIELD_WIDTH = 118;

interface MeasurementFieldsProps {
  control: Control<ManualEntryValues>;
  rules: readonly Schemas['MeasurementTypeRule'][];
}

export function MeasurementFields({ control, rules }: MeasurementFieldsProps): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const { formatUnit } = useReadingText();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = {
    flexGrow: 1,
    flexBasis: MIN_FIELD_WIDTH * fontScale,
    maxWidth: '100%',
  } as const;

  return (
    <>
      {FIELD_GROUPS.map(({ name, icon, tone, types }) => (
        <Card key={name}>
          <Row>
            <IconTile icon={icon} tone={tone} size="small" />
            <SectionHeader title={t(`entry.groups.${name}`)} />
          </Row>
          <Row wrap gap={spacing.md} align="flex-start">
            {types
              .flatMap(type => rules.filter(rule => rule.type === type))
              .map(rule => (
                <FormTextField
                  key={rule.type}
                  control={control}
                  name={`texts.${rule.type}`}
                  deps={name === 'bloodPressure' ? PRESSURE_FIELDS : undefined}
                  label={t(`common:metrics.${rule.type}`)}
                  suffix={formatUnit(rule.unit)}
                  inputMode={rule.decimals > 0 ? 'decimal' : 'numeric'}
                  autoComplete="off"
                  maxLength={8}
                  containerStyle={fieldStyle}
                />
              ))}
          </Row>
        </Card>
      ))}
    </>
  );
}
