package httpapi

import "context"

// GetHome implements GET /home, with one statement for each of its three sources.
func (h *Handler) GetHome(ctx context.Context, _ GetHomeRequestObject) (GetHomeResponseObject, error) {
	user := getUser(ctx)
	measurements, err := h.Measurements.GetOverview(ctx, user)
	if err != nil {
		return nil, err
	}
	activity, err := h.Activity.GetOverview(ctx, user)
	if err != nil {
		return nil, err
	}
	missions, err := h.getMissionList(ctx)
	if err != nil {
		return nil, err
	}

	home := GetHome200JSONResponse{
		Date:          missions.Date,
		PointsBalance: user.PointsBalance,
		Score:         toScore(measurements.Score),
		StepCount:     activity.StepCount,
		LastSyncAt:    activity.LastSyncAt,
		Missions:      missions,
	}
	if measurements.LatestSession != nil {
		home.LatestSession = new(h.toMeasurementSession(*measurements.LatestSession))
	}
	if activity.HeartRate != nil {
		home.HeartRate = &HeartRateReading{Bpm: *activity.HeartRate, MeasuredAt: *activity.HeartRateAt}
	}
	if activity.SleepMinutes != nil {
		home.LastSleep = &SleepTotal{Date: toDate(*activity.SleepDate), Minutes: *activity.SleepMinutes}
	}
	return home, nil
}
