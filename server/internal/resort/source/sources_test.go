package source

import (
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

const (
	open    = api.LiftStatusOpen
	hold    = api.LiftStatusHold
	closed  = api.LiftStatusClosed
	unknown = api.LiftStatusUnknown
)

var midmorning = createTime(2027, 1, 15, 10, 0)

var fixtureNamesByDocumentID = map[string]string{
	"grand-hirafu":    "hirafu.html",
	"village-lifts":   "yukiyama-lifts.json",
	"village-weather": "yukiyama-weather.json",
	"kiroro":          "kiroro.html",
	"rusutsu-lifts":   "rusutsu-lifts.json",
	"rusutsu-snow":    "rusutsu-snow.html",
	"moiwa":           "moiwa.html",
}

func createTime(year int, month time.Month, day, hour, minute int) time.Time {
	return time.Date(year, month, day, hour, minute, 0, 0, resort.JST)
}

func readFixture(t testing.TB, documentID string) string {
	t.Helper()
	body, err := os.ReadFile(filepath.Join("testdata", fixtureNamesByDocumentID[documentID]))
	require.NoError(t, err)
	return string(body)
}

func parseDocument(documentID, body string, now time.Time) (resort.Reading, error) {
	found := documents[slices.IndexFunc(documents, func(d document) bool { return d.id == documentID })]
	return found.parse(found.resolveScope(), []byte(body), now)
}

func requireReading(t *testing.T, documentID, body string) resort.Reading {
	t.Helper()
	reading, err := parseDocument(documentID, body, midmorning)
	require.NoError(t, err)
	return reading
}

// describeLifts returns "id|status|hours|note" for each lift, without trailing empty fields.
func describeLifts(reading resort.Reading) []string {
	var descriptions []string
	for _, lift := range reading.Lifts {
		fields := []string{lift.ID, string(lift.Status), lift.Hours, lift.Note}
		descriptions = append(descriptions, strings.TrimRight(strings.Join(fields, "|"), "|"))
	}
	return descriptions
}

// assertReport compares the measurements and time of the reading's only report.
func assertReport(t *testing.T, expected resort.Report, reading resort.Reading) {
	t.Helper()
	require.Len(t, reading.Reports, 1)
	actual := reading.Reports[0]
	actual.ResortID, actual.AreaID, actual.Name = "", "", resort.LocalizedName{}
	actual.UpdatedAt = actual.UpdatedAt.In(resort.JST).Truncate(time.Minute)
	assert.Equal(t, expected, actual)
}

func TestHirafuReadsOnlyItsOwnPanel(t *testing.T) {
	reading := requireReading(t, "grand-hirafu", readFixture(t, "grand-hirafu"))

	assert.Equal(t, []string{"hirafu-ace-gondola|open|08:30–19:00|下り最終16:00", "hirafu-king-sixpack-3|hold"}, describeLifts(reading))
}

func TestHirafuReadsItsReportAndNotices(t *testing.T) {
	reading := requireReading(t, "grand-hirafu", readFixture(t, "grand-hirafu"))

	assertReport(t, resort.Report{
		SnowCm: new(28.0), DepthCm: new(310.0), TempC: new(-9.2), BaseTempC: new(-4.6), WindMps: new(12.0),
		Conditions: "blizzard", SnowQuality: "powder", UpdatedAt: createTime(2027, 1, 15, 7, 45),
	}, reading)
	assert.Equal(t, []string{"上部リフトは強風のため待機中です。\n次回の判断は11:00です。"}, reading.Notices)
}

func TestUnreadableReportKeepsTheLiftsOfTheSamePage(t *testing.T) {
	reading := requireReading(t, "grand-hirafu", strings.ReplaceAll(readFixture(t, "grand-hirafu"), "data-snow-datetime", ""))

	assert.Len(t, reading.Lifts, 2)
	assert.Empty(t, reading.Reports)
	assert.Equal(t, []string{`report skipped: no date and time in ""`}, reading.Warnings)
}

func TestYukiyamaLiftsAreMatchedByID(t *testing.T) {
	reading := requireReading(t, "village-lifts", readFixture(t, "village-lifts"))

	assert.Equal(t, []string{
		"village-niseko-gondola|open|08:30–16:00|Niseko Gondola: last ride 15:30",
		"village-wonderland-chair|closed",
		"village-banzai-chair|unknown",
	}, describeLifts(reading))
	assert.Equal(t, []string{
		`lift village-banzai-chair has unknown status "INSPECTION"`,
		`lift "Future Express" is not in the catalog`,
	}, reading.Warnings)
}

func TestYukiyamaWeatherRowsAreMatchedByName(t *testing.T) {
	reading := requireReading(t, "village-weather", readFixture(t, "village-weather"))

	assertReport(t, resort.Report{
		SnowCm: new(24.0), DepthCm: new(280.0), TempC: new(-10.5), BaseTempC: new(-5.0), WindMps: new(11.0),
		Conditions: "blizzard", SnowQuality: "powder", UpdatedAt: createTime(2027, 1, 15, 7, 44),
	}, reading)
	assert.Equal(t, []string{"Gates stay closed today."}, reading.Notices)
}

func TestYukiyamaReadsOtherNotationsOfTheSameValues(t *testing.T) {
	body := readFixture(t, "village-weather")
	variant := strings.NewReplacer("-10.5", "-1.05e1", "280", `"280"`, "2027-01-14T22:44:24.000000Z", "2027-01-15 07:44:24+09:00").Replace(body)

	assert.Equal(t, requireReading(t, "village-weather", body), requireReading(t, "village-weather", variant))
}

func TestKiroroPrefersItsMainPanelAndFallsBackToTheSidebar(t *testing.T) {
	reading := requireReading(t, "kiroro", readFixture(t, "kiroro"))

	assert.Equal(t, []string{
		"kiroro-gondola|open", "kiroro-asari-2-express|hold", "kiroro-yoichi-1-express|open", "kiroro-family-lift|closed",
	}, describeLifts(reading))
}

func TestKiroroReadsItsReportAndTopics(t *testing.T) {
	reading := requireReading(t, "kiroro", readFixture(t, "kiroro"))

	assertReport(t, resort.Report{
		SnowCm: new(34.0), DepthCm: new(360.0), BaseDepthCm: new(240.0), TempC: new(-12.0), BaseTempC: new(-7.0),
		Conditions: "snow", SnowQuality: "powder", UpdatedAt: createTime(2027, 1, 15, 8, 5),
	}, reading)
	assert.Equal(t, []string{"Night skiing starts at 16:30."}, reading.Notices)
}

func TestRusutsuReadsLiftsAndItsNotice(t *testing.T) {
	reading := requireReading(t, "rusutsu-lifts", readFixture(t, "rusutsu-lifts"))

	assert.Equal(t, []string{
		"rusutsu-west-1-quad-lift|open|09:00–16:30|最終乗車16:15", "rusutsu-yotei-gondola|closed", "rusutsu-isola-gondola|hold|09:00–15:30",
	}, describeLifts(reading))
	assert.Equal(t, []string{"本日はナイター営業を行います。\n20:00まで。"}, reading.Notices)
}

func TestRusutsuWaitingLiftIsClosedOutsideItsHours(t *testing.T) {
	reading, err := parseDocument("rusutsu-lifts", readFixture(t, "rusutsu-lifts"), createTime(2027, 1, 15, 15, 30).UTC())

	require.NoError(t, err)
	assert.Equal(t, closed, reading.Lifts[2].Status)
}

func TestRusutsuSnowReadsTheDayFirstAndDashesAsMissing(t *testing.T) {
	assertReport(t,
		resort.Report{DepthCm: new(185.0), TempC: new(-8.0), SnowQuality: "packed", UpdatedAt: createTime(2027, 1, 2, 8, 5)},
		requireReading(t, "rusutsu-snow", readFixture(t, "rusutsu-snow")))
}

func TestMoiwaReadsOnlyRowsWithAKnownLiftAndOneExactStatus(t *testing.T) {
	reading := requireReading(t, "moiwa", readFixture(t, "moiwa"))

	assert.Equal(t, []string{"moiwa-quad-lift|open|08:00–16:00", "moiwa-1-pair-lift|closed"}, describeLifts(reading))
}

func TestEveryUpstreamStatusIsMapped(t *testing.T) {
	for _, testCase := range []struct {
		documentID, fixtureStatus string
		textsByStatus             map[api.LiftStatus][]string
	}{
		{"village-lifts", "OPERATION_SLOWED", map[api.LiftStatus][]string{
			open:    {"OPERATING", "OPERATION_SLOWED", "OPERATING_SLOWED"},
			hold:    {"STANDBY", "OPERATION_TEMPORARILY_SUSPENDED"},
			closed:  {"SUSPENDED", "TODAY_CLOSED", "CLOSED", "SUSPENDED_CLOSED"},
			unknown: {"", "OPERATING_SOON"},
		}},
		{"grand-hirafu", "運行中", map[api.LiftStatus][]string{
			open: {"運行中", "減速運転"}, hold: {"待機調整中", "運行待ち"}, closed: {"本日営業終了", "運休/閉鎖中"}, unknown: {"運行中止"},
		}},
		{"kiroro", "Operating until 15:00", map[api.LiftStatus][]string{
			open:    {"Operating", "Operating Slowed", "OPERATING", "OPERATION_SLOWED"},
			hold:    {"Standby", "Operation Temporarily Suspended", "STANDBY", "OPERATION_TEMPORARILY_SUSPENDED"},
			closed:  {"Suspended", "Closed", "SUSPENDED", "TODAY_CLOSED"},
			unknown: {"— —", "Not Operating"},
		}},
		{"rusutsu-lifts", "運転中", map[api.LiftStatus][]string{
			open: {"運転中", "減速運転"}, hold: {"運行待ち", "待機調査中", "一時運休"}, closed: {"運休/本日営業終了"}, unknown: {"点検"},
		}},
	} {
		for expected, texts := range testCase.textsByStatus {
			for _, text := range texts {
				body := strings.ReplaceAll(readFixture(t, testCase.documentID), testCase.fixtureStatus, text)
				assert.Equal(t, expected, requireReading(t, testCase.documentID, body).Lifts[0].Status, "%s: %q", testCase.documentID, text)
			}
		}
	}
}

func TestUnrecognisableDocumentIsAnError(t *testing.T) {
	for documentID := range fixtureNamesByDocumentID {
		for _, body := range []string{"", "null", `{"results": [], "lift": []}`, "<h1>Under maintenance</h1>"} {
			_, err := parseDocument(documentID, body, midmorning)
			assert.Error(t, err, "%s: %q", documentID, body)
		}
	}
}

func TestMeasurementIsMissingUnlessItIsAPlausibleNumber(t *testing.T) {
	for text, expected := range map[string]*float64{
		"-2℃": new(-2.0), "−３．５ ℃": new(-3.5), "－ 4": new(-4.0), "0": new(0.0), "--": nil, "": nil, "999": nil,
	} {
		assert.Equal(t, expected, parseMeasurement(text, temperatureRangeC), text)
	}
}

func TestLongTextIsTruncatedWithoutControlCharacters(t *testing.T) {
	assert.Equal(t, "雪雪雪雪…", cleanText("雪\x00雪\u202e雪雪雪雪", 5))
}
