package amedas_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/amedas"
)

// winterDocument restates five stations' readings of 2021-02-24 15:00 JST in JMA's format.
const winterDocument = `{
	"16217": {"snow": [187, 0], "snow1h": [0, 0], "snow12h": [0, 0], "snow24h": [3, 0]},
	"16286": {"snow": [120, 0], "snow1h": [0, 0], "snow12h": [0, 0], "snow24h": [5, 0]},
	"16126": {"snow": [130, 0], "snow12h": [5, 0], "snow24h": [8, 0]},
	"16091": {"snow": [66, 0], "snow12h": [6, 0], "snow24h": [10, 0]},
	"16281": {"snow1h": [0, null], "snow12h": [0, null], "snow24h": [0, null]}
}`

func parseKutchanRow(t *testing.T, row string) amedas.Observation {
	t.Helper()
	observations, err := amedas.ParseObservations([]byte(`{"16217": ` + row + `}`))
	require.NoError(t, err)
	return observations[amedas.Kutchan.ID]
}

func assertWinterValues(t *testing.T, document []byte) {
	t.Helper()
	observations, err := amedas.ParseObservations(document)
	require.NoError(t, err)
	for station, expected := range map[amedas.Station][]*float64{
		amedas.Kutchan:   {new(187.0), new(0.0), new(3.0)},
		amedas.Kimobetsu: {new(120.0), new(0.0), new(5.0)},
		amedas.Akaigawa:  {new(130.0), new(5.0), new(8.0)},
		amedas.Otaru:     {new(66.0), new(6.0), new(10.0)},
		amedas.Makkari:   {nil, nil, nil},
	} {
		actual := observations[station.ID]
		assert.Equal(t, expected, []*float64{actual.SnowDepthCm, actual.Snowfall12hCm, actual.Snowfall24hCm}, station.Name)
	}
}

func TestWinterDocumentGivesDepthAndSnowfall(t *testing.T) {
	assertWinterValues(t, []byte(winterDocument))
}

func TestNationwideWinterCaptureGivesDepthAndSnowfall(t *testing.T) {
	referenceDirectory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	if referenceDirectory == "" {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	document, err := os.ReadFile(filepath.Join(referenceDirectory, "upstream/samples/jma/map-20210224150000.json"))
	require.NoError(t, err)
	assertWinterValues(t, document)
}

func TestUnusableSnowfallIsMissingRatherThanZero(t *testing.T) {
	for name, row := range map[string]string{
		"no gauge":     `{"snow1h": [0, null]}`,
		"doubtful":     `{"snow1h": [4, 2]}`,
		"insufficient": `{"snow1h": [4, 4]}`,
		"suspended":    `{"snow1h": [null, 5]}`,
		"missing":      `{"snow1h": [0, 6]}`,
		"absent key":   `{"temp": [-4, 0]}`,
		"negative":     `{"snow1h": [-1, 0]}`,
		"implausible":  `{"snow1h": [999, 0]}`,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Nil(t, parseKutchanRow(t, row).Snowfall1hCm)
		})
	}
}

func TestNearlyCompleteValueIsUsed(t *testing.T) {
	assert.Equal(t, new(4.0), parseKutchanRow(t, `{"snow1h": [4, 1]}`).Snowfall1hCm)
}

func TestWindDirectionCodeBecomesDegrees(t *testing.T) {
	for code, expected := range map[string]*float64{"0": nil, "1": new(22.5), "12": new(270.0), "16": new(0.0), "17": nil} {
		assert.Equal(t, expected, parseKutchanRow(t, `{"windDirection": [`+code+`, 0]}`).WindDirectionDeg, "code %s", code)
	}
}

func TestFieldsThatAreNotPairsAreIgnored(t *testing.T) {
	actual := parseKutchanRow(t, `{"prefNumber": 16, "maxTempTime": {"hour": 3}, "temp": [-7.5, 0]}`)
	assert.Equal(t, amedas.Observation{TemperatureC: new(-7.5)}, actual)
}

func TestDocumentWithoutKnownStationsIsRejected(t *testing.T) {
	_, err := amedas.ParseObservations([]byte(`{"11001": {"temp": [-7, 0]}}`))
	assert.ErrorIs(t, err, amedas.ErrNoStations)
}

func FuzzParseObservations(f *testing.F) {
	f.Add([]byte(winterDocument))
	f.Add([]byte(`{"16217": {"snow1h": [1e308, 0], "wind": [], "windDirection": [16, 1, 3]}}`))
	f.Add([]byte(`{"16217": null, "16206": {"snow": null}}`))
	f.Add([]byte(`<html>Not Found</html>`))
	f.Fuzz(func(t *testing.T, document []byte) {
		observations, err := amedas.ParseObservations(document)
		if err != nil {
			return
		}
		require.NotEmpty(t, observations)
		for _, observation := range observations {
			if snowfallCm := observation.Snowfall1hCm; snowfallCm != nil {
				require.True(t, *snowfallCm >= 0 && *snowfallCm <= 50, "Snowfall1hCm = %v", *snowfallCm)
			}
			if directionDeg := observation.WindDirectionDeg; directionDeg != nil {
				require.True(t, *directionDeg >= 0 && *directionDeg < 360, "WindDirectionDeg = %v", *directionDeg)
			}
		}
	})
}
