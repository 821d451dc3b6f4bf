package app

import (
	"fmt"
	"log/slog"
	"net/http"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"yamabiko/server/internal/config"
	"yamabiko/server/internal/database"
	"yamabiko/server/internal/logging"
	"yamabiko/server/internal/realtime"
	"yamabiko/server/internal/upstream"
)

// Options is what an entry point hands to New. Fields with an env tag are settings; the dev entry and tests
// replace the others with stand-ins.
type Options struct {
	Config      config.Config
	Entitlement EntitlementOptions
	Call        CallOptions
	Resort      ResortOptions
	Powder      PowderOptions
	Staff       StaffOptions

	Clock  clockwork.Clock
	Logger *slog.Logger
	// Upstream fetches from the resort and weather sites.
	Upstream *upstream.Client
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
	// CheckOrigin is the CheckOrigin of every websocket.Upgrader. Nil refuses cross-origin sockets.
	CheckOrigin func(*http.Request) bool
}

// LoadOptions returns the production options, with the settings read from environment and validated.
func LoadOptions(environment map[string]string) (Options, error) {
	options, err := env.ParseAsWithOptions[Options](env.Options{Environment: environment})
	if err == nil {
		err = options.Config.Validate()
	}
	if err != nil {
		return Options{}, fmt.Errorf("invalid settings: %w", err)
	}
	options.Call.Socket = realtime.DefaultSettings()
	options.Clock = clockwork.NewRealClock()
	options.Logger = logging.NewJSONLogger(os.Stderr, options.Config.LogLevel)
	options.Upstream = upstream.NewClient(upstream.Options{RequestInterval: upstream.DefaultRequestInterval})
	return options, nil
}

// SetProcessLogger makes logger the destination of slog's default logger and of go-redis's. An entry point calls it once.
func SetProcessLogger(logger *slog.Logger) {
	slog.SetDefault(logger)
	database.SetRedisLogger(logger)
}
