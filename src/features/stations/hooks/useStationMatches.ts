import { useMemo } from 'react';
import type { Coordinates } from '../../../platform/location';
import type { Station } from '../service/stationService';
import { computeDistanceMeters } from '../utils/geometry';
import { hasMetricGroup, type MetricGroup } from '../utils/metricGroups';
import { createSearchIndex, searchStations } from '../utils/search';

export interface StationFilter {
  searchText: string;
  metricGroup: MetricGroup | null;
}

export const EMPTY_FILTER: StationFilter = { searchText: '', metricGroup: null };

function sortByDistance(stations: Station[], origin: Coordinates): Station[] {
  return stations
    .map(station => ({ station, meters: computeDistanceMeters(origin, station) }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ station }) => station);
}

/** The stations that pass the filter, nearest to `origin` first. */
export function useStationMatches(
  stations: Station[] | undefined,
  origin: Coordinates,
  { searchText, metricGroup }: StationFilter,
): Station[] {
  const index = useMemo(
    () => createSearchIndex(sortByDistance(stations ?? [], origin)),
    [stations, origin],
  );
  return useMemo(
    () =>
      searchStations(index, searchText).filter(
        station => !metricGroup || hasMetricGroup(station.metrics, metricGroup),
      ),
    [index, searchText, metricGroup],
  );
}
