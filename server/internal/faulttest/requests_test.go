package faulttest

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

const (
	testEmail     = "member@example.com"
	pdfContent    = "%PDF-1.7 result"
	missionPoints = 100
	giftCost      = 30
	giftStock     = 100
)

// postRequest is prepared once, so that every retry sends the same bytes.
type postRequest struct {
	client      *apitest.Client
	path        string
	contentType string
	body        []byte
}

func buildJSONRequest(t *testing.T, client *apitest.Client, path string, body apitest.JSON) postRequest {
	t.Helper()
	data, err := json.Marshal(body)
	require.NoError(t, err)
	return postRequest{client: client, path: path, contentType: "application/json", body: data}
}

func (r postRequest) send() *apitest.Response {
	return r.client.Send(http.MethodPost, r.path, r.contentType, r.body)
}

func (r postRequest) sendInBackground() <-chan *apitest.Response {
	responses := make(chan *apitest.Response, 1)
	go func() { responses <- r.send() }()
	return responses
}

// buildUploadRequest returns a station upload with one PDF file.
func buildUploadRequest(t *testing.T, station *apitest.Station, memberCode string, measuredAt time.Time) postRequest {
	t.Helper()
	payload, err := json.Marshal(station.BuildUpload(memberCode, measuredAt, apitest.Values{"systolic": 150, "diastolic": 95}))
	require.NoError(t, err)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("payload", string(payload)))
	file, err := form.CreateFormFile("files", "result.pdf")
	require.NoError(t, err)
	_, err = file.Write([]byte(pdfContent))
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return postRequest{client: station.Client, path: "/station/upload", contentType: form.FormDataContentType(), body: body.Bytes()}
}

// buildClaimRequest has member complete a new mission, and returns the claim of its points.
func buildClaimRequest(t *testing.T, operator, member *apitest.Client) postRequest {
	t.Helper()
	mission := apitest.Decode[httpapi.OperatorMission](operator.Post("/operator/missions", apitest.JSON{
		"title": apitest.JSON{"ko": "산책", "en": "Walk"}, "kind": "custom", "period": "daily", "target": 1, "points": missionPoints, "active": true,
	}))
	path, tappedAt := "/missions/"+mission.ID.String(), time.Now().In(member.User.GetLocation())
	member.Post(path+"/check-ins", apitest.JSON{"id": uuid.New(), "tappedAt": tappedAt}).RequireStatus(http.StatusOK)
	return buildJSONRequest(t, member, path+"/claims", apitest.JSON{"periodStart": tappedAt.Format(time.DateOnly)})
}

func createGift(operator *apitest.Client) httpapi.Gift {
	return apitest.Decode[httpapi.Gift](operator.Post("/operator/gifts", apitest.JSON{
		"name": apitest.JSON{"ko": "커피", "en": "Coffee"}, "category": "cafe", "cost": giftCost, "stock": giftStock, "active": true,
	}))
}

func buildRedemptionRequest(t *testing.T, member *apitest.Client, gift httpapi.Gift) postRequest {
	t.Helper()
	return buildJSONRequest(t, member, "/redemptions", apitest.JSON{"id": uuid.New(), "giftId": gift.ID, "expectedCost": gift.Cost})
}

func requestEmailCode(client *apitest.Client) *apitest.Response {
	return client.Post("/auth/email-codes", apitest.JSON{"email": testEmail, "language": "en"})
}

func getPointsBalance(member *apitest.Client) int {
	return apitest.Decode[httpapi.PointEntryList](member.Get("/point-entries")).PointsBalance
}

func listSessions(member *apitest.Client) []httpapi.MeasurementSession {
	return apitest.Decode[httpapi.MeasurementSessionList](member.Get("/measurement-sessions?limit=100")).Items
}

// uploadWeight stores a measurement session, which is announced by an event, and returns its id.
func uploadWeight(station *apitest.Station, member *apitest.Client) string {
	return station.UploadFor(member, time.Now(), apitest.Values{"weight": 70}).String()
}

// openLiveStream returns a stream that has received one event, so its subscription is complete.
func openLiveStream(station *apitest.Station, member *apitest.Client) (*apitest.EventStream, apitest.Event) {
	stream := member.SubscribeToEvents()
	uploadWeight(station, member)
	return stream, stream.ReadEvent()
}
