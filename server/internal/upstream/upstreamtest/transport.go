// Package upstreamtest serves upstream requests in process, for tests and the dev entry.
package upstreamtest

import (
	"net/http"
	"net/http/httptest"

	"yamabiko/server/internal/upstream"
)

// HandlerTransport is an http.RoundTripper that serves every request from Handler in process.
// An http.ServeMux with host patterns ("GET rusutsu.com/") can serve several sources.
type HandlerTransport struct {
	Handler http.Handler
}

// RoundTrip implements http.RoundTripper.
func (t HandlerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	t.Handler.ServeHTTP(recorder, request.Clone(request.Context()))
	return recorder.Result(), nil
}

// NewClient returns a client without a rate limit whose requests are all served by handler.
func NewClient(handler http.Handler) *upstream.Client {
	return upstream.NewClient(upstream.Options{Transport: HandlerTransport{Handler: handler}})
}
