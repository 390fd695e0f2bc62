import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, FormTextField, Row, showToast } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useDependencies } from '../../../platform/dependencies';
import type { Schemas } from '../../../services/api/types';
import type { StationFormValues } from '../utils/stationForm';

interface CoordinateFieldsProps {
  form: UseFormReturn<StationFormValues, unknown, Schemas['NewStation']>;
}

export function CoordinateFields({ form }: CoordinateFieldsProps): ReactElement {
  const { t } = useTranslation('operator');
  const { location, permissions } = useDependencies();

  async function fillCoordinates(): Promise<void> {
    const isGranted = (await permissions.request('location')) === 'granted';
    const position = isGranted ? await location.getPosition().catch(() => null) : null;
    if (!position) {
      showToast({ tone: 'danger', message: t('stations.locateFailed') });
      return;
    }
    for (const name of ['lat', 'lng'] as const) {
      form.setValue(name, position[name].toFixed(6), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <Row gap={spacing.md} align="flex-start">
        <FormTextField
          control={form.control}
          name="lat"
          label={t('stations.lat')}
          keyboardType="decimal-pad"
          containerStyle={styles.field}
        />
        <FormTextField
          control={form.control}
          name="lng"
          label={t('stations.lng')}
          keyboardType="decimal-pad"
          containerStyle={styles.field}
        />
      </Row>
      <Button
        variant="secondary"
        size="small"
        icon={LocateFixed}
        label={t('stations.locate')}
        onPress={fillCoordinates}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
