package stationcsv

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"jaeda/internal/apperror"
	"jaeda/internal/station"
)

// The bounding box of South Korea with its islands.
const (
	minLatitude, maxLatitude   = 33.0, 38.7
	minLongitude, maxLongitude = 124.5, 132.0
)

// timeLayouts are the forms in which the portal and Excel write a time of day.
var timeLayouts = []string{"15:04", "15:04:05", "1504", "3:04 PM", "3:04:05 PM", "PM 3:04", "PM 3:04:05"}

func parseRow(columns header, cells []string) (station.ImportRow, error) {
	if len(cells) > len(columns) && !isBlank(cells[len(columns):]) {
		return station.ImportRow{}, fmt.Errorf(
			"row has %d cells and the header has %d; quote text that contains the separator", len(cells), len(columns))
	}
	row := station.ImportRow{Name: columns.getText(cells, nameColumn), Address: columns.getText(cells, addressColumn)}
	var err error
	row.Lat, row.Lng, err = parseCoordinates(columns.getText(cells, latitudeColumn), columns.getText(cells, longitudeColumn))
	if err != nil {
		return station.ImportRow{}, err
	}
	if row.Hours = columns.getText(cells, hoursColumn); row.Hours == "" {
		row.Hours, err = formatHours(columns.getText(cells, opensColumn), columns.getText(cells, closesColumn))
		if err != nil {
			return station.ImportRow{}, err
		}
	}
	err = station.ValidateTexts(row.Name, row.Address, row.Hours)
	// The API's error code means nothing on the command line.
	if codedError, isCoded := errors.AsType[*apperror.Error](err); isCoded {
		err = errors.New(codedError.Message)
	}
	return row, err
}

func parseCoordinates(latitudeText, longitudeText string) (latitude, longitude float64, err error) {
	if latitude, err = parseDegrees("latitude", latitudeText); err != nil {
		return 0, 0, err
	}
	if longitude, err = parseDegrees("longitude", longitudeText); err != nil {
		return 0, 0, err
	}
	switch {
	case isInKorea(latitude, longitude):
		return latitude, longitude, nil
	case isInKorea(longitude, latitude):
		return 0, 0, fmt.Errorf("latitude %s and longitude %s are swapped", latitudeText, longitudeText)
	default:
		return 0, 0, fmt.Errorf("latitude %s and longitude %s are outside Korea", latitudeText, longitudeText)
	}
}

// parseDegrees reads a comma as the decimal mark: degrees never have a thousands separator.
func parseDegrees(columnName, text string) (float64, error) {
	if text == "" {
		return 0, fmt.Errorf("%s is missing", columnName)
	}
	degrees, err := strconv.ParseFloat(strings.Replace(norm.NFKC.String(text), ",", ".", 1), 64)
	if err != nil {
		return 0, fmt.Errorf("%s %q is not a number of decimal degrees", columnName, text)
	}
	return degrees, nil
}

func isInKorea(latitude, longitude float64) bool {
	return latitude >= minLatitude && latitude <= maxLatitude && longitude >= minLongitude && longitude <= maxLongitude
}

func formatHours(opensText, closesText string) (string, error) {
	if opensText == "" && closesText == "" {
		return "", nil
	}
	opens, err := formatTimeOfDay("opening time", opensText)
	if err != nil {
		return "", err
	}
	closes, err := formatTimeOfDay("closing time", closesText)
	if err != nil {
		return "", err
	}
	return opens + "–" + closes, nil
}

func formatTimeOfDay(columnName, text string) (string, error) {
	value := strings.NewReplacer("오전", "AM", "오후", "PM").Replace(strings.ToUpper(norm.NFKC.String(text)))
	if value == "24:00" || value == "24:00:00" {
		return "24:00", nil
	}
	for _, layout := range timeLayouts {
		if parsed, err := time.Parse(layout, value); err == nil {
			return parsed.Format("15:04"), nil
		}
	}
	return "", fmt.Errorf("%s %q is not a time of day such as 09:00", columnName, text)
}
