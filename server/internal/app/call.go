package app

// CallServices holds the rooms and their live state.
type CallServices struct{}

func (a *App) wireCall() error {
	return nil
}
