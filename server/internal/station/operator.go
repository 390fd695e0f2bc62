package station

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
	"jaeda/internal/audit"
	"jaeda/internal/database"
	"jaeda/internal/idempotency"
	"jaeda/internal/metric"
	"jaeda/internal/pagination"
)

// Patch holds the fields to change; a nil field keeps its value.
type Patch struct {
	Name, Address, Hours *string
	Lat, Lng             *float64
	Metrics              *[]metric.Type
	Active               *bool
}

// CreateStation stores station under a new id, and returns it with its API key. A repeat
// returns the stored station with a new key, because only the hash of the first one is kept.
func (s *Service) CreateStation(ctx context.Context, operatorID uuid.UUID, request idempotency.Request, station Station) (Station, string, error) {
	if err := station.normalizeTexts(); err != nil {
		return Station{}, "", err
	}
	key, keyHash := generateKey()
	station.ID, station.KeyHash, station.CreatedAt = database.NewID(), keyHash, s.clock.Now()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stationID, isRepeat, err := request.ClaimKey(tx, station.ID)
		if err != nil {
			return err
		}
		if isRepeat {
			station, err = s.replaceKey(tx, operatorID, stationID, keyHash)
			return err
		}
		if err := tx.Create(&station).Error; err != nil {
			return fmt.Errorf("create station: %w", err)
		}
		return audit.RecordWrite(tx, station.CreatedAt, operatorID, audit.StationCreated, station.toAuditTarget())
	})
	return station, key, err
}

// UpdateStation applies patch and returns the station.
func (s *Service) UpdateStation(ctx context.Context, operatorID, stationID uuid.UUID, patch Patch) (Station, error) {
	var station Station
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err = lockCatalog(tx); err != nil {
			return err
		}
		if station, err = getStation(tx, stationID); err != nil {
			return err
		}
		patch.applyTo(&station)
		if err = station.normalizeTexts(); err != nil {
			return err
		}
		if err = saveDetails(tx, station); err != nil {
			return err
		}
		return audit.RecordWrite(tx, s.clock.Now(), operatorID, audit.StationUpdated, station.toAuditTarget())
	})
	return station, err
}

// RotateKey issues a new API key for the station. The previous key stops working at once.
func (s *Service) RotateKey(ctx context.Context, operatorID, stationID uuid.UUID) (Station, string, error) {
	var station Station
	key, keyHash := generateKey()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		station, err = s.replaceKey(tx, operatorID, stationID, keyHash)
		return err
	})
	return station, key, err
}

func (s *Service) replaceKey(tx *gorm.DB, operatorID, stationID uuid.UUID, keyHash []byte) (Station, error) {
	station, err := getStation(tx, stationID)
	if err != nil {
		return Station{}, err
	}
	if err := tx.Model(&station).Update("key_hash", keyHash).Error; err != nil {
		return Station{}, fmt.Errorf("store the key of station %s: %w", stationID, err)
	}
	return station, audit.RecordWrite(tx, s.clock.Now(), operatorID, audit.StationKeyRotated, station.toAuditTarget())
}

// ListAllStations returns a page of the active and inactive stations that match query, newest first.
func (s *Service) ListAllStations(ctx context.Context, query string, request pagination.Request) (pagination.Page[Station], error) {
	var stations []Station
	err := s.db.WithContext(ctx).Scopes(matchQuery(query), request.OrderNewestFirst("created_at", "id")).Find(&stations).Error
	if err != nil {
		return pagination.Page[Station]{}, fmt.Errorf("list stations: %w", err)
	}
	return pagination.BuildPage(request, stations, func(station Station) pagination.Cursor {
		return pagination.Cursor{Time: station.CreatedAt, ID: station.ID}
	}), nil
}

func getStation(tx *gorm.DB, stationID uuid.UUID) (Station, error) {
	var station Station
	err := tx.Where("id = ?", stationID).Take(&station).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Station{}, apperror.New(apperror.NotFound, "station %s does not exist", stationID)
	}
	if err != nil {
		return Station{}, fmt.Errorf("read station %s: %w", stationID, err)
	}
	return station, nil
}

// saveDetails names its columns, so that zero values are written and the key and upload time are not.
func saveDetails(tx *gorm.DB, station Station) error {
	err := tx.Select("name", "address", "lat", "lng", "hours", "metrics", "active").Updates(&station).Error
	if err != nil {
		return fmt.Errorf("update station %s: %w", station.ID, err)
	}
	return nil
}

func (p Patch) applyTo(station *Station) {
	assignIfSet(&station.Name, p.Name)
	assignIfSet(&station.Address, p.Address)
	assignIfSet(&station.Hours, p.Hours)
	assignIfSet(&station.Lat, p.Lat)
	assignIfSet(&station.Lng, p.Lng)
	assignIfSet(&station.Metrics, p.Metrics)
	assignIfSet(&station.Active, p.Active)
}

func assignIfSet[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

func (s *Station) toAuditTarget() audit.Target {
	return audit.Target{ID: s.ID, NameKo: s.Name, NameEn: s.Name}
}
