package httpapi_test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
)

const tenMebibytes = 10 << 20

type formPart struct{ field, fileName, content string }

var (
	pdfPart  = formPart{"files", `C:\scans\결과 "1".exe`, "%PDF-1.7 result"}
	pngPart  = formPart{"files", "chart.png", "\x89PNG\r\n\x1a\n chart"}
	jpegPart = formPart{"files", "photo.png", "\xff\xd8\xff photo"}
)

func buildPayloadPart(t *testing.T, station *apitest.Station, memberCode string) formPart {
	t.Helper()
	payload, err := json.Marshal(station.BuildUpload(memberCode, apitest.StartTime, highBloodPressure))
	require.NoError(t, err)
	return formPart{field: "payload", content: string(payload)}
}

func buildPDFPart(sizeBytes int) formPart {
	return formPart{"files", "large.pdf", "%PDF-" + strings.Repeat("x", sizeBytes-5)}
}

func encodeForm(t *testing.T, parts ...formPart) (contentType string, body []byte) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for _, part := range parts {
		if part.fileName == "" {
			require.NoError(t, writer.WriteField(part.field, part.content))
			continue
		}
		file, err := writer.CreateFormFile(part.field, part.fileName)
		require.NoError(t, err)
		_, err = file.Write([]byte(part.content))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}

func uploadForm(t *testing.T, station *apitest.Station, parts ...formPart) *apitest.Response {
	t.Helper()
	contentType, body := encodeForm(t, parts...)
	return station.Send("POST", "/station/upload", contentType, body)
}

func countStoredFiles(t *testing.T, server *apitest.Server) int {
	t.Helper()
	entries, err := os.ReadDir(server.Config.UploadDirectory)
	require.NoError(t, err)
	return len(entries)
}

// blockUploadDirectory puts a regular file in the directory's place, which stops root too.
func blockUploadDirectory(t *testing.T, server *apitest.Server) (restore func()) {
	t.Helper()
	directory := server.Config.UploadDirectory
	require.NoError(t, os.Rename(directory, directory+".moved"))
	require.NoError(t, os.WriteFile(directory, nil, 0o600))
	return func() {
		require.NoError(t, os.Remove(directory))
		require.NoError(t, os.Rename(directory+".moved", directory))
	}
}

func TestUploadedFilesAreTypedByContent(t *testing.T) {
	_, station, member := startStationTest(t)

	uploadForm(t, station, pdfPart, buildPayloadPart(t, station, member.IssueMemberCode()), pngPart, jpegPart).RequireStatus(200)

	var files [][]any
	for _, file := range listSessions(member)[0].Files {
		files = append(files, []any{file.Name, file.ContentType, file.SizeBytes})
	}
	assert.Equal(t, [][]any{{`결과 "1".pdf`, "application/pdf", 15}, {"chart.png", "image/png", 14}, {"photo.jpg", "image/jpeg", 9}}, files)
}

func TestFileIsServedOnlyByItsSignedURLForFiveMinutes(t *testing.T) {
	server, station, member := startStationTest(t)
	uploadForm(t, station, buildPayloadPart(t, station, member.IssueMemberCode()), pdfPart, pngPart).RequireStatus(200)
	files, browser := listSessions(member)[0].Files, server.NewClient()

	download := browser.Get(files[0].URL).RequireStatus(200)

	assert.Equal(t, "%PDF-1.7 result", string(download.Body))
	assert.Equal(t, "application/pdf", download.Header.Get("Content-Type"))
	assert.Equal(t, "inline; filename*=utf-8''%EA%B2%B0%EA%B3%BC%20%221%22.pdf", download.Header.Get("Content-Disposition"))
	browser.Get(strings.Replace(files[0].URL, files[0].ID.String(), files[1].ID.String(), 1)).RequireError(404, "not_found")
	server.CreateMember().Get("/files/"+files[0].ID.String()).RequireError(400, "request_invalid")
	server.Clock.Advance(5 * time.Minute)
	browser.Get(files[0].URL).RequireError(404, "not_found")
}

func TestUploadAcceptsFiveFilesOfTenMebibytes(t *testing.T) {
	server, station, member := startStationTest(t)
	parts := slices.Repeat([]formPart{buildPDFPart(tenMebibytes)}, 5)

	uploadForm(t, station, append(parts, buildPayloadPart(t, station, member.IssueMemberCode()))...).RequireStatus(200)

	assert.Equal(t, 5, countStoredFiles(t, server))
}

