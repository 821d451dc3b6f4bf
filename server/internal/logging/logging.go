// Package logging builds the server's loggers. The server's own log calls pass no personal data; this package
// redacts what libraries put into their messages and errors.
package logging

import (
	"fmt"
	"io"
	"log/slog"
	"regexp"
	"runtime/debug"
	"strings"
)

var sensitiveText = regexp.MustCompile(strings.Join([]string{
	// An IPv4 or IPv6 host, as in a net.OpError. Its port remains, and identifies a dependency.
	`\b\d{1,3}(\.\d{1,3}){3}\b`,
	`\[[0-9a-f]*:[0-9a-f]*:[0-9a-f:.]*(%[^\]]+)?\]`,
	// A mail address, as in an SMTP reply.
	`[\w.+-]+@([\w-]+\.)+[A-Za-z]{2,}\b`,
	// A JSON Web Token.
	`eyJ[\w-]+\.[\w-]+\.[\w-]+`,
	// A 64-bit argument in a stack trace, which can be a coordinate.
	`0x[0-9a-f]{16}`,
}, "|"))

// NewJSONLogger returns the production logger.
func NewJSONLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactAttribute}))
}

// NewTextLogger returns the logger of the dev entry and the tests.
func NewTextLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactAttribute}))
}

// NewPanicError describes a recovered panic and its stack. The function that recovered must call it.
func NewPanicError(recovered any) error {
	return fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
}

// redactAttribute redacts a record's message and its errors.
func redactAttribute(_ []string, attribute slog.Attr) slog.Attr {
	if _, isError := attribute.Value.Any().(error); isError || attribute.Key == slog.MessageKey {
		return slog.String(attribute.Key, sensitiveText.ReplaceAllString(attribute.Value.String(), "[redacted]"))
	}
	return attribute
}
