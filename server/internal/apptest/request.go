package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
)

// An idle connection would delay the server's graceful shutdown.
var httpClient = &http.Client{Timeout: Timeout, Transport: &http.Transport{DisableKeepAlives: true}}

// Request describes an HTTP request to a Server.
type Request struct {
	// Method defaults to GET.
	Method string
	Path   string
	// Token is sent as a bearer token unless it is empty.
	Token string
	// Body is sent as it is if it is a []byte, and otherwise as JSON.
	Body   any
	Header http.Header
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// SendRequest sends request and reads its response.
func (s *Server) SendRequest(request Request) Response {
	s.t.Helper()
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		body, err = json.Marshal(request.Body)
		require.NoError(s.t, err)
	}
	httpRequest, err := http.NewRequestWithContext(s.t.Context(), request.Method, s.URL+request.Path, bytes.NewReader(body))
	require.NoError(s.t, err)
	if request.Body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	maps.Copy(httpRequest.Header, request.Header)

	response, err := httpClient.Do(httpRequest)
	require.NoError(s.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: s.t}
}

// RegisterDevice registers a new device.
func (s *Server) RegisterDevice() api.DeviceRegistration {
	s.t.Helper()
	response := s.SendRequest(Request{Method: http.MethodPost, Path: "/devices"})
	return DecodeResponse[api.DeviceRegistration](response, http.StatusCreated)
}

// DecodeResponse requires expectedStatus and returns the decoded JSON body.
func DecodeResponse[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Status, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires a coded error and returns it.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	body := DecodeResponse[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, "message: %s", body.Message)
	return body
}
