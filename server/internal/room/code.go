package room

import (
	"crypto/rand"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const (
	codeLength = 6
	// codeAlphabet is Crockford's Base32. Its length divides 256, so a random byte selects without bias.
	codeAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
)

var codeReplacer = strings.NewReplacer(" ", "", "-", "", "I", "1", "L", "1", "O", "0")

// ParseCode returns the canonical form of a typed room code, and whether it is well formed.
func ParseCode(input string) (code string, ok bool) {
	code = codeReplacer.Replace(strings.ToUpper(norm.NFKC.String(input)))
	return code, IsCanonicalCode(code)
}

// IsCanonicalCode reports whether code has the form that the server generates.
func IsCanonicalCode(code string) bool {
	return len(code) == codeLength && strings.Trim(code, codeAlphabet) == ""
}

func generateCode() string {
	code := generateRandomBytes(codeLength)
	for index, value := range code {
		code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	return string(code)
}

func generateRandomBytes(count int) []byte {
	bytes := make([]byte, count)
	rand.Read(bytes)
	return bytes
}
