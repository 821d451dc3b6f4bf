package powder

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// The shelter index Sx follows Winstral, Elder and Davis (2002).
const (
	shelterSearchDistanceM = 300
	shelterSearchStepM     = 50
	// The 30° upwind sector is sampled on rays 7.5° apart, so adjacent wind directions share rays.
	rayCount           = 48
	sectorHalfRayCount = 2
	windDirectionCount = 16
)

// terrainCell is what the model needs to know about the ground in one cell.
type terrainCell struct {
	bound      orb.Bound
	elevationM float64
	// shelterDeg is Sx for wind from each compass point, clockwise from north. Positive is sheltered.
	shelterDeg [windDirectionCount]float64
}

// getTerrainExtent covers every cell and its shelter search.
func (area Area) getTerrainExtent() orb.Bound {
	return geo.BoundPad(area.Outline.Bound(), outlineMarginM+shelterSearchDistanceM+shelterSearchStepM)
}

// analyzeTerrain leaves out a cell whose centre has no elevation.
func analyzeTerrain(area Area, raster elevationRaster) []terrainCell {
	var cells []terrainCell
	for _, bound := range area.listCellBounds() {
		elevationM := raster.interpolateElevation(projectToPixel(bound.Center()))
		if math.IsNaN(elevationM) {
			continue
		}
		horizonsDeg := measureHorizons(raster, bound.Center(), elevationM)
		cells = append(cells, terrainCell{bound: bound, elevationM: elevationM, shelterDeg: averageSectors(horizonsDeg)})
	}
	return cells
}

// measureHorizons returns the steepest upward angle to the terrain along each ray. A ray without data counts as level.
func measureHorizons(raster elevationRaster, center orb.Point, elevationM float64) (horizonsDeg [rayCount]float64) {
	x, y := projectToPixel(center)
	metersPerPixel := getMetersPerPixel(center.Lat())
	for rayIndex := range horizonsDeg {
		east, north := math.Sincos(2 * math.Pi * float64(rayIndex) / rayCount)
		maxSlope := math.Inf(-1)
		for distanceM := float64(shelterSearchStepM); distanceM <= shelterSearchDistanceM; distanceM += shelterSearchStepM {
			distancePx := distanceM / metersPerPixel
			slope := (raster.interpolateElevation(x+east*distancePx, y-north*distancePx) - elevationM) / distanceM
			if !math.IsNaN(slope) {
				maxSlope = max(maxSlope, slope)
			}
		}
		if !math.IsInf(maxSlope, -1) {
			horizonsDeg[rayIndex] = math.Atan(maxSlope) * 180 / math.Pi
		}
	}
	return horizonsDeg
}

func averageSectors(horizonsDeg [rayCount]float64) (shelterDeg [windDirectionCount]float64) {
	for directionIndex := range shelterDeg {
		centerRayIndex := directionIndex * rayCount / windDirectionCount
		for offset := -sectorHalfRayCount; offset <= sectorHalfRayCount; offset++ {
			shelterDeg[directionIndex] += horizonsDeg[(centerRayIndex+offset+rayCount)%rayCount] / (2*sectorHalfRayCount + 1)
		}
	}
	return shelterDeg
}
