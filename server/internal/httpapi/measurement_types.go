package httpapi

import (
	"context"

	"jaeda/internal/measurement"
	"jaeda/internal/metric"
)

// ListMeasurementTypes implements GET /measurement-types.
func (h *Handler) ListMeasurementTypes(context.Context, ListMeasurementTypesRequestObject) (ListMeasurementTypesResponseObject, error) {
	return ListMeasurementTypes200JSONResponse{Items: mapSlice(metric.Types, toMeasurementTypeRule)}, nil
}

// GetTrend implements GET /trends/{type}.
func (h *Handler) GetTrend(ctx context.Context, request GetTrendRequestObject) (GetTrendResponseObject, error) {
	measurementType := metric.Type(request.Type)
	trend, err := h.Measurements.GetTrend(ctx, getUser(ctx), measurementType, int(request.Params.Months))
	if err != nil {
		return nil, err
	}
	return GetTrend200JSONResponse{From: trend.From, To: trend.To, Unit: measurementType.Unit(), Points: mapSlice(trend.Points, toTrendPoint)}, nil
}

func toMeasurementTypeRule(measurementType metric.Type) MeasurementTypeRule {
	minimum, maximum := measurementType.ValidRange()
	return MeasurementTypeRule{
		Type:     MeasurementType(measurementType),
		Unit:     measurementType.Unit(),
		Decimals: measurementType.Decimals(),
		Minimum:  minimum,
		Maximum:  maximum,
	}
}

func toTrendPoint(point measurement.TrendPoint) TrendPoint {
	return TrendPoint{MeasuredAt: point.MeasuredAt, Value: point.Value, Band: toNullableBand(point.Band)}
}
