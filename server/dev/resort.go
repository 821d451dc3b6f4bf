package main

import "context"

// configureResort hands in the resort stand-ins.
func (s *devServer) configureResort(context.Context) error {
	return nil
}

// setUpResort adds the resort seed data and control routes.
func (s *devServer) setUpResort(context.Context) error {
	return nil
}
