package httpapi

import (
	"context"

	"jaeda/internal/idempotency"
	"jaeda/internal/mission"
	"jaeda/internal/pagination"
)

// ListOperatorMissions implements GET /operator/missions.
func (h *Handler) ListOperatorMissions(ctx context.Context, request ListOperatorMissionsRequestObject) (ListOperatorMissionsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Missions.SearchMissions(ctx, getValueOrZero(request.Params.Query), pageRequest)
	if err != nil {
		return nil, err
	}
	return ListOperatorMissions200JSONResponse{Items: mapSlice(page.Items, toOperatorMission), NextCursor: page.NextCursor}, nil
}

// CreateMission implements POST /operator/missions.
func (h *Handler) CreateMission(ctx context.Context, request CreateMissionRequestObject) (CreateMissionResponseObject, error) {
	body := request.Body
	idempotentRequest := idempotency.Request{Key: body.IdempotencyKey, Content: request}
	created, err := h.Missions.CreateMission(ctx, getUser(ctx).ID, idempotentRequest, mission.Mission{
		Title:  fromLocalizedText(body.Title),
		Kind:   mission.Kind(body.Kind),
		Period: mission.Period(body.Period),
		Target: body.Target,
		Points: body.Points,
		Active: body.Active,
	})
	if err != nil {
		return nil, err
	}
	return CreateMission201JSONResponse(toOperatorMission(created)), nil
}

// UpdateMission implements PATCH /operator/missions/{id}.
func (h *Handler) UpdateMission(ctx context.Context, request UpdateMissionRequestObject) (UpdateMissionResponseObject, error) {
	body := request.Body
	updated, err := h.Missions.UpdateMission(ctx, getUser(ctx).ID, request.ID, mission.Patch{
		Title:  mapOptional(body.Title, fromLocalizedText),
		Target: body.Target,
		Points: body.Points,
		Active: body.Active,
	})
	if err != nil {
		return nil, err
	}
	return UpdateMission200JSONResponse(toOperatorMission(updated)), nil
}

func toOperatorMission(entry mission.Mission) OperatorMission {
	return OperatorMission{
		ID:     entry.ID,
		Title:  toLocalizedText(entry.Title),
		Kind:   MissionKind(entry.Kind),
		Period: MissionPeriod(entry.Period),
		Target: entry.Target,
		Points: entry.Points,
		Active: entry.Active,
	}
}
