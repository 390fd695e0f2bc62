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

// mapSlice converts each element. The result is never nil, so it encodes as a JSON array.
func mapSlice[From, To any](elements []From, convert func(From) To) []To {
	converted := make([]To, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}

// getValueOrZero returns the value of an optional field, or its type's zero value.
func getValueOrZero[T any](optional *T) (value T) {
	if optional != nil {
		value = *optional
	}
	return value
}
