import type { UseQueryResult } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, OfflineBanner, PaginatedList, PermissionNotice } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsServerUnreachable } from '../../../hooks/useIsServerUnreachable';
import type { PositionState } from '../hooks/usePosition';
import type { Station } from '../service/stationService';
import { StationRow, StationRowSkeletons } from './StationRow';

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
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsServerUnreachable();
  const isShowingCache = (!isOnline || isServerUnreachable) && query.data !== undefined;
  const locationFailure = isFiltered ? null : failure;
  return (
    <PaginatedList
      query={query}
      items={stations}
      keyExtractor={station => station.id}
      renderItem={({ item }) => (
        <StationRow station={item} position={position} onPress={onSelect} />
      )}
      gap={0}
      skeleton={<StationRowSkeletons />}
      header={
        (isShowingCache || locationFailure) && (
          <>
            {isShowingCache && <OfflineBanner />}
            {locationFailure && (
              <PermissionNotice
                icon={MapPinOff}
                title={t(`location.${locationFailure}.title`)}
                message={t(`location.${locationFailure}.message`)}
                onOpenSettings={openSettings}
              />
            )}
          </>
        )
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
