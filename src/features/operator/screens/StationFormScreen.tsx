import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormTextField } from '../../../components';
import { useLeaveAfterSave } from '../../../hooks/useLeaveAfterSave';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/types';
import { CoordinateFields } from '../components/CoordinateFields';
import { ActiveField } from '../components/FormControls';
import { MetricsField } from '../components/MetricsField';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { StationKeySection } from '../components/StationKeySection';
import { StationKeySheet } from '../components/StationKeySheet';
import { useOperatorMutation } from '../hooks/useOperatorMutation';
import { saveStation } from '../service/operatorService';
import { createStationSchema, createStationValues } from '../utils/stationForm';

export function StationFormScreen({
  navigation,
  route,
}: RootScreenProps<'OperatorStationForm'>): ReactElement {
  const station = route.params?.station;
  const { t } = useTranslation('operator');
  const form = useForm({
    defaultValues: createStationValues(station),
    resolver: zodResolver(createStationSchema(t)),
  });
  const { control } = form;
  const mutation = useOperatorMutation(
    (api, input: Schemas['NewStation'], idempotencyKey) =>
      saveStation(api, station, input, idempotencyKey),
    ['stations'],
  );
  // A new station's screen stays until its key has been shown.
  useLeaveAfterSave(mutation.isSuccess && station !== undefined, t('saved'));

  return (
    <RecordFormScreen
      title={t(station ? 'stations.edit' : 'stations.add')}
      form={form}
      record={station}
      mutation={mutation}
      deactivationMessage={t('stations.deactivation')}
    >
      {station && <StationKeySection station={station} />}
      <Card>
        <FormTextField control={control} name="name" label={t('stations.name')} />
        <FormTextField
          control={control}
          name="hours"
          label={t('stations.hours')}
          hint={t('stations.hoursHint')}
        />
      </Card>
      <Card>
        <FormTextField control={control} name="address" label={t('stations.address')} />
        <CoordinateFields form={form} />
      </Card>
      <Card>
        <MetricsField control={control} />
      </Card>
      <ActiveField control={control} name="active" description={t('stations.activeHint')} />
      {mutation.data?.apiKey && (
        <StationKeySheet station={mutation.data} onHidden={() => navigation.goBack()} />
      )}
    </RecordFormScreen>
  );
}
