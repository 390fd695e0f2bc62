package app

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/activity"
	"jaeda/internal/audit"
	"jaeda/internal/auth"
	"jaeda/internal/export"
	"jaeda/internal/httpapi"
	"jaeda/internal/measurement"
	"jaeda/internal/mission"
	"jaeda/internal/push"
	"jaeda/internal/report"
	"jaeda/internal/reward"
	"jaeda/internal/score"
	"jaeda/internal/secret"
	"jaeda/internal/station"
)

func (a *App) buildServices() (*httpapi.Handler, error) {
	cfg, db, clock := a.Config, a.DB, a.Clock
	services := &httpapi.Handler{DB: db}

	services.AuthSessions = auth.NewSessionService(db, clock, cfg.SecretKey)
	services.EmailCodes = auth.NewEmailCodeService(db, clock, cfg.SecretKey, a.Mailer, services.AuthSessions)
	passkeys, err := auth.NewPasskeyService(db, clock, cfg, services.AuthSessions)
	if err != nil {
		return nil, err
	}
	services.Passkeys, services.PasskeyApps = passkeys, cfg.Passkeys
	services.Events = push.NewHub(db, cfg.DatabaseURL, clock, services.AuthSessions, a.Logger, a.metrics.OpenWebSockets)
	services.Audit = audit.NewService(db)
	services.Activity = activity.NewService(db, clock)
	services.Missions = mission.NewService(db, clock)
	services.Rewards = reward.NewService(db, clock)

	services.Stations = station.NewService(db, clock)
	services.Scores = score.NewService(db, clock)
	services.Files = measurement.NewFileStore(db, clock, a.Logger, cfg.UploadDirectory)
	services.FileURLs = secret.NewURLSigner(cfg.PublicURL, secret.DeriveKey(cfg.SecretKey, "file-urls"), clock)
	services.Measurements = measurement.NewService(db, clock, services.Files)

	services.Reports = report.NewService(db, clock, cfg, services.Measurements)
	services.Exports = export.NewService(db, clock, cfg, export.Sources{
		Measurements: services.Measurements, Activity: services.Activity, Rewards: services.Rewards,
	})

	services.Accounts = account.NewService(db, clock, account.Hooks{
		BeforeDelete: func(tx *gorm.DB, userID uuid.UUID) error {
			return reward.CancelRequestedRedemptions(tx, userID, clock.Now())
		},
		AfterDelete: services.Files.TryRemoveQueuedFiles,
	})
	return services, nil
}
