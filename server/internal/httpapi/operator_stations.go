package httpapi

import (
	"context"

	"jaeda/internal/idempotency"
	"jaeda/internal/metric"
	"jaeda/internal/pagination"
	"jaeda/internal/station"
)

// ListOperatorStations implements GET /operator/stations.
func (h *Handler) ListOperatorStations(ctx context.Context, request ListOperatorStationsRequestObject) (ListOperatorStationsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Stations.ListAllStations(ctx, getValueOrZero(request.Params.Query), pageRequest)
	if err != nil {
		return nil, err
	}
	return ListOperatorStations200JSONResponse{Items: mapSlice(page.Items, toOperatorStation), NextCursor: page.NextCursor}, nil
}

// CreateStation implements POST /operator/stations.
func (h *Handler) CreateStation(ctx context.Context, request CreateStationRequestObject) (CreateStationResponseObject, error) {
	body := request.Body
	idempotentRequest := idempotency.Request{Key: body.IdempotencyKey, Content: request}
	created, key, err := h.Stations.CreateStation(ctx, getUser(ctx).ID, idempotentRequest, station.Station{
		Name: body.Name, Address: body.Address, Lat: body.Lat, Lng: body.Lng,
		Hours: body.Hours, Metrics: toMetricTypes(body.Metrics), Active: body.Active,
	})
	if err != nil {
		return nil, err
	}
	response := CreateStation201JSONResponse(toOperatorStation(created))
	response.APIKey = &key
	return response, nil
}

// UpdateStation implements PATCH /operator/stations/{id}.
func (h *Handler) UpdateStation(ctx context.Context, request UpdateStationRequestObject) (UpdateStationResponseObject, error) {
	body := request.Body
	patch := station.Patch{Name: body.Name, Address: body.Address, Lat: body.Lat, Lng: body.Lng, Hours: body.Hours, Active: body.Active}
	if body.Metrics != nil {
		patch.Metrics = new(toMetricTypes(*body.Metrics))
	}
	updated, err := h.Stations.UpdateStation(ctx, getUser(ctx).ID, request.ID, patch)
	if err != nil {
		return nil, err
	}
	return UpdateStation200JSONResponse(toOperatorStation(updated)), nil
}

// RotateStationKey implements POST /operator/stations/{id}/key.
func (h *Handler) RotateStationKey(ctx context.Context, request RotateStationKeyRequestObject) (RotateStationKeyResponseObject, error) {
	updated, key, err := h.Stations.RotateKey(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	response := RotateStationKey200JSONResponse(toOperatorStation(updated))
	response.APIKey = &key
	return response, nil
}

func toOperatorStation(source station.Station) OperatorStation {
	return OperatorStation{
		ID: source.ID, Name: source.Name, Address: source.Address, Lat: source.Lat, Lng: source.Lng,
		Hours: source.Hours, Metrics: toMeasurementTypes(source.Metrics), Active: source.Active,
		HasKey: source.KeyHash != nil, LastUploadAt: source.LastUploadAt,
	}
}

func toMetricTypes(types []MeasurementType) []metric.Type {
	return mapSlice(types, func(measurementType MeasurementType) metric.Type { return metric.Type(measurementType) })
}

func toMeasurementTypes(types []metric.Type) []MeasurementType {
	return mapSlice(types, func(measurementType metric.Type) MeasurementType { return MeasurementType(measurementType) })
}
