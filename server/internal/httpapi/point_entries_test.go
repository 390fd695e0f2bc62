package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestTheLedgerIsPaginatedNewestFirstWithTheTitleAtTheTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	gift := createGift(operator, "Coffee", 300, 1)
	redemption := redeemGift(member, gift)
	patchGift(operator, gift, apitest.JSON{"name": apitest.JSON{"ko": "차", "en": "Tea"}}).RequireStatus(200)

	first := apitest.Decode[httpapi.PointEntryList](member.Get("/point-entries?limit=1"))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[httpapi.PointEntryList](member.Get("/point-entries?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, redemption.ID, first.Items[0].RefID)
	assert.Equal(t, []string{"Coffee", "Mission"}, []string{first.Items[0].Title.En, second.Items[0].Title.En})
	assert.Nil(t, second.NextCursor)
}

func TestEarnedThisWeekCountsClaimsSinceLocalMonday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMemberWithPoints(server, 1000)
	postCancellation(member, redeemGift(member, createGift(server.CreateOperator(), "Coffee", 300, 1)).ID).RequireStatus(200)

	server.Clock.Set(parseSeoulTime("01-17 23:59"))
	assert.Equal(t, 1000, getLedger(member).EarnedThisWeek)
	server.Clock.Set(parseSeoulTime("01-18 00:00"))
	assert.Equal(t, 0, getLedger(member).EarnedThisWeek)
}

func TestTheDatabaseEnforcesTheLedgerRules(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMemberWithPoints(server, 1000)
	postCancellation(member, redeemGift(member, createGift(server.CreateOperator(), "Coffee", 300, 1)).ID).RequireStatus(200)
	const duplicateEntry = `
		INSERT INTO point_entries (id, user_id, delta, reason, ref_id, period_start, title_ko, title_en, created_at)
		SELECT gen_random_uuid(), user_id, delta, reason, ref_id, period_start, title_ko, title_en, created_at
		FROM point_entries WHERE reason = ?`

	require.ErrorContains(t, server.DB.Exec(duplicateEntry, "mission").Error, "point_entries_claim_key")
	require.ErrorContains(t, server.DB.Exec(duplicateEntry, "refund").Error, "point_entries_redemption_key")
	require.ErrorContains(t, server.DB.Exec(`UPDATE users SET points_balance = -1`).Error, "users_points_balance_check")
	require.ErrorContains(t, server.DB.Exec(`UPDATE gifts SET stock = -1`).Error, "gifts_stock_check")
}
