package export

import (
	"context"
	"encoding/csv"
	"strconv"
	"time"

	"jaeda/internal/account"
	"jaeda/internal/label"
	"jaeda/internal/localized"
	"jaeda/internal/pagination"
	"jaeda/internal/reward"
)

var (
	dateColumn     = localized.Text{Ko: "날짜", En: "Date"}
	timeColumn     = localized.Text{Ko: "시각", En: "Time"}
	timeZoneColumn = localized.Text{Ko: "시간대", En: "Time zone"}

	measurementColumns = []localized.Text{
		dateColumn, timeColumn, timeZoneColumn,
		{Ko: "항목 코드", En: "Type"},
		{Ko: "항목", En: "Measurement"},
		{Ko: "측정값", En: "Value"},
		{Ko: "단위", En: "Unit"},
		{Ko: "구분", En: "Band"},
		{Ko: "출처", En: "Source"},
		{Ko: "측정소", En: "Station"},
	}
	activityColumns = []localized.Text{
		dateColumn,
		{Ko: "걸음 수", En: "Steps"},
		{Ko: "수면(분)", En: "Sleep (min)"},
		{Ko: "얕은 수면(분)", En: "Light sleep (min)"},
		{Ko: "깊은 수면(분)", En: "Deep sleep (min)"},
		{Ko: "렘수면(분)", En: "REM sleep (min)"},
		{Ko: "깬 시간(분)", En: "Awake (min)"},
		{Ko: "최저 심박수", En: "Lowest heart rate"},
		{Ko: "평균 심박수", En: "Average heart rate"},
		{Ko: "최고 심박수", En: "Highest heart rate"},
	}
	pointColumns = []localized.Text{
		dateColumn, timeColumn, timeZoneColumn,
		{Ko: "구분", En: "Reason"},
		{Ko: "내용", En: "Description"},
		{Ko: "포인트", En: "Points"},
	}

	reasonNames = map[reward.Reason]localized.Text{
		reward.ReasonMission:    {Ko: "미션", En: "Mission"},
		reward.ReasonRedemption: {Ko: "선물 교환", En: "Gift"},
		reward.ReasonRefund:     {Ko: "환불", En: "Refund"},
	}
)

func (s *Service) listTables() []table {
	return []table{
		{"measurements.csv", measurementColumns, s.writeMeasurementRows},
		{"daily-activity.csv", activityColumns, s.writeActivityRows},
		{"points.csv", pointColumns, s.writePointRows},
	}
}

func (s *Service) writeMeasurementRows(ctx context.Context, writer *csv.Writer, user account.User) error {
	for session, err := range s.sources.Measurements.IterateSessions(ctx, user, time.Time{}) {
		if err != nil {
			return err
		}
		stationName := ""
		if session.StationName != nil {
			stationName = escapeFormula(*session.StationName)
		}
		for _, item := range session.Items {
			err := writer.Write(append(formatInstant(session.MeasuredAt, user),
				string(item.Type), label.Translate(label.Types[item.Type], user.Language),
				label.FormatValue(item.Type, item.Value), item.Type.Unit(),
				label.Translate(label.Bands[item.Band], user.Language),
				label.Translate(label.Sources[session.Source], user.Language), stationName,
			))
			if err != nil {
				return err
			}
		}
	}
	return nil
}

func (s *Service) writeActivityRows(ctx context.Context, writer *csv.Writer, user account.User) error {
	days, err := s.sources.Activity.ListStoredDays(ctx, user)
	if err != nil {
		return err
	}
	for _, day := range days {
		err := writer.Write(append([]string{day.LocalDate.String()}, formatOptionalNumbers(
			day.StepCount, day.SleepMinutes, day.SleepLightMinutes, day.SleepDeepMinutes, day.SleepREMMinutes,
			day.SleepAwakeMinutes, day.HeartRateMinimum, day.HeartRateAverage, day.HeartRateMaximum,
		)...))
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) writePointRows(ctx context.Context, writer *csv.Writer, user account.User) error {
	entries := pagination.IterateRows(func(request pagination.Request) (pagination.Page[reward.PointEntry], error) {
		ledger, err := s.sources.Rewards.GetLedger(ctx, user, request)
		return ledger.Page, err
	})
	for entry, err := range entries {
		if err != nil {
			return err
		}
		err := writer.Write(append(formatInstant(entry.CreatedAt, user),
			label.Translate(reasonNames[entry.Reason], user.Language),
			escapeFormula(label.Translate(entry.Title, user.Language)), strconv.Itoa(entry.Delta),
		))
		if err != nil {
			return err
		}
	}
	return nil
}

// formatInstant returns the date, time and time zone cells. Excel reads RFC 3339 as text.
func formatInstant(instant time.Time, user account.User) []string {
	local := instant.In(user.GetLocation())
	return []string{local.Format(time.DateOnly), local.Format(time.TimeOnly), user.TimeZone}
}

// formatOptionalNumbers returns an empty cell for nil, which differs from 0.
func formatOptionalNumbers(numbers ...*int) []string {
	cells := make([]string, len(numbers))
	for index, number := range numbers {
		if number != nil {
			cells[index] = strconv.Itoa(*number)
		}
	}
	return cells
}
