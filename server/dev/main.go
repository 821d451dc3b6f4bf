// Command dev runs the server for development and end-to-end tests, with local stand-ins for every vendor and
// unauthenticated control routes under /dev. It must never be deployed.
package main

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/signal"
	"sync"
	"syscall"

	"github.com/gin-gonic/gin"

	"yamabiko/server/dev/fakeresorts"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/logging"
	"yamabiko/server/internal/upstream/upstreamtest"
)

// devServer is the state shared by the features' configure steps, which run before app.New, and their
// setUp steps, which run after it. The context that both receive ends at shutdown.
type devServer struct {
	options app.Options
	app     *app.App
	// routes is the /dev route group.
	routes gin.IRouter
	// fakeSites is nil when LIVE_UPSTREAM is set.
	fakeSites *fakeresorts.Sites
	// signInTokens maps a mail address to the last token that the sink received for it.
	signInTokens sync.Map
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	options, err := app.LoadOptions(loadEnvironment())
	if err != nil {
		return err
	}
	options.Logger = logging.NewTextLogger(os.Stderr, options.Config.LogLevel)
	app.SetProcessLogger(options.Logger)
	options.Middleware = []gin.HandlerFunc{allowCrossOrigin}
	options.CheckOrigin = func(*http.Request) bool { return true }
	options.Upstream = upstreamtest.NewClient(http.NotFoundHandler())
	if err := prepareStores(ctx, &options.Config); err != nil {
		return err
	}

	s := &devServer{options: options}
	if err := runSteps(ctx, s.configureEntitlement, s.configureResort, s.configureStaff); err != nil {
		return err
	}
	if s.app, err = app.New(s.options); err != nil {
		return err
	}
	defer s.app.Close()
	listener, err := s.app.Listen()
	if err != nil {
		return err
	}
	s.routes = s.app.Router.Engine.Group("/dev")
	if err := runSteps(ctx, s.setUpEntitlement, s.setUpResort, s.setUpStaff); err != nil {
		return err
	}

	fmt.Printf("Server listening on http://localhost:%d\n", listener.Addr().(*net.TCPAddr).Port)
	return s.app.Serve(ctx, listener)
}

func runSteps(ctx context.Context, steps ...func(context.Context) error) error {
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return err
		}
	}
	return nil
}
