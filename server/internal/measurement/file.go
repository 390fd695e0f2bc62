package measurement

import (
	"fmt"
	"path"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/station"
)

// The limits on the files of one upload.
const (
	MaxFileCount = 5
	maxFileBytes = 10 << 20
)

const maxFileStemLength = 100

// fileExtensions lists the accepted content types.
var fileExtensions = map[string]string{"application/pdf": ".pdf", "image/png": ".png", "image/jpeg": ".jpg"}

// File is a document that a station attached to a session. ID is its name on disk.
type File struct {
	ID          uuid.UUID `json:"id"`
	SessionID   uuid.UUID `json:"session_id"`
	Position    int       `json:"position"`
	Name        string    `json:"name"`
	ContentType string    `json:"content_type"`
	SizeBytes   int64     `json:"size_bytes"`
}

// TableName implements gorm's Tabler.
func (File) TableName() string { return "measurement_files" }

// buildDisplayName reduces the station's file name to printable text without a directory, and
// gives it the extension of the detected content.
func buildDisplayName(uploadedName, contentType string) string {
	printableName := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return -1
		}
		return character
	}, strings.ToValidUTF8(uploadedName, ""))
	baseName := printableName[strings.LastIndexAny(printableName, `/\`)+1:]
	stem := []rune(station.NormalizeText(strings.TrimSuffix(baseName, path.Ext(baseName))))
	if len(stem) == 0 {
		stem = []rune("result")
	}
	return string(stem[:min(len(stem), maxFileStemLength)]) + fileExtensions[contentType]
}

// attachFiles records files for the session and takes them off the deletion queue.
func attachFiles(tx *gorm.DB, sessionID uuid.UUID, files []File) error {
	if len(files) == 0 {
		return nil
	}
	for index := range files {
		files[index].SessionID, files[index].Position = sessionID, index
	}
	if err := tx.Create(&files).Error; err != nil {
		return fmt.Errorf("record the files of measurement session %s: %w", sessionID, err)
	}
	if err := tx.Exec(`DELETE FROM file_deletions WHERE file_id IN ?`, listFileIDs(files)).Error; err != nil {
		return fmt.Errorf("keep the files of measurement session %s: %w", sessionID, err)
	}
	return nil
}

func listFileIDs(files []File) []uuid.UUID {
	ids := make([]uuid.UUID, len(files))
	for index, file := range files {
		ids[index] = file.ID
	}
	return ids
}
