package httpapi_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func createExportURL(member *apitest.Client, format string) string {
	return apitest.Decode[httpapi.Export](member.Post("/exports", apitest.JSON{"format": format})).URL
}

// downloadCSVFiles returns the content of each file in the member's archive, by file name.
func downloadCSVFiles(t *testing.T, member *apitest.Client) map[string]string {
	body := member.Get(createExportURL(member, "csv")).RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	contentByName := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		contentByName[file.Name] = string(content)
	}
	return contentByName
}

func TestCSVExportIsThreeUTF8FilesWithAByteOrderMark(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMemberWithPoints(server, 100)
	redeemGift(member, createGift(server.CreateOperator(), "Coffee", 60, 1))
	server.CreateStation(apitest.JSON{"name": `시청, "본관"`}).UploadFor(member, parseSeoulTime("01-13 00:30"), highBloodPressure)
	enterReading(member, parseSeoulTime("01-05 08:00"), apitest.Values{"height": 175})
	uploadSamples(t, member,
		newBandSteps("01-13 09:00", "01-13 10:00", 7200),
		newBandSleep("01-12 00:00", "01-12 06:00", 1),
		newBandSleep("01-12 06:00", "01-12 07:00", 2),
		newHeartRateSample("band", parseSeoulTime("01-12 09:00"), 68),
	)

	assert.Equal(t, map[string]string{
		"measurements.csv": "\uFEFF날짜,시각,시간대,항목 코드,항목,측정값,단위,구분,출처,측정소\r\n" +
			`2027-01-13,00:30:00,Asia/Seoul,systolic,수축기 혈압,150,mmHg,높음,측정소,"시청, ""본관"""` + "\r\n" +
			`2027-01-13,00:30:00,Asia/Seoul,diastolic,이완기 혈압,95,mmHg,높음,측정소,"시청, ""본관"""` + "\r\n" +
			"2027-01-05,08:00:00,Asia/Seoul,height,키,175.0,cm,,직접 입력,\r\n",
		"daily-activity.csv": "\uFEFF날짜,걸음 수,수면(분),얕은 수면(분),깊은 수면(분),렘수면(분),깬 시간(분),최저 심박수,평균 심박수,최고 심박수\r\n" +
			"2027-01-13,7200,,,,,,,,\r\n" +
			"2027-01-12,,420,360,60,0,0,68,68,68\r\n",
		"points.csv": "\uFEFF날짜,시각,시간대,구분,내용,포인트\r\n" +
			"2027-01-13,12:00:00,Asia/Seoul,선물 교환,선물,-60\r\n" +
			"2027-01-13,12:00:00,Asia/Seoul,미션,오늘의 미션,100\r\n",
	}, downloadCSVFiles(t, member))
}

func TestStationAndGiftNamesStayTextInTheCSV(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMemberWithPoints(server, 100)
	member.Put("/me/profile", buildProfileBody(apitest.JSON{"language": "en"})).RequireStatus(http.StatusOK)
	redeemGift(member, createGift(server.CreateOperator(), "=1+1", 60, 1))
	server.CreateStation(apitest.JSON{"name": "=1+1"}).UploadFor(member, getTimeDaysAgo(1), highBloodPressure)

	files := downloadCSVFiles(t, member)

	assert.Contains(t, files["measurements.csv"], ",High,Station,'=1+1\r\n")
	assert.Contains(t, files["points.csv"], ",Gift,'=1+1,-60\r\n")
}

func TestExportHoldsNoRowOfAnotherMember(t *testing.T) {
	t.Parallel()
	fixture := newDeletionFixture(t)
	fixture.fillMemberTables(t, "other@example.com")

	files := downloadCSVFiles(t, fixture.server.CreateMember())

	require.Len(t, files, 3)
	for fileName, content := range files {
		assert.Equal(t, 1, strings.Count(content, "\n"), fileName)
	}
}

func TestExportStreamsAHistoryOfSeveralPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	// Equal instants make every page boundary depend on the id.
	require.NoError(t, server.DB.Exec(`
		WITH sessions AS (
			INSERT INTO measurement_sessions (id, user_id, source, measured_at, created_at)
			SELECT gen_random_uuid(), ?, 'manual', '2026-01-01', now() FROM generate_series(1, 1100) RETURNING *)
		INSERT INTO measurements (session_id, user_id, measured_at, value, type)
		SELECT id, user_id, measured_at, 90, 'glucose' FROM sessions`, member.User.ID).Error)

	response := member.Get(createExportURL(member, "fhir"))

	assert.Len(t, apitest.Decode[struct{ Entry []any }](response).Entry, 1101)
	assert.Empty(t, response.Header.Get("Content-Length"))
}

func TestExportIsAnUncachedAttachment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	header := server.NewClient().Get(createExportURL(server.CreateMember(), "csv")).RequireStatus(http.StatusOK).Header

	assert.Equal(t, "attachment; filename=jaeda-2027-01-13.zip", header.Get("Content-Disposition"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
}

func TestExportURLExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	url := createExportURL(server.CreateMember(), "csv")

	server.Clock.Advance(5*time.Minute - time.Second)
	server.NewClient().Get(url).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	server.NewClient().Get(url).RequireError(http.StatusNotFound, "not_found")
}

func TestExportSignatureCoversTheMemberAndTheFormat(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, otherMember := server.CreateMember(), server.CreateMember()
	url := createExportURL(member, "csv")

	member.Get(strings.Replace(url, member.User.ID.String(), otherMember.User.ID.String(), 1)).RequireError(http.StatusNotFound, "not_found")
	member.Get(strings.Replace(url, "/csv", "/fhir", 1)).RequireError(http.StatusNotFound, "not_found")
}

func TestExportOfADeletedAccountIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	url := createExportURL(member, "fhir")

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	server.NewClient().Get(url).RequireError(http.StatusNotFound, "not_found")
}

func TestBloodPressureIsExportedAsOneFHIRPanel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember(selectEnglish)
	server.CreateStation().UploadFor(member, parseSeoulTime("01-12 09:30"), highBloodPressure)

	type bundle struct {
		Entry []struct{ Resource map[string]json.RawMessage }
	}
	entries := apitest.Decode[bundle](member.Get(createExportURL(member, "fhir"))).Entry

	require.Len(t, entries, 2)
	panel := entries[1].Resource
	assert.JSONEq(t, `{"coding": [{"system": "http://loinc.org", "code": "85354-9"}], "text": "Blood pressure"}`, string(panel["code"]))
	assert.JSONEq(t, `"2027-01-12T09:30:00+09:00"`, string(panel["effectiveDateTime"]))
	assert.JSONEq(t, `[
		{"code": {"coding": [{"system": "http://loinc.org", "code": "8480-6"}], "text": "Systolic pressure"},
		 "valueQuantity": {"value": 150, "unit": "mmHg", "system": "http://unitsofmeasure.org", "code": "mm[Hg]"}},
		{"code": {"coding": [{"system": "http://loinc.org", "code": "8462-4"}], "text": "Diastolic pressure"},
		 "valueQuantity": {"value": 95, "unit": "mmHg", "system": "http://unitsofmeasure.org", "code": "mm[Hg]"}}
	]`, string(panel["component"]))
}
