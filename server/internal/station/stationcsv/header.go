package stationcsv

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"jaeda/internal/station"
)

// column lists the accepted header names, normalized, with the preferred one first.
type column []string

var (
	nameColumn = column{
		"name", "stationname", "시설명", "건강증진센터명", "측정소명", "센터명", "보건소명", "보건기관명", "장소명", "명칭", "이름", "기관명",
	}
	addressColumn   = column{"address", "소재지도로명주소", "도로명주소", "주소", "소재지주소", "소재지", "소재지지번주소", "지번주소"}
	latitudeColumn  = column{"latitude", "lat", "위도"}
	longitudeColumn = column{"longitude", "lng", "lon", "long", "경도"}
	hoursColumn     = column{"hours", "openinghours", "운영시간"}
	opensColumn     = column{"opens", "opensat", "open", "openingtime", "운영시작시각", "운영시작시간", "평일운영시작시각"}
	closesColumn    = column{"closes", "closesat", "close", "closingtime", "운영종료시각", "운영종료시간", "평일운영종료시각"}

	requiredColumns = []column{nameColumn, addressColumn, latitudeColumn, longitudeColumn}
	allColumns      = slices.Concat(requiredColumns, []column{hoursColumn, opensColumn, closesColumn})
)

var separators = []rune{',', ';', '\t', '|'}

// maxHeaderRow leaves room for a title and notes above the header.
const maxHeaderRow = 20

// header holds the normalized name of each column of the file.
type header []string

// findHeader returns a reader that is positioned below the first row that, with one of the
// separators, names all required columns.
func findHeader(text string) (*csv.Reader, header, error) {
	fewestMissing := requiredColumns
	for _, separator := range separators {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = separator
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = separator != '\t'
		for range maxHeaderRow {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				break
			}
			candidate := newHeader(cells)
			missing := candidate.listMissingColumns()
			if len(missing) == 0 {
				return reader, candidate, candidate.rejectRepeatedColumns()
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, nil, newMissingColumnsError(fewestMissing)
}

func newHeader(cells []string) header {
	names := make(header, len(cells))
	for index, cell := range cells {
		name := strings.Join(strings.Fields(strings.ToLower(norm.NFKC.String(cell))), "")
		names[index] = strings.NewReplacer("_", "", "-", "").Replace(name)
	}
	return names
}

func (h header) listMissingColumns() []column {
	return slices.DeleteFunc(slices.Clone(requiredColumns), func(required column) bool {
		return slices.ContainsFunc(required, func(name string) bool { return slices.Contains(h, name) })
	})
}

func (h header) rejectRepeatedColumns() error {
	for _, name := range slices.Concat(allColumns...) {
		if index := slices.Index(h, name); index >= 0 && slices.Contains(h[index+1:], name) {
			return fmt.Errorf("header has column %q more than once", name)
		}
	}
	return nil
}

// getText returns the first non-empty cell of the column, so that a row without a road address
// falls back on its lot address.
func (h header) getText(cells []string, names column) string {
	for _, name := range names {
		index := slices.Index(h, name)
		if index < 0 || index >= len(cells) {
			continue
		}
		if text := station.NormalizeText(cells[index]); text != "" {
			return text
		}
	}
	return ""
}

func newMissingColumnsError(missing []column) error {
	var columnErrors []error
	for _, names := range missing {
		columnErrors = append(columnErrors,
			fmt.Errorf("header has no %s column; expected one of: %s", names[0], strings.Join(names, ", ")))
	}
	return errors.Join(columnErrors...)
}
