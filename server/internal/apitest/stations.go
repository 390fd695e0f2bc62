package apitest

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"jaeda/internal/httpapi"
	"jaeda/internal/metric"
)

// Station is a client that sends a station's API key.
type Station struct {
	*Client
	ID  uuid.UUID
	Key string
}

// Values holds measured values by type, each in its stored unit.
type Values map[metric.Type]float64

// ToItems returns the values as the items of a request, sorted by type.
func (v Values) ToItems() []JSON {
	var items []JSON
	for _, measurementType := range slices.Sorted(maps.Keys(v)) {
		items = append(items, JSON{"type": measurementType, "value": v[measurementType], "unit": measurementType.Unit()})
	}
	return items
}

// BuildStation returns a valid body for POST /operator/stations with the given fields replaced.
func BuildStation(overrides ...JSON) JSON {
	body := JSON{
		"name": "City Hall Station", "address": "110 Sejong-daero, Seoul", "lat": 37.5663, "lng": 126.9779,
		"hours": "09:00–18:00", "metrics": []string{"systolic", "diastolic"}, "active": true,
	}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

// CreateStation registers the station of BuildStation through a new operator.
func (s *Server) CreateStation(overrides ...JSON) *Station {
	s.t.Helper()
	created := Decode[httpapi.OperatorStation](s.CreateOperator().Post("/operator/stations", BuildStation(overrides...)))
	return &Station{Client: s.NewClient().WithHeader("X-Station-Key", *created.APIKey), ID: created.ID, Key: *created.APIKey}
}

// IssueMemberCode returns a new member code.
func (c *Client) IssueMemberCode() string {
	c.server.t.Helper()
	return Decode[httpapi.MemberCode](c.Post("/member-codes", nil)).Code
}

// BuildUpload returns a body for POST /station/upload.
func (s *Station) BuildUpload(memberCode string, measuredAt time.Time, values Values) JSON {
	return JSON{"memberCode": memberCode, "stationId": s.ID, "measuredAt": measuredAt, "items": values.ToItems()}
}

// Upload posts values under memberCode.
func (s *Station) Upload(memberCode string, measuredAt time.Time, values Values) *Response {
	return s.Post("/station/upload", s.BuildUpload(memberCode, measuredAt, values))
}

// UploadFor posts values under a new code of member, and returns the id of the measurement session.
func (s *Station) UploadFor(member *Client, measuredAt time.Time, values Values) uuid.UUID {
	s.server.t.Helper()
	return Decode[httpapi.StationUploadResult](s.Upload(member.IssueMemberCode(), measuredAt, values)).SessionID
}
