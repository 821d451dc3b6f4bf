package app

// ResortOptions holds the resort settings and stand-ins.
type ResortOptions struct{}

// ResortServices holds what commands, the dev entry and tests use of the resort feature.
type ResortServices struct{}

func (a *App) wireResort() error {
	return nil
}
