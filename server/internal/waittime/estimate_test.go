package waittime_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/waittime"
	"yamabiko/server/internal/waittime/simulation"
)

const (
	aceGondolaID    = "hirafu-ace-gondola"
	gondolaSpeedMps = 5
)

var estimateTime = apptest.StartTime

func findLift(t testing.TB, liftID string) resort.CatalogLift {
	t.Helper()
	for _, lift := range simulation.ListMappedLifts() {
		if lift.ID == liftID {
			return lift
		}
	}
	require.FailNow(t, "lift is not in the catalog", liftID)
	return resort.CatalogLift{}
}

func estimateWaits(pings []waittime.Ping) map[string]int {
	estimator := waittime.NewEstimator(estimateTime)
	for _, ping := range pings {
		estimator.AddPing(ping)
	}
	return estimator.EstimateWaits()
}

func simulateWaits(random *rand.Rand, scenarios ...simulation.Scenario) map[string]int {
	var pings []waittime.Ping
	for _, scenario := range scenarios {
		pings = append(pings, simulation.GeneratePings(scenario, estimateTime, waittime.TrackWindow, random)...)
	}
	return estimateWaits(pings)
}

// measureAccuracy runs all lifts at once and averages over several seeds. coverageRatio is the
// fraction of lifts that get a figure.
func measureAccuracy(skiersPerLift int, lunchRatio float64) (meanErrorMin, coverageRatio float64) {
	const seedCount = 2
	for seed := range uint64(seedCount) {
		random := rand.New(rand.NewPCG(seed, 1))
		scenarios := simulation.CreateScenariosForAllLifts(skiersPerLift*len(simulation.ListMappedLifts()), lunchRatio, random)
		waits := simulateWaits(random, scenarios...)
		meanErrorMin += simulation.MeasureMeanErrorMin(scenarios, waits) / seedCount
		coverageRatio += float64(len(waits)) / float64(len(scenarios)) / seedCount
	}
	return meanErrorMin, coverageRatio
}

func TestMeanErrorIsAtMostTwoMinutes(t *testing.T) {
	for name, testCase := range map[string]struct {
		skiersPerLift    int
		lunchRatio       float64
		minCoverageRatio float64
	}{
		"busy lifts":                  {30, 0, 0.9},
		"busy lifts with lunches":     {30, 0.3, 0.9},
		"half of the skiers at lunch": {30, 0.5, 0.85},
		"few skiers with lunches":     {8, 0.3, 0.7},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			meanErrorMin, coverageRatio := measureAccuracy(testCase.skiersPerLift, testCase.lunchRatio)
			t.Logf("mean error %.2f min, coverage %.2f", meanErrorMin, coverageRatio)
			assert.LessOrEqual(t, meanErrorMin, 2.0)
			assert.GreaterOrEqual(t, coverageRatio, testCase.minCoverageRatio)
		})
	}
}

func TestLiftsThatShareABaseGetTheirOwnWaits(t *testing.T) {
	for _, pair := range [][2]string{
		{"annupuri-gondola", "annupuri-jumbo-quad-1"},
		{"hanazono-symphony-gondola", "hanazono-1"},
		{"rusutsu-east-quad-lift", "rusutsu-east-1-pair-lift"},
		{"rusutsu-isola-3-quad-lift", "rusutsu-isola-4-quad-lift"},
		{"kiroro-center-express", "kiroro-yoichi-1-express"},
	} {
		waits := simulateWaits(rand.New(rand.NewPCG(1, 2)),
			simulation.Scenario{Lift: findLift(t, pair[0]), Wait: 15 * time.Minute, SkierCount: 30},
			simulation.Scenario{Lift: findLift(t, pair[1]), Wait: 3 * time.Minute, SkierCount: 30},
		)
		assert.InDelta(t, 15, waits[pair[0]], 2, pair[0])
		assert.InDelta(t, 3, waits[pair[1]], 2, pair[1])
	}
}

func TestLiftWithoutRidersGetsNoWaitFromItsNeighbours(t *testing.T) {
	for _, lift := range simulation.ListMappedLifts() {
		scenario := simulation.Scenario{Lift: lift, Wait: 10 * time.Minute, SkierCount: 40, LunchRatio: 0.2}
		waits := simulateWaits(rand.New(rand.NewPCG(3, 4)), scenario)
		delete(waits, lift.ID)
		assert.Empty(t, waits, "only %s has riders", lift.ID)
	}
}

