package guide

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"yamabiko/server/internal/room"
)

// The schedule of Photos.PurgePhotos.
const (
	PurgeTaskName = "guide:purge-photos"
	PurgeInterval = 5 * time.Minute
)

const (
	maxPhotoRetention = 24 * time.Hour
	// photoLifetime leaves PurgePhotos two runs before maxPhotoRetention.
	photoLifetime = maxPhotoRetention - 2*PurgeInterval
	// uploadGracePeriod exceeds the time between a photo's insert and its link to the member.
	uploadGracePeriod = time.Minute

	// isLinkedCondition selects the photos that are still their member's. Leave, removal, revocation and the
	// room's expiry all clear members.photo_url.
	isLinkedCondition = `EXISTS (SELECT 1 FROM members
		WHERE members.participant_id = face_photos.participant_id AND members.photo_url = face_photos.url)`
)

// DeleteMemberPhotos deletes the photos of a member who left or was removed.
func (p *Photos) DeleteMemberPhotos(ctx context.Context, member room.Member) error {
	return p.withdrawPhotos(ctx, "participant_id = ?", member.ParticipantID)
}

// DeleteDevicePhotos deletes the device's photos in every room.
func (p *Photos) DeleteDevicePhotos(ctx context.Context, deviceID uuid.UUID) error {
	return p.withdrawPhotos(ctx, "device_id = ?", deviceID)
}

// PurgePhotos deletes the photos that are expired or unlinked, and those whose deletion failed earlier.
func (p *Photos) PurgePhotos(ctx context.Context) error {
	now := p.Clock.Now()
	var expired []facePhoto
	err := p.DB.WithContext(ctx).Where("created_at <= ?", now.Add(-photoLifetime)).Where(isLinkedCondition).
		Find(&expired).Error
	if err != nil {
		return fmt.Errorf("list expired face photos: %w", err)
	}
	for _, photo := range expired {
		if err := p.Hub.SetPhotoURL(ctx, photo.RoomCode, photo.DeviceID, nil); err != nil {
			return err
		}
	}
	photos, err := p.markWithdrawn(ctx,
		"is_withdrawn OR (created_at <= ? AND NOT "+isLinkedCondition+")", now.Add(-uploadGracePeriod))
	if err != nil {
		return err
	}
	return p.deletePhotos(ctx, photos)
}

// withdrawPhotos makes the photos that match condition unreadable and tries to delete them. It succeeds while
// storage is down, because PurgePhotos completes the deletion.
func (p *Photos) withdrawPhotos(ctx context.Context, condition string, args ...any) error {
	photos, err := p.markWithdrawn(ctx, condition, args...)
	if err != nil {
		return err
	}
	if err := p.deletePhotos(ctx, photos); err != nil {
		p.Logger.Warn("face photo deletion deferred", "error", err)
	}
	return nil
}

func (p *Photos) markWithdrawn(ctx context.Context, condition string, args ...any) ([]facePhoto, error) {
	var photos []facePhoto
	err := p.DB.WithContext(ctx).Model(&photos).Clauses(clause.Returning{}).Where(condition, args...).
		Update("is_withdrawn", true).Error
	if err != nil {
		return nil, fmt.Errorf("withdraw face photos: %w", err)
	}
	return photos, nil
}

// deletePhotos keeps a recent photo's row: its upload may still be writing the object, which a later purge deletes.
func (p *Photos) deletePhotos(ctx context.Context, photos []facePhoto) error {
	for _, photo := range photos {
		if err := p.Bucket.deleteObject(ctx, photo.getObjectKey()); err != nil {
			return err
		}
		if p.Clock.Since(photo.CreatedAt) < uploadGracePeriod {
			continue
		}
		if err := p.DB.WithContext(ctx).Delete(&photo).Error; err != nil {
			return fmt.Errorf("delete face photo %s: %w", photo.ID, err)
		}
	}
	return nil
}
