package waittime

import (
	"cmp"
	"math"
	"slices"
)

const (
	// pingIntervalS is the interval at which the app sends pings.
	pingIntervalS = 120.0
	// minPingSpacingS keeps GPS noise small against the distance travelled between two pings.
	minPingSpacingS = 60.0
	// maxPingGapS tolerates one lost or discarded ping.
	maxPingGapS = 2*pingIntervalS + 30
	// maxBoardingDelayS is the longest time from boarding to the first ping beyond the queue area.
	maxBoardingDelayS = 1.5 * pingIntervalS
	// minLiftLengthM excludes a lift whose line lies mostly within GPS noise of its own queue.
	minLiftLengthM = 2 * queueRadiusM

	minSpeedRatio = 0.45
	maxSpeedRatio = 1.6
	// speedRatioDeviation and positionDeviationM scale the two terms of a ride's fit cost.
	speedRatioDeviation = 0.2
	positionDeviationM  = 15.0
	// minCostMargin is the cost difference below which two lifts explain the same pings equally well.
	minCostMargin = 2.0
)

// trackPoint is one ping of a token's track.
type trackPoint struct {
	position point
	timeS    float64
}

// ride is a run of consecutive track points that moves up one lift at a plausible speed.
type ride struct {
	line                  *liftLine
	firstIndex, lastIndex int
	boardedAtS            float64
	// cost is the squared, normalised deviation from the line and from its nominal speed.
	cost float64
}

func (r ride) countPoints() int { return r.lastIndex - r.firstIndex + 1 }

func (r ride) overlaps(other ride) bool {
	return r.firstIndex <= other.lastIndex && other.firstIndex <= r.lastIndex
}

// thinTrack drops, in place, the points that follow their predecessor too closely.
func thinTrack(track []trackPoint) []trackPoint {
	thinned := track[:0]
	for _, current := range track {
		if len(thinned) == 0 || current.timeS-thinned[len(thinned)-1].timeS >= minPingSpacingS {
			thinned = append(thinned, current)
		}
	}
	return thinned
}

// findRides returns the rides in track, which is ordered by time. Where several lifts match the
// same points, the one that explains most points wins, then the best fit; a tie yields no ride.
func findRides(track []trackPoint) []ride {
	var candidates []ride
	lines := listLiftLines()
	for index := range lines {
		candidates = appendCandidateRides(candidates, &lines[index], track)
	}
	slices.SortFunc(candidates, func(a, b ride) int {
		return cmp.Or(b.countPoints()-a.countPoints(), cmp.Compare(a.cost, b.cost))
	})

	var claimed, rides []ride
	for index, candidate := range candidates {
		if slices.ContainsFunc(claimed, candidate.overlaps) {
			continue
		}
		claimed = append(claimed, candidate)
		isAmbiguous := slices.ContainsFunc(candidates[index+1:], func(rival ride) bool {
			return rival.overlaps(candidate) && rival.countPoints() == candidate.countPoints() && rival.cost-candidate.cost < minCostMargin
		})
		if !isAmbiguous {
			rides = append(rides, candidate)
		}
	}
	return rides
}

func appendCandidateRides(candidates []ride, line *liftLine, track []trackPoint) []ride {
	for firstIndex := 0; firstIndex < len(track); firstIndex++ {
		if !line.isOnLine(line.measureOffset(track[firstIndex].position)) {
			continue
		}
		lastIndex := firstIndex
		for lastIndex+1 < len(track) && continuesRide(line, track[lastIndex], track[lastIndex+1]) {
			lastIndex++
		}
		if candidate := fitRide(line, track, firstIndex, lastIndex); isPlausibleRide(candidate, track) {
			candidates = append(candidates, candidate)
		}
		firstIndex = lastIndex
	}
	return candidates
}

func continuesRide(line *liftLine, previous, next trackPoint) bool {
	elapsedS := next.timeS - previous.timeS
	speedRatio := measureSpeedMps(line, previous, next) / line.nominalSpeedMps
	return elapsedS <= maxPingGapS && line.isOnLine(line.measureOffset(next.position)) &&
		speedRatio >= minSpeedRatio && speedRatio <= maxSpeedRatio
}

func measureSpeedMps(line *liftLine, from, to trackPoint) float64 {
	return (line.measureOffset(to.position).alongM - line.measureOffset(from.position).alongM) / (to.timeS - from.timeS)
}

// fitRide extrapolates the boarding time back from the first point on the line.
func fitRide(line *liftLine, track []trackPoint, firstIndex, lastIndex int) ride {
	speedMps := line.nominalSpeedMps
	if lastIndex > firstIndex {
		// The first step is used because the last can include time spent at the top station.
		speedMps = measureSpeedMps(line, track[firstIndex], track[firstIndex+1])
	}
	speedDeviation := (speedMps/line.nominalSpeedMps - 1) / speedRatioDeviation
	cost := speedDeviation * speedDeviation
	for _, current := range track[firstIndex : lastIndex+1] {
		positionDeviation := line.measureOffset(current.position).acrossM / positionDeviationM
		cost += positionDeviation * positionDeviation
	}
	first := track[firstIndex]
	boardedAtS := first.timeS - line.measureOffset(first.position).alongM/speedMps
	return ride{line: line, firstIndex: firstIndex, lastIndex: lastIndex, boardedAtS: boardedAtS, cost: cost}
}

// isPlausibleRide requires the first ping after boarding to be on the line. A single point is as
// likely a skier crossing the line, so it counts only on a lift too short for two, after a queue ping.
func isPlausibleRide(candidate ride, track []trackPoint) bool {
	line, first := candidate.line, track[candidate.firstIndex]
	if line.lengthM < minLiftLengthM || first.timeS-candidate.boardedAtS > maxBoardingDelayS {
		return false
	}
	if candidate.countPoints() > 1 {
		return true
	}
	isShortLift := (line.lengthM-queueRadiusM)/line.nominalSpeedMps < 2*pingIntervalS
	if !isShortLift || candidate.firstIndex == 0 {
		return false
	}
	previous := track[candidate.firstIndex-1]
	return first.timeS-previous.timeS <= maxBoardingDelayS && line.measureOffset(previous.position).isInQueue() &&
		!isNearOtherTopStation(line, first.position)
}

// estimateArrivalS returns when the rider reached the queue: midway between the last ping outside
// the queue area and the first inside it, or the boarding time when no ping fell inside.
func estimateArrivalS(current ride, track []trackPoint) float64 {
	earliest := track[current.firstIndex]
	for _, previous := range slices.Backward(track[:current.firstIndex]) {
		if earliest.timeS-previous.timeS > maxPingGapS || !current.line.measureOffset(previous.position).isInQueue() {
			break
		}
		earliest = previous
	}
	latestArrivalS := math.Min(earliest.timeS, current.boardedAtS)
	earliestArrivalS := math.Min(earliest.timeS-pingIntervalS, latestArrivalS)
	return (earliestArrivalS + latestArrivalS) / 2
}
