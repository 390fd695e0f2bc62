package measurement

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"jaeda/internal/metric"
)

// jsonValue passes a map or a slice as one JSON parameter. GORM would expand a slice into a list
// of parameters, which makes a different prepared statement for each length.
type jsonValue struct{ content any }

func (v jsonValue) Value() (driver.Value, error) {
	encoded, err := json.Marshal(v.content)
	return string(encoded), err
}

// scannedValues reads the text "type value type value …". A page of sessions holds hundreds of
// values, and decoding them as JSON is a third of that request's time in Go.
type scannedValues metric.Values

func (v *scannedValues) Scan(source any) error {
	text, _ := source.(string)
	words := strings.Fields(text)
	*v = make(scannedValues, len(words)/2)
	for pair := range slices.Chunk(words, 2) {
		value, err := strconv.ParseFloat(pair[1], 64)
		if err != nil {
			return fmt.Errorf("scan the value of %s: %w", pair[0], err)
		}
		(*v)[metric.Type(pair[0])] = value
	}
	return nil
}
