import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../../components';
import type { DeviceKind, LinkStatus } from '../store/deviceStore';

/** A scale is asleep between weigh-ins, so only a band reports a lost connection. */
export function LinkNotice({
  kind,
  status,
}: {
  kind: DeviceKind;
  status: LinkStatus;
}): ReactElement | null {
  const { t } = useTranslation('devices');
  if (status === 'unrecognized') {
    return (
      <Notice
        tone="warning"
        icon={Unlink}
        title={t('unrecognized.title')}
        message={t('unrecognized.message')}
      />
    );
  }
  if (status === 'refused') {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t('scale.fullTitle')}
        message={t('scale.fullMessage')}
      />
    );
  }
  if (kind === 'scale') {
    return (
      <Text variant="caption" color="muted">
        {t('scale.usageHint')}
      </Text>
    );
  }
  return status === 'disconnected' ? (
    <Notice
      tone="warning"
      icon={Unlink}
      title={t('band.lostTitle')}
      message={t('band.lostMessage')}
    />
  ) : null;
}
