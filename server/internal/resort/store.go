package resort

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Store keeps the last good data of every source.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// ListLifts returns the lifts of resortID that a source has ever reported.
func (s *Store) ListLifts(ctx context.Context, resortID string) ([]Lift, error) {
	lifts, err := gorm.G[Lift](s.db).Where("resort_id = ?", resortID).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list lifts of resort %s: %w", resortID, err)
	}
	return lifts, nil
}

// ListReports returns the latest report of each of resortID's sources, stale ones included.
func (s *Store) ListReports(ctx context.Context, resortID string) ([]Report, error) {
	reports, err := gorm.G[Report](s.db).Where("resort_id = ?", resortID).Order("source_id").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list reports of resort %s: %w", resortID, err)
	}
	return reports, nil
}

// ListNotices returns the current notices of resortID, newest first.
func (s *Store) ListNotices(ctx context.Context, resortID string) ([]Notice, error) {
	notices, err := gorm.G[Notice](s.db).Where("resort_id = ?", resortID).Order("first_seen_at DESC, source_id, id").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list notices of resort %s: %w", resortID, err)
	}
	return notices, nil
}

// saveSourceData upserts lifts and reports and replaces the notices of sourceID, atomically.
// A notice that is already stored keeps its FirstSeenAt.
func (s *Store) saveSourceData(ctx context.Context, sourceID string, lifts []Lift, reports []Report, notices []Notice) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := insertRows(tx, lifts, clause.OnConflict{UpdateAll: true}); err != nil {
			return fmt.Errorf("save lifts: %w", err)
		}
		if err := insertRows(tx, reports, clause.OnConflict{UpdateAll: true}); err != nil {
			return fmt.Errorf("save reports: %w", err)
		}
		if err := insertRows(tx, notices, clause.OnConflict{DoNothing: true}); err != nil {
			return fmt.Errorf("save notices: %w", err)
		}

		withdrawn := tx.Where("source_id = ?", sourceID)
		for _, notice := range notices {
			withdrawn = withdrawn.Where("id <> ?", notice.ID)
		}
		if err := withdrawn.Delete(&Notice{}).Error; err != nil {
			return fmt.Errorf("delete withdrawn notices: %w", err)
		}
		return nil
	})
}

// deleteUnlisted deletes the lifts that are not in liftIDs, and the reports and notices of sources not in sourceIDs.
func (s *Store) deleteUnlisted(ctx context.Context, liftIDs, sourceIDs []string) error {
	if _, err := gorm.G[Lift](s.db).Where("id NOT IN ?", liftIDs).Delete(ctx); err != nil {
		return fmt.Errorf("delete unlisted lifts: %w", err)
	}
	if _, err := gorm.G[Report](s.db).Where("source_id NOT IN ?", sourceIDs).Delete(ctx); err != nil {
		return fmt.Errorf("delete reports of unlisted sources: %w", err)
	}
	if _, err := gorm.G[Notice](s.db).Where("source_id NOT IN ?", sourceIDs).Delete(ctx); err != nil {
		return fmt.Errorf("delete notices of unlisted sources: %w", err)
	}
	return nil
}

func insertRows[Row any](tx *gorm.DB, rows []Row, onConflict clause.OnConflict) error {
	if len(rows) == 0 {
		return nil
	}
	return tx.Clauses(onConflict).Create(&rows).Error
}
