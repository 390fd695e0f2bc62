package database

import (
	"encoding/json"
	"fmt"
	"strings"

	"gorm.io/gorm"
)

// RowQuery is a SELECT that returns exactly one row. Targets receive its columns, in order.
type RowQuery struct {
	SQL       string
	Arguments []any
	Targets   []any
}

// Read is a RowQuery with the step that follows it, so that several packages can share a statement.
type Read[Result any] struct {
	RowQuery
	// Finish builds the result. Call it after ScanRow has filled the targets.
	Finish func() (Result, error)
}

// ScanRow runs queries as one statement, which costs one round trip.
func ScanRow(db *gorm.DB, queries ...RowQuery) error {
	var (
		subqueries         []string
		arguments, targets []any
	)
	for index, query := range queries {
		subqueries = append(subqueries, fmt.Sprintf("(%s) AS query_%d", query.SQL, index))
		arguments, targets = append(arguments, query.Arguments...), append(targets, query.Targets...)
	}
	return db.Raw("SELECT * FROM "+strings.Join(subqueries, ", "), arguments...).Row().Scan(targets...)
}

// JSONTarget decodes a JSON column into the value that Pointer refers to. NULL leaves it unchanged.
type JSONTarget struct{ Pointer any }

// Scan implements sql.Scanner.
func (t JSONTarget) Scan(source any) error {
	if source == nil {
		return nil
	}
	document, isBytes := source.([]byte)
	if !isBytes {
		return fmt.Errorf("scan JSON: source has type %T, expected []byte", source)
	}
	return json.Unmarshal(document, t.Pointer)
}
