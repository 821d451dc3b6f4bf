package main

import (
	"math"
	"slices"
	"time"

	"yamabiko/server/internal/amedas"
	"yamabiko/server/internal/powder/powdertest"
)

// stormSnowfallCm is valley snowfall by hours before the server started. It repeats every 48 hours.
var stormSnowfallCm = [48]float64{
	0, 0, 1, 0, 0, 1, 0, 0, 0, 1, 0, 1,
	1, 1, 2, 1, 1, 1, 1, 0, 1, 0, 0, 0,
	0, 1, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0,
	0, 0, 1, 0, 1, 0, 0, 1, 0, 0, 0, 0,
}

// stormIntensities makes the coast snowier than the inland stations; any other station has 1.
var stormIntensities = map[amedas.Station]float64{
	amedas.Otaru: 1.1, amedas.Akaigawa: 1.1, amedas.Kimobetsu: 0.8, amedas.Otaki: 0.6,
}

// createStorm returns a north-westerly winter storm that peaked about 14 hours before startedAt.
func createStorm(startedAt time.Time) powdertest.Weather {
	return powdertest.Weather{
		GetLatestTime: time.Now,
		GetRow: func(station amedas.Station, hour time.Time) powdertest.StationRow {
			return createStormRow(station, int(startedAt.Truncate(time.Hour).Sub(hour).Hours()))
		},
	}
}

func createStormRow(station amedas.Station, ageHours int) powdertest.StationRow {
	intensity, found := stormIntensities[station]
	if !found {
		intensity = 1
	}
	sumSnowfall := func(hourCount int) float64 {
		const cycleHours = len(stormSnowfallCm)
		totalCm := 0.0
		for offset := range hourCount {
			totalCm += stormSnowfallCm[((ageHours+offset)%cycleHours+cycleHours)%cycleHours]
		}
		return math.Round(totalCm*intensity*10) / 10
	}

	row := powdertest.StationRow{"snow1h": {0, nil}, "snow12h": {0, nil}, "snow24h": {0, nil}}
	if station != amedas.Makkari {
		row["snow"] = [2]any{math.Round(140 * intensity), 0}
		row["snow1h"] = [2]any{sumSnowfall(1), 0}
		row["snow12h"] = [2]any{sumSnowfall(12), 0}
		row["snow24h"] = [2]any{sumSnowfall(24), 0}
	}
	if !slices.Contains([]amedas.Station{amedas.Akaigawa, amedas.Koganeyu}, station) {
		const westNorthWestCode = 13
		row["temp"] = [2]any{math.Round(-5 - station.ElevationM/200), 0}
		row["wind"] = [2]any{5 + sumSnowfall(3), 0}
		row["windDirection"] = [2]any{westNorthWestCode + (ageHours/6)&1, 0}
	}
	return row
}