// createTrack returns noise-free pings of someone who stays at the bottom station of Ace Gondola
// for stay, boards at boardedAgo before the estimate, and moves along its line at speedMps.
func createTrack(t testing.TB, token string, stay, boardedAgo time.Duration, speedMps float64) []waittime.Ping {
	lift := findLift(t, aceGondolaID)
	const lengthM = 1610
	var pings []waittime.Ping
	for elapsed := time.Minute - stay; elapsed <= 5*time.Minute; elapsed += 2 * time.Minute {
		fraction := max(0, elapsed.Seconds()) * speedMps / lengthM
		pings = append(pings, waittime.Ping{
			DailyToken: token,
			Lat:        lift.Bottom.Lat + fraction*(lift.Top.Lat-lift.Bottom.Lat),
			Lng:        lift.Bottom.Lng + fraction*(lift.Top.Lng-lift.Bottom.Lng),
			At:         estimateTime.Add(elapsed - boardedAgo),
		})
	}
	return pings
}

// createRiders returns count tracks that board two minutes apart, the last one at boardedAgo.
func createRiders(t testing.TB, count int, stay, boardedAgo time.Duration, speedMps float64) []waittime.Ping {
	var pings []waittime.Ping
	for index := range count {
		token := fmt.Sprintf("rider-%d-%d", int(stay.Minutes()), index)
		pings = append(pings, createTrack(t, token, stay, boardedAgo+time.Duration(index)*2*time.Minute, speedMps)...)
	}
	return pings
}

func TestThreeRidersSupportAWait(t *testing.T) {
	pings := createRiders(t, 3, 6*time.Minute, 6*time.Minute, gondolaSpeedMps)
	assert.Equal(t, map[string]int{aceGondolaID: 6}, estimateWaits(pings))
}

func TestPingOrderDoesNotMatter(t *testing.T) {
	pings := createRiders(t, 3, 6*time.Minute, 6*time.Minute, gondolaSpeedMps)
	slices.Reverse(pings)
	assert.Equal(t, map[string]int{aceGondolaID: 6}, estimateWaits(pings))
}

func TestPeopleWhomRidersOvertookAreNotCounted(t *testing.T) {
	diners := createRiders(t, 4, 30*time.Minute, 5*time.Minute, gondolaSpeedMps)
	riders := createRiders(t, 3, 2*time.Minute, 14*time.Minute, gondolaSpeedMps)
	assert.Equal(t, map[string]int{aceGondolaID: 2}, estimateWaits(slices.Concat(diners, riders)))
}

func TestInsufficientEvidenceGivesNoWait(t *testing.T) {
	const stay, boardedAgo = 6 * time.Minute, 6 * time.Minute
	for name, pings := range map[string][]waittime.Ping{
		"two riders":                    createRiders(t, 2, stay, boardedAgo, gondolaSpeedMps),
		"people who never ride":         createRiders(t, 5, stay, boardedAgo, 0),
		"people who walk up the line":   createRiders(t, 5, stay, boardedAgo, 1),
		"people slower than the lift":   createRiders(t, 5, stay, boardedAgo, 2),
		"people faster than the lift":   createRiders(t, 5, stay, boardedAgo, 8.5),
		"rides over twenty minutes ago": createRiders(t, 5, stay, 21*time.Minute, gondolaSpeedMps),
		"stays over forty minutes":      createRiders(t, 5, 46*time.Minute, boardedAgo, gondolaSpeedMps),
		"three rides by two tokens": slices.Concat(
			createTrack(t, "first", 2*time.Minute, 5*time.Minute, gondolaSpeedMps),
			createTrack(t, "first", 2*time.Minute, 18*time.Minute, gondolaSpeedMps),
			createTrack(t, "second", 2*time.Minute, 8*time.Minute, gondolaSpeedMps),
		),
		"one party leaving lunch together": slices.Concat(
			createTrack(t, "first", 30*time.Minute, boardedAgo, gondolaSpeedMps),
			createTrack(t, "second", 30*time.Minute, boardedAgo, gondolaSpeedMps),
			createTrack(t, "third", 30*time.Minute, boardedAgo, gondolaSpeedMps),
		),
		"three riders of whom two agree": slices.Concat(
			createRiders(t, 2, 2*time.Minute, 16*time.Minute, gondolaSpeedMps),
			createRiders(t, 1, 10*time.Minute, 6*time.Minute, gondolaSpeedMps),
		),
		"three riders who disagree": slices.Concat(
			createRiders(t, 1, 2*time.Minute, 18*time.Minute, gondolaSpeedMps),
			createRiders(t, 1, 8*time.Minute, 12*time.Minute, gondolaSpeedMps),
			createRiders(t, 1, 14*time.Minute, 6*time.Minute, gondolaSpeedMps),
		),
	} {
		assert.Empty(t, estimateWaits(pings), name)
	}
}
