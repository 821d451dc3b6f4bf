// Package upstream is the only HTTP client for third-party data sources. It limits the size and
// duration of each response and the request rate per host.
package upstream

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

const (
	// MaxResponseBytes limits a response body after decompression.
	MaxResponseBytes = 5 << 20
	// DefaultRequestInterval is the minimum time between two requests to a live host.
	DefaultRequestInterval = time.Second

	defaultTimeout = 15 * time.Second
	defaultBackoff = 5 * time.Minute
	maxBackoff     = time.Hour
	maxRedirects   = 3
	userAgent      = "Yamabiko/1.0 (ski resort status reader)"
)

var (
	// ErrNotFound reports HTTP status 404.
	ErrNotFound = errors.New("HTTP status 404")
	// ErrResponseTooLarge reports a body longer than MaxResponseBytes.
	ErrResponseTooLarge = fmt.Errorf("response body exceeds %d bytes", MaxResponseBytes)
	// ErrBackoff reports a request that was not sent because its host answered 429 or 503 recently.
	ErrBackoff = errors.New("host is in its backoff period")
)

// Options configures a Client.
type Options struct {
	// Transport defaults to http.DefaultTransport.
	Transport http.RoundTripper
	// RequestInterval is the minimum time between requests to one host. Zero disables the limit.
	RequestInterval time.Duration
	// Timeout covers one request including its body, and defaults to 15 s.
	Timeout time.Duration
}

// Client is safe for concurrent use.
type Client struct {
	httpClient      *http.Client
	requestInterval time.Duration

	mutex        sync.Mutex
	limiters     map[string]*rate.Limiter
	backoffUntil map[string]time.Time
}

// NewClient returns a Client configured by options.
func NewClient(options Options) *Client {
	if options.Timeout == 0 {
		options.Timeout = defaultTimeout
	}
	return &Client{
		httpClient:      &http.Client{Transport: options.Transport, Timeout: options.Timeout, CheckRedirect: checkRedirect},
		requestInterval: options.RequestInterval,
		limiters:        map[string]*rate.Limiter{},
		backoffUntil:    map[string]time.Time{},
	}
}

// Fetch returns the body of a GET request to url. Any status other than 200 is an error.
func (c *Client) Fetch(ctx context.Context, url string) ([]byte, error) {
	body, err := c.fetchBody(ctx, url)
	if err != nil {
		return nil, fmt.Errorf("fetch %s: %w", url, err)
	}
	return body, nil
}

func (c *Client) fetchBody(ctx context.Context, url string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", userAgent)
	if err := c.waitForHost(ctx, request.URL.Host); err != nil {
		return nil, err
	}

	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()

	switch response.StatusCode {
	case http.StatusOK:
		return readLimitedBody(response.Body)
	case http.StatusNotFound:
		return nil, ErrNotFound
	case http.StatusTooManyRequests, http.StatusServiceUnavailable:
		c.startBackoff(request.URL.Host, parseRetryAfter(response.Header.Get("Retry-After")))
	}
	return nil, fmt.Errorf("HTTP status %d", response.StatusCode)
}

func (c *Client) waitForHost(ctx context.Context, host string) error {
	c.mutex.Lock()
	limiter, exists := c.limiters[host]
	if !exists {
		limiter = rate.NewLimiter(rate.Every(c.requestInterval), 1)
		c.limiters[host] = limiter
	}
	backoffUntil := c.backoffUntil[host]
	c.mutex.Unlock()

	if time.Now().Before(backoffUntil) {
		return fmt.Errorf("%w until %s", ErrBackoff, backoffUntil.Format(time.RFC3339))
	}
	return limiter.Wait(ctx)
}

func (c *Client) startBackoff(host string, duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.backoffUntil[host] = time.Now().Add(min(duration, maxBackoff))
}

// parseRetryAfter reads both forms of the Retry-After header: seconds, or an HTTP date.
func parseRetryAfter(value string) time.Duration {
	if seconds, err := strconv.ParseUint(value, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if date, err := http.ParseTime(value); err == nil {
		return time.Until(date)
	}
	return defaultBackoff
}

func readLimitedBody(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(io.LimitReader(reader, MaxResponseBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read body: %w", err)
	}
	if len(body) > MaxResponseBytes {
		return nil, ErrResponseTooLarge
	}
	return body, nil
}

// checkRedirect keeps a source from pointing the server at any other host.
func checkRedirect(request *http.Request, previous []*http.Request) error {
	if len(previous) > maxRedirects {
		return fmt.Errorf("more than %d redirects", maxRedirects)
	}
	origin := previous[0].URL
	if request.URL.Scheme != origin.Scheme || request.URL.Host != origin.Host {
		return fmt.Errorf("redirect to %s leaves the origin %s://%s", request.URL, origin.Scheme, origin.Host)
	}
	return nil
}
