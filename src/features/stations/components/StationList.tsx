import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, OfflineBanner, PaginatedList, PermissionNotice } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { PositionState } from '../hooks/usePosition';
import type { Station } from '../service/stationService';
import { StationRow } from './StationRow';

interface StationListProps {
  query: UseQueryResult<Station[]>;
  stations: Station[];
  positionState: PositionState;
  isFiltered: boolean;
  onClearFilter: () => void;
  onSelect: (station: Station) => void;
}

export function StationList({
  query,
  stations,
  positionState: { position, failure, openSettings },
  isFiltered,
  onClearFilter,
  onSelect,
}: StationListProps): ReactElement {
  const { t } = useTranslation('stations');
  return (
    <PaginatedList
      query={query}
      items={stations}
      keyExtractor={station => station.id}
      renderItem={({ item }) => <StationRow station={item} position={position} onPress={onSelect} />}
      gap={0}
      header={
        <View style={styles.notices}>
          {query.data && <OfflineBanner />}
          {failure && !isFiltered && (
            <PermissionNotice
              icon={MapPinOff}
              title={t(`location.${failure}.title`)}
              message={t(`location.${failure}.message`)}
              onOpenSettings={openSettings}
            />
          )}
        </View>
      }
      empty={
        isFiltered ? (
          <EmptyState
            icon={SearchX}
            title={t('noMatches.title')}
            message={t('noMatches.message')}
            action={{ label: t('noMatches.action'), onPress: onClearFilter }}
          />
        ) : (
          <EmptyState icon={MapPin} title={t('empty.title')} message={t('empty.message')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
