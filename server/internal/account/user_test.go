package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/account"
)

func TestAgeIncreasesAtLocalMidnightOfTheBirthday(t *testing.T) {
	user := account.User{BirthDate: new(time.Date(1990, time.June, 15, 0, 0, 0, 0, time.UTC)), TimeZone: "Asia/Seoul"}

	assert.Equal(t, 36, user.GetAge(time.Date(2027, time.June, 14, 14, 59, 59, 0, time.UTC)))
	assert.Equal(t, 37, user.GetAge(time.Date(2027, time.June, 14, 15, 0, 0, 0, time.UTC)))
}

func TestLeapDayBirthdayFallsOnMarchFirstInOtherYears(t *testing.T) {
	user := account.User{BirthDate: new(time.Date(2000, time.February, 29, 0, 0, 0, 0, time.UTC)), TimeZone: "UTC"}

	assert.Equal(t, 26, user.GetAge(time.Date(2027, time.February, 28, 12, 0, 0, 0, time.UTC)))
	assert.Equal(t, 27, user.GetAge(time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)))
}
