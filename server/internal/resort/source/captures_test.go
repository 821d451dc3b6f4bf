package source

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/amedas"
	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

var captureNamesByDocumentID = map[string]string{
	"grand-hirafu":     "grand-hirafu/status.html",
	"hanazono-lifts":   "yukiyama/379-hanazono-lifts.json",
	"hanazono-weather": "yukiyama/379-hanazono-weather.json",
	"village-lifts":    "yukiyama/394-village-lifts.json",
	"village-weather":  "yukiyama/394-village-weather.json",
	"kiroro":           "kiroro/dashboard-en.html",
	"rusutsu-lifts":    "rusutsu/get-front.json",
	"rusutsu-snow":     "rusutsu/weather-wrap-excerpt.html",
}

// readCapture returns a real response. Captures belong to the resorts, so they are not in the repository.
func readCapture(t *testing.T, name string) string {
	t.Helper()
	referenceDirectory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	if referenceDirectory == "" {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	body, err := os.ReadFile(filepath.Join(referenceDirectory, "upstream", "samples", name))
	require.NoError(t, err)
	return string(body)
}

func parseCapture(t *testing.T, documentID string) resort.Reading {
	t.Helper()
	reading := requireReading(t, documentID, readCapture(t, captureNamesByDocumentID[documentID]))
	require.Empty(t, reading.Warnings)
	return reading
}

func assertAllClosed(t *testing.T, expectedCount int, reading resort.Reading) {
	t.Helper()
	require.Len(t, reading.Lifts, expectedCount)
	for _, lift := range reading.Lifts {
		assert.Equal(t, closed, lift.Status, lift.ID)
	}
}

func TestHirafuCapture(t *testing.T) {
	reading := parseCapture(t, "grand-hirafu")

	assertAllClosed(t, 9, reading)
	assert.Equal(t, "hirafu-ace-gondola|closed|08:30–15:30|11/28 (土) 運行開始|下り最終4:00PM", describeLifts(reading)[0])
	assertReport(t, resort.Report{
		SnowCm: new(0.0), DepthCm: new(130.0), BaseDepthCm: new(0.0), TempC: new(1.4), BaseTempC: new(4.1), WindMps: new(2.0),
		Conditions: "cloudy", SnowQuality: "wet", UpdatedAt: createTime(2026, 11, 26, 10, 18),
	}, reading)
	require.Len(t, reading.Notices, 1)
	assert.True(t, strings.HasPrefix(reading.Notices[0], "2026-27シーズンは、2026年11月28日(土)にオープンいたします。\n"))
}

func TestHanazonoCaptures(t *testing.T) {
	assert.Equal(t, []string{
		"hanazono-symphony-gondola|closed|08:30–16:00",
		"hanazono-1|open|08:30–15:30|8:30~14:30, download 15:30",
		"hanazono-2|closed|08:40–15:00",
		"hanazono-3|closed|08:40–15:00",
	}, describeLifts(parseCapture(t, "hanazono-lifts")))
	assertReport(t, resort.Report{
		SnowCm: new(0.0), DepthCm: new(37.0), BaseDepthCm: new(20.0), TempC: new(6.0), BaseTempC: new(5.0), WindMps: new(1.0),
		Conditions: "cloudy", SnowQuality: "spring", UpdatedAt: createTime(2026, 11, 28, 8, 24),
	}, parseCapture(t, "hanazono-weather"))
}

func TestVillageCaptures(t *testing.T) {
	assert.Equal(t, []string{
		"village-niseko-gondola|closed",
		"village-upper-village-gondola|closed|08:30–15:30",
		"village-express|closed",
		"village-community-chair|closed|08:30–15:30",
		"village-banzai-chair|closed",
		"village-shin-mori-no-gondola|closed",
		"village-country-road-chair|closed",
		"village-wonderland-chair|closed",
	}, describeLifts(parseCapture(t, "village-lifts")))
	assertReport(t, resort.Report{
		SnowCm: new(0.0), DepthCm: new(183.0), BaseDepthCm: new(60.0), TempC: new(2.0), BaseTempC: new(6.0),
		Conditions: "clear", UpdatedAt: createTime(2026, 11, 28, 7, 44),
	}, parseCapture(t, "village-weather"))
}

func TestKiroroCapture(t *testing.T) {
	reading := parseCapture(t, "kiroro")

	assertAllClosed(t, 9, reading)
	assertReport(t, resort.Report{
		SnowCm: new(0.0), DepthCm: new(100.0), BaseDepthCm: new(30.0), TempC: new(-2.0), BaseTempC: new(4.0),
		Conditions: "cloudy", UpdatedAt: createTime(2026, 11, 27, 8, 38),
	}, reading)
	assert.Equal(t, []string{"Thank you for visiting. See you next season!"}, reading.Notices)
}

func TestRusutsuCaptures(t *testing.T) {
	reading := parseCapture(t, "rusutsu-lifts")

	assertAllClosed(t, 18, reading)
	assert.Equal(t, []string{"rusutsu-yotei-gondola|closed", "rusutsu-west-1-quad-lift|closed|09:00–16:30"}, describeLifts(reading)[:2])
	assert.Empty(t, reading.Notices)
	assertReport(t, resort.Report{TempC: new(7.0), UpdatedAt: createTime(2026, 10, 17, 8, 21)}, parseCapture(t, "rusutsu-snow"))
}

func TestAmedasCaptureGivesEachResortItsStation(t *testing.T) {
	observations, err := amedas.ParseObservations([]byte(readCapture(t, "jma/map-20210224150000.json")))
	require.NoError(t, err)

	reading, err := convertObservations(observations, midmorning)

	require.NoError(t, err)
	actual := map[string][]any{}
	for _, report := range reading.Reports {
		actual[report.ResortID] = []any{report.Name.En, *report.DepthCm, *report.SnowCm}
	}
	assert.Subset(t, actual, map[string][]any{
		"niseko-united": {"Kutchan", 187.0, 3.0}, "rusutsu": {"Kimobetsu", 120.0, 5.0}, "kiroro": {"Otaru", 66.0, 10.0},
	})
}

// The snapshot is another scraper's output on a day in season: raw status texts beside its own mapping.
func TestInSeasonStatusesAgreeWithAnIndependentScraper(t *testing.T) {
	var snapshot struct {
		Results map[string]struct {
			Lifts []struct {
				Raw    string
				Status api.LiftStatus
			}
		}
	}
	require.NoError(t, json.Unmarshal([]byte(readCapture(t, "in-season-statuses/live-2026-12-26T0102Z.json")), &snapshot))

	for name, statuses := range map[string]vocabulary[api.LiftStatus]{
		"niseko-hirafu": japaneseStatuses, "rusutsu": japaneseStatuses, "kiroro": englishStatuses,
		"niseko-annupuri": englishStatuses, "niseko-village": englishStatuses, "niseko-hanazono": englishStatuses,
	} {
		require.NotEmpty(t, snapshot.Results[name].Lifts, name)
		for _, lift := range snapshot.Results[name].Lifts {
			assert.Equal(t, lift.Status, statuses.findValue(lift.Raw, unknown), lift.Raw)
		}
	}
}

func TestFormattingVariantsOfCapturesGiveTheSameReading(t *testing.T) {
	for documentID, name := range captureNamesByDocumentID {
		assertVariantsAgree(t, documentID, readCapture(t, name))
	}
}
