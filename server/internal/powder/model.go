package powder

import "time"

// WindowsHours lists the periods that an estimate can cover.
var WindowsHours = []int{12, 24, 48}

const (
	historyHourCount = 48
	// A window tolerates one hour without any gauge in every hoursPerAllowedGap.
	hoursPerAllowedGap = 12

	reportWindowHours = 24
	// An older report covers hours that are no longer in the history.
	maxReportAge = (historyHourCount - reportWindowHours) * time.Hour
	// Below minCalibrationCm the ratio of report to model is mostly rounding noise.
	minCalibrationCm = 2.0
	// Resorts measure at one favourable spot, so their figure moves the estimate only part of the way.
	reportWeight         = 0.5
	minCalibrationFactor = 0.6
	maxCalibrationFactor = 1.5
)

// SnowReport is a resort's own figure for new snow in the 24 hours before ReportedAt.
type SnowReport struct {
	SnowCm     float64
	ReportedAt time.Time
}

type modelInput struct {
	area  Area
	cells []terrainCell
	// endHour is the end of every window.
	endHour time.Time
	// history is indexed by hours before endHour. An hour that was never downloaded is nil.
	history [historyHourCount]stationObservations
	// report is nil when the resort has published none.
	report *SnowReport
}

type windowEstimate struct {
	// snowCm is parallel to modelInput.cells, or nil when there is too little data.
	snowCm           []float64
	missingHourCount int
}

// estimateWindows returns an estimate for each of WindowsHours. All windows add up the same
// non-negative hours under one calibration factor, so a longer window never holds less snow.
func estimateWindows(input modelInput) map[int]windowEstimate {
	hourlySnowCm := make([][]float64, historyHourCount)
	for ageHours, observations := range input.history {
		hour := input.endHour.Add(-time.Duration(ageHours) * time.Hour)
		hourlySnowCm[ageHours] = estimateHourlySnow(input.area, input.cells, observations, hour)
	}
	calibrationFactor := computeCalibrationFactor(input, hourlySnowCm)

	estimates := make(map[int]windowEstimate, len(WindowsHours))
	for _, windowHours := range WindowsHours {
		estimate := sumHours(hourlySnowCm[:windowHours], len(input.cells))
		for index := range estimate.snowCm {
			estimate.snowCm[index] *= calibrationFactor
		}
		estimates[windowHours] = estimate
	}
	return estimates
}

func sumHours(hourlySnowCm [][]float64, cellCount int) windowEstimate {
	estimate := windowEstimate{snowCm: make([]float64, cellCount)}
	for _, snowCm := range hourlySnowCm {
		if snowCm == nil {
			estimate.missingHourCount++
		}
		for index, cellCm := range snowCm {
			estimate.snowCm[index] += cellCm
		}
	}
	if cellCount == 0 || estimate.missingHourCount > len(hourlySnowCm)/hoursPerAllowedGap {
		estimate.snowCm = nil
	}
	return estimate
}

// computeCalibrationFactor compares the report with the model's area mean over the report's own 24 hours.
func computeCalibrationFactor(input modelInput, hourlySnowCm [][]float64) float64 {
	if input.report == nil || input.endHour.Sub(input.report.ReportedAt) > maxReportAge {
		return 1
	}
	reportAgeHours := max(0, int(input.endHour.Sub(input.report.ReportedAt).Round(time.Hour).Hours()))
	modeled := sumHours(hourlySnowCm[reportAgeHours:reportAgeHours+reportWindowHours], len(input.cells))
	modeledCm := computeMean(modeled.snowCm)
	if modeledCm < minCalibrationCm {
		return 1
	}
	return clampValue(1+reportWeight*(input.report.SnowCm/modeledCm-1), minCalibrationFactor, maxCalibrationFactor)
}

// computeMean returns 0 for no values.
func computeMean(values []float64) float64 {
	mean := 0.0
	for _, value := range values {
		mean += value / float64(len(values))
	}
	return mean
}
