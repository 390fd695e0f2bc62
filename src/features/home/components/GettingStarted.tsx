import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';

interface GettingStartedProps {
  needsStation: boolean;
  needsDevice: boolean;
}

export function GettingStarted({
  needsStation,
  needsDevice,
}: GettingStartedProps): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openDevices = () => navigation.navigate('Devices');

  if (!needsStation && !needsDevice) {
    return null;
  }
  return (
    <ListGroup>
      {needsStation && (
        <ListRow
          icon={MapPin}
          title={t('start.station.title')}
          subtitle={t('start.station.subtitle')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Stations' })}
        />
      )}
      {needsDevice && (
        <ListRow
          icon={Watch}
          tone="indigo"
          title={t('start.band.title')}
          subtitle={t('start.band.subtitle')}
          onPress={openDevices}
        />
      )}
      {needsDevice && (
        <ListRow
          icon={HeartPulse}
          tone="danger"
          title={t('start.phone.title')}
          subtitle={t('start.phone.subtitle')}
          onPress={openDevices}
        />
      )}
    </ListGroup>
  );
}
