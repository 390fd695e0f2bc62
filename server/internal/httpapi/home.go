package httpapi

import (
	"context"
	"errors"
	"fmt"

	"jaeda/internal/database"
)

// GetHome implements GET /home. Its four sources share one statement.
func (h *Handler) GetHome(ctx context.Context, _ GetHomeRequestObject) (GetHomeResponseObject, error) {
	user := getUser(ctx)
	scoreRead, sessionRead := h.Scores.PrepareScore(ctx, user), h.Measurements.PrepareLatestSession(user)
	activityRead, missionsRead := h.Activity.PrepareOverview(user), h.Missions.PrepareOverview(ctx, user)
	err := database.ScanRow(h.DB.WithContext(ctx), scoreRead.RowQuery, sessionRead.RowQuery, activityRead.RowQuery, missionsRead.RowQuery)
	if err != nil {
		return nil, fmt.Errorf("read the Home data of user %s: %w", user.ID, err)
	}
	score, scoreError := scoreRead.Finish()
	latestSession, sessionError := sessionRead.Finish()
	activity, activityError := activityRead.Finish()
	missions, missionsError := missionsRead.Finish()
	if err := errors.Join(scoreError, sessionError, activityError, missionsError); err != nil {
		return nil, err
	}

	home := GetHome200JSONResponse{
		Date:          toDate(missions.Date),
		PointsBalance: user.PointsBalance,
		Score:         toScore(score),
		LatestSession: mapOptional(latestSession, h.toMeasurementSession),
		StepCount:     activity.StepCount,
		LastSyncAt:    activity.LastSyncAt,
		Missions:      toMissionList(missions),
	}
	if activity.HeartRate != nil {
		home.HeartRate = &HeartRateReading{Bpm: *activity.HeartRate, MeasuredAt: *activity.HeartRateAt}
	}
	if activity.SleepMinutes != nil {
		home.LastSleep = &SleepTotal{Date: toDate(*activity.SleepDate), Minutes: *activity.SleepMinutes}
	}
	return home, nil
}
