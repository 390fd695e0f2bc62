import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormTextField, Pill, Row, Text } from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/types';
import { ActiveField, SegmentedField } from '../components/FormControls';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useOperatorMutation } from '../hooks/useOperatorMutation';
import { saveMission } from '../service/operatorService';
import {
  createMissionSchema,
  createMissionValues,
  MISSION_KINDS,
  MISSION_PERIODS,
} from '../utils/missionForm';

export function MissionFormScreen({ route }: RootScreenProps<'OperatorMissionForm'>): ReactElement {
  const mission = route.params?.mission;
  const { t } = useTranslation('operator');
  const form = useForm({
    defaultValues: createMissionValues(mission),
    resolver: zodResolver(createMissionSchema(t)),
  });
  const { control } = form;
  const [kind, period] = useWatch({ control, name: ['kind', 'period'] });
  const mutation = useOperatorMutation(
    (api, input: Schemas['NewMission'], idempotencyKey) =>
      saveMission(api, mission, input, idempotencyKey),
    ['missions', 'home'],
  );
  useLeaveAfterSave(mutation.isSuccess, t('saved'));

  return (
    <RecordFormScreen
      title={t(mission ? 'missions.edit' : 'missions.add')}
      form={form}
      record={mission}
      mutation={mutation}
      serverRules={{ target: { name: 'target', message: t('missions.targetRefused') } }}
      deactivationMessage={t('missions.deactivation')}
    >
      <Card>
        <FormTextField control={control} name="title.ko" label={t('missions.titleKo')} />
        <FormTextField control={control} name="title.en" label={t('missions.titleEn')} />
      </Card>
      <Card>
        {mission ? (
          <Row wrap>
            <Pill tone="primary" label={t(`missions.kinds.${kind}`)} />
            <Pill tone="primary" label={t(`missions.periods.${period}`)} />
          </Row>
        ) : (
          <>
            <SegmentedField
              control={control}
              name="kind"
              label={t('missions.kind')}
              options={MISSION_KINDS.map(value => ({ value, label: t(`missions.kinds.${value}`) }))}
            />
            <SegmentedField
              control={control}
              name="period"
              label={t('missions.period')}
              options={MISSION_PERIODS.map(value => ({
                value,
                label: t(`missions.periods.${value}`),
              }))}
            />
          </>
        )}
        <Text variant="caption" color="muted">
          {t('missions.fixedFields')}
        </Text>
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="target"
          label={t('missions.target')}
          suffix={t(`missions.units.${kind}`)}
          hint={t(`missions.targetHints.${kind}`)}
          keyboardType="number-pad"
        />
        <FormTextField
          control={control}
          name="points"
          label={t('missions.points')}
          suffix={t('pointUnit')}
          keyboardType="number-pad"
        />
      </Card>
      <ActiveField control={control} name="active" description={t('missions.activeHint')} />
    </RecordFormScreen>
  );
}
