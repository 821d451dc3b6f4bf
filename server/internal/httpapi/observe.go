package httpapi

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequests logs and measures requests by route pattern. It never records a path, an address or a header,
// because those hold room codes and identify people.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "yamabiko_http_request_duration_seconds",
		Help: "HTTP request duration by route and status.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration := time.Since(startedAt)

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		status := c.Writer.Status()
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
		if failure := c.Errors.Last(); failure != nil && c.Request.Context().Err() == nil {
			logger.Error("request failed", "route", route, "status", status, "error", failure.Err)
			return
		}
		logger.Debug("request served", "route", route, "status", status, "duration", duration)
	}
}
