package station

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"jaeda/internal/database"
)

// Search is a query against one version of the list of stations.
type Search struct {
	// Version changes whenever the list does.
	Version string
	// terms are the words of the query, normalized like Station.SearchText.
	terms []string
}

// PrepareSearch reads the current version and has the database normalize the words of query.
func (s *Service) PrepareSearch(ctx context.Context, query string) (Search, error) {
	var search Search
	err := database.ScanRow(s.db.WithContext(ctx), database.RowQuery{
		SQL:       `SELECT version, (SELECT json_agg(normalize_search_text(word)) FROM unnest(?::text[]) AS word) FROM station_catalog`,
		Arguments: []any{new(strings.Fields(query))},
		Targets:   []any{&search.Version, database.JSONTarget{Pointer: &search.terms}},
	})
	if err != nil {
		return Search{}, fmt.Errorf("read the station catalog version: %w", err)
	}
	return search, nil
}

// HasTerms reports whether the search can exclude a station.
func (s Search) HasTerms() bool { return len(s.terms) > 0 }

// FilterStations is matchQuery for stations in memory.
func (s Search) FilterStations(stations []Station) []Station {
	var matches []Station
	for index := range stations {
		isMissing := func(term string) bool { return !strings.Contains(stations[index].SearchText, term) }
		if !slices.ContainsFunc(s.terms, isMissing) {
			matches = append(matches, stations[index])
		}
	}
	return matches
}

// ListActiveStations returns every active station, by name.
func (s *Service) ListActiveStations(ctx context.Context) ([]Station, error) {
	var stations []Station
	err := s.db.WithContext(ctx).Select("id", "name", "address", "lat", "lng", "hours", "metrics", "search_text").
		Where("active").Order(`name COLLATE "C", id`).Find(&stations).Error
	if err != nil {
		return nil, fmt.Errorf("list active stations: %w", err)
	}
	return stations, nil
}

// matchQuery keeps the stations whose name or address contains each word of query, as plain text.
// It scans the table: a trigram index cannot serve the two-syllable words of most Korean searches.
func matchQuery(query string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		for word := range strings.FieldsSeq(query) {
			// The subquery normalizes the word once instead of once per row.
			db = db.Where("strpos(search_text, (SELECT normalize_search_text(?))) > 0", word)
		}
		return db
	}
}

// lockCatalog serializes tx with every other write to the list of stations.
func lockCatalog(tx *gorm.DB) error {
	if err := tx.Exec(`SELECT FROM station_catalog FOR UPDATE`).Error; err != nil {
		return fmt.Errorf("lock the station catalog: %w", err)
	}
	return nil
}
