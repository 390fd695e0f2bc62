import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner, PointsBadge, TabHeader } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useCurrentUserSelector } from '../../../services/account/useCurrentUser';
import { usePendingEntries } from '../../../services/queue/useOfflineQueue';
import { missionTapKind } from '../service/missionTapKind';

function QueuedTapsBanner(): ReactElement {
  const { t } = useTranslation('missions');
  const taps = usePendingEntries(missionTapKind);
  const key = taps.some(tap => tap.missionId) ? 'offlineEntries' : 'offlineGlasses';
  const message = taps.length > 0 ? t(key, { count: taps.length }) : undefined;
  return <OfflineBanner message={message} style={styles.banner} />;
}

export function MissionsHeader({
  showOfflineBanner,
}: {
  showOfflineBanner: boolean;
}): ReactElement {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const balance = useCurrentUserSelector(user => user.pointsBalance);
  return (
    <>
      <TabHeader
        title={t('title')}
        actions={<PointsBadge balance={balance} onPress={() => navigation.navigate('Rewards')} />}
      />
      {showOfflineBanner && <QueuedTapsBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
