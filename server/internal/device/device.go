// Package device registers anonymous devices and authenticates them. A device is only a signed identifier:
// no table lists devices, so authentication works while PostgreSQL is down.
package device

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"yamabiko/server/internal/api/deviceapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/ratelimit"
	"yamabiko/server/internal/token"
)

const tokenAudience = "device"

// ErrInvalidToken tells the app to register again.
var ErrInvalidToken = apierror.New(http.StatusUnauthorized, "invalid_device_token", "device token is missing or invalid")

type contextKey struct{}

// DataDeleter deletes what one feature holds about a device.
type DataDeleter func(ctx context.Context, deviceID uuid.UUID) error

// Service implements the device routes.
type Service struct {
	signer            *token.Signer
	limiter           *ratelimit.Limiter
	registrationLimit ratelimit.Limit
	dataDeleters      []DataDeleter
}

// NewService returns a Service that registers at most registrationsPerHour devices per client address.
func NewService(signer *token.Signer, limiter *ratelimit.Limiter, registrationsPerHour int) *Service {
	return &Service{
		signer:            signer,
		limiter:           limiter,
		registrationLimit: ratelimit.Limit{Name: "devices_per_address", Count: registrationsPerHour, Window: time.Hour},
	}
}

// RegisterRoutes adds the device routes and the deviceToken security scheme.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	router.AddAuthenticator("deviceToken", func(ctx context.Context, bearerToken string) (context.Context, error) {
		deviceID, err := s.VerifyToken(bearerToken)
		return context.WithValue(ctx, contextKey{}, deviceID), err
	})
	deviceapi.RegisterHandlers(router.API, deviceapi.NewStrictHandler(s, httpapi.StrictMiddleware))
}

// GetID returns the authenticated device of a request whose operation requires deviceToken.
func GetID(ctx context.Context) uuid.UUID {
	return ctx.Value(contextKey{}).(uuid.UUID)
}

// VerifyToken returns the device that deviceToken was issued to, or ErrInvalidToken.
func (s *Service) VerifyToken(deviceToken string) (uuid.UUID, error) {
	deviceID, err := s.signer.VerifyToken(tokenAudience, deviceToken)
	if err != nil {
		return uuid.Nil, ErrInvalidToken
	}
	return deviceID, nil
}

// OnDeleteData adds a step to "Delete my data". Steps run in registration order and must be idempotent.
func (s *Service) OnDeleteData(deleteData DataDeleter) {
	s.dataDeleters = append(s.dataDeleters, deleteData)
}

// RegisterDevice implements POST /devices.
func (s *Service) RegisterDevice(
	ctx context.Context, _ deviceapi.RegisterDeviceRequestObject,
) (deviceapi.RegisterDeviceResponseObject, error) {
	if err := s.limiter.Consume(ctx, s.registrationLimit, httpapi.GetClientAddress(ctx)); err != nil {
		return nil, err
	}
	deviceID := uuid.New()
	deviceToken, err := s.signer.SignToken(tokenAudience, deviceID, token.NoExpiry)
	if err != nil {
		return nil, err
	}
	return deviceapi.RegisterDevice201JSONResponse{DeviceID: deviceID, DeviceToken: deviceToken}, nil
}

// DeleteDeviceData implements DELETE /devices/me/data.
func (s *Service) DeleteDeviceData(
	ctx context.Context, _ deviceapi.DeleteDeviceDataRequestObject,
) (deviceapi.DeleteDeviceDataResponseObject, error) {
	for _, deleteData := range s.dataDeleters {
		if err := deleteData(ctx, GetID(ctx)); err != nil {
			return nil, err
		}
	}
	return deviceapi.DeleteDeviceData204Response{}, nil
}
