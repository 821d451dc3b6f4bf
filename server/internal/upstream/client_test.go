package upstream_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/upstream"
	"yamabiko/server/internal/upstream/upstreamtest"
)

const pageURL = "https://resort.test/page"

func createClient(handler http.HandlerFunc) *upstream.Client {
	return upstreamtest.NewClient(handler)
}

func TestRequestIdentifiesTheProduct(t *testing.T) {
	body, err := createClient(func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, request.UserAgent())
	}).Fetch(t.Context(), pageURL)

	require.NoError(t, err)
	assert.Contains(t, string(body), "Yamabiko")
}

func TestMissingDocumentIsErrNotFound(t *testing.T) {
	_, err := createClient(http.NotFound).Fetch(t.Context(), pageURL)

	assert.ErrorIs(t, err, upstream.ErrNotFound)
}

func fetchBodyOfSize(t *testing.T, byteCount int) ([]byte, error) {
	return createClient(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, strings.Repeat("x", byteCount))
	}).Fetch(t.Context(), pageURL)
}

func TestBodyOfFiveMebibytesIsAccepted(t *testing.T) {
	body, err := fetchBodyOfSize(t, 5<<20)

	require.NoError(t, err)
	assert.Len(t, body, 5<<20)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	_, err := fetchBodyOfSize(t, 5<<20+1)

	assert.ErrorIs(t, err, upstream.ErrResponseTooLarge)
}

func TestRequestIsCancelledAfterFifteenSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		_, _ = createClient(func(_ http.ResponseWriter, request *http.Request) {
			<-request.Context().Done()
		}).Fetch(t.Context(), pageURL)

		assert.Equal(t, 15*time.Second, time.Since(startedAt))
	})
}

func TestStalledBodyTimesOut(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.(http.Flusher).Flush()
		<-request.Context().Done()
	}))
	defer server.Close()

	_, err := upstream.NewClient(upstream.Options{Timeout: 50 * time.Millisecond}).Fetch(t.Context(), server.URL)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestRedirectIsFollowedOnlyWithinItsOrigin(t *testing.T) {
	mux := http.NewServeMux()
	mux.Handle("resort.test/moved", http.RedirectHandler("/page", http.StatusFound))
	mux.Handle("resort.test/external", http.RedirectHandler("https://other.test/page", http.StatusFound))
	mux.HandleFunc("/page", func(http.ResponseWriter, *http.Request) {})
	client := upstreamtest.NewClient(mux)

	_, err := client.Fetch(t.Context(), "https://resort.test/moved")
	require.NoError(t, err)
	_, err = client.Fetch(t.Context(), "https://resort.test/external")
	assert.ErrorContains(t, err, "leaves the origin")
}

func TestRequestsAreSpacedPerHost(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		transport := upstreamtest.HandlerTransport{Handler: http.HandlerFunc(func(http.ResponseWriter, *http.Request) {})}
		client := upstream.NewClient(upstream.Options{Transport: transport, RequestInterval: time.Second})
		startedAt := time.Now()

		for _, url := range []string{pageURL, "https://other.test/", pageURL, pageURL} {
			_, err := client.Fetch(t.Context(), url)
			require.NoError(t, err)
		}

		assert.Equal(t, 2*time.Second, time.Since(startedAt))
	})
}

func TestHostGetsNoRequestUntilItsRetryAfterHasPassed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := createClient(func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Retry-After", "120")
			writer.WriteHeader(http.StatusTooManyRequests)
		})
		_, err := client.Fetch(t.Context(), pageURL)
		require.ErrorContains(t, err, "HTTP status 429")

		time.Sleep(119 * time.Second)
		_, err = client.Fetch(t.Context(), pageURL)
		require.ErrorIs(t, err, upstream.ErrBackoff)

		time.Sleep(time.Second)
		_, err = client.Fetch(t.Context(), pageURL)
		assert.ErrorContains(t, err, "HTTP status 429")
	})
}
