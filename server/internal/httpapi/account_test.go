package httpapi_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/account"
	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func removeProfile(user *account.User) {
	user.BirthDate, user.Sex, user.HeightCm = nil, nil, nil
}

func removeConsents(user *account.User) {
	user.DisclaimerAcceptedAt, user.HealthDataConsentAt = nil, nil
}

func buildProfileBody(overrides apitest.JSON) apitest.JSON {
	profile := apitest.JSON{"birthDate": "1990-06-15", "sex": "f", "heightCm": 162.5, "language": "en"}
	maps.Copy(profile, overrides)
	return profile
}

func TestConsentsStoreBothTimestampsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember(removeConsents, removeProfile)
	consents := apitest.JSON{"disclaimer": true, "healthData": true}

	member.Post("/me/consents", consents).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Hour)
	user := apitest.Decode[httpapi.User](member.Post("/me/consents", consents))

	assert.Equal(t, &apitest.StartTime, user.DisclaimerAcceptedAt)
	assert.Equal(t, &apitest.StartTime, user.HealthDataConsentAt)
}

func TestConsentsMustBothBeGiven(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember(removeConsents, removeProfile)

	for _, refusedField := range []string{"disclaimer", "healthData"} {
		consents := apitest.JSON{"disclaimer": true, "healthData": true}
		consents[refusedField] = false
		failure := member.Post("/me/consents", consents).RequireError(http.StatusBadRequest, "request_invalid")
		assert.Equal(t, refusedField, failure.Field)
	}
	assert.Nil(t, apitest.Decode[httpapi.User](member.Get("/me")).DisclaimerAcceptedAt)
}

func TestProfileKeepsTheBirthDateInAnyTimeZone(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember(removeProfile)

	for _, timeZone := range []string{"Asia/Seoul", "America/Montreal", "Pacific/Kiritimati", "UTC", "Etc/GMT+12"} {
		member.Put("/me/profile", buildProfileBody(apitest.JSON{"timeZone": timeZone})).RequireStatus(http.StatusOK)

		user := apitest.Decode[httpapi.User](member.Get("/me"))
		assert.Equal(t, "1990-06-15", user.BirthDate.String())
		assert.Equal(t, timeZone, user.TimeZone)
	}
}

func TestProfileWithoutTimeZoneKeepsTheStoredOne(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember(func(user *account.User) { user.TimeZone = "Europe/Paris" })

	user := apitest.Decode[httpapi.User](member.Put("/me/profile", buildProfileBody(nil)))

	assert.Equal(t, "Europe/Paris", user.TimeZone)
	assert.Equal(t, new(162.5), user.HeightCm)
	assert.Equal(t, new(httpapi.SexF), user.Sex)
	assert.Equal(t, httpapi.LanguageEn, user.Language)
}

func TestProfileAcceptsAges19To120(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	for birthDate, expectedCode := range map[string]string{
		"2008-01-13": "",
		"2008-01-14": "value_out_of_range",
		"1906-01-14": "",
		"1906-01-13": "value_out_of_range",
		"2030-01-01": "value_out_of_range",
	} {
		response := member.Put("/me/profile", buildProfileBody(apitest.JSON{"birthDate": birthDate}))
		assert.Equal(t, expectedCode, response.GetErrorCode(), birthDate)
	}
}

func TestProfileNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	for _, testCase := range []struct {
		field string
		value any
	}{
		{"heightCm", 99.9},
		{"heightCm", 230.1},
		{"heightCm", "170"},
		{"sex", "x"},
		{"language", "fr"},
		{"birthDate", "1990-02-30"},
		{"birthDate", "1990-06-15T00:00:00Z"},
		{"timeZone", "Asia/Nowhere"},
		{"timeZone", "Local"},
		{"timeZone", "Asia//Seoul"},
	} {
		response := member.Put("/me/profile", buildProfileBody(apitest.JSON{testCase.field: testCase.value}))
		failure := response.RequireError(http.StatusBadRequest, "request_invalid")
		assert.Equal(t, testCase.field, failure.Field, failure.Message)
	}
	assert.Equal(t, new(175.0), apitest.Decode[httpapi.User](member.Get("/me")).HeightCm)
}

func TestProfileCannotChangeRoleOrBalance(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Put("/me/profile", buildProfileBody(apitest.JSON{"role": "operator", "pointsBalance": 500})).RequireStatus(http.StatusOK)

	user := apitest.Decode[httpapi.User](member.Get("/me"))
	assert.Equal(t, httpapi.RoleMember, user.Role)
	assert.Equal(t, 0, user.PointsBalance)
}
