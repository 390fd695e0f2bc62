package apitest

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jaeda/internal/account"
)

// CreateMember returns a signed-in member who has finished onboarding: male,
// 40 years old at StartTime, 175 cm, in Seoul. Each modifier may change the user.
func (s *Server) CreateMember(modifiers ...func(*account.User)) *Client {
	s.t.Helper()
	now := s.Clock.Now()
	user, err := account.FindOrCreateUser(s.DB, now, uuid.NewString()+"@example.com", account.LanguageKorean)
	require.NoError(s.t, err)
	user.BirthDate = new(time.Date(1986, time.June, 15, 0, 0, 0, 0, time.UTC))
	user.Sex = new(account.SexMale)
	user.HeightCm = new(175.0)
	user.DisclaimerAcceptedAt, user.HealthDataConsentAt = &now, &now
	for _, modify := range modifiers {
		modify(&user)
	}
	require.NoError(s.t, s.DB.Save(&user).Error)
	return s.SignIn(user)
}

// CreateOperator is CreateMember with the operator role.
func (s *Server) CreateOperator() *Client {
	s.t.Helper()
	return s.CreateMember(func(user *account.User) { user.Role = account.RoleOperator })
}

// SignIn returns a client with a new auth session of user.
func (s *Server) SignIn(user account.User) *Client {
	s.t.Helper()
	signIn, err := s.App.Services.AuthSessions.CreateSession(s.DB, user)
	require.NoError(s.t, err)
	client := s.NewClient().WithToken(signIn.Token)
	client.User = user
	return client
}
