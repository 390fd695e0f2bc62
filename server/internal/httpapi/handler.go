package httpapi

import (
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/activity"
	"jaeda/internal/audit"
	"jaeda/internal/auth"
	"jaeda/internal/config"
	"jaeda/internal/export"
	"jaeda/internal/measurement"
	"jaeda/internal/mission"
	"jaeda/internal/push"
	"jaeda/internal/report"
	"jaeda/internal/reward"
	"jaeda/internal/score"
	"jaeda/internal/secret"
	"jaeda/internal/station"
)

// Handler implements every operation of the contract, in one file per resource.
type Handler struct {
	DB           *gorm.DB
	Accounts     *account.Service
	AuthSessions *auth.SessionService
	EmailCodes   *auth.EmailCodeService
	Passkeys     *auth.PasskeyService
	PasskeyApps  config.Passkeys
	Events       *push.Hub
	Audit        *audit.Service
	Activity     *activity.Service
	Missions     *mission.Service
	Rewards      *reward.Service
	Reports      *report.Service
	Exports      *export.Service

	Stations     *station.Service
	Measurements *measurement.Service
	Scores       *score.Service
	Files        *measurement.FileStore
	FileURLs     *secret.URLSigner
	stationList  stationListCache
}
