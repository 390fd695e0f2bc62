import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Screen, showToast, TabHeader } from '../../../components';
import { useDependencies } from '../../../platform/dependencies';
import type { MapViewHandle } from '../../../platform/mapView';
import { MapLayout } from '../components/MapLayout';
import { StationFilterBar } from '../components/StationFilterBar';
import { StationList } from '../components/StationList';
import { StationMap } from '../components/StationMap';
import { StationSheet } from '../components/StationSheet';
import { usePosition } from '../hooks/usePosition';
import { EMPTY_FILTER, useStationMatches } from '../hooks/useStationMatches';
import { useStations } from '../hooks/useStations';
import type { Station } from '../service/stationService';
import { CAPITAL, NEIGHBORHOOD_DELTA, createRegion, fitRegion } from '../utils/geometry';

export function StationsScreen(): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const { MapView } = useDependencies();
  const mapRef = useRef<MapViewHandle>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isListExpanded, setIsListExpanded] = useState(false);
  // The stations outlive `isOpen`, so that the sheet keeps its content while it slides out.
  const [selection, setSelection] = useState({ isOpen: false, stations: [] as Station[] });

  const query = useStations();
  const positionState = usePosition();
  const { position } = positionState;
  const appliedFilter = useDeferredValue(filter);
  const matches = useStationMatches(query.data, position ?? CAPITAL, appliedFilter);
  const isSearching = appliedFilter.searchText.trim() !== '';

  useEffect(() => {
    if (position) {
      mapRef.current?.showRegion(createRegion(position, NEIGHBORHOOD_DELTA));
    }
  }, [position]);

  // An empty map explains nothing, so the list takes its room to show why and what to do.
  const hasNoStations = !query.isLoading && !query.data?.length;
  useEffect(() => {
    if (hasNoStations) {
      setIsListExpanded(true);
      return () => setIsListExpanded(false);
    }
  }, [hasNoStations]);

  function openSheet(stations: Station[]): void {
    Keyboard.dismiss();
    setSelection({ isOpen: true, stations });
  }

  function showStation(station: Station): void {
    setIsListExpanded(false);
    mapRef.current?.showRegion(createRegion(station));
    openSheet([station]);
  }

  function changeListExpanded(isExpanded: boolean): void {
    setIsListExpanded(isExpanded);
    Keyboard.dismiss();
    if (!isExpanded && isSearching && matches.length > 0) {
      mapRef.current?.showRegion(fitRegion(matches));
    }
  }

  async function showPosition(): Promise<void> {
    if (!(await positionState.refreshPosition())) {
      showToast({ message: t('locateFailed') });
    }
  }

  const caption = query.data && t('stationCount', { count: matches.length });
  const list = (
    <StationList
      // A new filter or position starts at the top of the list.
      key={JSON.stringify([appliedFilter, position])}
      query={query}
      stations={matches}
      positionState={positionState}
      isFiltered={isSearching || appliedFilter.metricGroup !== null}
      onClearFilter={() => setFilter(EMPTY_FILTER)}
      onSelect={showStation}
    />
  );

  return (
    <>
      {MapView ? (
        <MapLayout
          renderMap={insets => (
            <StationMap
              MapView={MapView}
              mapRef={mapRef}
              stations={matches}
              selectedId={selection.isOpen ? selection.stations[0].id : undefined}
              position={position}
              insets={insets}
              onSelect={openSheet}
            />
          )}
          filterBar={
            <StationFilterBar
              isFloating
              filter={filter}
              onChange={setFilter}
              onSearchFocus={() => setIsListExpanded(true)}
            />
          }
          list={list}
          listTitle={isSearching ? t('searchResults') : t(position ? 'nearMember' : 'nearCapital')}
          listCaption={caption}
          isListExpanded={isListExpanded}
          isListHidden={selection.isOpen}
          onListExpandedChange={changeListExpanded}
          onLocate={showPosition}
        />
      ) : (
        <Screen
          scrollable={false}
          showOfflineBanner={false}
          header={<TabHeader title={t('common:tabs.Stations')} subtitle={caption} />}
        >
          <StationFilterBar filter={filter} onChange={setFilter} />
          {list}
        </Screen>
      )}
      <StationSheet
        visible={selection.isOpen}
        stations={selection.stations}
        position={position}
        onSelect={showStation}
        onClose={() => setSelection({ ...selection, isOpen: false })}
      />
    </>
  );
}
