import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PointsBadge, Row, TabHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useCurrentUserSelector } from '../../../services/account/useCurrentUser';
import type { HomeSummary } from '../utils/homeSummary';

export function HomeHeader({ home }: { home: HomeSummary | undefined }): ReactElement {
  const { t } = useTranslation('home');
  const format = useFormatters();
  const navigation = useNavigation();
  const now = useNow(30_000);
  const storedBalance = useCurrentUserSelector(user => user.pointsBalance);
  const syncStatus = home?.lastSyncAt
    ? t('synced', { time: format.relativeTime(home.lastSyncAt, now) })
    : t('notSynced');

  return (
    <TabHeader
      title={t('title')}
      // A blank line keeps the header's height while Home loads.
      subtitle={home ? syncStatus : ' '}
      actions={
        <Row gap={6}>
          <PointsBadge
            balance={home?.pointsBalance ?? storedBalance}
            onPress={() => navigation.navigate('Rewards')}
          />
          <IconButton
            icon={Watch}
            accessibilityLabel={t('devices')}
            onPress={() => navigation.navigate('Devices')}
          />
          <IconButton
            icon={Settings}
            accessibilityLabel={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      }
    />
  );
}
