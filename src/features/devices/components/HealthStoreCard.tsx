import Download from 'lucide-react-native/icons/download';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Notice,
  PermissionNotice,
  showErrorToast,
  SwitchRow,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { useDependencies } from '../../../platform/dependencies';
import { useDeviceState, useDeviceSync } from '../hooks/useDeviceSync';
import type { HealthStoreStatus } from '../store/deviceStore';

const ENABLED_STATUSES: HealthStoreStatus[] = ['on', 'empty', 'failed'];
const UNUSABLE_STATUSES: HealthStoreStatus[] = ['checking', 'unavailable', 'updateRequired'];

function HealthStoreNotice({
  status,
  onEnable,
}: {
  status: HealthStoreStatus;
  onEnable: () => Promise<void>;
}): ReactElement | null {
  const { t } = useTranslation(['devices', 'common']);
  const { healthStore } = useDependencies();
  const { provider } = healthStore;
  const openSettings = () => healthStore.openSettings().catch(showErrorToast);

  switch (status) {
    case 'updateRequired':
      return (
        <Notice
          tone="warning"
          icon={Download}
          title={t('healthStore.updateTitle')}
          message={t('healthStore.updateMessage')}
        >
          <Button
            label={t('healthStore.update')}
            size="small"
            onPress={() => healthStore.openUpdatePage().catch(showErrorToast)}
          />
        </Notice>
      );
    case 'denied':
      return (
        <PermissionNotice
          icon={HeartOff}
          title={t('healthStore.deniedTitle')}
          message={t('healthStore.deniedMessage')}
          onOpenSettings={openSettings}
        />
      );
    case 'empty':
      return (
        <Notice
          tone="primary"
          icon={Info}
          title={t('healthStore.emptyTitle')}
          message={t(`healthStore.emptyMessage.${provider}`)}
        >
          <Button
            label={t('healthStore.open', { name: t(`healthStore.${provider}`) })}
            size="small"
            onPress={openSettings}
          />
        </Notice>
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t('healthStore.failedTitle')}
          message={t('healthStore.failedMessage')}
        >
          <Button label={t('common:retry')} size="small" onPress={onEnable} />
        </Notice>
      );
    default:
      return null;
  }
}

export function HealthStoreCard(): ReactElement {
  const { t } = useTranslation('devices');
  const { healthStore } = useDependencies();
  const sync = useDeviceSync();
  const status = useDeviceState(state => state.healthStoreStatus);

  async function enableHealthStore(): Promise<void> {
    await sync.healthStoreSync.enable();
    await sync.syncNow();
  }

  return (
    <>
      <Card style={styles.card}>
        <SwitchRow
          icon={HeartPulse}
          tone="danger"
          title={t(`healthStore.${healthStore.provider}`)}
          subtitle={t(
            status === 'unavailable' ? 'healthStore.unavailable' : 'healthStore.description',
          )}
          value={ENABLED_STATUSES.includes(status)}
          disabled={UNUSABLE_STATUSES.includes(status)}
          onValueChange={isEnabled =>
            isEnabled ? enableHealthStore() : sync.healthStoreSync.disable()
          }
        />
      </Card>
      <HealthStoreNotice status={status} onEnable={enableHealthStore} />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
