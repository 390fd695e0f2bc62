package report

import "jaeda/internal/account"

// pageText holds the page's words in one language. A Layout is for time.Format, a Format for fmt.Sprintf.
type pageText struct {
	DateLayout, MonthLayout, ScoreUnit, BelowFormat, AtLeastFormat string

	Brand, Title, OtherLanguage, OtherLanguageName string
	Member, MemberFormat, Period, PeriodFormat     string
	Sexes                                          map[account.Sex]string
	Empty, EmptyPeriod                             string

	LatestTitle, Item, Value, Band, NormalRange, MeasuredAt, Source string

	AveragesTitle, Group, Mean, Spread, Count, CountFormat          string
	WholePeriod, LastWeek, BeforeNoon, FromNoon, AtStations, AtHome string

	TrendsTitle, TooFewValues, DeviceDot, ManualDot, NormalLimit string

	HistoryTitle, HistoryLimitFormat string

	DisclaimerTitle, Disclaimer, RangeNote, ValidityFormat string
}

var pageTextByLanguage = map[account.Language]pageText{
	account.LanguageKorean: {
		DateLayout:    "2006. 1. 2.",
		MonthLayout:   "1월",
		ScoreUnit:     "점",
		BelowFormat:   "%s 미만",
		AtLeastFormat: "%s 이상",

		Brand:             "재다",
		Title:             "건강 측정 리포트",
		OtherLanguage:     "en",
		OtherLanguageName: "English",
		Member:            "회원",
		MemberFormat:      "%s · 만 %d세 · %g cm",
		Period:            "기간",
		PeriodFormat:      "최근 %d개월",
		Sexes:             map[account.Sex]string{account.SexMale: "남성", account.SexFemale: "여성"},
		Empty:             "아직 측정 기록이 없어요.",
		EmptyPeriod:       "이 기간에는 측정 기록이 없어요. 위 수치는 그 전에 측정한 값이에요.",

		LatestTitle: "최근 수치",
		Item:        "항목",
		Value:       "측정값",
		Band:        "구분",
		NormalRange: "정상 범위",
		MeasuredAt:  "측정 일시",
		Source:      "출처",

		AveragesTitle: "혈압 평균",
		Group:         "기준",
		Mean:          "평균",
		Spread:        "범위",
		Count:         "측정 횟수",
		CountFormat:   "%d회 측정",
		WholePeriod:   "전체 기간",
		LastWeek:      "최근 7일",
		BeforeNoon:    "오전",
		FromNoon:      "오후",
		AtStations:    "측정소",
		AtHome:        "자가 측정",

		TrendsTitle:  "변화 추이",
		TooFewValues: "이 기간에 두 번 이상 측정한 항목이 없어요.",
		DeviceDot:    "측정소·체중계",
		ManualDot:    "직접 입력",
		NormalLimit:  "정상 상한",

		HistoryTitle:       "측정 기록",
		HistoryLimitFormat: "전체 %[2]d건 중 최근 %[1]d건이에요. 평균과 추이에는 모든 기록이 들어가요.",

		DisclaimerTitle: "이 리포트는 진단이 아니에요",
		Disclaimer:      "재다는 질병을 진단하거나 치료하지 않아요. 운동과 식습관 같은 생활 습관을 개선하도록 도와요. 운동을 시작하기 전에 꼭 의사나 전문가와 상담해 주세요.",
		RangeNote:       "정상 범위는 성인을 위한 참고용이에요. 직접 입력한 값과 공복 여부는 확인되지 않았어요. 기기가 BMI를 보내지 않으면 체중과 키로 계산해요.",
		ValidityFormat:  "시각은 %s 기준이에요. 이 링크는 %s까지 열 수 있어요.",
	},
	account.LanguageEnglish: {
		DateLayout:    "2 Jan 2006",
		MonthLayout:   "Jan",
		ScoreUnit:     "pts",
		BelowFormat:   "below %s",
		AtLeastFormat: "%s or more",

		Brand:             "Jaeda",
		Title:             "Health report",
		OtherLanguage:     "ko",
		OtherLanguageName: "한국어",
		Member:            "Member",
		MemberFormat:      "%s · %d years · %g cm",
		Period:            "Period",
		PeriodFormat:      "Last %d months",
		Sexes:             map[account.Sex]string{account.SexMale: "Male", account.SexFemale: "Female"},
		Empty:             "No results have been recorded yet.",
		EmptyPeriod:       "There are no results in this period. The values above were measured earlier.",

		LatestTitle: "Latest values",
		Item:        "Measurement",
		Value:       "Value",
		Band:        "Band",
		NormalRange: "Normal range",
		MeasuredAt:  "Measured",
		Source:      "Source",

		AveragesTitle: "Blood pressure averages",
		Group:         "Group",
		Mean:          "Average",
		Spread:        "Range",
		Count:         "Readings",
		CountFormat:   "%d readings",
		WholePeriod:   "Whole period",
		LastWeek:      "Last 7 days",
		BeforeNoon:    "Before noon",
		FromNoon:      "After noon",
		AtStations:    "At stations",
		AtHome:        "Self-measured",

		TrendsTitle:  "Trends",
		TooFewValues: "Nothing was measured more than once in this period.",
		DeviceDot:    "Station or scale",
		ManualDot:    "Self-reported",
		NormalLimit:  "Normal limit",

		HistoryTitle:       "Results",
		HistoryLimitFormat: "The latest %d of %d results. Averages and trends include all of them.",

		DisclaimerTitle: "This report is not a diagnosis",
		Disclaimer:      "Jaeda doesn’t diagnose or treat disease. It supports better habits, such as exercise and diet. Consult a doctor or an expert before you start exercising.",
		RangeNote:       "Ranges are a general guide for adults. Self-reported values and fasting are not verified. BMI is calculated from weight and height unless a device reports it.",
		ValidityFormat:  "Times are in %s. This link works until %s.",
	},
}
