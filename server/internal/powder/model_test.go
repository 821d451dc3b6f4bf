package powder

import (
	"bytes"
	"image"
	"image/png"
	"math"
	"math/rand/v2"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/amedas"
	"yamabiko/server/internal/powder/powdertest"
	"yamabiko/server/internal/resort"
)

const (
	ridgeLng = 140.6800
	westDeg  = 270.0
	eastDeg  = 90.0
)

var (
	testEndHour = time.Date(2027, time.January, 10, 0, 0, 0, 0, time.UTC)
	ridgeArea   = Area{
		Outline:  orb.Ring{{140.675, 42.862}, {140.685, 42.862}, {140.685, 42.864}, {140.675, 42.864}, {140.675, 42.862}},
		Stations: []amedas.Station{amedas.Kutchan, amedas.Rankoshi},
	}
)

// getRidgeElevation is a symmetric north-south ridge with 20° flanks.
func getRidgeElevation(point orb.Point) float64 {
	return max(0, 1000-math.Abs(point.Lon()-ridgeLng)*30_000)
}

func encodeImage(rendered image.Image) []byte {
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, rendered); err != nil {
		panic(err)
	}
	return encoded.Bytes()
}

func analyzeSyntheticTerrain(getElevationM func(orb.Point) float64) []terrainCell {
	raster := elevationRaster{}
	for _, tile := range listElevationTiles(ridgeArea.getTerrainExtent()) {
		decoded, err := decodeElevationTile(encodeImage(powdertest.RenderTile(tile, getElevationM)))
		if err != nil {
			panic(err)
		}
		raster[tile] = decoded
	}
	return analyzeTerrain(ridgeArea, raster)
}

var getRidgeCells = sync.OnceValue(func() []terrainCell { return analyzeSyntheticTerrain(getRidgeElevation) })

// createSteadyInput has 1 cm an hour at Kutchan, and no other station.
func createSteadyInput(windMps, windDirectionDeg float64) modelInput {
	input := modelInput{area: ridgeArea, cells: getRidgeCells(), endHour: testEndHour}
	for ageHours := range input.history {
		input.history[ageHours] = stationObservations{
			amedas.Kutchan.ID: {Snowfall1hCm: new(1.0), WindSpeedMps: &windMps, WindDirectionDeg: &windDirectionDeg},
		}
	}
	return input
}

func estimateDay(input modelInput) []float64 {
	return estimateWindows(input)[24].snowCm
}

func averageFlanks(snowCm []float64) (westCm, eastCm float64) {
	var west, east []float64
	for index, cell := range getRidgeCells() {
		if cell.bound.Center().Lon() < ridgeLng {
			west = append(west, snowCm[index])
		} else {
			east = append(east, snowCm[index])
		}
	}
	return computeMean(west), computeMean(east)
}

func TestLeeSlopeGetsMoreThanWindwardSlope(t *testing.T) {
	westCm, eastCm := averageFlanks(estimateDay(createSteadyInput(8, westDeg)))
	assert.Greater(t, eastCm, 1.5*westCm)
}

func TestSlopesSwapWhenTheWindReverses(t *testing.T) {
	windwardCm, leeCm := averageFlanks(estimateDay(createSteadyInput(8, westDeg)))
	westCm, eastCm := averageFlanks(estimateDay(createSteadyInput(8, eastDeg)))
	assert.InEpsilonSlice(t, []float64{leeCm, windwardCm}, []float64{westCm, eastCm}, 0.02)
}

func TestLightWindMovesNoSnow(t *testing.T) {
	assert.Equal(t, estimateDay(createSteadyInput(0, westDeg)), estimateDay(createSteadyInput(2, westDeg)))
}

func TestWindPreservesTheAreaMean(t *testing.T) {
	expected := computeMean(estimateDay(createSteadyInput(0, westDeg)))
	assert.InEpsilon(t, expected, computeMean(estimateDay(createSteadyInput(30, westDeg))), 1e-9)
}

func TestShelterFactorIsBoundedInAnyWind(t *testing.T) {
	calmCm := estimateDay(createSteadyInput(0, westDeg))
	assert.InEpsilonSlice(t, calmCm, estimateDay(createSteadyInput(60, westDeg)), maxDriftFraction)
}

func TestSnowGrowsWithElevationAboveTheGauge(t *testing.T) {
	input := createSteadyInput(0, westDeg)
	input.cells = []terrainCell{{elevationM: amedas.Kutchan.ElevationM}, {elevationM: amedas.Kutchan.ElevationM + 1000}, {elevationM: 3500}}
	assert.InEpsilonSlice(t, []float64{24, 24 * 2.08, 24 * 2.08}, estimateDay(input), 0.005)
}

func TestLongerWindowNeverHoldsLessSnow(t *testing.T) {
	for seed := range uint64(20) {
		random := rand.New(rand.NewPCG(seed, 0))
		input := createSteadyInput(0, westDeg)
		input.report = &SnowReport{SnowCm: random.Float64() * 80, ReportedAt: testEndHour.Add(-time.Duration(random.IntN(24)) * time.Hour)}
		for _, observations := range input.history {
			observations[amedas.Kutchan.ID] = amedas.Observation{
				Snowfall1hCm:     new(float64(random.IntN(5) * random.IntN(2))),
				WindSpeedMps:     new(random.Float64() * 15),
				WindDirectionDeg: new(random.Float64() * 360),
			}
		}

		estimates := estimateWindows(input)

		for index := range input.cells {
			actual := []float64{0, estimates[12].snowCm[index], estimates[24].snowCm[index], estimates[48].snowCm[index]}
			require.True(t, slices.IsSorted(actual), "seed %d, cell %d: %v", seed, index, actual)
		}
	}
}

