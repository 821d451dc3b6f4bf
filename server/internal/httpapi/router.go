// Package httpapi holds what every HTTP route shares: authentication, validation against the OpenAPI document,
// body limits, coded errors, logs and metrics.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"yamabiko/server/internal/apierror"
)

// ipv6SubscriberPrefixBits is the size of the block that one IPv6 subscriber controls.
const ipv6SubscriberPrefixBits = 64

// Router is the server's Gin engine.
type Router struct {
	// Engine takes the routes that are not generated: WebSockets and web pages.
	Engine *gin.Engine
	// API takes the generated servers. Its requests are authenticated and validated by their OpenAPI operation.
	API gin.IRouter

	authenticators map[string]Authenticator
}

// Authenticator verifies a bearer token and returns ctx with the caller's identity added.
type Authenticator func(ctx context.Context, bearerToken string) (context.Context, error)

// RouterOptions configures NewRouter.
type RouterOptions struct {
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string
	Middleware     []gin.HandlerFunc
	Logger         *slog.Logger
	Metrics        prometheus.Registerer
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns a Router with no routes.
func NewRouter(options RouterOptions) (*Router, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(observeRequests(options.Logger, options.Metrics), gin.CustomRecoveryWithWriter(nil, writePanic))
	engine.Use(options.Middleware...)
	engine.NoRoute(func(c *gin.Context) { WriteError(c, apierror.ErrNotFound) })

	router := &Router{Engine: engine, authenticators: map[string]Authenticator{}}
	router.API = engine.Group("", router.checkRequest)
	return router, nil
}

// AddAuthenticator registers the verifier of an OpenAPI security scheme.
func (r *Router) AddAuthenticator(schemeName string, authenticate Authenticator) {
	r.authenticators[schemeName] = authenticate
}

// StrictHandler is the handler type of the generated strict servers.
type StrictHandler = func(c *gin.Context, request any) (any, error)

// StrictMiddleware is passed to every generated NewStrictHandler. It writes a handler's error as a coded response.
var StrictMiddleware = []func(next StrictHandler, operationID string) StrictHandler{
	func(next StrictHandler, _ string) StrictHandler {
		return func(c *gin.Context, request any) (any, error) {
			// Gin reuses c after the response, while database/sql may still read the context it was given.
			response, err := next(c.Copy(), request)
			if err != nil {
				WriteError(c, err)
				return nil, nil
			}
			return response, nil
		}
	},
}

// GetClientAddress returns the rate-limit key of the request's client: its IPv4 address or its IPv6 /64 prefix.
// ctx is the context that a handler received, or one derived from it.
func GetClientAddress(ctx context.Context) string {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}
