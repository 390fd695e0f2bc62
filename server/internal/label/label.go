// Package label holds the names that the report page and the exports show for domain values.
package label

import (
	"strconv"

	"jaeda/internal/account"
	"jaeda/internal/localized"
	"jaeda/internal/measurement"
	"jaeda/internal/metric"
)

// BloodPressure names a systolic and diastolic pair.
var BloodPressure = localized.Text{Ko: "혈압", En: "Blood pressure"}

// Types names each measurement type.
var Types = map[metric.Type]localized.Text{
	metric.Weight:     {Ko: "체중", En: "Weight"},
	metric.BodyFatPct: {Ko: "체지방률", En: "Body fat"},
	metric.MuscleKg:   {Ko: "골격근량", En: "Skeletal muscle"},
	metric.BMI:        {Ko: "BMI", En: "BMI"},
	metric.Systolic:   {Ko: "수축기 혈압", En: "Systolic pressure"},
	metric.Diastolic:  {Ko: "이완기 혈압", En: "Diastolic pressure"},
	metric.Glucose:    {Ko: "공복 혈당", En: "Fasting glucose"},
	metric.TotalChol:  {Ko: "총콜레스테롤", En: "Total cholesterol"},
	metric.Height:     {Ko: "키", En: "Height"},
	metric.WaistCm:    {Ko: "허리둘레", En: "Waist"},
	metric.Stress:     {Ko: "스트레스", En: "Stress"},
}

// Bands names each band except metric.BandNone.
var Bands = map[metric.Band]localized.Text{
	metric.BandLow:        {Ko: "낮음", En: "Low"},
	metric.BandNormal:     {Ko: "정상", En: "Normal"},
	metric.BandBorderline: {Ko: "경계", En: "Borderline"},
	metric.BandHigh:       {Ko: "높음", En: "High"},
}

// Sources names each source of a measurement session.
var Sources = map[measurement.Source]localized.Text{
	measurement.SourceStation: {Ko: "측정소", En: "Station"},
	measurement.SourceScale:   {Ko: "가정용 체중계", En: "Home scale"},
	measurement.SourceManual:  {Ko: "직접 입력", En: "Self-reported"},
}

// Translate returns text in language.
func Translate(text localized.Text, language account.Language) string {
	if language == account.LanguageKorean {
		return text.Ko
	}
	return text.En
}

// DescribeSource returns the source of session, followed by the station's name if it has one.
func DescribeSource(session measurement.Session, language account.Language) string {
	source := Translate(Sources[session.Source], language)
	if session.StationName == nil {
		return source
	}
	return source + " · " + *session.StationName
}

// FormatValue returns value with the decimals of its type.
func FormatValue(measurementType metric.Type, value float64) string {
	return strconv.FormatFloat(value, 'f', measurementType.Decimals(), 64)
}
