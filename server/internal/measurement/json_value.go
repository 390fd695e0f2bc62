package measurement

import (
	"database/sql/driver"
	"encoding/json"
)

// jsonValue passes a map or a slice as one JSON parameter. GORM would expand a slice into a list
// of parameters, which makes a different prepared statement for each length.
type jsonValue struct{ content any }

func (v jsonValue) Value() (driver.Value, error) {
	encoded, err := json.Marshal(v.content)
	return string(encoded), err
}
