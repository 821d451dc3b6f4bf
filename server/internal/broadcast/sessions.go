package broadcast

import (
	"context"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yamabiko/server/internal/api/broadcastapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/database"
	"yamabiko/server/internal/device"
	"yamabiko/server/internal/lockout"
	"yamabiko/server/internal/ratelimit"
)

// SessionLifetime is how long an MC stays signed in.
const SessionLifetime = 12 * time.Hour

const tokenAudience = "mc"

var (
	venueFailureLimit = ratelimit.Limit{Name: "sign_in_failures_per_venue", Count: 100, Window: time.Hour}

	errInvalidPasscode = apierror.New(http.StatusUnauthorized, "invalid_passcode", "passcode is not the venue's")
	errVenueMismatch   = apierror.New(http.StatusForbidden, "venue_mismatch", "the session belongs to another venue")
)

// mcSession is the subject of an MC's JWT. Each request reads it, so sign-out and a new passcode apply at once.
type mcSession struct {
	ID        uuid.UUID
	VenueID   uuid.UUID
	Venue     Venue
	CreatedAt time.Time
}

type sessionKey struct{}

// GetSignInLockout implements GET /sign-in-lockout.
func (s *Service) GetSignInLockout(
	ctx context.Context, _ broadcastapi.GetSignInLockoutRequestObject,
) (broadcastapi.GetSignInLockoutResponseObject, error) {
	status, err := s.Guard.GetStatus(ctx, device.GetID(ctx))
	return broadcastapi.GetSignInLockout200JSONResponse{
		RemainingAttempts: status.RemainingAttempts,
		RetryAfterS:       int(math.Ceil(status.RetryAfter.Seconds())),
	}, err
}

// ListVenues implements GET /venues.
func (s *Service) ListVenues(
	ctx context.Context, _ broadcastapi.ListVenuesRequestObject,
) (broadcastapi.ListVenuesResponseObject, error) {
	venues, err := s.Venues.ListVenues(ctx)
	response := broadcastapi.ListVenues200JSONResponse{Venues: []broadcastapi.Venue{}}
	for _, venue := range venues {
		if venue.PasscodeHash != nil {
			response.Venues = append(response.Venues, describeVenue(venue))
		}
	}
	return response, err
}

// CreateMcSession implements POST /venues/{id}/session.
func (s *Service) CreateMcSession(
	ctx context.Context, request broadcastapi.CreateMcSessionRequestObject,
) (broadcastapi.CreateMcSessionResponseObject, error) {
	var venue Venue
	if err := database.TakeRow(s.DB.WithContext(ctx).Where("id = ?", request.ID), &venue, errVenueNotFound); err != nil {
		return nil, err
	}
	err := s.Guard.RunAttempt(ctx, func() error {
		return s.Guard.LimitFailures(ctx, venueFailureLimit, venue.ID.String(), func() error {
			if !venue.matchesPasscode(request.Body.Passcode) {
				return errInvalidPasscode
			}
			return nil
		})
	})
	if err != nil {
		return nil, err
	}
	session := mcSession{ID: uuid.New(), VenueID: venue.ID}
	if err := s.storeSession(ctx, session, venue.PasscodeHash); err != nil {
		return nil, err
	}
	sessionToken, err := s.Signer.SignToken(tokenAudience, session.ID, SessionLifetime)
	return broadcastapi.CreateMcSession201JSONResponse{Token: sessionToken, Venue: describeVenue(venue)}, err
}

// DeleteMcSession implements DELETE /venues/{id}/session.
func (s *Service) DeleteMcSession(
	ctx context.Context, request broadcastapi.DeleteMcSessionRequestObject,
) (broadcastapi.DeleteMcSessionResponseObject, error) {
	session, err := getVenueSession(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return broadcastapi.DeleteMcSession204Response{}, s.DB.WithContext(ctx).Delete(&mcSession{ID: session.ID}).Error
}

// storeSession fails unless verifiedHash is still the venue's. The row lock orders it with SetPasscode, so a sign-in
// that overlaps a passcode change leaves no session.
func (s *Service) storeSession(ctx context.Context, session mcSession, verifiedHash []byte) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		query := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Where("id = ? AND passcode_hash = ?", session.VenueID, verifiedHash)
		if err := database.TakeRow(query, &Venue{}, errInvalidPasscode); err != nil {
			return err
		}
		if err := tx.Omit("Venue").Create(&session).Error; err != nil {
			return fmt.Errorf("store MC session: %w", err)
		}
		return nil
	})
}

func (s *Service) authenticate(ctx context.Context, bearerToken string) (context.Context, error) {
	sessionID, err := s.Signer.VerifyToken(tokenAudience, bearerToken)
	if err != nil {
		return nil, lockout.ErrSessionInvalid
	}
	var session mcSession
	query := s.DB.WithContext(ctx).Joins("Venue").Where("mc_sessions.id = ?", sessionID)
	err = database.TakeRow(query, &session, lockout.ErrSessionInvalid)
	return context.WithValue(ctx, sessionKey{}, session), err
}

// getVenueSession returns the request's session if it is an MC's of venueID.
func getVenueSession(ctx context.Context, venueID uuid.UUID) (mcSession, error) {
	session := ctx.Value(sessionKey{}).(mcSession)
	if session.VenueID != venueID {
		return mcSession{}, errVenueMismatch
	}
	return session, nil
}
