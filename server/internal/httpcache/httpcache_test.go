package httpcache_test

import (
	"compress/gzip"
	"context"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/httpcache"
)

var errLoad = errors.New("load failed")

func writeBody(t *testing.T, body *httpcache.Body, header http.Header) *httptest.ResponseRecorder {
	t.Helper()
	recorder := httptest.NewRecorder()
	require.NoError(t, body.Write(recorder, &http.Request{Header: header}))
	return recorder
}

func encodeBody(t *testing.T, value any) *httpcache.Body {
	t.Helper()
	body, err := httpcache.EncodeJSON(value)
	require.NoError(t, err)
	return body
}

func createLoader(value any, err error) func(context.Context) (any, error) {
	return func(context.Context) (any, error) { return value, err }
}

func getText(t *testing.T, cache *httpcache.Cache[string], load func(context.Context) (any, error)) string {
	t.Helper()
	body, err := cache.Get(t.Context(), "key", load)
	require.NoError(t, err)
	return writeBody(t, body, nil).Body.String()
}

func TestBodyIsCompressedWhenGzipIsAccepted(t *testing.T) {
	response := writeBody(t, encodeBody(t, 42), http.Header{"Accept-Encoding": {"br, GZIP; q=0.5"}})

	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, []string{"gzip", "42"}, []string{response.Header().Get("Content-Encoding"), string(content)})
}

func TestBodyIsNotCompressedWhenGzipIsRefused(t *testing.T) {
	for _, acceptEncoding := range []string{"", "identity", "gzip;q=0", "gzip;q=0.0"} {
		assert.Equal(t, "42", writeBody(t, encodeBody(t, 42), http.Header{"Accept-Encoding": {acceptEncoding}}).Body.String())
	}
}

func TestOnlyTheSameContentIsNotModified(t *testing.T) {
	header := http.Header{"If-None-Match": {writeBody(t, encodeBody(t, 1), nil).Header().Get("ETag")}}

	assert.Equal(t, http.StatusNotModified, writeBody(t, encodeBody(t, 1), header).Code)
	assert.Equal(t, http.StatusOK, writeBody(t, encodeBody(t, 2), header).Code)
}

func TestEntryIsReloadedOnlyAfterItExpires(t *testing.T) {
	clock := clockwork.NewFakeClock()
	cache := httpcache.NewCache[string](time.Minute, clock.Now)
	getText(t, cache, createLoader(1, nil))

	assert.Equal(t, "1", getText(t, cache, createLoader(2, nil)))
	clock.Advance(time.Minute)
	assert.Equal(t, "2", getText(t, cache, createLoader(2, nil)))
}

func TestExpiredEntryIsServedWhenItsReloadFails(t *testing.T) {
	clock := clockwork.NewFakeClock()
	cache := httpcache.NewCache[string](time.Minute, clock.Now)
	getText(t, cache, createLoader(1, nil))
	clock.Advance(time.Minute)

	assert.Equal(t, "1", getText(t, cache, createLoader(nil, errLoad)))
}

func TestFirstLoadReturnsItsError(t *testing.T) {
	_, err := httpcache.NewCache[string](time.Minute, time.Now).Get(t.Context(), "key", createLoader(nil, errLoad))

	assert.ErrorIs(t, err, errLoad)
}
