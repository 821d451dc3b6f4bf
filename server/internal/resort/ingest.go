package resort

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"log/slog"
	"slices"
	"strings"
	"time"
)

const (
	// confirmationTimeout is how long data stays current without a successful fetch.
	confirmationTimeout = 30 * time.Minute
	// maxResortReportAge lets a daily morning report arrive a few hours late.
	maxResortReportAge  = 28 * time.Hour
	maxStationReportAge = 3 * time.Hour
	maxNoticesPerSource = 5
)

// Ingest reads source and stores the result. When it fails, the stored data is unchanged.
func (s *Store) Ingest(ctx context.Context, source Source, now time.Time) error {
	reading, err := source.Read(ctx, now)
	if err != nil {
		return fmt.Errorf("read source %s: %w", source.ID, err)
	}
	if len(reading.Warnings) > 0 {
		slog.WarnContext(ctx, "source was read in part", "source", source.ID, "warnings", reading.Warnings)
	}

	for index := range reading.Lifts {
		reading.Lifts[index].ConfirmedAt = now
	}
	for index := range reading.Reports {
		report := &reading.Reports[index]
		report.SourceID = source.ID
		report.StaleAt = computeStaleTime(*report, source.PollInterval, now)
	}
	if err := s.saveSourceData(ctx, source.ID, reading.Lifts, reading.Reports, buildNotices(source, reading.Notices, now)); err != nil {
		return fmt.Errorf("store source %s: %w", source.ID, err)
	}
	return nil
}

// computeStaleTime returns when report goes stale: either its source has stopped answering, or it
// keeps answering with the same old report.
func computeStaleTime(report Report, pollInterval time.Duration, now time.Time) time.Time {
	maxAge := maxResortReportAge
	if report.IsStation {
		maxAge = maxStationReportAge
	}
	deadlines := []time.Time{now.Add(pollInterval + confirmationTimeout), report.UpdatedAt.Add(maxAge)}
	return slices.MinFunc(deadlines, time.Time.Compare)
}

func buildNotices(source Source, texts []string, now time.Time) []Notice {
	var notices []Notice
	for _, text := range texts[:min(len(texts), maxNoticesPerSource)] {
		notices = append(notices, Notice{
			SourceID:    source.ID,
			ID:          computeNoticeID(text),
			ResortID:    source.ResortID,
			AreaID:      source.AreaID,
			Text:        text,
			FirstSeenAt: now,
		})
	}
	return notices
}

// computeNoticeID ignores case and spacing, so that a cosmetic edit is not announced as new.
func computeNoticeID(text string) string {
	digest := sha256.Sum256([]byte(strings.ToLower(strings.Join(strings.Fields(text), ""))))
	return hex.EncodeToString(digest[:6])
}
