package amedas

import (
	"context"
	"fmt"
	"strings"
	"time"
)

const baseURL = "https://www.jma.go.jp/bosai/amedas"

// JST is the time zone of JMA's file names. Japan has no daylight saving time.
var JST = time.FixedZone("JST", 9*60*60)

// FetchFunc returns the body of a successful GET of url.
type FetchFunc func(ctx context.Context, url string) ([]byte, error)

// Client downloads AMeDAS documents. It is safe for concurrent use.
type Client struct {
	fetch FetchFunc
}

// NewClient returns a Client that downloads through fetch.
func NewClient(fetch FetchFunc) *Client {
	return &Client{fetch: fetch}
}

// FetchLatestHour returns the latest whole hour that JMA has published. Snow is reported only on the hour.
func (client *Client) FetchLatestHour(ctx context.Context) (time.Time, error) {
	body, err := client.fetch(ctx, baseURL+"/data/latest_time.txt")
	if err != nil {
		return time.Time{}, fmt.Errorf("amedas: fetch latest time: %w", err)
	}
	latestTime, err := time.Parse(time.RFC3339, strings.TrimSpace(string(body)))
	if err != nil {
		return time.Time{}, fmt.Errorf("amedas: parse latest time: %w", err)
	}
	return latestTime.UTC().Truncate(time.Hour), nil
}

// FetchObservations returns the observations of the hour that ends at hour, keyed by station ID.
// JMA keeps about ten days.
func (client *Client) FetchObservations(ctx context.Context, hour time.Time) (map[string]Observation, error) {
	fileName := hour.In(JST).Format("2006010215") + "0000.json"
	body, err := client.fetch(ctx, baseURL+"/data/map/"+fileName)
	if err != nil {
		return nil, fmt.Errorf("amedas: fetch %s: %w", fileName, err)
	}
	return ParseObservations(body)
}
