import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import type { Coordinates } from '../../../platform/location';
import type {
  MapMarker,
  MapViewComponent,
  MapViewHandle,
  MapViewProps,
} from '../../../platform/mapView';
import type { Station } from '../service/stationService';
import { findClusters, type Cluster } from '../utils/clustering';
import {
  CAPITAL,
  NEIGHBORHOOD_DELTA,
  createRegion,
  fitRegion,
  isSameSite,
} from '../utils/geometry';
import { Quadtree } from '../utils/Quadtree';
import { ClusterMarker } from './ClusterMarker';

const INITIAL_REGION = createRegion(CAPITAL, NEIGHBORHOOD_DELTA);

interface StationMapProps {
  MapView: MapViewComponent;
  mapRef: RefObject<MapViewHandle | null>;
  stations: Station[];
  selectedId: string | undefined;
  position: Coordinates | null;
  insets: MapViewProps['insets'];
  /** Receives one station, or all the stations of one site. */
  onSelect: (stations: Station[]) => void;
}

export function StationMap({
  MapView,
  mapRef,
  stations,
  selectedId,
  position,
  insets,
  onSelect,
}: StationMapProps): ReactElement {
  const { t } = useTranslation('stations');
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const [region, setRegion] = useState(INITIAL_REGION);
  const index = useMemo(() => new Quadtree(stations), [stations]);
  const clusters = useMemo(() => findClusters(index, region, width), [index, region, width]);

  function openCluster(cluster: Cluster<Station>): void {
    const items = cluster.listItems();
    if (isSameSite(items)) {
      onSelect(items);
    } else {
      mapRef.current?.showRegion(fitRegion(items));
    }
  }

  const markers = clusters.map((cluster): MapMarker => {
    const { lat, lng, count, firstItem } = cluster;
    const isSelected = count === 1 && firstItem.id === selectedId;
    return {
      id: `${firstItem.id}:${count}:${isSelected}`,
      lat,
      lng,
      accessibilityLabel: count === 1 ? firstItem.name : t('stationCount', { count }),
      content: <ClusterMarker count={count} isSelected={isSelected} />,
      zIndex: isSelected ? 2 : 1,
      onPress: () => openCluster(cluster),
    };
  });

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t('map')}
      initialRegion={INITIAL_REGION}
      markers={markers}
      userPosition={position}
      isDark={isDark}
      insets={insets}
      onRegionChange={setRegion}
    />
  );
}
