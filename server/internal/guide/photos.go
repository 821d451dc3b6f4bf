package guide

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"yamabiko/server/internal/api/guideapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/database"
	"yamabiko/server/internal/device"
	"yamabiko/server/internal/ratelimit"
	"yamabiko/server/internal/realtime"
)

var (
	uploadLimit = ratelimit.Limit{Name: "photo_uploads_per_device", Count: 20, Window: time.Hour}

	errPhotoNotFound   = apierror.New(http.StatusNotFound, "photo_not_found", "the guide has no customer with this photo")
	errCompanyMismatch = apierror.New(http.StatusConflict, "company_mismatch",
		"companyId is not the guide company of the room")
	errStorageUnavailable = apierror.New(http.StatusServiceUnavailable, "photo_storage_unavailable",
		"photo storage is unreachable or not configured")
)

// facePhoto tracks one object. It is inserted before the object is written and deleted after the object is,
// so no object is ever untracked.
type facePhoto struct {
	ID uuid.UUID
	// URL is the member's photoUrl for as long as this is the member's photo.
	URL           string
	RoomCode      string
	ParticipantID uuid.UUID
	DeviceID      uuid.UUID
	GuideID       uuid.UUID
	CreatedAt     time.Time
	IsWithdrawn   bool
}

func (p facePhoto) getObjectKey() string {
	return "face-photos/" + p.ID.String() + ".jpg"
}

// Photos implements the face photo routes and their retention.
type Photos struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Limiter    *ratelimit.Limiter
	Hub        *realtime.Hub
	Bucket     *Bucket
	Transcoder *Transcoder
}

// UploadFacePhoto implements PUT /rooms/{code}/photo.
func (p *Photos) UploadFacePhoto(
	ctx context.Context, request guideapi.UploadFacePhotoRequestObject,
) (guideapi.UploadFacePhotoResponseObject, error) {
	deviceID := device.GetID(ctx)
	if err := p.Limiter.Consume(ctx, uploadLimit, deviceID.String()); err != nil {
		return nil, err
	}
	guided, member, err := p.Hub.FindListedMember(ctx, request.Code, deviceID)
	if err != nil {
		return nil, err
	}
	if guided.GuideCompany == nil || guided.GuideCompany.ID != request.Params.CompanyID {
		return nil, errCompanyMismatch
	}
	if !p.Bucket.isConfigured() {
		return nil, p.reportStorageFailure(errStorageNotConfigured)
	}
	upload, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read photo: %w", err)
	}
	jpeg, err := p.Transcoder.transcodePhoto(ctx, upload)
	if err != nil {
		return nil, err
	}

	photoID := uuid.New()
	return guideapi.UploadFacePhoto204Response{}, p.storePhoto(ctx, jpeg, facePhoto{
		ID:            photoID,
		URL:           "/photos/" + photoID.String(),
		RoomCode:      request.Code,
		ParticipantID: member.ParticipantID,
		DeviceID:      deviceID,
		GuideID:       *guided.GuideID,
	})
}

// DeleteFacePhoto implements DELETE /rooms/{code}/photo.
func (p *Photos) DeleteFacePhoto(
	ctx context.Context, request guideapi.DeleteFacePhotoRequestObject,
) (guideapi.DeleteFacePhotoResponseObject, error) {
	deviceID := device.GetID(ctx)
	if err := p.Hub.SetPhotoURL(ctx, request.Code, deviceID, nil); err != nil {
		return nil, err
	}
	err := p.withdrawPhotos(ctx, "room_code = ? AND device_id = ?", request.Code, deviceID)
	return guideapi.DeleteFacePhoto204Response{}, err
}

// GetFacePhoto implements GET /photos/{id}.
func (p *Photos) GetFacePhoto(
	ctx context.Context, request guideapi.GetFacePhotoRequestObject,
) (guideapi.GetFacePhotoResponseObject, error) {
	var photo facePhoto
	query := p.DB.WithContext(ctx).
		Where("id = ? AND guide_id = ?", request.ID, getCaller(ctx).guide.ID).
		Where("NOT is_withdrawn AND created_at > ?", p.Clock.Now().Add(-photoLifetime)).
		Where(isLinkedCondition)
	if err := database.TakeRow(query, &photo, errPhotoNotFound); err != nil {
		return nil, err
	}
	jpeg, err := p.Bucket.getObject(ctx, photo.getObjectKey())
	if isMissingKey(err) {
		return nil, errPhotoNotFound
	}
	if err != nil {
		return nil, p.reportStorageFailure(err)
	}
	return guideapi.GetFacePhoto200ImageJpegResponse{
		Body:          bytes.NewReader(jpeg),
		ContentLength: int64(len(jpeg)),
		Headers:       guideapi.GetFacePhoto200ResponseHeaders{CacheControl: "no-store"},
	}, nil
}

// storePhoto replaces the member's earlier photo only once the new one is stored. If it fails part-way, the new
// photo stays unlinked and PurgePhotos deletes it.
func (p *Photos) storePhoto(ctx context.Context, jpeg []byte, photo facePhoto) error {
	if err := p.DB.WithContext(ctx).Create(&photo).Error; err != nil {
		return fmt.Errorf("insert face photo: %w", err)
	}
	if err := p.Bucket.putObject(ctx, photo.getObjectKey(), jpeg); err != nil {
		return p.reportStorageFailure(err)
	}
	if err := p.Hub.SetPhotoURL(ctx, photo.RoomCode, photo.DeviceID, &photo.URL); err != nil {
		return err
	}
	return p.withdrawPhotos(ctx, "participant_id = ? AND id <> ? AND created_at <= ?",
		photo.ParticipantID, photo.ID, photo.CreatedAt)
}

func (p *Photos) reportStorageFailure(cause error) error {
	p.Logger.Error("photo storage failed", "error", cause)
	return errStorageUnavailable
}
