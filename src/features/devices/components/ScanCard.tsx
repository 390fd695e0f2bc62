import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  FieldError,
  InlineError,
  ListRow,
  Row,
  showToast,
  Text,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { ApiError } from '../../../services/api/ApiError';
import { usePairDevice } from '../hooks/useDevices';
import { useDeviceScan } from '../hooks/useDeviceScan';
import type { NamedAdvertisement } from '../service/deviceService';
import type { DeviceKind } from '../store/deviceStore';
import { DEVICE_APPEARANCE } from './deviceAppearance';
import { ScanIndicator } from './ScanIndicator';

const VERY_CLOSE_RSSI = -60;
const FAR_RSSI = -80;

function classifyProximity(rssi: number | null): 'veryClose' | 'nearby' | 'far' {
  if (rssi !== null && rssi >= VERY_CLOSE_RSSI) {
    return 'veryClose';
  }
  return rssi !== null && rssi < FAR_RSSI ? 'far' : 'nearby';
}

export function ScanCard({
  kind,
  onClose,
}: {
  kind: DeviceKind;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const { status, advertisements, stopScan, restartScan } = useDeviceScan(kind);
  const pairing = usePairDevice(kind);

  function pairAdvertisedDevice(advertisement: NamedAdvertisement): void {
    // Android connects unreliably during a scan.
    stopScan();
    pairing.mutate(advertisement, {
      onSuccess() {
        showToast({ tone: 'success', message: t('paired', { name: advertisement.name }) });
        onClose();
      },
    });
  }

  function describeScan(): [title: string, hint: string] {
    if (status === 'scanning') {
      return [t(`${kind}.scanning`), t(`${kind}.scanHint`)];
    }
    if (advertisements.length > 0) {
      return [t('scan.found'), t('scan.foundHint')];
    }
    return status === 'failed'
      ? [t('scan.failed'), t('scan.failedHint')]
      : [t(`${kind}.notFound`), t(`${kind}.notFoundHint`)];
  }
  const [title, hint] = describeScan();

  return (
    <Card>
      <View style={styles.status} aria-live="polite">
        <ScanIndicator isScanning={status === 'scanning'} />
        <Text variant="headline" align="center" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {hint}
        </Text>
      </View>
      {advertisements.length > 0 && (
        <View>
          {advertisements.map(advertisement => (
            <Fragment key={advertisement.bleId}>
              <Divider />
              <ListRow
                {...DEVICE_APPEARANCE[kind]}
                title={advertisement.name}
                subtitle={t(`scan.${classifyProximity(advertisement.rssi)}`)}
                trailing={
                  <Button
                    label={t('pair')}
                    accessibilityLabel={t('pairLabel', { name: advertisement.name })}
                    size="small"
                    loading={pairing.isPending && pairing.variables === advertisement}
                    disabled={pairing.isPending}
                    onPress={() => pairAdvertisedDevice(advertisement)}
                  />
                }
              />
            </Fragment>
          ))}
        </View>
      )}
      {pairing.error instanceof ApiError ? (
        <InlineError error={pairing.error} />
      ) : (
        <FieldError message={pairing.error ? t('pairFailed') : undefined} />
      )}
      <Row wrap>
        {status !== 'scanning' && (
          <Button
            label={t('scan.again')}
            variant="secondary"
            size="small"
            disabled={pairing.isPending}
            onPress={() => {
              pairing.reset();
              restartScan();
            }}
            style={styles.action}
          />
        )}
        <Button
          label={t('common:cancel')}
          variant="neutral"
          size="small"
          disabled={pairing.isPending}
          onPress={onClose}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.xs },
  action: { flexGrow: 1, minWidth: '40%' },
});
