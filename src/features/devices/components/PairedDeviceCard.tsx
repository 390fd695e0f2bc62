import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Row } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useDeviceState, useSyncNow } from '../hooks/useDeviceSync';
import type { Device } from '../service/deviceService';
import { BatteryPill } from './BatteryPill';
import { DeviceHeading } from './DeviceHeading';
import { LinkNotice } from './LinkNotice';

const CLOCK_INTERVAL_MS = 30_000;

interface PairedDeviceCardProps {
  device: Device;
  canScan: boolean;
  onScan: () => Promise<void>;
  onUnpair: () => void;
}

export function PairedDeviceCard({
  device,
  canScan,
  onScan,
  onUnpair,
}: PairedDeviceCardProps): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormatters();
  const now = useNow(CLOCK_INTERVAL_MS);
  const syncNow = useSyncNow();
  const { kind, name, battery, lastSyncAt } = device;
  const linkStatus = useDeviceState(state =>
    state.bluetoothStatus === 'on' ? state.linkStatuses[kind] : null,
  );
  const isSyncing = useDeviceState(state => state.isSyncing);

  function describeStatus(): string {
    if (kind === 'band' && linkStatus === 'connecting') {
      return t('connecting');
    }
    if (kind === 'band' && linkStatus === 'connected' && isSyncing) {
      return t('syncing');
    }
    return lastSyncAt
      ? t('synced', { time: format.relativeTime(lastSyncAt, now) })
      : t('neverSynced');
  }

  return (
    <Card testID={`paired-${kind}`}>
      <DeviceHeading
        kind={kind}
        title={name}
        caption={describeStatus()}
        trailing={battery !== null && <BatteryPill level={battery} />}
      />
      {linkStatus && <LinkNotice kind={kind} status={linkStatus} />}
      <Row wrap>
        {linkStatus === 'unrecognized' ? (
          <Button
            label={t('pairAgain')}
            size="small"
            disabled={!canScan}
            onPress={onScan}
            style={styles.action}
          />
        ) : (
          <Button
            label={t('syncNow')}
            accessibilityLabel={t('syncNowLabel', { name })}
            icon={RefreshCw}
            variant="secondary"
            size="small"
            disabled={linkStatus === null}
            onPress={syncNow}
            style={styles.action}
          />
        )}
        <Button
          label={t('unpair')}
          accessibilityLabel={t('unpairLabel', { name })}
          variant="neutral"
          size="small"
          onPress={onUnpair}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '40%' } });
