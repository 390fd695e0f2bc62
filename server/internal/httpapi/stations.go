package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"sync"

	"jaeda/internal/station"
)

// ListStations implements GET /stations.
func (h *Handler) ListStations(ctx context.Context, request ListStationsRequestObject) (ListStationsResponseObject, error) {
	// The version is read before the list, so a concurrent edit can only make it too old, which the
	// next request corrects.
	version, err := h.Stations.GetCatalogVersion(ctx)
	if err != nil {
		return nil, err
	}
	response := stationListResponse{
		entityTag:   `W/"` + version + `"`,
		acceptsGzip: strings.Contains(getRequest(ctx).Header.Get("Accept-Encoding"), "gzip"),
	}
	query := strings.TrimSpace(getValueOrZero(request.Params.Query))
	switch {
	case strings.Contains(getValueOrZero(request.Params.IfNoneMatch), version):
		response.isNotModified = true
	case query == "":
		response.compressedBody, err = h.stationList.getOrBuild(version, func() ([]byte, error) { return h.encodeStationList(ctx, "") })
	default:
		response.compressedBody, err = h.encodeStationList(ctx, query)
	}
	return response, err
}

// encodeStationList returns the matching stations as gzipped JSON.
func (h *Handler) encodeStationList(ctx context.Context, query string) ([]byte, error) {
	stations, err := h.Stations.ListActiveStations(ctx, query)
	if err != nil {
		return nil, err
	}
	var body bytes.Buffer
	compressor := gzip.NewWriter(&body)
	err = errors.Join(json.NewEncoder(compressor).Encode(StationList{Items: mapSlice(stations, toStation)}), compressor.Close())
	return body.Bytes(), err
}

func toStation(source station.Station) Station {
	return Station{
		ID: source.ID, Name: source.Name, Address: source.Address, Lat: source.Lat, Lng: source.Lng,
		Hours: source.Hours, Metrics: toMeasurementTypes(source.Metrics),
	}
}

// stationListCache keeps the unfiltered list, which every app downloads, for one catalog version.
type stationListCache struct {
	mutex          sync.Mutex
	version        string
	compressedBody []byte
}

// getOrBuild holds the mutex while it builds, so that an edit causes one rebuild and not one per request.
func (c *stationListCache) getOrBuild(version string, build func() ([]byte, error)) ([]byte, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.version != version {
		compressedBody, err := build()
		if err != nil {
			return nil, err
		}
		c.version, c.compressedBody = version, compressedBody
	}
	return c.compressedBody, nil
}

type stationListResponse struct {
	entityTag      string
	isNotModified  bool
	acceptsGzip    bool
	compressedBody []byte
}

func (r stationListResponse) VisitListStationsResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("ETag", r.entityTag)
	header.Add("Vary", "Accept-Encoding")
	if r.isNotModified {
		writer.WriteHeader(http.StatusNotModified)
		return nil
	}
	header.Set("Content-Type", "application/json")
	if r.acceptsGzip {
		header.Set("Content-Encoding", "gzip")
		header.Set("Content-Length", strconv.Itoa(len(r.compressedBody)))
		_, err := writer.Write(r.compressedBody)
		return err
	}
	body, err := gzip.NewReader(bytes.NewReader(r.compressedBody))
	if err != nil {
		return err
	}
	_, err = io.Copy(writer, body) //nolint:gosec // This server compressed the body itself.
	return err
}
