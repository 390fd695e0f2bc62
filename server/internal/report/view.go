package report

import (
	"slices"
	"time"

	"jaeda/internal/account"
	"jaeda/internal/label"
	"jaeda/internal/measurement"
	"jaeda/internal/metric"
)

const (
	maxHistoryRowCount = 30
	recentPeriod       = 7 * 24 * time.Hour
	noonHour           = 12
)

// pageView is the data of templates/report.html.
type pageView struct {
	Language                      account.Language
	Text                          pageText
	Sex                           string
	Age, MonthCount, SessionCount int
	HeightCm                      float64
	From, To, ExpiresAt, TimeZone string
	Latest                        []latestRow
	Averages                      []averageRow
	Trends                        []trendView
	History                       []historyRow
}

type latestRow struct {
	Reading                         valueView
	NormalRange, MeasuredAt, Source string
}

type averageRow struct {
	Name, Spread string
	Mean         valueView
	ReadingCount int
}

type trendView struct {
	Mean         valueView
	Spread       string
	ReadingCount int
	Chart        chart
}

type historyRow struct {
	MeasuredAt, Source string
	Readings           []valueView
}

func buildPageView(content Content, language account.Language) pageView {
	user := content.User
	format := formatter{language: language, text: pageTextByLanguage[language], location: user.GetLocation()}
	return pageView{
		Language: language, Text: format.text,
		Sex: format.text.Sexes[*user.Sex], Age: user.GetAge(content.To), HeightCm: *user.HeightCm,
		MonthCount: content.MonthCount, SessionCount: len(content.Sessions),
		From: format.formatDate(content.From), To: format.formatDate(content.To),
		ExpiresAt: format.formatDateTime(content.ExpiresAt), TimeZone: user.TimeZone,
		Latest:   listLatestRows(content, format),
		Averages: listAverageRows(content, format),
		Trends:   listTrends(content, format),
		History:  listHistoryRows(content, format),
	}
}

func listLatestRows(content Content, format formatter) []latestRow {
	var rows []latestRow
	for _, kind := range kinds {
		readings := listReadings(content.LatestSessions, kind)
		if len(readings) == 0 {
			continue
		}
		latest := readings[0]
		rows = append(rows, latestRow{
			Reading:     format.buildValueView(kind, latest.values, latest.band),
			NormalRange: format.formatNormalRange(latest),
			MeasuredAt:  format.formatDateTime(latest.session.MeasuredAt),
			Source:      label.DescribeSource(latest.session, format.language),
		})
	}
	return rows
}

// listAverageRows averages the period's blood pressure as a whole, then by recency, time of day and source.
func listAverageRows(content Content, format formatter) []averageRow {
	type session = measurement.Session
	groups := []struct {
		name     string
		includes func(session) bool
	}{
		{format.text.WholePeriod, func(session) bool { return true }},
		{format.text.LastWeek, func(s session) bool { return content.To.Sub(s.MeasuredAt) <= recentPeriod }},
		{format.text.BeforeNoon, func(s session) bool { return s.MeasuredAt.In(format.location).Hour() < noonHour }},
		{format.text.FromNoon, func(s session) bool { return s.MeasuredAt.In(format.location).Hour() >= noonHour }},
		{format.text.AtStations, func(s session) bool { return s.Source == measurement.SourceStation }},
		{format.text.AtHome, func(s session) bool { return s.Source != measurement.SourceStation }},
	}
	allReadings := listReadings(content.Sessions, bloodPressure)
	var rows []averageRow
	for _, group := range groups {
		readings := slices.DeleteFunc(slices.Clone(allReadings), func(r reading) bool { return !group.includes(r.session) })
		if len(readings) == 0 {
			continue
		}
		summary := computeStatistics(readings)
		band := metric.ClassifyBloodPressure(summary.mean[0], summary.mean[1])
		rows = append(rows, averageRow{
			Name: group.name, Spread: formatSpread(bloodPressure, summary),
			Mean: format.buildValueView(bloodPressure, summary.mean, band), ReadingCount: len(readings),
		})
	}
	return rows
}

// listTrends omits height, and each kind with fewer than two readings in the period.
func listTrends(content Content, format formatter) []trendView {
	var trends []trendView
	for _, kind := range kinds {
		readings := listReadings(content.Sessions, kind)
		if len(readings) < 2 || kind[0] == metric.Height {
			continue
		}
		summary := computeStatistics(readings)
		trends = append(trends, trendView{
			Mean: format.buildValueView(kind, summary.mean, metric.BandNone), Spread: formatSpread(kind, summary),
			ReadingCount: len(readings), Chart: buildChart(readings, content, format),
		})
	}
	return trends
}

func listHistoryRows(content Content, format formatter) []historyRow {
	var rows []historyRow
	for _, session := range content.Sessions[:min(len(content.Sessions), maxHistoryRowCount)] {
		row := historyRow{MeasuredAt: format.formatDateTime(session.MeasuredAt), Source: label.DescribeSource(session, format.language)}
		for _, kind := range kinds {
			if reading, isFound := findReading(session, kind); isFound {
				row.Readings = append(row.Readings, format.buildValueView(kind, reading.values, reading.band))
			}
		}
		rows = append(rows, row)
	}
	return rows
}
