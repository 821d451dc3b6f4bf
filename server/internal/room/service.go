package room

import (
	"context"
	"errors"
	"net/url"
	"time"

	"github.com/google/uuid"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/api/roomapi"
	"yamabiko/server/internal/device"
	"yamabiko/server/internal/entitlement"
	"yamabiko/server/internal/ratelimit"
)

var creationLimit = ratelimit.Limit{Name: "rooms_per_device", Count: 30, Window: time.Hour}

// Guide describes the guide who hosts a room.
type Guide struct {
	ID      uuid.UUID
	Company api.RoomGuideCompany
	// MaxMembers is the company's limit, the guide included.
	MaxMembers int
}

// Service creates rooms and implements the room routes.
type Service struct {
	Store        *Store
	Entitlements *entitlement.Store
	Limiter      *ratelimit.Limiter
	PublicURL    url.URL
}

// CreateRoom implements POST /rooms.
func (s *Service) CreateRoom(
	ctx context.Context, _ roomapi.CreateRoomRequestObject,
) (roomapi.CreateRoomResponseObject, error) {
	hostDeviceID := device.GetID(ctx)
	plan, err := s.Entitlements.FindActive(ctx, hostDeviceID)
	if err != nil {
		return nil, err
	}
	created, err := s.createRoom(ctx, Room{HostDeviceID: hostDeviceID, PlanTier: plan.Tier, MaxMembers: plan.MaxMembers})
	return roomapi.CreateRoom201JSONResponse(created), err
}

// CreateGuideRoom creates an unmetered room that holds the company's limit, hosted by the guide's device.
func (s *Service) CreateGuideRoom(ctx context.Context, hostDeviceID uuid.UUID, guide Guide) (roomapi.CreatedRoom, error) {
	return s.createRoom(ctx, Room{
		HostDeviceID: hostDeviceID,
		PlanTier:     api.PlanTierFree,
		MaxMembers:   guide.MaxMembers,
		GuideID:      &guide.ID,
		GuideCompany: &guide.Company,
	})
}

// GetOwnRoute implements GET /rooms/{code}/route. An unknown code gets an empty route, so that the route cannot
// be used to test codes.
func (s *Service) GetOwnRoute(
	ctx context.Context, request roomapi.GetOwnRouteRequestObject,
) (roomapi.GetOwnRouteResponseObject, error) {
	response := roomapi.GetOwnRoute200JSONResponse{Points: []roomapi.Position{}}
	member, err := s.Store.FindMember(ctx, request.Code, device.GetID(ctx))
	if errors.Is(err, ErrMemberNotFound) {
		return response, nil
	}
	if err != nil {
		return nil, err
	}
	points, err := s.Store.ListRoute(ctx, member.ParticipantID)
	if err != nil {
		return nil, err
	}
	for _, point := range points {
		response.Points = append(response.Points,
			roomapi.Position{Lat: point.Lat, Lng: point.Lng, AccuracyM: point.AccuracyM, At: point.At.UTC()})
	}
	return response, nil
}

func (s *Service) createRoom(ctx context.Context, created Room) (roomapi.CreatedRoom, error) {
	if err := s.Limiter.Consume(ctx, creationLimit, created.HostDeviceID.String()); err != nil {
		return roomapi.CreatedRoom{}, err
	}
	if err := s.Store.insertRoom(ctx, &created); err != nil {
		return roomapi.CreatedRoom{}, err
	}
	return roomapi.CreatedRoom{
		Code:       created.Code,
		PlanTier:   roomapi.PlanTier(created.PlanTier),
		MaxMembers: created.MaxMembers,
		InviteURL:  s.PublicURL.JoinPath("r", created.Code).String(),
	}, nil
}
