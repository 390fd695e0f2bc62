package httpapi

import (
	"context"

	"jaeda/internal/activity"
	"jaeda/internal/calendar"
	"jaeda/internal/score"
)

var sleepStages = map[activity.SleepStage]SleepStage{
	activity.StageAwake: SleepStageAwake,
	activity.StageLight: SleepStageLight,
	activity.StageDeep:  SleepStageDeep,
	activity.StageREM:   SleepStageRem,
}

// UploadDeviceSamples implements POST /device-samples.
func (h *Handler) UploadDeviceSamples(ctx context.Context, request UploadDeviceSamplesRequestObject) (UploadDeviceSamplesResponseObject, error) {
	result, err := h.Activity.UploadSamples(ctx, getUser(ctx).ID, mapSlice(request.Body.Samples, fromDeviceSample))
	if err != nil {
		return nil, err
	}
	return UploadDeviceSamples200JSONResponse{
		AcceptedCount: result.AcceptedCount,
		Rejected:      mapSlice(result.Rejections, toRejectedSample),
	}, nil
}

// GetActivity implements GET /activity.
func (h *Handler) GetActivity(ctx context.Context, request GetActivityRequestObject) (GetActivityResponseObject, error) {
	user := getUser(ctx)
	summaries, err := h.Activity.ListDays(ctx, user, calendar.DateOf(request.Params.From.Time), calendar.DateOf(request.Params.To.Time))
	if err != nil {
		return nil, err
	}
	days := mapSlice(summaries, toActivityDay)
	if len(days) == 1 {
		days[0].Hours = new(mapSlice(summaries[0].ListHours(user.GetLocation()), toActivityHour))
		days[0].SleepSegments = new(mapSlice(summaries[0].SleepSegments, toSleepSegment))
	}
	return GetActivity200JSONResponse{Days: days, StepGoal: score.StepGoal}, nil
}

func fromDeviceSample(sample DeviceSample) activity.SampleInput {
	return activity.SampleInput{
		Interval: activity.Interval{Start: sample.Start, End: sample.End},
		Type:     activity.SampleType(sample.Type),
		Origin:   activity.Origin(sample.Origin),
		Value:    sample.Value,
		DeviceID: sample.DeviceID,
	}
}

func toRejectedSample(rejection activity.Rejection) RejectedSample {
	return RejectedSample{Index: rejection.Index, Code: ErrorCodeValueOutOfRange, Message: rejection.Message}
}

func toActivityDay(summary activity.DailySummary) ActivityDay {
	day := ActivityDay{Date: toDate(summary.LocalDate), StepCount: summary.StepCount, SleepMinutes: summary.SleepMinutes}
	if summary.SleepMinutes != nil {
		day.SleepBand = new(Band(score.ClassifySleep(float64(*summary.SleepMinutes))))
		day.SleepStages = &SleepStageMinutes{
			Awake: getValueOrZero(summary.SleepAwakeMinutes),
			Light: getValueOrZero(summary.SleepLightMinutes),
			Deep:  getValueOrZero(summary.SleepDeepMinutes),
			Rem:   getValueOrZero(summary.SleepREMMinutes),
		}
	}
	if summary.HeartRateAverage != nil {
		day.HeartRate = &HeartRateSummary{
			Minimum: getValueOrZero(summary.HeartRateMinimum),
			Maximum: getValueOrZero(summary.HeartRateMaximum),
			Average: *summary.HeartRateAverage,
		}
	}
	return day
}

func toActivityHour(hour activity.Hour) ActivityHour {
	return ActivityHour{Start: hour.Start, StepCount: hour.StepCount, HeartRate: mapOptional(hour.HeartRate, toHeartRateSummary)}
}

func toHeartRateSummary(heartRate activity.HeartRateRange) HeartRateSummary {
	return HeartRateSummary{Minimum: heartRate.Minimum, Maximum: heartRate.Maximum, Average: heartRate.Average}
}

func toSleepSegment(segment activity.SleepSegment) SleepSegment {
	return SleepSegment{Stage: sleepStages[segment.Stage], Start: segment.Start, End: segment.End}
}
