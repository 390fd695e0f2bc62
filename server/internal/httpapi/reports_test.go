package httpapi_test

import (
	"encoding/hex"
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func postReport(member *apitest.Client, monthCount int) *apitest.Response {
	return member.Post("/reports", apitest.JSON{"months": monthCount})
}

func createReport(member *apitest.Client, monthCount int) httpapi.Report {
	return apitest.Decode[httpapi.Report](postReport(member, monthCount))
}

func listReports(member *apitest.Client) []httpapi.Report {
	return apitest.Decode[httpapi.ReportList](member.Get("/reports")).Items
}

func TestReportsAreListedNewestFirstWithTheirURLs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	first, second := createReport(member, 3), createReport(member, 12)
	createReport(server.CreateMember(), 6)

	assert.Equal(t, []httpapi.Report{second, first}, listReports(member))
	assert.NotEqual(t, first.URL, second.URL)
	assert.Regexp(t, `^http://localhost:\d+/shared-reports/[A-Z2-7]{32}$`, first.URL)
}

func TestReportPeriodIsThreeSixOrTwelveMonths(t *testing.T) {
	t.Parallel()

	failure := postReport(apitest.NewServer(t).CreateMember(), 4).RequireError(http.StatusBadRequest, "request_invalid")

	assert.Equal(t, "months", failure.Field)
}

func TestReportExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	report := createReport(member, 6)
	assert.Equal(t, parseSeoulTime("01-20 12:00"), report.ExpiresAt)

	server.Clock.Set(report.ExpiresAt.Add(-time.Second))
	server.NewClient().Get(report.URL).RequireStatus(http.StatusOK)
	server.Clock.Set(report.ExpiresAt)
	server.NewClient().Get(report.URL).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listReports(member))
}

func TestRevokedExpiredAndDeletedLinksEqualAnUnknownOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor, member, deletedMember := server.NewClient(), server.CreateMember(), server.CreateMember()
	expired := createReport(member, 6)
	server.Clock.Advance(7 * 24 * time.Hour)
	revoked, deleted := createReport(member, 6), createReport(deletedMember, 6)

	member.Delete("/reports/" + revoked.ID.String()).RequireStatus(http.StatusNoContent)
	deletedMember.Delete("/me").RequireStatus(http.StatusNoContent)

	expectedPage := string(doctor.Get("/shared-reports/unknown").RequireStatus(http.StatusNotFound).Body)
	assert.Contains(t, expectedPage, "This link isn’t available")
	for _, report := range []httpapi.Report{expired, revoked, deleted} {
		assert.Equal(t, expectedPage, string(doctor.Get(report.URL).RequireStatus(http.StatusNotFound).Body))
	}
}

func TestAnotherMemberCannotRevokeAReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	report := createReport(server.CreateMember(), 6)

	server.CreateMember().Delete("/reports/"+report.ID.String()).RequireError(http.StatusNotFound, "not_found")

	server.NewClient().Get(report.URL).RequireStatus(http.StatusOK)
}

func TestReportTokenIsNeitherStoredNorLogged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	report := createReport(server.CreateMember(), 6)
	token := path.Base(report.URL)

	server.NewClient().Get(report.URL).RequireStatus(http.StatusOK)
	server.NewClient().Get(report.URL + "?language=fr").RequireStatus(http.StatusBadRequest)
	server.NewClient().Get(report.URL + "/").RequireStatus(http.StatusNotFound)
	server.Stop()

	assert.NotRegexp(t, token+"|"+hex.EncodeToString([]byte(token)), readRowsAsText(t, server, "reports")[0])
	assert.Contains(t, server.Log.String(), "operation=getReportPage")
	assert.NotContains(t, server.Log.String(), token)
}

func TestReportPagesHavePrivacyHeaders(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, url := range []string{createReport(server.CreateMember(), 6).URL, "/shared-reports/unknown"} {
		header := server.NewClient().Get(url).Header
		assert.Equal(t, "no-store", header.Get("Cache-Control"))
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
		assert.Equal(t, "noindex, nofollow, noarchive", header.Get("X-Robots-Tag"))
		assert.Regexp(t, `^default-src 'none'; style-src 'sha256-\S+';.*frame-ancestors 'none'$`, header.Get("Content-Security-Policy"))
	}
}

func TestConcurrentRequestsCreateAtMostTwentyReports(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	responses := apitest.SendConcurrently(24, func(int) *apitest.Response { return postReport(member, 6) })

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 4}, apitest.CountStatuses(responses))
}

func TestJobDeletesOnlyExpiredReports(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createReport(member, 6)
	server.Clock.Advance(7 * 24 * time.Hour)
	active := createReport(member, 6)

	server.RunJob("delete-expired-reports")

	assert.Equal(t, 1, server.CountRows("reports"))
	assert.Equal(t, []httpapi.Report{active}, listReports(member))
}
