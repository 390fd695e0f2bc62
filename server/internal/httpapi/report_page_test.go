package httpapi_test

import (
	"html"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/account"
	"jaeda/internal/apitest"
)

var tagPattern = regexp.MustCompile(`<[^>]*>`)

func selectEnglish(user *account.User) { user.Language = account.LanguageEnglish }

func readReportPage(member *apitest.Client, monthCount int) string {
	return string(member.Get(createReport(member, monthCount).URL).RequireStatus(http.StatusOK).Body)
}

// listElementTexts returns the text of each tagName element in the section with sectionID.
func listElementTexts(page, sectionID, tagName string) []string {
	section := regexp.MustCompile(`(?s)<section id="` + sectionID + `">.*?</section>`).FindString(page)
	var texts []string
	for _, element := range regexp.MustCompile(`(?s)<`+tagName+`>.*?</`+tagName+`>`).FindAllString(section, -1) {
		texts = append(texts, strings.Join(strings.Fields(html.UnescapeString(tagPattern.ReplaceAllString(element, " "))), " "))
	}
	return texts
}

func TestReportShowsTheLatestValueOfEachTypeWithItsBandAndSource(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember(selectEnglish)
	enterReading(member, parseSeoulTime("01-05 08:00"), apitest.Values{"systolic": 118, "diastolic": 76, "glucose": 104, "muscleKg": 31})
	server.CreateStation().UploadFor(member, parseSeoulTime("01-12 09:30"), apitest.Values{"systolic": 150, "diastolic": 95, "height": 175})

	assert.Equal(t, []string{
		"Measurement Value Band Normal range Measured Source",
		"Blood pressure 150/95 mmHg High Normal range below 120/80 12 Jan 2027 09:30 Station · City Hall Station",
		"Fasting glucose 104 mg/dL Borderline Normal range 70–99 5 Jan 2027 08:00 Self-reported",
		"Skeletal muscle 31.0 kg Normal Normal range 26.1 or more 5 Jan 2027 08:00 Self-reported",
		"Height 175.0 cm 12 Jan 2027 09:30 Station · City Hall Station",
	}, listElementTexts(readReportPage(member, 6), "latest", "tr"))
}

func TestReportAveragesBloodPressureByRecencyTimeOfDayAndSource(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember(selectEnglish)
	enterReading(member, parseSeoulTime("01-02 11:59"), apitest.Values{"systolic": 110, "diastolic": 70})
	enterReading(member, parseSeoulTime("01-10 07:00"), apitest.Values{"systolic": 121, "diastolic": 78})
	server.CreateStation().UploadFor(member, parseSeoulTime("01-12 12:00"), apitest.Values{"systolic": 150, "diastolic": 95})

	assert.Equal(t, []string{
		"Group Average Band Range Readings",
		"Whole period 127/81 mmHg Borderline Range 110–150 / 70–95 Readings 3",
		"Last 7 days 136/87 mmHg Borderline Range 121–150 / 78–95 Readings 2",
		"Before noon 116/74 mmHg Normal Range 110–121 / 70–78 Readings 2",
		"After noon 150/95 mmHg High Range 150 / 95 Readings 1",
		"At stations 150/95 mmHg High Range 150 / 95 Readings 1",
		"Self-measured 116/74 mmHg Normal Range 110–121 / 70–78 Readings 2",
	}, listElementTexts(readReportPage(member, 3), "averages", "tr"))
}

func TestReportTrendsCoverOnlyTheChosenPeriod(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember(selectEnglish)
	for dayCount, glucose := range map[int]float64{1: 90, 60: 100, 120: 140} {
		enterReading(member, getTimeDaysAgo(dayCount), apitest.Values{"glucose": glucose})
	}

	assert.Equal(t, []string{"Fasting glucose Average 95 mg/dL 2 readings · Range 90–100"},
		listElementTexts(readReportPage(member, 3), "trends", "figcaption"))
	assert.Equal(t, []string{"Fasting glucose Average 110 mg/dL 3 readings · Range 90–140"},
		listElementTexts(readReportPage(member, 6), "trends", "figcaption"))
}

func TestReportSaysWhenItsListOfResultsIsShortened(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember(selectEnglish)
	for dayCount := range 31 {
		enterReading(member, getTimeDaysAgo(dayCount), apitest.Values{"glucose": 90})
	}

	page := readReportPage(member, 3)

	assert.Contains(t, page, "The latest 30 of 31 results.")
	assert.Len(t, listElementTexts(page, "history", "p"), 30)
}

func TestReportSaysWhenItsValuesPrecedeThePeriod(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember(selectEnglish)
	enterReading(member, getTimeDaysAgo(120), apitest.Values{"glucose": 90})

	assert.Contains(t, readReportPage(member, 3), "The values above were measured earlier.")
}

func TestReportHoldsNoValueOfAnotherMemberAndNoEmailAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember(selectEnglish)
	enterReading(server.CreateMember(), getTimeDaysAgo(1), apitest.Values{"glucose": 90})

	page := readReportPage(member, 6)

	assert.Contains(t, page, "No results have been recorded yet.")
	assert.NotContains(t, page, member.User.Email)
}

func TestReportUsesTheMembersLanguageUnlessTheURLNamesOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	url := createReport(server.CreateMember(), 6).URL

	assert.Contains(t, string(server.NewClient().Get(url).Body), "이 리포트는 진단이 아니에요")
	assert.Contains(t, string(server.NewClient().Get(url+"?language=en").Body), "This report is not a diagnosis")
}

func TestStationNameStaysTextOnTheReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	server.CreateStation(apitest.JSON{"name": "<script>"}).UploadFor(member, getTimeDaysAgo(1), highBloodPressure)

	page := readReportPage(member, 6)

	assert.Contains(t, page, "측정소 · &lt;script&gt;")
	assert.NotContains(t, page, "<script")
}
