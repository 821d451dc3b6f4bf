package main

import (
	"context"
	"net/http"
	"time"

	"yamabiko/server/internal/powder/powdertest"
)

// registerPowderUpstream serves a synthetic storm as JMA and synthetic terrain as GSI.
func registerPowderUpstream(mux *http.ServeMux) {
	powdertest.RegisterWeather(mux, createStorm(time.Now()))
	powdertest.RegisterTerrain(mux, createTerrain())
}

// configurePowder hands in the powder stand-ins.
func (s *devServer) configurePowder(context.Context) error {
	return nil
}

// setUpPowder adds the powder seed data and control routes.
func (s *devServer) setUpPowder(context.Context) error {
	return nil
}
