package main

import "context"

// configurePowder hands in the powder stand-ins.
func (s *devServer) configurePowder(context.Context) error {
	return nil
}

// setUpPowder adds the powder seed data and control routes.
func (s *devServer) setUpPowder(context.Context) error {
	return nil
}
