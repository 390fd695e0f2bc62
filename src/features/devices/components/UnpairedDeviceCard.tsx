import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '../../../components';
import type { DeviceKind } from '../store/deviceStore';
import { DeviceHeading } from './DeviceHeading';

interface UnpairedDeviceCardProps {
  kind: DeviceKind;
  canScan: boolean;
  onScan: () => Promise<void>;
}

export function UnpairedDeviceCard({
  kind,
  canScan,
  onScan,
}: UnpairedDeviceCardProps): ReactElement {
  const { t } = useTranslation('devices');
  return (
    <Card>
      <DeviceHeading kind={kind} title={t(`${kind}.name`)} caption={t(`${kind}.description`)} />
      <Button
        label={t(`${kind}.find`)}
        icon={BluetoothSearching}
        variant="secondary"
        size="small"
        disabled={!canScan}
        onPress={onScan}
      />
    </Card>
  );
}
