import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, QueryState, Row, Screen, Skeleton, StackHeader, Text } from '../../../components';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../constants/theme';
import { DeviceList } from '../components/DeviceList';
import { HealthStoreCard } from '../components/HealthStoreCard';
import { useDevices } from '../hooks/useDevices';
import { useSyncNow } from '../hooks/useDeviceSync';

function DeviceCardSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap={spacing.md}>
        <Skeleton width={56} height={56} radius={radius.button} />
        <View style={styles.skeletonTexts}>
          <Skeleton width={120} height={18} />
          <Skeleton width={160} height={12} />
        </View>
      </Row>
      <Skeleton height={MIN_TOUCH_SIZE} radius={radius.md} />
    </Card>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('devices');
  const devicesQuery = useDevices();
  const syncNow = useSyncNow();

  // A sync also rechecks the permissions and the health store, whose states this screen shows.
  useEffect(() => {
    syncNow();
  }, [syncNow]);

  function refreshDevices(): Promise<void> {
    devicesQuery.refetch();
    return syncNow();
  }

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      offlineMessage={t('offline')}
      onRefresh={refreshDevices}
    >
      <QueryState
        query={devicesQuery}
        skeleton={
          <>
            <DeviceCardSkeleton />
            <DeviceCardSkeleton />
          </>
        }
      >
        {devices => <DeviceList devices={devices} />}
      </QueryState>
      <HealthStoreCard />
      <Text variant="caption" color="muted" style={styles.footnote}>
        {t('priorityNote')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonTexts: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.lg },
});
