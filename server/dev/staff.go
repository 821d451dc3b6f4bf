package main

import "context"

// configureStaff hands in the staff stand-ins.
func (s *devServer) configureStaff(context.Context) error {
	return nil
}

// setUpStaff adds the staff seed data and control routes.
func (s *devServer) setUpStaff(context.Context) error {
	return nil
}
