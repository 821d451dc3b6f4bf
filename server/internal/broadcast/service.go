package broadcast

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"yamabiko/server/internal/api/broadcastapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/lockout"
	"yamabiko/server/internal/ratelimit"
	"yamabiko/server/internal/token"
	"yamabiko/server/internal/usertext"
)

// Duration is how long a broadcast is live unless it is stopped.
const Duration = 30 * time.Minute

const maxTextLength = 500

var (
	// Each start or edit is sent to every phone at the resort. A stop is never limited.
	textChangeLimit = ratelimit.Limit{Name: "broadcast_changes_per_venue", Count: 120, Window: time.Hour}

	errAlreadyLive = apierror.New(http.StatusConflict, "broadcast_already_live", "the venue has a live broadcast")
	errNotLive     = apierror.New(http.StatusConflict, "broadcast_not_live", "the venue has no live broadcast")
)

// broadcast is live until EndsAt. A venue has at most one row, and a stop deletes it.
type broadcast struct {
	ID        uuid.UUID
	VenueID   uuid.UUID
	Venue     Venue
	Text      string
	StartedAt time.Time
	EndsAt    time.Time
}

// Service implements the broadcast routes.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Signer  *token.Signer
	Limiter *ratelimit.Limiter
	Guard   *lockout.Guard
	Venues  *Venues
	Feed    *Feed
}

// RegisterRoutes adds the broadcast routes and the mcToken security scheme.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	router.AddAuthenticator("mcToken", s.authenticate)
	broadcastapi.RegisterHandlers(router.API, broadcastapi.NewStrictHandler(s, httpapi.StrictMiddleware))
}

// ListLiveBroadcasts implements GET /resorts/{id}/broadcasts.
func (s *Service) ListLiveBroadcasts(
	ctx context.Context, request broadcastapi.ListLiveBroadcastsRequestObject,
) (broadcastapi.ListLiveBroadcastsResponseObject, error) {
	live, err := s.Feed.listLive(ctx, request.ID)
	return broadcastapi.ListLiveBroadcasts200JSONResponse(live), err
}

// StartBroadcast implements POST /venues/{id}/broadcast.
func (s *Service) StartBroadcast(
	ctx context.Context, request broadcastapi.StartBroadcastRequestObject,
) (broadcastapi.StartBroadcastResponseObject, error) {
	live, err := s.changeBroadcast(ctx, request.ID, func(db *gorm.DB, now time.Time) error {
		text, err := s.acceptText(ctx, request.ID, request.Body.Text)
		if err != nil {
			return err
		}
		if err := db.Where("venue_id = ? AND ends_at <= ?", request.ID, now).Delete(&broadcast{}).Error; err != nil {
			return fmt.Errorf("delete ended broadcast: %w", err)
		}
		started := broadcast{ID: uuid.New(), VenueID: request.ID, Text: text, StartedAt: now, EndsAt: now.Add(Duration)}
		err = db.Omit("Venue").Create(&started).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return errAlreadyLive
		}
		return err
	})
	return broadcastapi.StartBroadcast201JSONResponse(live), err
}

// EditBroadcast implements PATCH /venues/{id}/broadcast.
func (s *Service) EditBroadcast(
	ctx context.Context, request broadcastapi.EditBroadcastRequestObject,
) (broadcastapi.EditBroadcastResponseObject, error) {
	live, err := s.changeBroadcast(ctx, request.ID, func(db *gorm.DB, now time.Time) error {
		text, err := s.acceptText(ctx, request.ID, request.Body.Text)
		if err != nil {
			return err
		}
		result := db.Model(&broadcast{}).Where("venue_id = ? AND ends_at > ?", request.ID, now).Update("text", text)
		if result.Error == nil && result.RowsAffected == 0 {
			return errNotLive
		}
		return result.Error
	})
	return broadcastapi.EditBroadcast200JSONResponse(live), err
}

// StopBroadcast implements DELETE /venues/{id}/broadcast.
func (s *Service) StopBroadcast(
	ctx context.Context, request broadcastapi.StopBroadcastRequestObject,
) (broadcastapi.StopBroadcastResponseObject, error) {
	live, err := s.changeBroadcast(ctx, request.ID, func(db *gorm.DB, _ time.Time) error {
		return db.Where("venue_id = ?", request.ID).Delete(&broadcast{}).Error
	})
	return broadcastapi.StopBroadcast200JSONResponse(live), err
}

// DeleteExpired deletes the broadcasts that have ended and the sessions whose JWT has expired.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Where("ends_at <= ?", now).Delete(&broadcast{}).Error,
		db.Where("created_at <= ?", now.Add(-SessionLifetime)).Delete(&mcSession{}).Error)
}

// changeBroadcast runs change for an MC of venueID, alerts every node, and returns the resort's live broadcasts.
func (s *Service) changeBroadcast(
	ctx context.Context, venueID uuid.UUID, change func(db *gorm.DB, now time.Time) error,
) (broadcastapi.LiveBroadcasts, error) {
	session, err := getVenueSession(ctx, venueID)
	if err == nil {
		err = change(s.DB.WithContext(ctx), s.Clock.Now())
	}
	if err != nil {
		return broadcastapi.LiveBroadcasts{}, err
	}
	s.Feed.publishChange(ctx, session.Venue.ResortID)
	return s.Feed.listLive(ctx, session.Venue.ResortID)
}

func (s *Service) acceptText(ctx context.Context, venueID uuid.UUID, text string) (string, error) {
	text, err := usertext.ParseLine(text, maxTextLength)
	if err != nil {
		return "", apierror.New(http.StatusBadRequest, "invalid_broadcast_text", "text "+err.Error())
	}
	return text, s.Limiter.Consume(ctx, textChangeLimit, venueID.String())
}
