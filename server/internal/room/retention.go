package room

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The schedule of Store.PurgeExpired.
const (
	PurgeTaskName = "room:purge"
	PurgeInterval = 10 * time.Minute
)

// PurgeExpired applies the retention periods. An expired room loses its members' names and positions at once;
// its row stays for as long as its routes do.
func (s *Store) PurgeExpired(ctx context.Context) error {
	now := s.clock.Now()
	db := s.db.WithContext(ctx)
	if err := db.Where("at <= ?", now.Add(-RouteRetention)).Delete(&LocationPoint{}).Error; err != nil {
		return fmt.Errorf("delete expired route points: %w", err)
	}
	err := db.Where("last_occupied_at <= ?", now.Add(-RouteRetention-IdleLifetime)).Delete(&Room{}).Error
	if err != nil {
		return fmt.Errorf("delete expired rooms: %w", err)
	}

	roomExpiryTime := now.Add(-IdleLifetime)
	err = db.Model(&Room{}).Where("last_occupied_at <= ? AND last_mute_all IS NOT NULL", roomExpiryTime).
		Update("last_mute_all", nil).Error
	if err != nil {
		return fmt.Errorf("clear events of expired rooms: %w", err)
	}
	var unlisted Member
	unlisted.Unlist(PresenceLeft)
	err = db.Model(&Member{}).Select("presence", "display_name", "status", "position", "photo_url").
		Where("presence <> ? AND room_id IN (SELECT id FROM rooms WHERE last_occupied_at <= ?)", PresenceLeft, roomExpiryTime).
		Updates(&unlisted).Error
	if err != nil {
		return fmt.Errorf("clear members of expired rooms: %w", err)
	}
	return nil
}

// DeleteDeviceData deletes the device's routes, latest positions and photo links in every room.
func (s *Store) DeleteDeviceData(ctx context.Context, deviceID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&Member{}).Where("device_id = ?", deviceID).
			Updates(map[string]any{"position": nil, "photo_url": nil}).Error
		if err != nil {
			return err
		}
		return tx.Where("participant_id IN (SELECT participant_id FROM members WHERE device_id = ?)", deviceID).
			Delete(&LocationPoint{}).Error
	})
	if err != nil {
		return fmt.Errorf("delete device's room data: %w", err)
	}
	return nil
}
