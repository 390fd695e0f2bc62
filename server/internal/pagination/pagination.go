// Package pagination implements keyset pagination over a timestamp and an id.
package pagination

import (
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
)

const defaultLimit = 20

// Cursor is the sort key of a page's last row.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// Request selects one page. After is nil for the first page.
type Request struct {
	Limit int
	After *Cursor
}

// Page is one page of rows. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// ParseRequest reads the `cursor` and `limit` query parameters. The OpenAPI file bounds limit.
func ParseRequest(cursor *string, limit *int) (Request, error) {
	request := Request{Limit: defaultLimit}
	if limit != nil {
		request.Limit = *limit
	}
	if cursor != nil {
		after, err := decodeCursor(*cursor)
		if err != nil {
			return Request{}, apperror.New(apperror.RequestInvalid, "cursor %q is not a nextCursor value", *cursor).WithField("cursor")
		}
		request.After = &after
	}
	return request, nil
}

// OrderNewestFirst returns a GORM scope that selects the page in descending
// order, plus one row that tells BuildPage whether another page follows.
func (r Request) OrderNewestFirst(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return r.buildScope(timeColumn, idColumn, "<", "DESC")
}

// OrderOldestFirst is OrderNewestFirst in ascending order.
func (r Request) OrderOldestFirst(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return r.buildScope(timeColumn, idColumn, ">", "ASC")
}

func (r Request) buildScope(timeColumn, idColumn, operator, direction string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if r.After != nil {
			db = db.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", timeColumn, idColumn, operator), r.After.Time, r.After.ID)
		}
		return db.Order(timeColumn + " " + direction).Order(idColumn + " " + direction).Limit(r.Limit + 1)
	}
}

// BuildPage turns up to request.Limit+1 rows into a page.
func BuildPage[T any](request Request, rows []T, getCursor func(T) Cursor) Page[T] {
	if len(rows) <= request.Limit {
		return Page[T]{Items: rows}
	}
	items := rows[:request.Limit]
	return Page[T]{Items: items, NextCursor: new(encodeCursor(getCursor(items[len(items)-1])))}
}

func encodeCursor(cursor Cursor) string {
	return base64.RawURLEncoding.EncodeToString([]byte(cursor.Time.UTC().Format(time.RFC3339Nano) + " " + cursor.ID.String()))
}

func decodeCursor(encoded string) (Cursor, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil {
		return Cursor{}, err
	}
	timeText, idText, _ := strings.Cut(string(decoded), " ")
	cursorTime, err := time.Parse(time.RFC3339Nano, timeText)
	if err != nil {
		return Cursor{}, err
	}
	id, err := uuid.Parse(idText)
	return Cursor{Time: cursorTime, ID: id}, err
}
