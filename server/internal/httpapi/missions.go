package httpapi

import (
	"context"

	"github.com/google/uuid"

	"jaeda/internal/calendar"
	"jaeda/internal/mission"
)

// ListMissions implements GET /missions.
func (h *Handler) ListMissions(ctx context.Context, _ ListMissionsRequestObject) (ListMissionsResponseObject, error) {
	list, err := h.getMissionList(ctx)
	return ListMissions200JSONResponse(list), err
}

// CreateWaterTap implements POST /water-taps.
func (h *Handler) CreateWaterTap(ctx context.Context, request CreateWaterTapRequestObject) (CreateWaterTapResponseObject, error) {
	if err := h.Missions.RecordWaterTap(ctx, getUser(ctx).ID, mission.Tap(*request.Body)); err != nil {
		return nil, err
	}
	list, err := h.getMissionList(ctx)
	return CreateWaterTap200JSONResponse(list), err
}

// CreateMissionCheckIn implements POST /missions/{id}/check-ins.
func (h *Handler) CreateMissionCheckIn(ctx context.Context, request CreateMissionCheckInRequestObject) (CreateMissionCheckInResponseObject, error) {
	if err := h.Missions.RecordCheckIn(ctx, getUser(ctx).ID, request.ID, mission.Tap(*request.Body)); err != nil {
		return nil, err
	}
	list, err := h.getMissionList(ctx)
	return CreateMissionCheckIn200JSONResponse(list), err
}

// ClaimMission implements POST /missions/{id}/claims.
func (h *Handler) ClaimMission(ctx context.Context, request ClaimMissionRequestObject) (ClaimMissionResponseObject, error) {
	balance, err := h.Missions.ClaimMission(ctx, getUser(ctx).ID, request.ID, calendar.DateOf(request.Body.PeriodStart.Time))
	if err != nil {
		return nil, err
	}
	return ClaimMission200JSONResponse{PointsBalance: balance}, nil
}

func (h *Handler) getMissionList(ctx context.Context) (MissionList, error) {
	overview, err := h.Missions.GetOverview(ctx, getUser(ctx))
	if err != nil {
		return MissionList{}, err
	}
	return toMissionList(overview), nil
}

func toMissionList(overview mission.Overview) MissionList {
	return MissionList{
		Items:         mapSlice(overview.Items, toMissionProgress),
		Date:          toDate(overview.Date),
		DayEndsAt:     overview.DayEndsAt,
		WaterTapCount: overview.WaterTapCount,
		WaterTapLimit: mission.WaterTapLimit,
		CountedTapIds: append([]uuid.UUID{}, overview.TapIDs...),
		Streak:        Streak{DayCount: overview.Streak.DayCount, Week: mapSlice(overview.Streak.Week, toStreakDay)},
	}
}

func toMissionProgress(item mission.OverviewItem) MissionProgress {
	return MissionProgress{
		ID:           item.MissionID,
		Title:        LocalizedText{Ko: item.TitleKo, En: item.TitleEn},
		Kind:         MissionKind(item.Kind),
		Period:       MissionPeriod(item.Period),
		Target:       item.Target,
		Points:       item.Points,
		PeriodStart:  toDate(item.PeriodStart),
		PeriodEndsAt: item.PeriodEndsAt,
		IsCurrent:    item.IsCurrent,
		Progress:     item.Progress,
		Status:       MissionStatus(item.Status),
	}
}

func toStreakDay(day mission.StreakDay) StreakDay {
	return StreakDay{Date: toDate(day.Date), Completed: day.Completed}
}
