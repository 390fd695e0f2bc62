import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Sheet, showToast } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useDependencies } from '../../../platform/dependencies';
import type { Coordinates } from '../../../platform/location';
import type { Station } from '../service/stationService';
import { openDirections } from '../utils/directions';
import { DistancePill } from './DistancePill';
import { StationDetails } from './StationDetails';
import { StationRow } from './StationRow';

interface StationSheetProps {
  visible: boolean;
  /** One station shows its details; the several stations of one site show as a list. */
  stations: Station[];
  position: Coordinates | null;
  onSelect: (station: Station) => void;
  onClose: () => void;
}

function StationActions({
  station,
  onClose,
}: {
  station: Station;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('stations');
  const { links } = useDependencies();
  const navigation = useNavigation();

  async function showDirections(): Promise<void> {
    try {
      await openDirections(links, station);
    } catch {
      onClose();
      showToast({ tone: 'danger', message: t('directionsFailed') });
    }
  }

  function showMemberCode(): void {
    onClose();
    navigation.navigate('MemberCode');
  }

  return (
    <Row wrap gap={spacing.md}>
      <Button
        variant="secondary"
        icon={Route}
        label={t('directions')}
        onPress={showDirections}
        style={styles.action}
      />
      <Button
        icon={QrCode}
        label={t('memberCode')}
        onPress={showMemberCode}
        style={styles.action}
      />
    </Row>
  );
}

export function StationSheet({
  visible,
  stations,
  position,
  onSelect,
  onClose,
}: StationSheetProps): ReactElement {
  const { t } = useTranslation('stations');
  const station = stations.length === 1 ? stations[0] : null;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      isBackdropClear
      testID="station-sheet"
      title={station ? station.name : t('sameSite', { count: stations.length })}
      titleAccessory={station && position && <DistancePill from={position} to={station} />}
      footer={station && <StationActions station={station} onClose={onClose} />}
    >
      {station ? (
        <StationDetails station={station} />
      ) : (
        <View>
          {stations.map(item => (
            <StationRow key={item.id} station={item} position={position} onPress={onSelect} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
