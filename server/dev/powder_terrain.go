package main

import (
	"math"

	"github.com/paulmach/orb"

	"yamabiko/server/internal/resort"
)

// correctionRadiiM are the passes of a successive-correction fit, coarse to fine.
var correctionRadiiM = [...]float64{1500, 700, 300}

// controlPoint is a known elevation at a position in metres east and north.
type controlPoint struct {
	x, y, elevationM float64
	residualsM       [len(correctionRadiiM)]float64
}

// syntheticMountain is invented ridges and gullies, corrected to pass through the lift stations.
type syntheticMountain []controlPoint

// createTerrain returns an elevation function that follows the nearest resort's lift stations.
func createTerrain() func(orb.Point) float64 {
	var mountains []syntheticMountain
	for _, skiResort := range resort.ListResorts() {
		if skiResort.HasPowderMap {
			mountains = append(mountains, fitMountain(skiResort.ListLifts()))
		}
	}
	return func(point orb.Point) float64 {
		x, y := projectToMeters(point.Lat(), point.Lon())
		nearest := mountains[0]
		for _, mountain := range mountains {
			if mountain[0].getSquaredDistance(x, y) < nearest[0].getSquaredDistance(x, y) {
				nearest = mountain
			}
		}
		return nearest.getElevation(x, y, len(correctionRadiiM))
	}
}

func fitMountain(lifts []resort.CatalogLift) syntheticMountain {
	var mountain syntheticMountain
	for _, lift := range lifts {
		for _, station := range []*resort.Station{&lift.Bottom, lift.Top} {
			if station != nil {
				x, y := projectToMeters(station.Lat, station.Lng)
				mountain = append(mountain, controlPoint{x: x, y: y, elevationM: station.ElevationM})
			}
		}
	}
	for passIndex := range correctionRadiiM {
		for index, point := range mountain {
			mountain[index].residualsM[passIndex] = point.elevationM - mountain.getElevation(point.x, point.y, passIndex)
		}
	}
	return mountain
}

func (mountain syntheticMountain) getElevation(x, y float64, passCount int) float64 {
	elevationM := 55*math.Sin(x/210+1.5*math.Sin(y/520)) + 35*math.Sin(y/270+1.3*math.Sin(x/430))
	for passIndex, radiusM := range correctionRadiiM[:passCount] {
		var weightedSumM, totalWeight float64
		for index := range mountain {
			spread := 1 + mountain[index].getSquaredDistance(x, y)/(radiusM*radiusM)
			weight := 1 / (spread * spread)
			weightedSumM += weight * mountain[index].residualsM[passIndex]
			totalWeight += weight
		}
		elevationM += weightedSumM / totalWeight
	}
	return elevationM
}

func (point *controlPoint) getSquaredDistance(x, y float64) float64 {
	return (point.x-x)*(point.x-x) + (point.y-y)*(point.y-y)
}

// projectToMeters is accurate near 43° N.
func projectToMeters(lat, lng float64) (x, y float64) {
	return lng * 81_500, lat * 111_100
}
