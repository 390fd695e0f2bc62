package export

import (
	"archive/zip"
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"regexp"

	"jaeda/internal/account"
	"jaeda/internal/label"
	"jaeda/internal/localized"
)

// Without the byte order mark, Korean Excel reads a CSV file as CP949.
const byteOrderMark = "\uFEFF"

// table is one CSV file of the archive.
type table struct {
	fileName  string
	columns   []localized.Text
	writeRows func(context.Context, *csv.Writer, account.User) error
}

func (s *Service) writeArchive(ctx context.Context, output io.Writer, user account.User) error {
	archive := zip.NewWriter(output)
	for _, table := range s.listTables() {
		// A zip entry's time has no zone in most readers, so it is the member's local time.
		header := zip.FileHeader{Name: table.fileName, Method: zip.Deflate, Modified: s.clock.Now().In(user.GetLocation())}
		file, err := archive.CreateHeader(&header)
		if err != nil {
			return fmt.Errorf("add %s: %w", table.fileName, err)
		}
		if err := writeTable(ctx, file, table, user); err != nil {
			return fmt.Errorf("write %s: %w", table.fileName, err)
		}
	}
	return archive.Close()
}

func writeTable(ctx context.Context, file io.Writer, table table, user account.User) error {
	if _, err := io.WriteString(file, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(file)
	writer.UseCRLF = true
	header := make([]string, len(table.columns))
	for index, column := range table.columns {
		header[index] = label.Translate(column, user.Language)
	}
	if err := writer.Write(header); err != nil {
		return err
	}
	if err := table.writeRows(ctx, writer, user); err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

// East Asian spreadsheets also accept the full-width signs.
var formulaPattern = regexp.MustCompile(`^[\s\p{Z}]*[=+\-@＝＋－＠]`)

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if formulaPattern.MatchString(text) {
		return "'" + text
	}
	return text
}
