package source

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

var errNoMeasurement = errors.New("report has no measurement")

// nameSuffixPattern matches a remark after a lift's name, such as "(10人乗り)".
var nameSuffixPattern = regexp.MustCompile(`\(.*\)`)

// scope is the part of the catalog that a source describes.
type scope struct {
	resortID string
	// area is the area that the source's report was measured in.
	area  resort.Area
	lifts []resort.CatalogLift
}

// liftRow is a lift as a source lists it, before it is matched to the catalog.
type liftRow struct {
	key        string
	name       string
	statusText string
	status     api.LiftStatus
	hours      operatingHours
	note       string
}

// readLifts matches rows to the scope's lifts. It fails unless some lift has a known status, so
// that a redesigned page cannot replace good data.
func (s scope) readLifts(rows []liftRow) (resort.Reading, error) {
	var reading resort.Reading
	hasKnownStatus := false
	for _, row := range rows {
		lift, exists := s.findLift(row.key, row.name)
		if !exists {
			reading.Warnings = append(reading.Warnings, fmt.Sprintf("lift %q is not in the catalog", cleanText(row.name, maxNoteLength)))
			continue
		}
		if slices.ContainsFunc(reading.Lifts, func(other resort.Lift) bool { return other.ID == lift.ID }) {
			continue
		}
		if row.status == api.LiftStatusUnknown {
			reading.Warnings = append(reading.Warnings, fmt.Sprintf("lift %s has unknown status %q", lift.ID, cleanText(row.statusText, maxNoteLength)))
		} else {
			hasKnownStatus = true
		}
		reading.Lifts = append(reading.Lifts, resort.Lift{
			ID:       lift.ID,
			ResortID: s.resortID,
			Status:   row.status,
			Hours:    row.hours.String(),
			Note:     cleanText(row.note, maxNoteLength),
		})
	}
	if !hasKnownStatus {
		return resort.Reading{}, fmt.Errorf("none of %d rows has a known lift and status %q", len(rows), reading.Warnings)
	}
	return reading, nil
}

// findLift matches by upstream key, or else by English or Japanese name.
func (s scope) findLift(key, name string) (resort.CatalogLift, bool) {
	foldedKey, foldedName := foldText(key), foldLiftName(name)
	index := slices.IndexFunc(s.lifts, func(lift resort.CatalogLift) bool {
		return foldedKey != "" && foldedKey == lift.UpstreamKey
	})
	if index < 0 {
		index = slices.IndexFunc(s.lifts, func(lift resort.CatalogLift) bool {
			return foldedName == foldLiftName(lift.Name.En) || foldedName == foldLiftName(lift.Name.Ja)
		})
	}
	if index < 0 {
		return resort.CatalogLift{}, false
	}
	return s.lifts[index], true
}

func foldLiftName(name string) string {
	folded := foldText(nameSuffixPattern.ReplaceAllString(normalizeText(name), ""))
	return strings.TrimSuffix(strings.TrimSuffix(folded, "lift"), "リフト")
}

// completeReport attributes report to the scope, and fails when it holds no measurement.
func (s scope) completeReport(report resort.Report) (resort.Report, error) {
	if !hasMeasurement(report) {
		return resort.Report{}, errNoMeasurement
	}
	report.ResortID, report.AreaID, report.Name = s.resortID, s.area.ID, s.area.Name
	return report, nil
}

func hasMeasurement(report resort.Report) bool {
	measurements := []*float64{report.SnowCm, report.DepthCm, report.BaseDepthCm, report.TempC, report.BaseTempC}
	return slices.ContainsFunc(measurements, func(value *float64) bool { return value != nil })
}

// appendReport adds the result of parsing a report to the reading of a page that also lists lifts.
// An unreadable report is only a warning, because the lifts are still good.
func appendReport(reading *resort.Reading, report resort.Report, parseError error) {
	if parseError != nil {
		reading.Warnings = append(reading.Warnings, fmt.Sprintf("report skipped: %v", parseError))
		return
	}
	reading.Reports = append(reading.Reports, report)
}
