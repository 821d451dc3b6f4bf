package httpapi_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
)

// sendRequest serves one request by a router on which handle stands in for the operation POST /wait.
func sendRequest(t *testing.T, path, body string, handle gin.HandlerFunc) (status int, response api.Error, logs string) {
	var logBuffer bytes.Buffer
	router, err := httpapi.NewRouter(httpapi.RouterOptions{
		Logger:  slog.New(slog.NewTextHandler(&logBuffer, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Metrics: prometheus.NewRegistry(),
	})
	require.NoError(t, err)
	router.API.POST("/wait", handle)
	router.Engine.POST("/rooms/:code", handle)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer secret-token")
	// An unknown length, as in a chunked request, cannot be refused by its header.
	request.ContentLength = -1
	recorder := httptest.NewRecorder()

	router.Engine.ServeHTTP(recorder, request)

	require.NoError(t, json.Unmarshal(recorder.Body.Bytes(), &response))
	return recorder.Code, response, logBuffer.String()
}

func TestSpecIsValid(t *testing.T) {
	assert.NoError(t, httpapi.LoadSpec().Validate(t.Context()))
}

func TestInvalidRequestGetsACodedErrorBeforeTheHandler(t *testing.T) {
	for name, testCase := range map[string]struct {
		path, body     string
		expectedStatus int
		expectedCode   string
	}{
		"unknown route":     {"/unknown", "", http.StatusNotFound, "not_found"},
		"malformed JSON":    {"/wait", "{", http.StatusBadRequest, "invalid_request"},
		"schema violation":  {"/wait", "{}", http.StatusBadRequest, "invalid_request"},
		"body at the limit": {"/wait", strings.Repeat(" ", 64<<10), http.StatusBadRequest, "invalid_request"},
		"body over 64 KiB":  {"/wait", strings.Repeat(" ", 64<<10+1), http.StatusRequestEntityTooLarge, "body_too_large"},
	} {
		status, response, _ := sendRequest(t, testCase.path, testCase.body, func(*gin.Context) { t.Error("handler ran") })

		assert.Equal(t, testCase.expectedStatus, status, name)
		assert.Equal(t, testCase.expectedCode, response.Code, name)
	}
}

func TestUnexpectedFailureIsLoggedAndHiddenFromTheClient(t *testing.T) {
	for name, handle := range map[string]gin.HandlerFunc{
		"error": func(c *gin.Context) { httpapi.WriteError(c, errors.New("internal detail")) },
		"panic": func(*gin.Context) { panic("internal detail") },
	} {
		status, response, logs := sendRequest(t, "/rooms/K7M4QX", "", handle)

		assert.Equal(t, http.StatusInternalServerError, status, name)
		assert.Equal(t, api.Error{Code: "internal_error", Message: "internal server error"}, response, name)
		assert.Contains(t, logs, "internal detail", name)
	}
}

func TestLogsHoldNoCodeTokenOrAddress(t *testing.T) {
	_, _, logs := sendRequest(t, "/rooms/K7M4QX", "", func(c *gin.Context) { httpapi.WriteError(c, apierror.ErrNotFound) })

	assert.Contains(t, logs, "POST /rooms/:code")
	for _, secret := range []string{"K7M4QX", "secret-token", "192.0.2.1"} {
		assert.NotContains(t, logs, secret)
	}
}
