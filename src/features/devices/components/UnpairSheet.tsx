import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';
import { useUnpairDevice } from '../hooks/useDevices';
import type { Device } from '../service/deviceService';

export function UnpairSheet({
  device,
  onHidden,
}: {
  device: Device;
  onHidden: () => void;
}): ReactElement {
  const { t } = useTranslation('devices');
  const [isVisible, setIsVisible] = useState(true);
  const unpairing = useUnpairDevice();
  const closeSheet = () => setIsVisible(false);

  return (
    <ConfirmSheet
      visible={isVisible}
      icon={Unlink}
      destructive
      title={t('unpairTitle', { name: device.name })}
      message={t('unpairMessage')}
      confirmLabel={t('unpair')}
      loading={unpairing.isPending}
      error={unpairing.error}
      onConfirm={() => unpairing.mutate(device.id, { onSuccess: closeSheet })}
      onClose={closeSheet}
      onHidden={onHidden}
    />
  );
}
