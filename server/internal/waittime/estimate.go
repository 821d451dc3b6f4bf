// Package waittime estimates lift waits from anonymous position pings.
package waittime

import (
	"cmp"
	"math"
	"slices"
	"time"
)

const (
	// evidenceWindow is how long after boarding a ride still describes the queue.
	evidenceWindow = 20 * time.Minute
	// maxWait bounds a credible wait. A longer stay beside a station is a break.
	maxWait = 40 * time.Minute
	// TrackWindow is how far back an estimate reads pings.
	TrackWindow = evidenceWindow + maxWait + 2*pingIntervalS*time.Second

	minSupporterCount = 3
	// maxSampleCount limits a lift's samples to the latest, so that a busy lift's figure follows its queue.
	maxSampleCount = 40

	// A sample supports the median when it is within the larger of these two tolerances.
	agreementToleranceS     = 150.0
	agreementToleranceRatio = 0.25

	// Whoever arrived and boarded this much later and earlier, respectively, overtook a sample.
	overtakeMarginS   = 120.0
	minOvertakerCount = 2

	// A wait above longWaitS needs supporters who boarded over minBoardingSpreadS or more, because
	// one party that leaves a restaurant together also agrees with itself.
	longWaitS          = 8 * 60.0
	minBoardingSpreadS = 150.0
)

// Ping is one anonymous position report.
type Ping struct {
	DailyToken string
	Lat        float64
	Lng        float64
	At         time.Time
}

// TableName implements gorm's schema.Tabler.
func (Ping) TableName() string { return "wait_pings" }

// sample is one token's latest passage through one lift's queue.
type sample struct{ arrivedAtS, boardedAtS float64 }

func (s sample) getWaitS() float64 { return s.boardedAtS - s.arrivedAtS }

// Estimator accumulates pings and turns them into waits. It is not safe for concurrent use.
type Estimator struct {
	now           time.Time
	tracksByToken map[string][]trackPoint
}

// NewEstimator returns an Estimator of the waits at now.
func NewEstimator(now time.Time) *Estimator {
	return &Estimator{now: now, tracksByToken: map[string][]trackPoint{}}
}

// AddPing accepts pings in any order.
func (e *Estimator) AddPing(ping Ping) {
	current := trackPoint{position: projectPosition(ping.Lat, ping.Lng), timeS: ping.At.Sub(e.now).Seconds()}
	e.tracksByToken[ping.DailyToken] = append(e.tracksByToken[ping.DailyToken], current)
}

// EstimateWaits returns whole minutes by lift ID, omitting lifts without enough evidence.
func (e *Estimator) EstimateWaits() map[string]int {
	samplesByLiftID := map[string][]sample{}
	for _, track := range e.tracksByToken {
		slices.SortFunc(track, func(a, b trackPoint) int { return cmp.Compare(a.timeS, b.timeS) })
		for liftID, latest := range findLatestSamples(thinTrack(track)) {
			samplesByLiftID[liftID] = append(samplesByLiftID[liftID], latest)
		}
	}

	waitMinByLiftID := map[string]int{}
	for liftID, samples := range samplesByLiftID {
		if waitS, hasEvidence := estimateWaitS(samples); hasEvidence {
			waitMinByLiftID[liftID] = int(math.Round(waitS / 60))
		}
	}
	return waitMinByLiftID
}

// findLatestSamples returns at most one sample per lift, so that a token never counts twice.
// Track times are relative to the time of the estimate.
func findLatestSamples(track []trackPoint) map[string]sample {
	samplesByLiftID := map[string]sample{}
	for _, current := range findRides(track) {
		candidate := sample{arrivedAtS: estimateArrivalS(current, track), boardedAtS: current.boardedAtS}
		if candidate.boardedAtS < -evidenceWindow.Seconds() || candidate.getWaitS() > maxWait.Seconds() {
			continue
		}
		if latest, exists := samplesByLiftID[current.line.liftID]; !exists || candidate.boardedAtS > latest.boardedAtS {
			samplesByLiftID[current.line.liftID] = candidate
		}
	}
	return samplesByLiftID
}

// estimateWaitS returns the mean wait of the samples that agree with the median.
func estimateWaitS(samples []sample) (waitS float64, hasEvidence bool) {
	slices.SortFunc(samples, func(a, b sample) int {
		return cmp.Or(cmp.Compare(b.boardedAtS, a.boardedAtS), cmp.Compare(b.arrivedAtS, a.arrivedAtS))
	})
	queued := removeOvertaken(samples[:min(len(samples), maxSampleCount)])
	if len(queued) < minSupporterCount {
		return 0, false
	}

	slices.SortFunc(queued, func(a, b sample) int { return cmp.Compare(a.getWaitS(), b.getWaitS()) })
	medianS := queued[(len(queued)-1)/2].getWaitS()
	toleranceS := max(agreementToleranceS, agreementToleranceRatio*medianS)
	supporters := slices.DeleteFunc(queued, func(s sample) bool { return math.Abs(s.getWaitS()-medianS) > toleranceS })
	if len(supporters) < minSupporterCount || (medianS > longWaitS && measureBoardingSpreadS(supporters) < minBoardingSpreadS) {
		return 0, false
	}

	for _, supporter := range supporters {
		waitS += supporter.getWaitS() / float64(len(supporters))
	}
	return waitS, true
}

// removeOvertaken returns the samples that are consistent with a first-in, first-out queue.
// Someone whom later arrivals overtook was beside the station, not in its queue.
func removeOvertaken(samples []sample) []sample {
	var queued []sample
	for _, current := range samples {
		overtakerCount := 0
		for _, other := range samples {
			if other.arrivedAtS > current.arrivedAtS+overtakeMarginS && other.boardedAtS < current.boardedAtS-overtakeMarginS {
				overtakerCount++
			}
		}
		if overtakerCount < minOvertakerCount {
			queued = append(queued, current)
		}
	}
	return queued
}

func measureBoardingSpreadS(samples []sample) float64 {
	compareBoarding := func(a, b sample) int { return cmp.Compare(a.boardedAtS, b.boardedAtS) }
	return slices.MaxFunc(samples, compareBoarding).boardedAtS - slices.MinFunc(samples, compareBoarding).boardedAtS
}
