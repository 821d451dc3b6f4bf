package simulation

import (
	"math"
	"math/rand/v2"
	"time"

	"yamabiko/server/internal/resort"
)

const maxSimulatedWait = 20 * time.Minute

// ListMappedLifts returns every lift whose two stations are known.
func ListMappedLifts() []resort.CatalogLift {
	var lifts []resort.CatalogLift
	for _, target := range resort.ListResorts() {
		for _, lift := range target.ListLifts() {
			if lift.Top != nil {
				lifts = append(lifts, lift)
			}
		}
	}
	return lifts
}

// CreateScenariosForAllLifts spreads at least totalSkierCount skiers evenly over the mapped lifts,
// each of which gets a random wait of up to 20 minutes.
func CreateScenariosForAllLifts(totalSkierCount int, lunchRatio float64, random *rand.Rand) []Scenario {
	lifts := ListMappedLifts()
	var scenarios []Scenario
	for _, lift := range lifts {
		scenarios = append(scenarios, Scenario{
			Lift:       lift,
			Wait:       drawDuration(random, 0, maxSimulatedWait),
			SkierCount: (totalSkierCount + len(lifts) - 1) / len(lifts),
			LunchRatio: lunchRatio,
		})
	}
	return scenarios
}

// MeasureMeanErrorMin returns the mean absolute error over the scenarios that received an estimate,
// or NaN when none did.
func MeasureMeanErrorMin(scenarios []Scenario, waitMinByLiftID map[string]int) float64 {
	var errorSumMin, estimateCount float64
	for _, scenario := range scenarios {
		if waitMin, exists := waitMinByLiftID[scenario.Lift.ID]; exists {
			errorSumMin += math.Abs(float64(waitMin) - scenario.Wait.Minutes())
			estimateCount++
		}
	}
	return errorSumMin / estimateCount
}
