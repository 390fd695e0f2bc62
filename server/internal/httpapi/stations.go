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
	search, err := h.Stations.PrepareSearch(ctx, getValueOrZero(request.Params.Query))
	if err != nil {
		return nil, err
	}
	response := stationListResponse{
		entityTag:     `W/"` + search.Version + `"`,
		isNotModified: strings.Contains(getValueOrZero(request.Params.IfNoneMatch), search.Version),
		acceptsGzip:   strings.Contains(getRequest(ctx).Header.Get("Accept-Encoding"), "gzip"),
	}
	if response.isNotModified {
		return response, nil
	}
	list, err := h.stationList.getOrLoad(ctx, h.Stations, search.Version)
	if err != nil {
		return nil, err
	}
	response.compressedBody = list.compressedBody
	if search.HasTerms() {
		compressor := searchCompressors.Get().(*gzip.Writer)
		defer searchCompressors.Put(compressor)
		response.compressedBody, err = encodeStationList(search.FilterStations(list.stations), compressor)
	}
	return response, err
}

// searchCompressors are reused, because creating one costs more than the rest of a search.
var searchCompressors = sync.Pool{New: func() any {
	compressor, _ := gzip.NewWriterLevel(nil, gzip.BestSpeed) // Only an invalid level fails.
	return compressor
}}

// encodeStationList returns stations as gzipped JSON.
func encodeStationList(stations []station.Station, compressor *gzip.Writer) ([]byte, error) {
	var body bytes.Buffer
	compressor.Reset(&body)
	err := errors.Join(json.NewEncoder(compressor).Encode(StationList{Items: mapSlice(stations, toStation)}), compressor.Close())
	return body.Bytes(), err
}

func toStation(source station.Station) Station {
	return Station{
		ID: source.ID, Name: source.Name, Address: source.Address, Lat: source.Lat, Lng: source.Lng,
		Hours: source.Hours, Metrics: toMeasurementTypes(source.Metrics),
	}
}

// stationList holds the active stations of one catalog version, and the body that every app downloads.
type stationList struct {
	version        string
	stations       []station.Station
	compressedBody []byte
}

type stationListCache struct {
	mutex sync.Mutex
	list  stationList
}

// getOrLoad holds the mutex while it loads, so that an edit causes one load and not one per request.
func (c *stationListCache) getOrLoad(ctx context.Context, service *station.Service, version string) (stationList, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.list.version != version {
		stations, err := service.ListActiveStations(ctx)
		if err != nil {
			return stationList{}, err
		}
		compressedBody, err := encodeStationList(stations, gzip.NewWriter(nil))
		if err != nil {
			return stationList{}, err
		}
		c.list = stationList{version: version, stations: stations, compressedBody: compressedBody}
	}
	return c.list, nil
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
