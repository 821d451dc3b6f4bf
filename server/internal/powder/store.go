package powder

import (
	"context"
	"fmt"
	"time"

	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yamabiko/server/internal/api/powderapi"
)

// observationHour is a row of amedas_hours.
type observationHour struct {
	ObservedAt time.Time           `gorm:"primaryKey"`
	Stations   stationObservations `gorm:"serializer:json"`
}

func (observationHour) TableName() string { return "amedas_hours" }

// storedTile is a row of elevation_tiles.
type storedTile struct {
	Zoom uint32 `gorm:"primaryKey;autoIncrement:false"`
	X    uint32 `gorm:"primaryKey;autoIncrement:false"`
	Y    uint32 `gorm:"primaryKey;autoIncrement:false"`
	PNG  []byte
}

func (storedTile) TableName() string { return "elevation_tiles" }

// storedEstimate is a row of powder_estimates. Cells is empty when there is too little data.
type storedEstimate struct {
	ResortID         string `gorm:"primaryKey"`
	WindowHours      int    `gorm:"primaryKey;autoIncrement:false"`
	ObservedAt       time.Time
	MissingHourCount int
	Cells            []powderapi.PowderCell `gorm:"serializer:json"`
}

func (storedEstimate) TableName() string { return "powder_estimates" }

// Store keeps observations, terrain and estimates in PostgreSQL.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// listRecentHours returns the newest historyHourCount stored hours, newest first.
func (store *Store) listRecentHours(ctx context.Context) ([]observationHour, error) {
	var hours []observationHour
	if err := store.db.WithContext(ctx).Order("observed_at DESC").Limit(historyHourCount).Find(&hours).Error; err != nil {
		return nil, fmt.Errorf("list AMeDAS hours: %w", err)
	}
	return hours, nil
}

func (store *Store) deleteHoursBefore(ctx context.Context, cutoff time.Time) error {
	if err := store.db.WithContext(ctx).Where("observed_at < ?", cutoff).Delete(&observationHour{}).Error; err != nil {
		return fmt.Errorf("delete AMeDAS hours before %s: %w", cutoff, err)
	}
	return nil
}

// findTile returns nil when the tile has not been stored.
func (store *Store) findTile(ctx context.Context, tile maptile.Tile) ([]byte, error) {
	var row storedTile
	err := store.db.WithContext(ctx).Where("zoom = ? AND x = ? AND y = ?", uint32(tile.Z), tile.X, tile.Y).Find(&row).Error
	if err != nil {
		return nil, fmt.Errorf("find elevation tile %v: %w", tile, err)
	}
	return row.PNG, nil
}

// findEstimate returns nil before the first refresh.
func (store *Store) findEstimate(ctx context.Context, resortID string, windowHours int) (*storedEstimate, error) {
	var row storedEstimate
	result := store.db.WithContext(ctx).Where("resort_id = ? AND window_hours = ?", resortID, windowHours).Find(&row)
	if result.Error != nil {
		return nil, fmt.Errorf("find %d h estimate of %s: %w", windowHours, resortID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &row, nil
}

// upsertRows writes one row, or a slice of rows in one statement.
func (store *Store) upsertRows(ctx context.Context, rows any) error {
	if err := store.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(rows).Error; err != nil {
		return fmt.Errorf("upsert %T: %w", rows, err)
	}
	return nil
}
