package resort

import (
	"cmp"
	"slices"
	"time"

	"yamabiko/server/internal/api"
)

// storedData is everything known about one resort.
type storedData struct {
	lifts           []Lift
	reports         []Report
	notices         []Notice
	waitMinByLiftID map[string]int
}

// buildStatus combines the catalog entry of resort with data into the API document.
func buildStatus(resort Resort, data storedData, now time.Time) api.ResortStatus {
	status := api.ResortStatus{
		ID:            resort.ID,
		Name:          resort.Name.En,
		CenterLat:     resort.CenterLat,
		CenterLng:     resort.CenterLng,
		RadiusKm:      resort.RadiusKm,
		PowderTrial:   resort.PowderTrial,
		SourceReports: []api.ResortReport{},
		Notices:       []api.ResortNotice{},
	}
	for _, catalogLift := range resort.ListLifts() {
		lift := buildLift(resort.ID, catalogLift, data, now)
		status.Lifts = append(status.Lifts, lift)
		if lift.UpdatedAt != nil && (status.UpdatedAt == nil || lift.UpdatedAt.After(*status.UpdatedAt)) {
			status.UpdatedAt = lift.UpdatedAt
		}
	}
	for _, report := range sortReports(resort, data.reports) {
		status.SourceReports = append(status.SourceReports, buildReport(report, now))
	}

	status.Report = selectHeadline(resort.ID, status.SourceReports)
	status.UpdatedAt = cmp.Or(status.UpdatedAt, status.Report.UpdatedAt)
	for _, notice := range data.notices {
		isDuplicate := slices.ContainsFunc(status.Notices, func(other api.ResortNotice) bool { return other.ID == notice.ID })
		if !isDuplicate {
			status.Notices = append(status.Notices, api.ResortNotice{ID: notice.ID, Text: notice.Text, AreaID: notice.AreaID, FirstSeenAt: notice.FirstSeenAt.UTC()})
			status.Report.Notices = append(status.Report.Notices, notice.Text)
		}
	}
	return status
}

func buildLift(resortID string, catalogLift CatalogLift, data storedData, now time.Time) api.Lift {
	lift := api.Lift{ID: catalogLift.ID, ResortID: resortID, Name: catalogLift.Name.En, Status: api.LiftStatusUnknown}
	if index := slices.IndexFunc(data.lifts, func(stored Lift) bool { return stored.ID == lift.ID }); index >= 0 {
		stored := data.lifts[index]
		lift.Status, lift.Hours, lift.Note = stored.Status, stored.Hours, stored.Note
		lift.UpdatedAt = new(stored.ConfirmedAt.UTC().Truncate(time.Second))
		lift.Stale = now.Sub(stored.ConfirmedAt) >= confirmationTimeout
	}

	// Riders are evidence enough for a lift whose status is unknown.
	isStopped := lift.Status == api.LiftStatusClosed || lift.Status == api.LiftStatusHold
	if waitMin, exists := data.waitMinByLiftID[lift.ID]; exists && !isStopped {
		lift.WaitMin = &waitMin
	}
	return lift
}

// sortReports orders reports like the resort's areas, with the weather station last.
func sortReports(resort Resort, reports []Report) []Report {
	getRank := func(report Report) int {
		if report.IsStation {
			return len(resort.Areas)
		}
		return slices.IndexFunc(resort.Areas, func(area Area) bool { return area.ID == report.AreaID })
	}
	return slices.SortedStableFunc(slices.Values(reports), func(a, b Report) int { return getRank(a) - getRank(b) })
}

func buildReport(report Report, now time.Time) api.ResortReport {
	return api.ResortReport{
		ResortID:    report.ResortID,
		Source:      &api.ReportSource{Name: report.Name.En, NameJa: report.Name.Ja, IsStation: report.IsStation},
		SnowCm:      report.SnowCm,
		DepthCm:     report.DepthCm,
		BaseDepthCm: report.BaseDepthCm,
		TempC:       report.TempC,
		BaseTempC:   report.BaseTempC,
		WindMps:     report.WindMps,
		Conditions:  report.Conditions,
		SnowQuality: report.SnowQuality,
		Notices:     []string{},
		UpdatedAt:   new(report.UpdatedAt.UTC()),
		Stale:       !now.Before(report.StaleAt),
	}
}

// selectHeadline returns the first current report with a snowfall figure, else the first current
// report, else the first report. It never mixes sources, so one name and time describe it.
func selectHeadline(resortID string, reports []api.ResortReport) api.ResortReport {
	if len(reports) == 0 {
		return api.ResortReport{ResortID: resortID, Notices: []string{}}
	}
	getRank := func(report api.ResortReport) int {
		switch {
		case report.Stale:
			return 2
		case report.SnowCm == nil:
			return 1
		default:
			return 0
		}
	}
	return slices.MinFunc(reports, func(a, b api.ResortReport) int { return getRank(a) - getRank(b) })
}
