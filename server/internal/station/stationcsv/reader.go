// Package stationcsv reads station lists as Excel and Korea's public data portal save them.
package stationcsv

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"jaeda/internal/station"
)

const maxFileBytes = 64 << 20

var encodings = map[string]encoding.Encoding{
	"utf-8":  unicode.UTF8,
	"utf8":   unicode.UTF8,
	"cp949":  korean.EUCKR,
	"euc-kr": korean.EUCKR,
}

// ReadRows returns every station of the file, or an error that lists every invalid line.
func ReadRows(file io.Reader, encodingName string) ([]station.ImportRow, error) {
	text, err := decodeText(file, encodingName)
	if err != nil {
		return nil, err
	}
	if strings.TrimSpace(text) == "" {
		return nil, errors.New("file is empty")
	}
	reader, columns, err := findHeader(text)
	if err != nil {
		return nil, err
	}
	return readDataRows(reader, columns)
}

func decodeText(file io.Reader, encodingName string) (string, error) {
	textEncoding, isKnown := encodings[strings.ToLower(encodingName)]
	if !isKnown {
		return "", fmt.Errorf("--encoding %q is not supported; expected utf-8 or cp949", encodingName)
	}
	decoded, err := io.ReadAll(io.LimitReader(
		transform.NewReader(file, unicode.BOMOverride(textEncoding.NewDecoder())), maxFileBytes+1))
	if err != nil {
		return "", fmt.Errorf("read file: %w", err)
	}
	if len(decoded) > maxFileBytes {
		return "", fmt.Errorf("file exceeds %d bytes", maxFileBytes)
	}
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(decoded))
	if index := strings.IndexRune(text, utf8.RuneError); index >= 0 {
		return "", fmt.Errorf(
			"line %d: text is not valid %s; name the file's encoding with --encoding (utf-8, or cp949 for Korean Excel)",
			strings.Count(text[:index], "\n")+1, encodingName)
	}
	return text, nil
}

func readDataRows(reader *csv.Reader, columns header) ([]station.ImportRow, error) {
	type identity struct{ name, address string }
	type occurrence struct {
		row  station.ImportRow
		line int
	}
	var rows []station.ImportRow
	var lineErrors []error
	firstOccurrences := map[identity]occurrence{}
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			lineErrors = append(lineErrors, fmt.Errorf("line %d: %w", parseError.StartLine, parseError.Err))
			continue
		}
		if err != nil {
			return nil, fmt.Errorf("read CSV: %w", err)
		}
		if isBlank(cells) {
			continue
		}
		line, _ := reader.FieldPos(0)
		row, err := parseRow(columns, cells)
		first, isRepeated := firstOccurrences[identity{row.Name, row.Address}]
		switch {
		case err != nil:
			lineErrors = append(lineErrors, fmt.Errorf("line %d: %w", line, err))
		case !isRepeated:
			firstOccurrences[identity{row.Name, row.Address}] = occurrence{row, line}
			rows = append(rows, row)
		case row != first.row:
			lineErrors = append(lineErrors, fmt.Errorf(
				"line %d: name %q and address %q repeat line %d with other values", line, row.Name, row.Address, first.line))
		}
	}
	if len(lineErrors) > 0 {
		return nil, errors.Join(lineErrors...)
	}
	if len(rows) == 0 {
		return nil, errors.New("file has no station below its header")
	}
	return rows, nil
}

func isBlank(cells []string) bool { return strings.TrimSpace(strings.Join(cells, "")) == "" }
