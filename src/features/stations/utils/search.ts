interface Searchable {
  name: string;
  address: string;
}

export interface SearchEntry<Station> {
  station: Station;
  searchText: string;
}

function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Normalizes each station once, so that a keystroke costs only substring comparisons. */
export function createSearchIndex<Station extends Searchable>(
  stations: readonly Station[],
): SearchEntry<Station>[] {
  return stations.map(station => ({
    station,
    searchText: [station.name, station.address]
      .map(text => foldText(text).replace(/\s+/g, ''))
      .join('\n'),
  }));
}

/**
 * The stations whose name or address contains every word of `query`, ignoring letter case,
 * spacing and Unicode normalization.
 */
export function searchStations<Station>(
  index: readonly SearchEntry<Station>[],
  query: string,
): Station[] {
  const words = foldText(query).split(/\s+/);
  return index
    .filter(({ searchText }) => words.every(word => searchText.includes(word)))
    .map(({ station }) => station);
}
