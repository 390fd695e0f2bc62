import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/routes';
import { ActivePill } from '../components/ActivePill';
import { RecordCard } from '../components/RecordCard';
import { RecordListScreen } from '../components/RecordListScreen';
import { useOperatorList } from '../hooks/useOperatorList';
import { pageFetchers } from '../service/operatorService';

export function StationListScreen({
  navigation,
}: RootScreenProps<'OperatorStations'>): ReactElement {
  const { t } = useTranslation('operator');
  const format = useFormatters();
  const list = useOperatorList({ name: 'stations', fetchPage: pageFetchers.stations });
  return (
    <RecordListScreen
      title={t('stations.title')}
      searchPlaceholder={t('stations.search')}
      list={list}
      empty={{ icon: MapPin, title: t('stations.emptyTitle'), message: t('stations.emptyMessage') }}
      addAction={{
        label: t('stations.add'),
        onPress: () => navigation.navigate('OperatorStationForm'),
      }}
      renderItem={station => (
        <RecordCard
          icon={MapPin}
          tone={station.active ? 'primary' : 'neutral'}
          title={station.name}
          subtitle={station.address}
          onPress={() => navigation.navigate('OperatorStationForm', { station })}
          pills={
            <>
              <ActivePill isActive={station.active} />
              {!station.hasKey && <Pill tone="warning" icon={KeyRound} label={t('key.missing')} />}
              <Pill
                tone={station.lastUploadAt ? 'primary' : 'neutral'}
                icon={CloudUpload}
                label={
                  station.lastUploadAt
                    ? t('stations.uploadedAt', { time: format.relativeTime(station.lastUploadAt) })
                    : t('stations.noUploads')
                }
              />
            </>
          }
        />
      )}
    />
  );
}
