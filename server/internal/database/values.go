package database

import (
	"strings"

	"github.com/google/uuid"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns a LIKE pattern that matches text containing query literally.
func BuildContainsPattern(query string) string {
	return "%" + likeEscaper.Replace(query) + "%"
}

// NewID returns a version 7 UUID. These increase with time, so inserts append to their index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
