package station

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"jaeda/internal/database"
	"jaeda/internal/metric"
)

// importBatchSize keeps one insert under PostgreSQL's limit of 65,535 parameters.
const importBatchSize = 1_000

// ImportRow is one station of an imported list, with normalized and valid texts.
type ImportRow struct {
	Name, Address string
	Lat, Lng      float64
	// Hours is empty when the list does not give them; an existing station then keeps its own.
	Hours string
}

// ImportOptions control ImportStations.
type ImportOptions struct {
	// Metrics is set on every station. When it is empty, a new station gets all types and an
	// existing one keeps its own.
	Metrics  []metric.Type
	IsDryRun bool
}

// ImportResult counts the stations by what the import did, or would do, to them.
type ImportResult struct {
	CreatedCount, UpdatedCount, UnchangedCount int
}

// ImportStations creates or updates a station for each row, in one transaction. Name and address
// identify a station. An existing station keeps its key and stays inactive if it was.
func (s *Service) ImportStations(ctx context.Context, rows []ImportRow, options ImportOptions) (ImportResult, error) {
	var result ImportResult
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockCatalog(tx); err != nil {
			return err
		}
		var existing []Station
		if err := tx.Find(&existing).Error; err != nil {
			return fmt.Errorf("read stations: %w", err)
		}
		created, updated, unchangedCount := planImport(existing, rows, options.Metrics)
		result = ImportResult{len(created), len(updated), unchangedCount}
		if options.IsDryRun {
			return nil
		}
		if err := tx.CreateInBatches(created, importBatchSize).Error; err != nil {
			return fmt.Errorf("create stations: %w", err)
		}
		for _, station := range updated {
			if err := saveDetails(tx, station); err != nil {
				return err
			}
		}
		return nil
	})
	return result, err
}

func planImport(existing []Station, rows []ImportRow, metrics []metric.Type) (created, updated []Station, unchangedCount int) {
	// An operator may have registered several stations at one address under the same name.
	type identity struct{ name, address string }
	existingByIdentity := map[identity][]Station{}
	for _, station := range existing {
		key := identity{station.Name, station.Address}
		existingByIdentity[key] = append(existingByIdentity[key], station)
	}

	for _, row := range rows {
		matches := existingByIdentity[identity{row.Name, row.Address}]
		if len(matches) == 0 {
			station := Station{ID: database.NewID(), Name: row.Name, Address: row.Address, Metrics: metric.Types, Active: true}
			created = append(created, row.applyTo(station, metrics))
		}
		for _, before := range matches {
			after := row.applyTo(before, metrics)
			if after.Lat == before.Lat && after.Lng == before.Lng && after.Hours == before.Hours &&
				slices.Equal(after.Metrics, before.Metrics) {
				unchangedCount++
			} else {
				updated = append(updated, after)
			}
		}
	}
	return created, updated, unchangedCount
}

func (r ImportRow) applyTo(station Station, metrics []metric.Type) Station {
	station.Lat, station.Lng = r.Lat, r.Lng
	if r.Hours != "" {
		station.Hours = r.Hours
	}
	if len(metrics) > 0 {
		station.Metrics = metrics
	}
	return station
}
