import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, PermissionNotice } from '../../../components';
import { useDependencies } from '../../../platform/dependencies';
import { useDeviceState, useDeviceSync } from '../hooks/useDeviceSync';

/** Without a paired device the permission is requested by the first scan, so no prompt is shown. */
export function BluetoothNotice({
  hasPairedDevice,
}: {
  hasPairedDevice: boolean;
}): ReactElement | null {
  const { t } = useTranslation('devices', { keyPrefix: 'bluetooth' });
  const { permissions } = useDependencies();
  const { bluetoothMonitor } = useDeviceSync();
  const status = useDeviceState(state => state.bluetoothStatus);

  switch (status) {
    case 'off':
      return (
        <Notice
          tone="warning"
          icon={BluetoothOff}
          title={t('offTitle')}
          message={t('offMessage')}
        />
      );
    case 'unsupported':
      return (
        <Notice
          tone="neutral"
          icon={BluetoothOff}
          title={t('unsupportedTitle')}
          message={t('unsupportedMessage')}
        />
      );
    case 'denied':
      return (
        <PermissionNotice
          icon={BluetoothOff}
          title={t('deniedTitle')}
          message={t('deniedMessage')}
          onOpenSettings={() => permissions.openSettings()}
        />
      );
    case 'requestable':
      return hasPairedDevice ? (
        <Notice
          tone="primary"
          icon={Bluetooth}
          title={t('requestTitle')}
          message={t('requestMessage')}
        >
          <Button
            label={t('allow')}
            size="small"
            onPress={() => bluetoothMonitor.requestPermission()}
          />
        </Notice>
      ) : null;
    default:
      return null;
  }
}
