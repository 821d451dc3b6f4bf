package logging_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/logging"
)

type record struct{ Msg, Error string }

func writeRecord(t *testing.T, message string, err error) record {
	var output bytes.Buffer
	logging.NewJSONLogger(&output, slog.LevelDebug).Debug(message, "error", err)
	var written record
	require.NoError(t, json.Unmarshal(output.Bytes(), &written))
	return written
}

func TestPersonalDataInAMessageOrAnErrorIsRedacted(t *testing.T) {
	for text, expected := range map[string]string{
		"read tcp 10.0.0.1:8080->192.0.2.1:50000: reset":      "read tcp [redacted]:8080->[redacted]:50000: reset",
		"TLS handshake error from [2001:db8::1]:50000: EOF":   "TLS handshake error from [redacted]:50000: EOF",
		"write tcp [::1]:8080->[fe80::1%eth0]:50000: timeout": "write tcp [redacted]:8080->[redacted]:50000: timeout",
		"550 <guide+1@tours.example.test>: unknown user":      "550 <[redacted]>: unknown user",
		"refused eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c-2_ln": "refused [redacted]",
	} {
		assert.Equal(t, record{Msg: expected, Error: expected}, writeRecord(t, text, errors.New(text)))
	}
}

func TestDiagnosticTextIsUnchanged(t *testing.T) {
	const text = "gorm.io/gorm@v1.31.1/callbacks.go:130 +0x3b2 at 2027-01-15T10:00:00Z: slice bounds out of range [3:1] (SQLSTATE 23514)"

	assert.Equal(t, text, writeRecord(t, "failed", errors.New(text)).Error)
}

func TestPanicErrorHasTheStackWithoutCoordinates(t *testing.T) {
	const latitude = 42.861452

	written := writeRecord(t, "failed", recoverFromPanic([2]float64{latitude, latitude}))

	assert.Contains(t, written.Error, "logging_test.recoverFromPanic")
	assert.NotContains(t, written.Error, fmt.Sprintf("%x", math.Float64bits(latitude)))
}

// recoverFromPanic takes an array, which is passed on the stack, so a stack trace prints its elements.
func recoverFromPanic(position [2]float64) (err error) {
	defer func() { err = logging.NewPanicError(recover()) }()
	panic(len(position))
}
