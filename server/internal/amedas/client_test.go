package amedas_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/amedas"
)

func TestLatestTimeIsRoundedDownToTheHour(t *testing.T) {
	client := amedas.NewClient(func(context.Context, string) ([]byte, error) {
		return []byte("2026-10-22T15:20:00+09:00\n"), nil
	})

	actual, err := client.FetchLatestHour(t.Context())

	require.NoError(t, err)
	assert.Equal(t, time.Date(2026, 10, 22, 6, 0, 0, 0, time.UTC), actual)
}

func TestObservationFileIsNamedInJST(t *testing.T) {
	var requestedURL string
	client := amedas.NewClient(func(_ context.Context, url string) ([]byte, error) {
		requestedURL = url
		return []byte(winterDocument), nil
	})

	_, err := client.FetchObservations(t.Context(), time.Date(2021, 2, 23, 18, 0, 0, 0, time.UTC))

	require.NoError(t, err)
	assert.Equal(t, "https://www.jma.go.jp/bosai/amedas/data/map/20210224030000.json", requestedURL)
}
