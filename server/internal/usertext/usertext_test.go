package usertext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/usertext"
)

func TestParseLineCountsCharactersAsAUserDoes(t *testing.T) {
	const family = "👨\u200d👩\u200d👧\u200d👦"

	actual, err := usertext.ParseLine(" "+strings.Repeat(family, 3)+"\u3000", 3)

	require.NoError(t, err)
	assert.Equal(t, strings.Repeat(family, 3), actual)
}

func TestParseLineRejectsInvalidText(t *testing.T) {
	for name, text := range map[string]string{
		"blank":                    " \t",
		"too long":                 "abcd",
		"line break":               "a\nb",
		"NUL":                      "a\x00",
		"direction override":       "a\u202e",
		"invalid UTF-8":            "\xff",
		"stack of combining marks": "a" + strings.Repeat("\u0301", 100),
	} {
		_, err := usertext.ParseLine(text, 3)

		assert.Error(t, err, name)
	}
}
