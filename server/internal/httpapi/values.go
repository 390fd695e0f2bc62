package httpapi

import (
	openapitypes "github.com/oapi-codegen/runtime/types"

	"jaeda/internal/calendar"
	"jaeda/internal/localized"
)

func toDate(date calendar.Date) openapitypes.Date {
	return openapitypes.Date{Time: date.Time()}
}

func toLocalizedText(text localized.Text) LocalizedText {
	return LocalizedText{Ko: text.Ko, En: text.En}
}

func fromLocalizedText(text LocalizedText) localized.Text {
	return localized.Text{Ko: text.Ko, En: text.En}
}

// mapOptional converts the value of an optional field, and keeps nil.
func mapOptional[From, To any](optional *From, convert func(From) To) *To {
	if optional == nil {
		return nil
	}
	return new(convert(*optional))
}
