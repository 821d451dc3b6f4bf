// Package simulation generates the pings of skiers whose true waits are known, for tests, the
// benchmark and the dev entry. It shares no geometry or constants with the estimator.
package simulation

import (
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/waittime"
)

const (
	pingInterval    = 2 * time.Minute
	noiseDeviationM = 15
	descentSpeedMps = 6
	maxQueueLengthM = 35
)

// speedRangesMps holds the slowest and fastest line speed of each lift type.
var speedRangesMps = map[resort.LiftType][2]float64{
	resort.LiftTypeGondola: {4, 6},
	resort.LiftTypeExpress: {3.2, 5},
	resort.LiftTypeChair:   {1.6, 2.5},
}

// Scenario describes the skiers who lap one lift.
type Scenario struct {
	// Lift must have a top station.
	Lift       resort.CatalogLift
	Wait       time.Duration
	SkierCount int
	// LunchRatio is the fraction of skiers who also sit beside the bottom station for 10 to 50 minutes.
	LunchRatio float64
}

// leg is a straight movement at constant speed.
type leg struct {
	from, to orb.Point
	duration time.Duration
}

// GeneratePings returns the pings that the scenario's skiers send in the duration before end.
func GeneratePings(scenario Scenario, end time.Time, duration time.Duration, random *rand.Rand) []waittime.Ping {
	speedRange := speedRangesMps[scenario.Lift.Type]
	speedMps := drawUniform(random, speedRange[0], speedRange[1])

	var pings []waittime.Ping
	for range scenario.SkierCount {
		token := fmt.Sprintf("%016x", random.Uint64())
		hasLunch := random.Float64() < scenario.LunchRatio
		// Starting up to two hours early spreads the skiers evenly over their laps.
		legStart := end.Add(-duration - drawDuration(random, 0, 2*time.Hour))
		pingAt := legStart
		for legStart.Before(end) {
			for _, current := range planLap(scenario, speedMps, hasLunch, random) {
				for ; pingAt.Before(legStart.Add(current.duration)); pingAt = pingAt.Add(pingInterval) {
					if pingAt.Before(end) && end.Sub(pingAt) <= duration {
						position := current.interpolatePosition(pingAt.Sub(legStart))
						pings = append(pings, createPing(token, position, pingAt, random))
					}
				}
				legStart = legStart.Add(current.duration)
			}
		}
	}
	return pings
}

// planLap returns an optional lunch, the queue, the ride, a pause at the top and the descent.
func planLap(scenario Scenario, speedMps float64, hasLunch bool, random *rand.Rand) []leg {
	lift := scenario.Lift
	bottom, top := orb.Point{lift.Bottom.Lng, lift.Bottom.Lat}, orb.Point{lift.Top.Lng, lift.Top.Lat}
	bearing, lengthM := geo.Bearing(bottom, top), geo.Distance(bottom, top)
	queueEnd := geo.PointAtBearingAndDistance(bottom, bearing+drawUniform(random, 120, 240), min(maxQueueLengthM, 5+3*scenario.Wait.Minutes()))
	runMiddle := geo.PointAtBearingAndDistance(geo.Midpoint(bottom, top), bearing+90, drawUniform(random, -0.25, 0.25)*lengthM)

	var legs []leg
	if hasLunch {
		restaurant := geo.PointAtBearingAndDistance(bottom, drawUniform(random, 0, 360), drawUniform(random, 20, 60))
		legs = append(legs, leg{restaurant, restaurant, drawDuration(random, 10*time.Minute, 50*time.Minute)})
	}
	return append(legs,
		leg{queueEnd, bottom, drawDuration(random, scenario.Wait*85/100, scenario.Wait*115/100)},
		planTravel(bottom, top, speedMps),
		leg{top, top, drawDuration(random, 0, 2*time.Minute)},
		planTravel(top, runMiddle, descentSpeedMps),
		leg{runMiddle, runMiddle, drawDuration(random, 0, 4*time.Minute)},
		planTravel(runMiddle, queueEnd, descentSpeedMps),
	)
}

func planTravel(from, to orb.Point, speedMps float64) leg {
	return leg{from, to, time.Duration(geo.Distance(from, to) / speedMps * float64(time.Second))}
}

func (l leg) interpolatePosition(elapsed time.Duration) orb.Point {
	fraction := float64(elapsed) / float64(l.duration)
	return orb.Point{l.from[0] + (l.to[0]-l.from[0])*fraction, l.from[1] + (l.to[1]-l.from[1])*fraction}
}

// createPing adds independent Gaussian noise on each axis, then rounds as the app does.
func createPing(token string, position orb.Point, at time.Time, random *rand.Rand) waittime.Ping {
	position = geo.PointAtBearingAndDistance(position, 0, random.NormFloat64()*noiseDeviationM)
	position = geo.PointAtBearingAndDistance(position, 90, random.NormFloat64()*noiseDeviationM)
	return waittime.RoundPing(waittime.Ping{DailyToken: token, Lat: position.Lat(), Lng: position.Lon(), At: at})
}

func drawUniform(random *rand.Rand, minimum, maximum float64) float64 {
	return minimum + random.Float64()*(maximum-minimum)
}

func drawDuration(random *rand.Rand, minimum, maximum time.Duration) time.Duration {
	return time.Duration(drawUniform(random, float64(minimum), float64(maximum)))
}
