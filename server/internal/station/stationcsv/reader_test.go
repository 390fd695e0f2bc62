package stationcsv_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/korean"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"jaeda/internal/station"
	"jaeda/internal/station/stationcsv"
)

const (
	koreanHeader = "시설명,소재지도로명주소,위도,경도,운영시작시각,운영종료시각\n"
	koreanFile   = koreanHeader + "한빛 센터,서울 중구 1,37.5,127.25,9:00,18:00\n"
)

var expectedRows = []station.ImportRow{{Name: "한빛 센터", Address: "서울 중구 1", Lat: 37.5, Lng: 127.25, Hours: "09:00–18:00"}}

func TestReadRowsGivesTheSameStationForEveryLayout(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(koreanFile)
	require.NoError(t, err)
	files := map[string]string{
		"Korean headers":               koreanFile,
		"UTF-8 BOM":                    "\uFEFF" + koreanFile,
		"UTF-16 BOM":                   utf16File,
		"CRLF":                         strings.ReplaceAll(koreanFile, "\n", "\r\n"),
		"CR":                           strings.ReplaceAll(koreanFile, "\n", "\r"),
		"tabs":                         strings.ReplaceAll(koreanFile, ",", "\t"),
		"semicolons and decimal comma": strings.NewReplacer(",", ";", ".", ",").Replace(koreanFile),
		"decomposed Hangul":            norm.NFD.String(koreanFile),
		"title and blank rows":         "전국 \"측정소\" 목록\n\n,,,,,\n" + koreanFile + ",,,,,\n\n",
		"identical row twice":          koreanFile + "한빛 센터,서울 중구 1,37.5,127.25,9:00,18:00\n",
		"padded cells":                 koreanHeader + " 한빛  센터 , \"서울 중구 1\", 37.5 ,127.25,9:00 ,18:00\n",
		"Excel's 12-hour times":        koreanHeader + "한빛 센터,서울 중구 1,37.5,127.25,오전 9:00:00,6:00 PM\n",
		"English headers in any order": "LNG,Opening Hours,note,Address,Lat,NAME\n127.25,09:00–18:00,x,서울 중구 1,37.5,한빛 센터\n",
		"lot address alone":            "시설명,소재지도로명주소,소재지지번주소,위도,경도,운영시간\n한빛 센터,,서울 중구 1,37.5,127.25,09:00–18:00\n",
	}
	for name, file := range files {
		t.Run(name, func(t *testing.T) {
			rows, err := stationcsv.ReadRows(strings.NewReader(file), "utf-8")

			require.NoError(t, err)
			assert.Equal(t, expectedRows, rows)
		})
	}
}

func TestReadRowsDecodesCP949OnlyOnRequest(t *testing.T) {
	file, err := korean.EUCKR.NewEncoder().String(koreanFile)
	require.NoError(t, err)

	rows, err := stationcsv.ReadRows(strings.NewReader(file), "CP949")
	require.NoError(t, err)
	assert.Equal(t, expectedRows, rows)

	_, err = stationcsv.ReadRows(strings.NewReader(file), "utf-8")
	assert.ErrorContains(t, err, "line 1: text is not valid utf-8; name the file's encoding with --encoding")
}

func TestReadRowsReportsEveryInvalidLine(t *testing.T) {
	file := koreanFile +
		"A,Seoul,,127,,\n" +
		"B,Seoul,127,37.5,,\n" +
		"\n" +
		"C,Tokyo,35.68,139.69,,\n" +
		"D,Seoul,north,127,,\n" +
		",Seoul,37.5,127,,\n" +
		"F,Seoul,37.5,127,9:00,\n" +
		"G,Seoul, 2F,37.5,127,9:00,18:00\n" +
		"한빛 센터,서울 중구 1,36,127,,\n" +
		"H,Seoul,NaN,127,,\n" +
		"\"I,Seoul,37.5,127,,\n"

	rows, err := stationcsv.ReadRows(strings.NewReader(file), "utf-8")

	assert.Empty(t, rows)
	assert.EqualError(t, err, `line 3: latitude is missing
line 4: latitude 127 and longitude 37.5 are swapped
line 6: latitude 35.68 and longitude 139.69 are outside Korea
line 7: latitude "north" is not a number of decimal degrees
line 8: name has 0 characters; expected 1 to 100
line 9: closing time "" is not a time of day such as 09:00
line 10: row has 7 cells and the header has 6; quote text that contains the separator
line 11: name "한빛 센터" and address "서울 중구 1" repeat line 2 with other values
line 12: latitude NaN and longitude 127 are outside Korea
line 13: extraneous or missing " in quoted-field`)
}

func TestReadRowsNamesTheCauseOfAnUnusableFile(t *testing.T) {
	cases := []struct{ file, encoding, expectedError string }{
		{"name,address,lat\nA,B,37\n", "utf-8", "header has no longitude column; expected one of: longitude, lng"},
		{"", "utf-8", "file is empty"},
		{"name,address,lat,lng,lat\n", "utf-8", `header has column "lat" more than once`},
		{koreanHeader, "utf-8", "file has no station below its header"},
		{koreanFile, "latin1", `--encoding "latin1" is not supported`},
		{koreanFile, "cp949", "text is not valid cp949"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expectedError, func(t *testing.T) {
			_, err := stationcsv.ReadRows(strings.NewReader(testCase.file), testCase.encoding)

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}
