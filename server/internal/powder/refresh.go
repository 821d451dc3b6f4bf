package powder

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"yamabiko/server/internal/amedas"
	"yamabiko/server/internal/api/powderapi"
	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/upstream"
)

const elevationTileURLFormat = "https://cyberjapandata.gsi.go.jp/xyz/dem_png/%d/%d/%d.png"

// Refresher downloads observations and terrain, runs the model and stores its estimates.
type Refresher struct {
	areas    []Area
	store    *Store
	reports  *resort.Store
	upstream *upstream.Client
}

// NewRefresher returns a Refresher for areas that calibrates against the snow reports in reports.
func NewRefresher(areas []Area, store *Store, reports *resort.Store, upstreamClient *upstream.Client) *Refresher {
	return &Refresher{areas: areas, store: store, reports: reports, upstream: upstreamClient}
}

// RefreshEstimates downloads whatever is missing of the last 48 hours and estimates every area. A
// failed download does not stop it: estimates end at the newest stored hour, and the error is returned for a retry.
func (refresher *Refresher) RefreshEstimates(ctx context.Context) error {
	failures := []error{refresher.downloadMissingHours(ctx)}
	hours, err := refresher.store.listRecentHours(ctx)
	if err != nil || len(hours) == 0 {
		return errors.Join(append(failures, err)...)
	}

	input := modelInput{endHour: hours[0].ObservedAt}
	for _, hour := range hours {
		if ageHours := int(input.endHour.Sub(hour.ObservedAt).Hours()); ageHours < historyHourCount {
			input.history[ageHours] = hour.Stations
		}
	}
	for _, area := range refresher.areas {
		if err := refresher.estimateArea(ctx, area, input); err != nil {
			failures = append(failures, fmt.Errorf("estimate %s: %w", area.ResortID, err))
		}
	}
	failures = append(failures, refresher.store.deleteHoursBefore(ctx, input.endHour.Add(-historyHourCount*time.Hour)))
	return errors.Join(failures...)
}

func (refresher *Refresher) downloadMissingHours(ctx context.Context) error {
	client := amedas.NewClient(refresher.upstream.Fetch)
	latestHour, err := client.FetchLatestHour(ctx)
	if err != nil {
		return err
	}
	storedHours, err := refresher.store.listRecentHours(ctx)
	if err != nil {
		return err
	}

	var failures []error
	for ageHours := range historyHourCount {
		hour := latestHour.Add(-time.Duration(ageHours) * time.Hour)
		if slices.ContainsFunc(storedHours, func(stored observationHour) bool { return stored.ObservedAt.Equal(hour) }) {
			continue
		}
		stations, err := client.FetchObservations(ctx, hour)
		if err == nil {
			err = refresher.store.upsertRows(ctx, &observationHour{ObservedAt: hour, Stations: stations})
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

func (refresher *Refresher) estimateArea(ctx context.Context, area Area, input modelInput) error {
	raster := elevationRaster{}
	for _, tile := range listElevationTiles(area.getTerrainExtent()) {
		decoded, err := refresher.loadElevationTile(ctx, tile)
		if err != nil {
			return err
		}
		raster[tile] = decoded
	}
	reports, err := refresher.reports.ListReports(ctx, area.ResortID)
	if err != nil {
		return err
	}
	input.area, input.cells, input.report = area, analyzeTerrain(area, raster), combineReports(reports, input.endHour)

	var rows []storedEstimate
	for windowHours, estimate := range estimateWindows(input) {
		cells := make([]powderapi.PowderCell, len(estimate.snowCm))
		for index, snowCm := range estimate.snowCm {
			cells[index] = createCellFeature(input.cells[index].bound, powderapi.PowderCellProperties{
				ResortID: area.ResortID, Window: powderapi.PowderWindow(windowHours), SnowCm: math.Round(snowCm*10) / 10,
			})
		}
		rows = append(rows, storedEstimate{
			ResortID: area.ResortID, WindowHours: windowHours, ObservedAt: input.endHour,
			MissingHourCount: estimate.missingHourCount, Cells: cells,
		})
	}
	return refresher.store.upsertRows(ctx, &rows)
}

// loadElevationTile downloads a tile once and keeps it. It returns nil for a tile outside GSI's coverage.
func (refresher *Refresher) loadElevationTile(ctx context.Context, tile maptile.Tile) (*elevationTile, error) {
	encoded, err := refresher.store.findTile(ctx, tile)
	if err != nil {
		return nil, err
	}
	if encoded != nil {
		return decodeElevationTile(encoded)
	}

	encoded, err = refresher.upstream.Fetch(ctx, fmt.Sprintf(elevationTileURLFormat, tile.Z, tile.X, tile.Y))
	if errors.Is(err, upstream.ErrNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	decoded, err := decodeElevationTile(encoded)
	if err != nil {
		return nil, err
	}
	return decoded, refresher.store.upsertRows(ctx, &storedTile{Zoom: uint32(tile.Z), X: tile.X, Y: tile.Y, PNG: encoded})
}

// combineReports returns the median of the resort's own reports of the last day, which discards one
// area's implausible figure, or nil when there is none.
func combineReports(reports []resort.Report, endHour time.Time) *SnowReport {
	var usable []SnowReport
	for _, report := range reports {
		if !report.IsStation && report.SnowCm != nil && endHour.Sub(report.UpdatedAt) <= maxReportAge {
			usable = append(usable, SnowReport{SnowCm: *report.SnowCm, ReportedAt: report.UpdatedAt})
		}
	}
	if len(usable) == 0 {
		return nil
	}
	slices.SortFunc(usable, func(left, right SnowReport) int { return cmp.Compare(left.SnowCm, right.SnowCm) })
	return &usable[(len(usable)-1)/2]
}

func createCellFeature(bound orb.Bound, properties powderapi.PowderCellProperties) powderapi.PowderCell {
	var ring [][]float64
	for _, corner := range bound.ToRing() {
		ring = append(ring, []float64{corner.Lon(), corner.Lat()})
	}
	return powderapi.PowderCell{
		Type:       powderapi.PowderCellTypeFeature,
		Geometry:   powderapi.PowderPolygon{Type: powderapi.PowderPolygonTypePolygon, Coordinates: [][][]float64{ring}},
		Properties: properties,
	}
}
