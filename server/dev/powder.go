package main

import (
	"net/http"
	"time"

	"yamabiko/server/internal/powder/powdertest"
)

// registerPowderUpstream serves a synthetic storm as JMA and synthetic terrain as GSI.
func registerPowderUpstream(mux *http.ServeMux) {
	powdertest.RegisterWeather(mux, createStorm(time.Now()))
	powdertest.RegisterTerrain(mux, createTerrain())
}
