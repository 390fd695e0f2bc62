package httpapi

import (
	"context"

	"jaeda/internal/score"
)

// GetScore implements GET /score.
func (h *Handler) GetScore(ctx context.Context, _ GetScoreRequestObject) (GetScoreResponseObject, error) {
	result, err := h.Scores.GetScore(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	return GetScore200JSONResponse(toScore(result)), nil
}

func toScore(result score.Score) Score {
	converted := Score{
		Index:      result.Index,
		BodyAge:    result.BodyAge,
		RealAge:    result.RealAge,
		Components: mapSlice(result.Components, toScoreComponent),
		MissingComponents: mapSlice(result.MissingComponents, func(componentType score.ComponentType) ScoreComponentType {
			return ScoreComponentType(componentType)
		}),
	}
	if best := result.Improvement; best != nil {
		converted.Improvement = &ScoreImprovement{Type: ScoreComponentType(best.Type), Index: best.Index, BodyAge: best.BodyAge}
	}
	return converted
}

func toScoreComponent(component score.Component) ScoreComponent {
	converted := ScoreComponent{
		Type:          ScoreComponentType(component.Type),
		Band:          Band(component.Band),
		Score:         component.Points(),
		Value:         component.Value,
		Diastolic:     component.Diastolic,
		MeasuredAt:    component.MeasuredAt,
		SessionID:     component.SessionID,
		BodyAgeEffect: component.BodyAgeEffect(),
	}
	if component.Deviation != "" {
		converted.Deviation = new(Deviation(component.Deviation))
	}
	return converted
}
