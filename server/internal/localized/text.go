// Package localized holds text that operators write in both of the app's languages.
package localized

import (
	"strings"

	"jaeda/internal/apperror"
)

// Text is one title or name in Korean and English.
type Text struct {
	Ko string
	En string
}

// Normalize trims both translations and refuses a blank one. field is the text's name in the request.
func (t Text) Normalize(field string) (Text, error) {
	trimmed := Text{Ko: strings.TrimSpace(t.Ko), En: strings.TrimSpace(t.En)}
	switch {
	case trimmed.Ko == "":
		return Text{}, apperror.New(apperror.RequestInvalid, "%s.ko is blank", field).WithField(field + ".ko")
	case trimmed.En == "":
		return Text{}, apperror.New(apperror.RequestInvalid, "%s.en is blank", field).WithField(field + ".en")
	}
	return trimmed, nil
}
