// Package usertext validates text that one user writes and others read.
package usertext

import (
	"errors"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/rivo/uniseg"
)

// maxBytesPerCharacter admits the longest emoji sequences and rejects unbounded stacks of combining marks.
const maxBytesPerCharacter = 40

// ParseLine trims text and checks that it has 1 to maxLength grapheme clusters and no control or
// direction-override character.
func ParseLine(text string, maxLength int) (string, error) {
	text = strings.TrimSpace(text)
	if !utf8.ValidString(text) || strings.ContainsFunc(text, isForbidden) {
		return "", errors.New("must be UTF-8 without control or direction-override characters")
	}
	length := uniseg.GraphemeClusterCount(text)
	if length < 1 || length > maxLength || len(text) > maxLength*maxBytesPerCharacter {
		return "", fmt.Errorf("must have 1 to %d characters, received %d in %d bytes", maxLength, length, len(text))
	}
	return text, nil
}

func isForbidden(r rune) bool {
	return unicode.In(r, unicode.Cc, unicode.Bidi_Control, unicode.Zl, unicode.Zp)
}
