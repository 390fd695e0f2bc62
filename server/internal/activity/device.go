package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/database"
)

// DeviceKind is "band" or "scale". A member has at most one device of each kind.
type DeviceKind string

// Device is a paired Bluetooth device.
type Device struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Kind       DeviceKind
	BleID      string
	Name       string
	Battery    *int
	LastSyncAt *time.Time
	PairedAt   time.Time
}

// DevicePatch is the state that the app reports after a sync. A nil field is left unchanged.
type DevicePatch struct {
	Battery    *int
	LastSyncAt *time.Time
}

// ListDevices returns the member's devices, band first.
func (s *Service) ListDevices(ctx context.Context, userID uuid.UUID) ([]Device, error) {
	var devices []Device
	if err := s.db.WithContext(ctx).Where("user_id = ?", userID).Order("kind").Find(&devices).Error; err != nil {
		return nil, fmt.Errorf("list devices: %w", err)
	}
	return devices, nil
}

// PairDevice replaces the member's device of that kind. Pairing the same bleID again keeps the
// device's id and pairing time, from which the app decides which records belong to the member.
func (s *Service) PairDevice(ctx context.Context, userID uuid.UUID, kind DeviceKind, bleID, name string) (Device, error) {
	device := Device{ID: database.NewID(), UserID: userID, Kind: kind, BleID: bleID, Name: name, PairedAt: s.clock.Now()}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		if err := tx.Where("user_id = ? AND kind = ? AND ble_id <> ?", userID, kind, bleID).Delete(&Device{}).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.Returning{}, clause.OnConflict{
			Columns:   []clause.Column{{Name: "user_id"}, {Name: "kind"}},
			DoUpdates: clause.AssignmentColumns([]string{"name"}),
		}).Create(&device).Error
	})
	if err != nil {
		return Device{}, fmt.Errorf("pair %s: %w", kind, err)
	}
	return device, nil
}

// UpdateDevice applies patch. The sync time never moves backwards or past the server clock.
func (s *Service) UpdateDevice(ctx context.Context, userID, deviceID uuid.UUID, patch DevicePatch) (Device, error) {
	if patch.LastSyncAt != nil && patch.LastSyncAt.Before(minDate.Time()) {
		return Device{}, apperror.New(apperror.ValueOutOfRange, "lastSyncAt %s is before %s", patch.LastSyncAt.Format(time.RFC3339), minDate).
			WithField("lastSyncAt")
	}
	if now := s.clock.Now(); patch.LastSyncAt != nil && patch.LastSyncAt.After(now) {
		patch.LastSyncAt = &now
	}
	var device Device
	result := s.db.WithContext(ctx).Model(&device).Clauses(clause.Returning{}).
		Where("id = ? AND user_id = ?", deviceID, userID).
		Updates(map[string]any{
			"battery":      gorm.Expr("COALESCE(?, battery)", patch.Battery),
			"last_sync_at": gorm.Expr("GREATEST(?, last_sync_at)", patch.LastSyncAt),
		})
	return device, checkDeviceWrite(result, deviceID)
}

// UnpairDevice removes the device and keeps its samples.
func (s *Service) UnpairDevice(ctx context.Context, userID, deviceID uuid.UUID) error {
	result := s.db.WithContext(ctx).Where("id = ? AND user_id = ?", deviceID, userID).Delete(&Device{})
	return checkDeviceWrite(result, deviceID)
}

func checkDeviceWrite(result *gorm.DB, deviceID uuid.UUID) error {
	if result.Error != nil {
		return fmt.Errorf("write device %s: %w", deviceID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.NotFound, "device %s does not exist", deviceID)
	}
	return nil
}
