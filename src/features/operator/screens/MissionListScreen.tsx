import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';
import { MISSION_KIND_STYLES } from '../../../constants/catalog';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { ActivePill } from '../components/ActivePill';
import { RecordCard } from '../components/RecordCard';
import { RecordListScreen } from '../components/RecordListScreen';
import { useOperatorList } from '../hooks/useOperatorList';
import { pageFetchers } from '../service/operatorService';

export function MissionListScreen({
  navigation,
}: RootScreenProps<'OperatorMissions'>): ReactElement {
  const { t } = useTranslation('operator');
  const format = useFormatters();
  const list = useOperatorList({ name: 'missions', fetchPage: pageFetchers.missions });
  return (
    <RecordListScreen
      title={t('missions.title')}
      searchPlaceholder={t('missions.search')}
      list={list}
      empty={{ icon: Target, title: t('missions.emptyTitle'), message: t('missions.emptyMessage') }}
      addAction={{
        label: t('missions.add'),
        onPress: () => navigation.navigate('OperatorMissionForm'),
      }}
      renderItem={mission => (
        <RecordCard
          icon={MISSION_KIND_STYLES[mission.kind].icon}
          tone={mission.active ? MISSION_KIND_STYLES[mission.kind].tone : 'neutral'}
          title={format.localized(mission.title)}
          subtitle={[
            t(`missions.periods.${mission.period}`),
            t(`missions.targets.${mission.kind}`, { count: mission.target }),
          ].join(' · ')}
          onPress={() => navigation.navigate('OperatorMissionForm', { mission })}
          pills={
            <>
              <ActivePill isActive={mission.active} />
              <Pill tone="points" label={format.points(mission.points)} />
            </>
          }
        />
      )}
    />
  );
}
