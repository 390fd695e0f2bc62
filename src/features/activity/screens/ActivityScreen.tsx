import { useNavigation, useRoute } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, StackHeader } from '../../../components';
import type { RootScreenProps } from '../../../navigation/routes';
import { useSyncNow } from '../../devices';
import { ActivitySkeleton } from '../components/ActivitySkeleton';
import { HeartRateCard } from '../components/HeartRateCard';
import { PeriodPicker } from '../components/PeriodPicker';
import { SleepCard } from '../components/SleepCard';
import { StepsCard } from '../components/StepsCard';
import { useActivity } from '../hooks/useActivity';
import { usePeriod } from '../hooks/usePeriod';
import { hasActivityData } from '../utils/summaries';

const CARDS = [
  { metric: 'steps', ActivityCard: StepsCard },
  { metric: 'sleep', ActivityCard: SleepCard },
  { metric: 'heartRate', ActivityCard: HeartRateCard },
];

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const firstMetric = useRoute<RootScreenProps<'Activity'>['route']>().params?.metric;
  const period = usePeriod();
  const activityQuery = useActivity(period);
  const syncNow = useSyncNow();
  const cards = [
    ...CARDS.filter(card => card.metric === firstMetric),
    ...CARDS.filter(card => card.metric !== firstMetric),
  ];

  async function refreshActivity(): Promise<void> {
    await syncNow();
    activityQuery.refetch({ cancelRefetch: false });
  }

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      showOfflineBanner={activityQuery.data !== undefined}
      onRefresh={refreshActivity}
    >
      <PeriodPicker period={period} />
      <QueryState query={activityQuery} skeleton={<ActivitySkeleton />}>
        {activity =>
          hasActivityData(activity.days) ? (
            // The key clears a chart's selection when the period changes.
            cards.map(({ metric, ActivityCard }) => (
              <ActivityCard
                key={`${metric}/${period.from}/${period.to}`}
                activity={activity}
                period={period}
              />
            ))
          ) : (
            <EmptyState
              icon={Footprints}
              title={t(`empty.title.${period.length}`)}
              message={t('empty.message')}
              action={{
                label: t('empty.action'),
                icon: Watch,
                onPress: () => navigation.navigate('Devices'),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
