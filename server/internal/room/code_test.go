package room_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"yamabiko/server/internal/room"
)

func TestParseCodeNormalizesTypedInput(t *testing.T) {
	for input, expected := range map[string]string{"k7m-4qx": "K7M4QX", "Ｋ７Ｍ\u3000４ＱＸ": "K7M4QX", "oil 234": "011234"} {
		actual, ok := room.ParseCode(input)

		assert.True(t, ok, input)
		assert.Equal(t, expected, actual)
	}
}

func TestParseCodeRejectsMalformedInput(t *testing.T) {
	for _, input := range []string{"", "K7M4Q", "K7M4QXX", "K7U4QX", "K7\x004QX", "雪山"} {
		_, ok := room.ParseCode(input)

		assert.False(t, ok, input)
	}
}
