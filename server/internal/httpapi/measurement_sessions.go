package httpapi

import (
	"context"
	"time"

	"jaeda/internal/measurement"
	"jaeda/internal/metric"
	"jaeda/internal/pagination"
)

// ListMeasurementSessions implements GET /measurement-sessions.
func (h *Handler) ListMeasurementSessions(ctx context.Context, request ListMeasurementSessionsRequestObject) (ListMeasurementSessionsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Measurements.ListSessions(ctx, getUser(ctx), time.Time{}, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListMeasurementSessions200JSONResponse{Items: mapSlice(page.Items, h.toMeasurementSession), NextCursor: page.NextCursor}, nil
}

// GetMeasurementSession implements GET /measurement-sessions/{id}.
func (h *Handler) GetMeasurementSession(ctx context.Context, request GetMeasurementSessionRequestObject) (GetMeasurementSessionResponseObject, error) {
	detail, err := h.Measurements.GetDetail(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	session := h.toMeasurementSession(detail.Session)
	for index, item := range detail.Items {
		session.Items[index].BandRanges = new(toBandRanges(detail.BandRanges[item.Type]))
		if previous, hasPrevious := detail.PreviousValues[item.Type]; hasPrevious {
			session.Items[index].Previous = &PreviousValue{Value: previous.Value, MeasuredAt: previous.MeasuredAt.UTC()}
		}
	}
	return GetMeasurementSession200JSONResponse(session), nil
}

// CreateMeasurementSession implements POST /measurement-sessions.
func (h *Handler) CreateMeasurementSession(ctx context.Context, request CreateMeasurementSessionRequestObject) (CreateMeasurementSessionResponseObject, error) {
	body := request.Body
	session, err := h.Measurements.CreateSession(ctx, getUser(ctx).ID, body.ID, measurement.Source(body.Source), toReading(body.MeasuredAt, body.Items))
	if err != nil {
		return nil, err
	}
	return CreateMeasurementSession200JSONResponse(h.toMeasurementSession(session)), nil
}

// DeleteMeasurementSession implements DELETE /measurement-sessions/{id}.
func (h *Handler) DeleteMeasurementSession(ctx context.Context, request DeleteMeasurementSessionRequestObject) (DeleteMeasurementSessionResponseObject, error) {
	if err := h.Measurements.DeleteSession(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return DeleteMeasurementSession204Response{}, nil
}

func toReading(measuredAt time.Time, items []MeasurementInput) measurement.Reading {
	return measurement.Reading{MeasuredAt: measuredAt, Items: mapSlice(items, func(item MeasurementInput) metric.Input {
		return metric.Input{Type: metric.Type(item.Type), Value: item.Value, Unit: item.Unit}
	})}
}

func (h *Handler) toMeasurementSession(session measurement.Session) MeasurementSession {
	return MeasurementSession{
		ID:          session.ID,
		Source:      MeasurementSource(session.Source),
		StationID:   session.StationID,
		StationName: session.StationName,
		MeasuredAt:  session.MeasuredAt,
		Advice:      Advice(session.Advice),
		Items:       mapSlice(session.Items, toMeasurementItem),
		Files:       mapSlice(session.Files, h.toMeasurementFile),
	}
}

func toMeasurementItem(item metric.Item) MeasurementItem {
	return MeasurementItem{Type: MeasurementType(item.Type), Value: item.Value, Unit: item.Type.Unit(), Band: toNullableBand(item.Band)}
}

func toNullableBand(band metric.Band) *Band {
	if band == metric.BandNone {
		return nil
	}
	return new(Band(band))
}

func toBandRanges(ranges []metric.BandRange) []BandRange {
	converted := make([]BandRange, len(ranges))
	for index, bandRange := range ranges {
		converted[index].Band = Band(bandRange.Band)
		if index > 0 {
			converted[index-1].To, converted[index].From = &bandRange.From, &bandRange.From
		}
	}
	return converted
}
