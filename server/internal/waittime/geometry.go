package waittime

import (
	"math"
	"slices"
	"sync"

	"yamabiko/server/internal/resort"
)

const (
	// queueRadiusM covers a queue of about 35 m plus 2.5 standard deviations of 15 m GPS noise.
	queueRadiusM = 75.0
	// corridorHalfWidthM is three standard deviations of GPS noise plus the ping's rounding.
	corridorHalfWidthM = 50.0

	metersPerDegreeLat = 111_100.0
	// metersPerDegreeLng holds at 42.9° N, and is within 0.4% at every resort in the catalog.
	metersPerDegreeLng = 81_680.0
)

var nominalSpeedsMps = map[resort.LiftType]float64{
	resort.LiftTypeGondola: 5,
	resort.LiftTypeExpress: 4,
	resort.LiftTypeChair:   2.1,
}

// point is a position on a plane, in metres east and north.
type point struct{ x, y float64 }

func projectPosition(lat, lng float64) point {
	return point{x: lng * metersPerDegreeLng, y: lat * metersPerDegreeLat}
}

// liftLine is the straight line from a lift's bottom station to its top station.
type liftLine struct {
	liftID string
	bottom point
	// direction is the unit vector towards the top station.
	direction       point
	lengthM         float64
	nominalSpeedMps float64
}

// listLiftLines omits lifts whose top station is unknown, since no ride can be matched to them.
var listLiftLines = sync.OnceValue(func() []liftLine {
	var lines []liftLine
	for _, target := range resort.ListResorts() {
		for _, lift := range target.ListLifts() {
			if lift.Top == nil {
				continue
			}
			bottom, top := projectPosition(lift.Bottom.Lat, lift.Bottom.Lng), projectPosition(lift.Top.Lat, lift.Top.Lng)
			lengthM := math.Hypot(top.x-bottom.x, top.y-bottom.y)
			lines = append(lines, liftLine{
				liftID:          lift.ID,
				bottom:          bottom,
				direction:       point{x: (top.x - bottom.x) / lengthM, y: (top.y - bottom.y) / lengthM},
				lengthM:         lengthM,
				nominalSpeedMps: nominalSpeedsMps[lift.Type],
			})
		}
	}
	return lines
})

// lineOffset locates a point relative to a liftLine.
type lineOffset struct{ alongM, acrossM float64 }

func (l *liftLine) measureOffset(position point) lineOffset {
	deltaX, deltaY := position.x-l.bottom.x, position.y-l.bottom.y
	return lineOffset{
		alongM:  deltaX*l.direction.x + deltaY*l.direction.y,
		acrossM: deltaY*l.direction.x - deltaX*l.direction.y,
	}
}

func (o lineOffset) isInQueue() bool {
	return o.alongM*o.alongM+o.acrossM*o.acrossM <= queueRadiusM*queueRadiusM
}

// isOnLine excludes the queue area, where a rider cannot be told from someone waiting.
func (l *liftLine) isOnLine(offset lineOffset) bool {
	return offset.alongM > queueRadiusM && offset.alongM <= l.lengthM && math.Abs(offset.acrossM) <= corridorHalfWidthM
}

// isNearLift reports whether position lies in the queue area or the corridor of any lift.
func isNearLift(position point) bool {
	lines := listLiftLines()
	for index := range lines {
		if offset := lines[index].measureOffset(position); offset.isInQueue() || lines[index].isOnLine(offset) {
			return true
		}
	}
	return false
}

// isNearOtherTopStation reports whether position could be that of someone who rode a lift other than line.
func isNearOtherTopStation(line *liftLine, position point) bool {
	return slices.ContainsFunc(listLiftLines(), func(other liftLine) bool {
		offset := other.measureOffset(position)
		return other.liftID != line.liftID && math.Hypot(offset.alongM-other.lengthM, offset.acrossM) <= corridorHalfWidthM
	})
}
