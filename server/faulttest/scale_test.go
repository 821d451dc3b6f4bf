//go:build !fault

package faulttest

import "yamabiko/server/internal/loadtest"

// The default run shares a busy machine with other tests, so it checks the outcome and not the time.
const (
	callCount       = 2
	maxRecoveryTime = loadtest.WaitTimeout
)
