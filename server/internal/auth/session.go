// Package auth signs users in with email codes or passkeys, and manages their auth sessions.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/clock"
	"jaeda/internal/database"
	"jaeda/internal/secret"
)

const sessionLifetime = 90 * 24 * time.Hour

var errTokenInvalid = apperror.New(apperror.TokenInvalid, "the bearer token is missing, malformed, expired or revoked")

// Identity is the caller that a valid token names.
type Identity struct {
	SessionID uuid.UUID
	User      account.User
}

// SignIn is a new token with its user.
type SignIn struct {
	Token string
	User  account.User
}

type authSession struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SessionService issues, verifies and revokes tokens. A token is a JWT that
// names a row of auth_sessions, and is valid only while that row exists.
type SessionService struct {
	db         *gorm.DB
	clock      clock.Clock
	signingKey []byte
	parser     *jwt.Parser
}

// NewSessionService returns a SessionService.
func NewSessionService(db *gorm.DB, clock clock.Clock, secretKey string) *SessionService {
	return &SessionService{
		db:         db,
		clock:      clock,
		signingKey: secret.DeriveKey(secretKey, "auth-tokens"),
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
			jwt.WithExpirationRequired(),
			jwt.WithStrictDecoding(),
			jwt.WithTimeFunc(clock.Now),
		),
	}
}

// CreateSession stores an auth session for user in tx and returns its token.
func (s *SessionService) CreateSession(tx *gorm.DB, user account.User) (SignIn, error) {
	now := s.clock.Now()
	session := authSession{ID: database.NewID(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return SignIn{}, fmt.Errorf("create an auth session: %w", err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.ID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.signingKey)
	if err != nil {
		return SignIn{}, fmt.Errorf("sign a token: %w", err)
	}
	return SignIn{Token: token, User: user}, nil
}

// Authenticate returns the identity behind token, or token_invalid. It runs one statement.
func (s *SessionService) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.signingKey, nil })
	if err != nil {
		return Identity{}, errTokenInvalid
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Identity{}, errTokenInvalid
	}

	var user account.User
	result := s.db.WithContext(ctx).
		Raw(`SELECT * FROM users WHERE id = (SELECT user_id FROM auth_sessions WHERE id = ?)`, sessionID).
		Find(&user)
	if result.Error != nil {
		return Identity{}, fmt.Errorf("read auth session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Identity{}, errTokenInvalid
	}
	return Identity{SessionID: sessionID, User: user}, nil
}

// RevokeSession invalidates the session's token. A trigger makes every instance close its WebSockets.
func (s *SessionService) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Where("id = ?", sessionID).Delete(&authSession{}).Error
}

// DeleteExpired removes the auth sessions whose tokens have expired.
func (s *SessionService) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&authSession{}).Error
}
