package powder

import (
	"math"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"yamabiko/server/internal/amedas"
)

// These coefficients are assumptions, not fitted to measurements.
const (
	// maxElevationGainKm caps the elevation factor, which diverges at 2.86 km.
	maxElevationGainKm = 1.0
	// mountainWindRatio converts a valley station's wind speed to the speed on the slopes.
	mountainWindRatio = 2.0
	// Drifting starts at driftOnsetMps and reaches its full effect at driftSaturationMps.
	driftOnsetMps      = 4.5
	driftSaturationMps = 12.0
	// shelterScaleDeg is the shelter index at which a cell gets three quarters of the full effect.
	shelterScaleDeg = 12.0
	// maxDriftFraction bounds the shelter factor to 1 ± maxDriftFraction.
	maxDriftFraction = 0.7
)

// stationObservations holds one hour's observations, keyed by station ID.
type stationObservations map[string]amedas.Observation

// estimateHourlySnow returns one hour's new snow in centimetres for each cell, or nil when none of
// the area's gauges has a usable value.
func estimateHourlySnow(area Area, cells []terrainCell, observations stationObservations, hour time.Time) []float64 {
	snowCm := interpolateSnowfall(area, cells, observations, hour)
	if snowCm == nil {
		return nil
	}
	for _, station := range area.Stations {
		if observation := observations[station.ID]; observation.WindSpeedMps != nil {
			if observation.WindDirectionDeg != nil {
				redistributeSnow(snowCm, cells, *observation.WindSpeedMps, *observation.WindDirectionDeg)
			}
			break
		}
	}
	return snowCm
}

// interpolateSnowfall scales each gauge to each cell's elevation and weights it by inverse squared distance.
func interpolateSnowfall(area Area, cells []terrainCell, observations stationObservations, hour time.Time) []float64 {
	snowCm := make([]float64, len(cells))
	gradientPerKm := getPrecipitationGradient(hour.In(amedas.JST).Month())
	totalWeight := 0.0
	for _, station := range area.Stations {
		gaugeCm := observations[station.ID].Snowfall1hCm
		if gaugeCm == nil {
			continue
		}
		distanceM := geo.Distance(area.Outline.Bound().Center(), orb.Point{station.Lng, station.Lat})
		weight := 1 / (distanceM * distanceM)
		totalWeight += weight
		for index := range cells {
			snowCm[index] += weight * *gaugeCm * getElevationFactor(cells[index].elevationM-station.ElevationM, gradientPerKm)
		}
	}
	if totalWeight == 0 {
		return nil
	}
	for index := range snowCm {
		snowCm[index] /= totalWeight
	}
	return snowCm
}

// getElevationFactor is equation 33 of Liston and Elder (2006).
func getElevationFactor(elevationGainM, gradientPerKm float64) float64 {
	adjustment := gradientPerKm * clampValue(elevationGainM/1000, -maxElevationGainKm, maxElevationGainKm)
	return (1 + adjustment) / (1 - adjustment)
}

func getPrecipitationGradient(month time.Month) float64 {
	switch month {
	case time.December, time.January, time.February, time.March:
		return 0.35
	case time.April, time.November:
		return 0.30
	case time.May, time.October:
		return 0.25
	default:
		return 0.20
	}
}

// redistributeSnow moves snow from exposed to sheltered cells in place. Centring shelter on its
// snow-weighted mean preserves the total.
func redistributeSnow(snowCm []float64, cells []terrainCell, stationWindMps, windDirectionDeg float64) {
	driftStrength := clampValue((stationWindMps*mountainWindRatio-driftOnsetMps)/(driftSaturationMps-driftOnsetMps), 0, 1)
	directionIndex := int(math.Round(windDirectionDeg*windDirectionCount/360)) % windDirectionCount

	// Each shelter value is within ±0.5, so any two differ by less than 1.
	shelter := make([]float64, len(cells))
	var totalCm, weightedShelter float64
	for index := range cells {
		shelter[index] = math.Tanh(cells[index].shelterDeg[directionIndex]/shelterScaleDeg) / 2
		totalCm += snowCm[index]
		weightedShelter += snowCm[index] * shelter[index]
	}
	if totalCm == 0 {
		return
	}
	for index := range snowCm {
		snowCm[index] *= 1 + maxDriftFraction*driftStrength*(shelter[index]-weightedShelter/totalCm)
	}
}

func clampValue(value, minimum, maximum float64) float64 {
	return min(max(value, minimum), maximum)
}
