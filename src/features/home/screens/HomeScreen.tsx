import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryState, Screen, SectionHeader, SkeletonList } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSyncNow } from '../../devices';
import { TodayMissionsCard } from '../../missions';
import { SessionCard } from '../../results';
import { GettingStarted } from '../components/GettingStarted';
import { HomeHeader } from '../components/HomeHeader';
import { MetricCards } from '../components/MetricCards';
import { ScoreCard } from '../components/ScoreCard';
import { ScoreSkeleton } from '../components/ScoreSkeleton';
import { useHome } from '../hooks/useHome';
import { hasActivityData, isHomeEmpty, type HomeSummary } from '../utils/homeSummary';

function MemberCodeButton(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Button
      label={t('showMemberCode')}
      icon={QrCodeIcon}
      onPress={() => navigation.navigate('MemberCode')}
    />
  );
}

function HomeContent({ home }: { home: HomeSummary }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();

  return (
    <>
      <ScoreCard score={home.score} onPress={() => navigation.navigate('ScoreBreakdown')} />
      <MemberCodeButton />
      {isHomeEmpty(home) ? (
        <GettingStarted needsStation needsDevice />
      ) : (
        <MetricCards home={home} />
      )}
      <TodayMissionsCard />
      {home.latestSession && (
        <>
          <SectionHeader
            title={t('latestResult')}
            action={{
              label: t('common:seeAll'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Results' }),
            }}
          />
          <SessionCard session={home.latestSession} />
        </>
      )}
      {!isHomeEmpty(home) && (
        <GettingStarted
          needsStation={!home.latestSession}
          needsDevice={!hasActivityData(home) && home.lastSyncAt === null}
        />
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const query = useHome();
  const isOnline = useIsOnline();
  const syncNow = useSyncNow();

  return (
    <Screen
      testID="home-screen"
      header={<HomeHeader home={query.data} />}
      showOfflineBanner={query.data !== undefined}
      onRefresh={() => Promise.all([syncNow(), query.refetch()])}
    >
      <QueryState query={query} skeleton={<ScoreSkeleton />}>
        {home => <HomeContent home={home} />}
      </QueryState>
      {/* A member at a station needs the code even when Home does not load. */}
      {!query.data && <MemberCodeButton />}
      {query.isLoading && isOnline && <SkeletonList rowCount={2} />}
    </Screen>
  );
}