func TestRefusedMultipartUploadStoresNothing(t *testing.T) {
	server, station, member := startStationTest(t)
	payload := buildPayloadPart(t, station, member.IssueMemberCode())
	cases := []struct {
		parts          []formPart
		expectedStatus int
		expectedCode   string
	}{
		{[]formPart{payload, pdfPart, {"files", "page.pdf", "<html><script>"}}, 415, "file_type_unsupported"},
		{[]formPart{payload, {"files", "empty.pdf", ""}}, 415, "file_type_unsupported"},
		{[]formPart{payload, pdfPart, buildPDFPart(tenMebibytes + 1)}, 413, "request_too_large"},
		{append(slices.Repeat([]formPart{pdfPart}, 6), payload), 413, "request_too_large"},
		{[]formPart{pdfPart, {field: "payload", content: strings.Repeat(" ", 70_000)}}, 413, "request_too_large"},
		{[]formPart{pdfPart}, 400, "request_invalid"},
		{[]formPart{payload, payload}, 400, "request_invalid"},
		{[]formPart{payload, {"file", "a.pdf", "%PDF-"}}, 400, "request_invalid"},
		{[]formPart{pdfPart, {field: "payload", content: "{}"}}, 400, "request_invalid"},
		{[]formPart{pdfPart, buildPayloadPart(t, station, unknownCode)}, 401, "code_invalid"},
	}
	for _, testCase := range cases {
		uploadForm(t, station, testCase.parts...).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}

	assert.Zero(t, countStoredFiles(t, server))
	assert.Zero(t, server.CountRows("measurement_sessions"))
	assert.Zero(t, server.CountRows("file_deletions"))
}

func TestTruncatedMultipartUploadStoresNothing(t *testing.T) {
	server, station, member := startStationTest(t)
	contentType, body := encodeForm(t, buildPayloadPart(t, station, member.IssueMemberCode()), pdfPart)

	for length := 0; length < len(body)-2; length++ {
		station.Send("POST", "/station/upload", contentType, body[:length]).RequireError(400, "request_invalid")
	}

	assert.Zero(t, countStoredFiles(t, server))
	assert.Zero(t, server.CountRows("measurement_sessions"))
}

func TestMultipartUploadNeedsNoLineBreakAfterItsClosingBoundary(t *testing.T) {
	_, station, member := startStationTest(t)
	contentType, body := encodeForm(t, buildPayloadPart(t, station, member.IssueMemberCode()), pdfPart)

	station.Send("POST", "/station/upload", contentType, bytes.TrimSpace(body)).RequireStatus(200)
}

func TestRepeatedUploadKeepsOnlyTheFirstFiles(t *testing.T) {
	server, station, member := startStationTest(t)
	contentType, body := encodeForm(t, buildPayloadPart(t, station, member.IssueMemberCode()), pdfPart)

	responses := apitest.SendConcurrently(8, func(int) *apitest.Response { return station.Send("POST", "/station/upload", contentType, body) })
	server.Clock.Advance(2 * time.Hour)
	server.RunJob("remove-queued-files")

	assert.Equal(t, map[int]int{200: 8}, apitest.CountStatuses(responses))
	assert.Equal(t, 1, countStoredFiles(t, server))
	server.NewClient().Get(listSessions(member)[0].Files[0].URL).RequireStatus(200)
}

func TestDeletingASessionRemovesItsFiles(t *testing.T) {
	server, station, member := startStationTest(t)
	uploadForm(t, station, buildPayloadPart(t, station, member.IssueMemberCode()), pdfPart).RequireStatus(200)
	session := listSessions(member)[0]

	member.Delete("/measurement-sessions/" + session.ID.String()).RequireStatus(204)

	assert.Zero(t, countStoredFiles(t, server))
	server.NewClient().Get(session.Files[0].URL).RequireError(404, "not_found")
}

func TestDeletingAnAccountRemovesItsMeasurementsAndFiles(t *testing.T) {
	server, station, member := startStationTest(t)
	uploadForm(t, station, buildPayloadPart(t, station, issueUploadToken(station, member)), pdfPart).RequireStatus(200)

	member.Delete("/me").RequireStatus(204)

	assert.Zero(t, countStoredFiles(t, server))
	for _, table := range []string{"measurement_sessions", "measurements", "measurement_files", "health_scores", "member_codes", "upload_tokens"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func TestJobRetriesAFileRemovalThatTheDiskRefused(t *testing.T) {
	server, station, member := startStationTest(t)
	uploadForm(t, station, buildPayloadPart(t, station, member.IssueMemberCode()), pdfPart).RequireStatus(200)
	restore := blockUploadDirectory(t, server)
	member.Delete("/me").RequireStatus(204)
	restore()
	require.Equal(t, 1, countStoredFiles(t, server))

	server.RunJob("remove-queued-files")

	assert.Zero(t, countStoredFiles(t, server))
	assert.Zero(t, server.CountRows("file_deletions"))
}

func TestJobRemovesTheFileOfAnInterruptedUploadAfterAnHour(t *testing.T) {
	server, _, _ := startStationTest(t)
	_, err := server.App.Services.Files.SaveFile(t.Context(), "files[0]", "result.pdf", strings.NewReader("%PDF-"))
	require.NoError(t, err)

	server.RunJob("remove-queued-files")
	assert.Equal(t, 1, countStoredFiles(t, server))

	server.Clock.Advance(time.Hour)
	server.RunJob("remove-queued-files")
	assert.Zero(t, countStoredFiles(t, server))
}
