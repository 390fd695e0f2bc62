import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconTile, Sheet, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDeviceState, useDeviceSync } from '../hooks/useDeviceSync';
import type { UnconfirmedWeighIn } from '../store/deviceStore';
import { DEVICE_APPEARANCE } from './deviceAppearance';

function WeighInSummary({ weighIn }: { weighIn: UnconfirmedWeighIn }): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormatters();
  return (
    <>
      <View style={styles.reading}>
        <IconTile {...DEVICE_APPEARANCE.scale} size="large" />
        <Text variant="display">
          {t('weighIn.weight', { weight: format.number(weighIn.weightKg, 1) })}
        </Text>
        <Text variant="caption" color="muted">
          {format.dateTime(weighIn.measuredAt)}
        </Text>
      </View>
      <Text color="muted" align="center">
        {t('weighIn.message', { weight: format.number(weighIn.lastWeightKg, 1) })}
      </Text>
    </>
  );
}

/** Closing the sheet without an answer keeps the weigh-in, and asks again when the app next opens. */
export function WeighInSheet(): ReactElement | null {
  const { t } = useTranslation('devices');
  const { weighInRecorder } = useDeviceSync();
  const weighIn = useDeviceState(state => state.unconfirmedWeighIn);
  // The last weigh-in stays rendered while the sheet slides out.
  const [shownWeighIn, setShownWeighIn] = useState(weighIn);
  if (weighIn !== null && weighIn !== shownWeighIn) {
    setShownWeighIn(weighIn);
  }
  if (shownWeighIn === null) {
    return null;
  }

  return (
    <Sheet
      visible={weighIn !== null}
      title={t('weighIn.title')}
      onClose={() => weighInRecorder.postponeConfirmation()}
      footer={
        <>
          <Button
            label={t('weighIn.confirm')}
            onPress={() => weighInRecorder.answerConfirmation(shownWeighIn.id, true)}
          />
          <Button
            label={t('weighIn.reject')}
            variant="neutral"
            onPress={() => weighInRecorder.answerConfirmation(shownWeighIn.id, false)}
          />
        </>
      }
    >
      <WeighInSummary weighIn={shownWeighIn} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reading: { alignItems: 'center', gap: spacing.xs } });
