package powder

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
)

const (
	// A cell is about 130 m square at Hokkaido's latitude. Both sizes are multiples of
	// 1/coordinateScale, which keeps the corners short in JSON.
	cellWidthDeg    = 0.0016
	cellHeightDeg   = 0.0012
	coordinateScale = 10_000

	outlineMarginM = 400
)

// listCellBounds returns the cells of a global lattice whose centres lie inside the outline or
// within outlineMarginM of it, row by row from the south-west.
func (area Area) listCellBounds() []orb.Bound {
	extent := geo.BoundPad(area.Outline.Bound(), outlineMarginM)
	var cells []orb.Bound
	for row := math.Floor(extent.Bottom() / cellHeightDeg); row*cellHeightDeg < extent.Top(); row++ {
		for column := math.Floor(extent.Left() / cellWidthDeg); column*cellWidthDeg < extent.Right(); column++ {
			cell := orb.Bound{Min: getLatticePoint(column, row), Max: getLatticePoint(column+1, row+1)}
			if area.coversPoint(cell.Center()) {
				cells = append(cells, cell)
			}
		}
	}
	return cells
}

func getLatticePoint(column, row float64) orb.Point {
	return orb.Point{
		math.Round(column*cellWidthDeg*coordinateScale) / coordinateScale,
		math.Round(row*cellHeightDeg*coordinateScale) / coordinateScale,
	}
}

func (area Area) coversPoint(point orb.Point) bool {
	if planar.RingContains(area.Outline, point) {
		return true
	}
	const metersPerDegree = orb.EarthRadius * math.Pi / 180
	outlineM := make(orb.LineString, len(area.Outline))
	for index, vertex := range area.Outline {
		outlineM[index] = orb.Point{
			(vertex.Lon() - point.Lon()) * metersPerDegree * math.Cos(point.Lat()*math.Pi/180),
			(vertex.Lat() - point.Lat()) * metersPerDegree,
		}
	}
	return planar.DistanceFrom(outlineM, orb.Point{}) <= outlineMarginM
}
