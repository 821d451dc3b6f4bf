// Package config declares the settings that every feature shares.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
)

const minTokenSecretLength = 32

// Config holds the core settings, read from the environment. docs/operations.md describes each one.
type Config struct {
	Port           int        `env:"PORT" envDefault:"8080"`
	ListenHost     string     `env:"LISTEN_HOST"`
	TLSCertFile    string     `env:"TLS_CERT_FILE"`
	TLSKeyFile     string     `env:"TLS_KEY_FILE"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	PublicURL      url.URL    `env:"PUBLIC_URL,required,notEmpty"`
	TokenSecret    string     `env:"TOKEN_SECRET,required,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	DatabaseURL            string `env:"DATABASE_URL,required,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	RedisURL               string `env:"REDIS_URL,required,notEmpty"`
	// RedisNamespace prefixes keys and channels and names the job queue. Nodes of one deployment share it.
	RedisNamespace   string `env:"REDIS_NAMESPACE" envDefault:"yamabiko"`
	SchedulesEnabled bool   `env:"SCHEDULES_ENABLED" envDefault:"true"`

	DevicesPerAddressPerHour       int `env:"DEVICES_PER_ADDRESS_PER_HOUR" envDefault:"120"`
	FailedJoinsPerAddressPerMinute int `env:"FAILED_JOINS_PER_ADDRESS_PER_MINUTE" envDefault:"120"`
	MaxRoomSockets                 int `env:"MAX_ROOM_SOCKETS" envDefault:"5000"`
	MaxUnjoinedSocketsPerAddress   int `env:"MAX_UNJOINED_SOCKETS_PER_ADDRESS" envDefault:"200"`
}

// Validate returns an error that names every invalid setting.
func (c Config) Validate() error {
	var errs []error
	if c.Port < 0 || c.Port > 65535 {
		errs = append(errs, fmt.Errorf("PORT must be between 0 and 65535, received %d", c.Port))
	}
	if (c.TLSCertFile == "") != (c.TLSKeyFile == "") {
		errs = append(errs, errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together"))
	}
	if len(c.TokenSecret) < minTokenSecretLength {
		errs = append(errs, fmt.Errorf("TOKEN_SECRET must have at least %d characters", minTokenSecretLength))
	}
	if c.PublicURL.Host == "" || (c.PublicURL.Scheme != "http" && c.PublicURL.Scheme != "https") {
		errs = append(errs, fmt.Errorf("PUBLIC_URL must be an http or https URL, received %q", c.PublicURL.String()))
	}
	return errors.Join(append(errs,
		CheckPositive("DATABASE_MAX_CONNECTIONS", c.DatabaseMaxConnections),
		CheckPositive("DEVICES_PER_ADDRESS_PER_HOUR", c.DevicesPerAddressPerHour),
		CheckPositive("FAILED_JOINS_PER_ADDRESS_PER_MINUTE", c.FailedJoinsPerAddressPerMinute),
		CheckPositive("MAX_ROOM_SOCKETS", c.MaxRoomSockets),
		CheckPositive("MAX_UNJOINED_SOCKETS_PER_ADDRESS", c.MaxUnjoinedSocketsPerAddress),
	)...)
}

// CheckPositive returns an error that names the setting unless value is at least 1.
func CheckPositive[T int | int64](setting string, value T) error {
	if value < 1 {
		return fmt.Errorf("%s must be at least 1, received %d", setting, value)
	}
	return nil
}
