package waittime

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yamabiko/server/internal/database"
)

// liftWait is the latest estimate for one lift.
type liftWait struct {
	LiftID      string `gorm:"primaryKey"`
	WaitMin     int
	EstimatedAt time.Time
}

// insertPings ignores a ping whose token and time are already stored.
func insertPings(ctx context.Context, db *gorm.DB, pings []Ping) error {
	if err := database.InsertRows(db.WithContext(ctx), pings, clause.OnConflict{DoNothing: true}); err != nil {
		return fmt.Errorf("insert %d wait pings: %w", len(pings), err)
	}
	return nil
}

// scanPings streams the pings at or after since to visit, because an hour can hold millions.
func scanPings(ctx context.Context, db *gorm.DB, since time.Time, visit func(Ping)) error {
	rows, err := db.WithContext(ctx).Model(&Ping{}).Select("daily_token, lat, lng, at").Where("at >= ?", since).Rows()
	if err != nil {
		return fmt.Errorf("query wait pings: %w", err)
	}
	defer rows.Close()
	var ping Ping
	for rows.Next() {
		if err := rows.Scan(&ping.DailyToken, &ping.Lat, &ping.Lng, &ping.At); err != nil {
			return fmt.Errorf("scan wait ping: %w", err)
		}
		visit(ping)
	}
	return rows.Err()
}

func replaceWaits(ctx context.Context, db *gorm.DB, waitMinByLiftID map[string]int, now time.Time) error {
	var waits []liftWait
	for _, liftID := range slices.Sorted(maps.Keys(waitMinByLiftID)) {
		waits = append(waits, liftWait{LiftID: liftID, WaitMin: waitMinByLiftID[liftID], EstimatedAt: now})
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Where("estimated_at <= ?", now).Delete(&liftWait{}).Error; err != nil {
			return fmt.Errorf("delete earlier waits: %w", err)
		}
		if err := database.InsertRows(tx, waits, clause.OnConflict{DoNothing: true}); err != nil {
			return fmt.Errorf("insert waits: %w", err)
		}
		return nil
	})
}
