package station

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"
)

// GetCatalogVersion returns a value that changes whenever the list of stations does.
func (s *Service) GetCatalogVersion(ctx context.Context) (string, error) {
	var version string
	if err := s.db.WithContext(ctx).Raw(`SELECT version FROM station_catalog`).Find(&version).Error; err != nil {
		return "", fmt.Errorf("read the station catalog version: %w", err)
	}
	return version, nil
}

// ListActiveStations returns every active station that matches query, by name.
func (s *Service) ListActiveStations(ctx context.Context, query string) ([]Station, error) {
	var stations []Station
	err := s.db.WithContext(ctx).Select("id", "name", "address", "lat", "lng", "hours", "metrics").
		Where("active").Scopes(matchQuery(query)).Order(`name COLLATE "C", id`).Find(&stations).Error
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
