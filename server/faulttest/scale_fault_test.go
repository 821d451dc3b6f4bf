//go:build fault

package faulttest

import "time"

const (
	callCount       = 20
	maxRecoveryTime = 5 * time.Second
)
