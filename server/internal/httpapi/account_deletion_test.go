package httpapi_test

import (
	"encoding/json"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/account"
	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

// sharedTableNames are the tables that hold no member's rows. Every other table
// must be filled by fillMemberTables, so a new table fails the test until it is.
var sharedTableNames = []string{
	"audit_entries", "file_deletions", "gifts", "goose_db_version", "idempotency_keys", "job_runs",
	"missions", "rate_limit_counters", "station_catalog", "stations",
}

// deletionFixture is what operators have set up before any member arrives.
type deletionFixture struct {
	server   *apitest.Server
	operator *apitest.Client
	station  *apitest.Station
	mission  httpapi.OperatorMission
	gift     httpapi.Gift
}

func newDeletionFixture(t *testing.T) deletionFixture {
	server := apitest.NewServer(t)
	operator := server.CreateOperator()
	createMission(operator, "water", "daily", 8, 10)
	return deletionFixture{
		server:   server,
		operator: operator,
		station:  server.CreateStation(),
		mission:  createMission(operator, "steps", "daily", 7000, 100),
		gift:     createGift(operator, "Coffee", 100, 5),
	}
}

func (f deletionFixture) fillMemberTables(t *testing.T, email string) *apitest.Client {
	member := f.server.CreateMember(func(user *account.User) { user.Email = email })
	receiveEmailCode(f.server, email)
	registerPasskey(member, newSoftwareAuthenticator(t, f.server.URL)).RequireStatus(http.StatusCreated)
	beginPasskeyRegistration(member)

	issueUploadToken(f.station, member)
	// A station measures one member at a time.
	f.server.Clock.Advance(time.Minute)
	payload, err := json.Marshal(f.station.BuildUpload(member.IssueMemberCode(), f.server.Clock.Now(), highBloodPressure))
	require.NoError(t, err)
	uploadForm(t, f.station, formPart{field: "payload", content: string(payload)}, pdfPart).RequireStatus(http.StatusOK)

	pairDevice(member, "band", "AA:BB")
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))
	postWaterTap(member, f.server.Clock.Now()).RequireStatus(http.StatusOK)
	postClaim(member, f.mission, "2027-01-13").RequireStatus(http.StatusOK)
	redeemGift(member, f.gift)
	member.Post("/reports", apitest.JSON{"months": 6}).RequireStatus(http.StatusCreated)
	return member
}

func listTableNames(t *testing.T, server *apitest.Server) (tableNames []string) {
	require.NoError(t, server.DB.Table("pg_tables").Where("schemaname = 'public'").Pluck("tablename", &tableNames).Error)
	return tableNames
}

// readRowsAsText returns every row of a table with all its columns.
func readRowsAsText(t *testing.T, server *apitest.Server, tableName string) (rows []string) {
	require.NoError(t, server.DB.Raw("SELECT stored::text FROM "+tableName+" AS stored ORDER BY 1").Scan(&rows).Error)
	return rows
}

func readMemberTables(t *testing.T, server *apitest.Server) map[string][]string {
	rowsByTable := map[string][]string{}
	for _, tableName := range listTableNames(t, server) {
		if !slices.Contains(sharedTableNames, tableName) {
			rowsByTable[tableName] = readRowsAsText(t, server, tableName)
		}
	}
	return rowsByTable
}

func TestDeletionRemovesExactlyTheMembersRowsAndFiles(t *testing.T) {
	t.Parallel()
	fixture := newDeletionFixture(t)
	server := fixture.server
	fixture.fillMemberTables(t, "remaining@example.com")
	expectedRows := readMemberTables(t, server)
	expectedFiles, err := os.ReadDir(server.Config.UploadDirectory)
	require.NoError(t, err)
	member := fixture.fillMemberTables(t, "deleted@example.com")
	for tableName, rows := range readMemberTables(t, server) {
		require.Greater(t, len(rows), len(expectedRows[tableName]), "fillMemberTables adds no row to %s", tableName)
	}

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expectedRows, readMemberTables(t, server))
	files, err := os.ReadDir(server.Config.UploadDirectory)
	require.NoError(t, err)
	assert.Equal(t, expectedFiles, files)
	assert.Equal(t, 0, server.CountRows("file_deletions"))
}

func TestDeletionLeavesNoIdentifierInASharedTable(t *testing.T) {
	t.Parallel()
	fixture := newDeletionFixture(t)
	member := fixture.fillMemberTables(t, "deleted@example.com")
	redemption := apitest.Decode[httpapi.RedemptionList](member.Get("/redemptions")).Items[0]
	postFulfillment(fixture.operator, redemption.ID, "Voucher 1234").RequireStatus(http.StatusOK)

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, tableName := range sharedTableNames {
		for _, row := range readRowsAsText(t, fixture.server, tableName) {
			assert.NotRegexp(t, member.User.ID.String()+`|deleted@example\.com|[(,]`+member.User.MemberNo+`[,)]`, row, tableName)
		}
	}
}

func TestDeletionRevokesEveryTokenAndClosesItsConnections(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateMember()
	tablet := server.StartInstance().SignIn(phone.User)
	tabletStream, _ := openLiveStream(t, server, tablet)

	phone.Delete("/me").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "token_invalid")
	tablet.Get("/me").RequireError(http.StatusUnauthorized, "token_invalid")
	assert.Equal(t, 4401, tabletStream.ReadCloseCode())
}

func TestDeletionRestoresTheStockOfARequestedGift(t *testing.T) {
	t.Parallel()
	fixture := newDeletionFixture(t)
	member := fixture.fillMemberTables(t, "deleted@example.com")
	require.Equal(t, map[string]int{"Coffee": 4}, getGiftStocks(fixture.operator))

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, map[string]int{"Coffee": 5}, getGiftStocks(fixture.operator))
}

func TestAcceptanceCheck12AccountDeletion(t *testing.T) {
	t.Parallel()
	fixture := newDeletionFixture(t)
	member := fixture.fillMemberTables(t, "deleted@example.com")

	member.Delete("/me").RequireStatus(http.StatusNoContent)
	user := signInByEmail(fixture.server, "deleted@example.com").User

	assert.NotEqual(t, member.User.ID, user.ID)
	assert.Nil(t, user.BirthDate)
	assert.Nil(t, user.DisclaimerAcceptedAt)
	assert.Equal(t, 0, user.PointsBalance)
}

func TestWritesThatRaceWithDeletionSucceedOrAreSignedOut(t *testing.T) {
	t.Parallel()
	fixture := newDeletionFixture(t)
	server := fixture.server
	expectedRows := readMemberTables(t, server)

	for range 10 {
		member := server.CreateMember()
		requests := []func() *apitest.Response{
			func() *apitest.Response { return member.Delete("/me") },
			func() *apitest.Response { return member.Get("/home") },
			func() *apitest.Response { return member.Post("/member-codes", nil) },
			func() *apitest.Response { return member.Post("/auth/passkeys/registration/begin", nil) },
			func() *apitest.Response {
				return member.Post("/devices", apitest.JSON{"kind": "band", "bleId": "1", "name": "Band"})
			},
			func() *apitest.Response { return postWaterTap(member, apitest.StartTime) },
			func() *apitest.Response { return postSamples(member, newBandSteps("01-13 09:00", "01-13 10:00", 100)) },
		}
		for _, response := range apitest.SendConcurrently(len(requests), func(index int) *apitest.Response { return requests[index]() }) {
			assert.Contains(t, []string{"", "token_invalid"}, response.GetErrorCode())
		}
	}

	assert.Equal(t, expectedRows, readMemberTables(t, server))
}
