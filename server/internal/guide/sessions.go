package guide

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/api/guideapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/database"
	"yamabiko/server/internal/device"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/lockout"
	"yamabiko/server/internal/realtime"
	"yamabiko/server/internal/room"
	"yamabiko/server/internal/token"
)

// SessionLifetime is how long a guide stays signed in.
const SessionLifetime = 30 * 24 * time.Hour

const tokenAudience = "guide"

var errInvalidSignInToken = apierror.New(http.StatusUnauthorized, "invalid_sign_in_token",
	"no active guide has this sign-in token")

// guideSession is the subject of a guide's JWT. Each request reads it, so sign-out and revocation apply at once.
type guideSession struct {
	ID        uuid.UUID
	GuideID   uuid.UUID
	DeviceID  uuid.UUID
	CreatedAt time.Time
}

type caller struct {
	session guideSession
	guide   Guide
}

type callerKey struct{}

// Sessions implements the routes with which a guide signs in and creates rooms.
type Sessions struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Signer *token.Signer
	Guard  *lockout.Guard
	Rooms  *room.Service
	Hub    *realtime.Hub
}

// RegisterRoutes adds the guide routes and the guideToken security scheme.
func RegisterRoutes(router *httpapi.Router, sessions *Sessions, photos *Photos) {
	router.AddAuthenticator("guideToken", sessions.authenticate)
	handler := struct {
		*Sessions
		*Photos
	}{sessions, photos}
	guideapi.RegisterHandlers(router.API, guideapi.NewStrictHandler(handler, httpapi.StrictMiddleware))
}

// CreateGuideSession implements POST /guide/session.
func (s *Sessions) CreateGuideSession(
	ctx context.Context, request guideapi.CreateGuideSessionRequestObject,
) (guideapi.CreateGuideSessionResponseObject, error) {
	var found Guide
	err := s.Guard.RunAttempt(ctx, func() error {
		query := selectActiveGuides(ctx, s.DB).Where("sign_in_token_hash = @hash",
			map[string]any{"hash": hashSignInToken(request.Body.SignInToken)})
		return database.TakeRow(query, &found, errInvalidSignInToken)
	})
	if err != nil {
		return nil, err
	}
	session := guideSession{ID: uuid.New(), GuideID: found.ID, DeviceID: device.GetID(ctx)}
	if err := s.DB.WithContext(ctx).Create(&session).Error; err != nil {
		return nil, fmt.Errorf("store guide session: %w", err)
	}
	sessionToken, err := s.Signer.SignToken(tokenAudience, session.ID, SessionLifetime)
	return guideapi.CreateGuideSession201JSONResponse{
		ID: found.ID, Email: found.Email, Token: sessionToken,
		CompanyID: found.Company.ID, CompanyName: found.Company.Name, MaxMembers: found.Company.MaxMembers,
	}, err
}

// GetGuideProfile implements GET /guide/session.
func (s *Sessions) GetGuideProfile(
	ctx context.Context, _ guideapi.GetGuideProfileRequestObject,
) (guideapi.GetGuideProfileResponseObject, error) {
	return guideapi.GetGuideProfile200JSONResponse(describeProfile(getCaller(ctx).guide)), nil
}

// DeleteGuideSession implements DELETE /guide/session.
func (s *Sessions) DeleteGuideSession(
	ctx context.Context, _ guideapi.DeleteGuideSessionRequestObject,
) (guideapi.DeleteGuideSessionResponseObject, error) {
	err := s.DB.WithContext(ctx).Delete(&guideSession{ID: getCaller(ctx).session.ID}).Error
	return guideapi.DeleteGuideSession204Response{}, err
}

// CreateGuideRoom implements POST /guide/rooms.
func (s *Sessions) CreateGuideRoom(
	ctx context.Context, _ guideapi.CreateGuideRoomRequestObject,
) (guideapi.CreateGuideRoomResponseObject, error) {
	host := getCaller(ctx)
	company := host.guide.Company
	created, err := s.Rooms.CreateGuideRoom(ctx, host.session.DeviceID, room.Guide{
		ID:         host.guide.ID,
		Company:    api.RoomGuideCompany{ID: company.ID.String(), Name: company.Name},
		MaxMembers: company.MaxMembers,
	})
	if err != nil {
		return nil, err
	}
	// A revocation between the authentication and the insert has not seen this room.
	_, err = s.findActiveGuide(ctx, host.guide.ID)
	if errors.Is(err, lockout.ErrSessionInvalid) {
		err = errors.Join(err, s.Hub.RevokeGuide(ctx, host.guide.ID))
	}
	return guideapi.CreateGuideRoom201JSONResponse{
		Code:       created.Code,
		PlanTier:   guideapi.PlanTier(created.PlanTier),
		MaxMembers: created.MaxMembers,
		InviteURL:  created.InviteURL,
	}, err
}

// DeleteExpired deletes the sessions whose JWT has expired.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("created_at <= ?", s.Clock.Now().Add(-SessionLifetime)).
		Delete(&guideSession{}).Error
}

func (s *Sessions) authenticate(ctx context.Context, bearerToken string) (context.Context, error) {
	sessionID, err := s.Signer.VerifyToken(tokenAudience, bearerToken)
	if err != nil {
		return nil, lockout.ErrSessionInvalid
	}
	var session guideSession
	if err := database.TakeRow(s.DB.WithContext(ctx).Where("id = ?", sessionID), &session, lockout.ErrSessionInvalid); err != nil {
		return nil, err
	}
	found, err := s.findActiveGuide(ctx, session.GuideID)
	return context.WithValue(ctx, callerKey{}, caller{session: session, guide: found}), err
}

func (s *Sessions) findActiveGuide(ctx context.Context, guideID uuid.UUID) (found Guide, err error) {
	err = database.TakeRow(selectActiveGuides(ctx, s.DB).Where("guides.id = ?", guideID), &found, lockout.ErrSessionInvalid)
	return found, err
}

func getCaller(ctx context.Context) caller {
	return ctx.Value(callerKey{}).(caller)
}

func describeProfile(account Guide) guideapi.GuideProfile {
	return guideapi.GuideProfile{
		ID:          account.ID,
		Email:       account.Email,
		CompanyID:   account.Company.ID,
		CompanyName: account.Company.Name,
		MaxMembers:  account.Company.MaxMembers,
	}
}
