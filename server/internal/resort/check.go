package resort

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"strings"
	"time"
)

// CheckSources reads each source once, stores nothing, and writes what it read to output as one
// JSON object per source. The error names the sources that failed.
func CheckSources(ctx context.Context, sources []Source, now time.Time, output io.Writer) error {
	type result struct {
		Source string `json:"source"`
		Error  string `json:"error,omitempty"`
		Reading
	}
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)

	var failedIDs []string
	for _, source := range sources {
		reading, err := source.Read(ctx, now)
		current := result{Source: source.ID, Reading: reading}
		if err != nil {
			current.Error = err.Error()
			failedIDs = append(failedIDs, source.ID)
		}
		if err := encoder.Encode(current); err != nil {
			return fmt.Errorf("write result of source %s: %w", source.ID, err)
		}
	}
	if len(failedIDs) > 0 {
		return fmt.Errorf("%d of %d sources failed: %s", len(failedIDs), len(sources), strings.Join(failedIDs, ", "))
	}
	return nil
}
