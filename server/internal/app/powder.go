package app

// PowderOptions holds the powder settings and stand-ins.
type PowderOptions struct{}

// PowderServices holds what commands, the dev entry and tests use of the powder feature.
type PowderServices struct{}

func (a *App) wirePowder() error {
	return nil
}
