package room

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yamabiko/server/internal/database"
)

// Changes is what a node has to save of its live rooms.
type Changes struct {
	Rooms           []Room
	Members         []Member
	RecordingEvents []RecordingEvent
	Points          []LocationPoint
}

// SaveChanges commits changes in one transaction. Saving the same changes again has no further effect.
func (s *Store) SaveChanges(ctx context.Context, changes Changes) error {
	rooms := keepNewestEpochs(changes.Rooms, func(r Room) (uuid.UUID, int64) { return r.ID, r.Epoch })
	members := keepNewestEpochs(changes.Members, func(m Member) (uuid.UUID, int64) { return m.ParticipantID, m.Epoch })
	ignoreDuplicates := clause.OnConflict{DoNothing: true}

	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.InsertRows(tx, rooms, newFencedUpdate("rooms")); err != nil {
			return err
		}
		if err := database.InsertRows(tx, members, newFencedUpdate("members")); err != nil {
			return err
		}
		if err := database.InsertRows(tx, changes.RecordingEvents, ignoreDuplicates); err != nil {
			return err
		}
		return database.InsertRows(tx, changes.Points, ignoreDuplicates)
	})
	if err != nil {
		return fmt.Errorf("save rooms: %w", err)
	}
	return nil
}

// ListEpochs returns the rooms with the given IDs, with only their Code and Epoch set.
func (s *Store) ListEpochs(ctx context.Context, roomIDs []uuid.UUID) ([]Room, error) {
	var rooms []Room
	if err := s.db.WithContext(ctx).Select("code", "epoch").Find(&rooms, "id IN ?", roomIDs).Error; err != nil {
		return nil, fmt.Errorf("list room epochs: %w", err)
	}
	return rooms, nil
}

// keepNewestEpochs leaves one row per key, because a statement cannot upsert a row twice. It also sorts by key,
// so that two nodes lock rows in the same order.
func keepNewestEpochs[T any](rows []T, getKeyAndEpoch func(T) (uuid.UUID, int64)) []T {
	slices.SortFunc(rows, func(a, b T) int {
		keyA, epochA := getKeyAndEpoch(a)
		keyB, epochB := getKeyAndEpoch(b)
		return cmp.Or(bytes.Compare(keyA[:], keyB[:]), cmp.Compare(epochB, epochA))
	})
	return slices.CompactFunc(rows, func(a, b T) bool {
		keyA, _ := getKeyAndEpoch(a)
		keyB, _ := getKeyAndEpoch(b)
		return keyA == keyB
	})
}

func newFencedUpdate(table string) clause.OnConflict {
	isNotStale := gorm.Expr("? <= excluded.epoch", clause.Column{Table: table, Name: "epoch"})
	return clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isNotStale}}}
}
