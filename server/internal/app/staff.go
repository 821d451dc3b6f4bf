package app

// StaffOptions holds the staff settings and stand-ins.
type StaffOptions struct{}

// StaffServices holds what commands, the dev entry and tests use of the staff feature.
type StaffServices struct{}

func (a *App) wireStaff() error {
	return nil
}
