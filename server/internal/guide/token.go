package guide

import (
	"crypto/rand"
	"crypto/sha256"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	// signInTokenLength Base32 characters are 100 bits, so a fast unsalted hash protects a stored token.
	signInTokenLength = 20
	tokenGroupLength  = 4
)

// lookalikeReplacer maps the digits that Base32 lacks to the letters that they are mistaken for.
var lookalikeReplacer = strings.NewReplacer("0", "O", "1", "I", "8", "B")

func generateSignInToken() string {
	var groups []string
	for group := range slices.Chunk([]byte(rand.Text()[:signInTokenLength]), tokenGroupLength) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, "-")
}

// hashSignInToken ignores case, character width and every separator.
func hashSignInToken(typedToken string) []byte {
	groups := strings.FieldsFunc(strings.ToUpper(norm.NFKC.String(typedToken)), func(r rune) bool {
		return !unicode.IsUpper(r) && !unicode.IsDigit(r)
	})
	hash := sha256.Sum256([]byte(lookalikeReplacer.Replace(strings.Join(groups, ""))))
	return hash[:]
}