func TestStationWithoutAValueDoesNotCountAsZero(t *testing.T) {
	input := createSteadyInput(0, westDeg)
	expected := estimateDay(input)
	for _, observations := range input.history {
		observations[amedas.Rankoshi.ID] = amedas.Observation{TemperatureC: new(-5.0)}
	}
	assert.Equal(t, expected, estimateDay(input))
}

func TestWindComesFromTheNextStationWhenTheNearestHasNone(t *testing.T) {
	input := createSteadyInput(8, westDeg)
	expected := estimateDay(input)
	for _, observations := range input.history {
		observations[amedas.Kutchan.ID] = amedas.Observation{Snowfall1hCm: new(1.0)}
		observations[amedas.Rankoshi.ID] = amedas.Observation{WindSpeedMps: new(8.0), WindDirectionDeg: new(westDeg)}
	}
	assert.Equal(t, expected, estimateDay(input))
}

func TestOnlyTheWindowWithTooManyMissingHoursHasNoEstimate(t *testing.T) {
	input := createSteadyInput(0, westDeg)
	input.history[3], input.history[4] = nil, stationObservations{amedas.Kutchan.ID: {}}

	estimates := estimateWindows(input)

	assert.Nil(t, estimates[12].snowCm)
	assert.Len(t, estimates[24].snowCm, len(input.cells))
	assert.Equal(t, 2, estimates[24].missingHourCount)
}

func TestResortReportScalesTheEstimateWithinBounds(t *testing.T) {
	uncalibratedCm := computeMean(estimateDay(createSteadyInput(0, westDeg)))
	for name, testCase := range map[string]struct {
		reportedCm     float64
		age            time.Duration
		expectedFactor float64
	}{
		"higher":      {reportedCm: 1.4 * uncalibratedCm, expectedFactor: 1.2},
		"implausible": {reportedCm: 500, expectedFactor: maxCalibrationFactor},
		"zero":        {reportedCm: 0, expectedFactor: minCalibrationFactor},
		"too old":     {reportedCm: 500, age: 25 * time.Hour, expectedFactor: 1},
	} {
		t.Run(name, func(t *testing.T) {
			input := createSteadyInput(0, westDeg)
			input.report = &SnowReport{SnowCm: testCase.reportedCm, ReportedAt: testEndHour.Add(-testCase.age)}
			assert.InEpsilon(t, testCase.expectedFactor*uncalibratedCm, computeMean(estimateDay(input)), 1e-9)
		})
	}
}

func TestCombinedReportIsTheMedianOfTheResortsOwnRecentFigures(t *testing.T) {
	actual := combineReports([]resort.Report{
		{SnowCm: new(183.0), UpdatedAt: testEndHour},
		{SnowCm: new(22.0), UpdatedAt: testEndHour},
		{SnowCm: new(28.0), UpdatedAt: testEndHour},
		{SnowCm: new(0.0), UpdatedAt: testEndHour, IsStation: true},
		{SnowCm: new(0.0), UpdatedAt: testEndHour.Add(-72 * time.Hour)},
		{UpdatedAt: testEndHour},
	}, testEndHour)
	assert.Equal(t, &SnowReport{SnowCm: 28, ReportedAt: testEndHour}, actual)
}

func TestCellWithoutElevationIsLeftOut(t *testing.T) {
	cells := analyzeSyntheticTerrain(func(point orb.Point) float64 {
		if point.Lon() < ridgeLng {
			return math.NaN()
		}
		return 500
	})
	assert.Len(t, cells, len(getRidgeCells())/2)
}

func TestElevationTileDecodesSignedCentimetres(t *testing.T) {
	for _, expected := range []float64{1308.25, 0, -3.5} {
		encoded := encodeImage(powdertest.RenderTile(maptile.New(3648, 1506, elevationZoom), func(orb.Point) float64 { return expected }))
		actual, err := decodeElevationTile(encoded)
		require.NoError(t, err)
		assert.InDelta(t, expected, actual[0], 0.001)
	}
}

func TestElevationTileOfAnotherSizeIsRejected(t *testing.T) {
	_, err := decodeElevationTile(encodeImage(image.NewRGBA(image.Rect(0, 0, 8, 8))))
	assert.ErrorContains(t, err, "8×8 px")
}

func TestAreasCoverEveryLiftOfEveryResortWithAPowderMap(t *testing.T) {
	for _, skiResort := range resort.ListResorts() {
		areaIndex := slices.IndexFunc(Areas, func(area Area) bool { return area.ResortID == skiResort.ID })
		require.Equal(t, skiResort.HasPowderMap, areaIndex >= 0, skiResort.ID)
		if !skiResort.HasPowderMap {
			continue
		}
		for _, lift := range skiResort.ListLifts() {
			for _, station := range []*resort.Station{&lift.Bottom, lift.Top} {
				assert.True(t, station == nil || Areas[areaIndex].coversPoint(orb.Point{station.Lng, station.Lat}), lift.ID)
			}
		}
	}
}
