package source

import (
	"encoding/json"
	"regexp"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"yamabiko/server/internal/resort"
)

var (
	// contentPattern matches HTML text outside scripts, and JSON string values.
	contentPattern = regexp.MustCompile(`(?s)<script.*?</script>|<!--.*?-->|>[^<>"]+|": "[^"]*"`)
	digitsPattern  = regexp.MustCompile(`&#?\w+;|\\u\w{4}|\d+`)
)

// rewriteContent applies rewrite to a document's content and leaves its markup unchanged.
func rewriteContent(body string, rewrite func(string) string) string {
	return contentPattern.ReplaceAllStringFunc(body, func(match string) string {
		switch match[0] {
		case '>':
			return ">" + rewrite(match[1:])
		case '"':
			return `": "` + rewrite(match[4:len(match)-1]) + `"`
		default:
			return match
		}
	})
}

func widenDigits(text string) string {
	return digitsPattern.ReplaceAllStringFunc(text, func(match string) string {
		if isEscape := match[0] == '&' || match[0] == '\\'; isEscape {
			return match
		}
		return width.Widen.String(match)
	})
}

var variants = map[string]func(string) string{
	"CRLF line ends":    func(body string) string { return strings.ReplaceAll(body, "\n", "\r\n") },
	"CR line ends":      func(body string) string { return strings.ReplaceAll(body, "\n", "\r") },
	"byte order mark":   func(body string) string { return "\ufeff" + body },
	"upper case":        func(body string) string { return rewriteContent(body, strings.ToUpper) },
	"lower case":        func(body string) string { return rewriteContent(body, strings.ToLower) },
	"full-width digits": func(body string) string { return rewriteContent(body, widenDigits) },
	"extra spacing": func(body string) string {
		return rewriteContent(body, func(text string) string { return "\u3000 " + strings.ReplaceAll(text, " ", " \u00a0 ") + " " })
	},
}

// encodeReading ignores letter case, which free text keeps from its source.
func encodeReading(t *testing.T, reading resort.Reading) string {
	t.Helper()
	encoded, err := json.MarshalIndent(reading, "", " ")
	require.NoError(t, err)
	return strings.ToLower(string(encoded))
}

func assertVariantsAgree(t *testing.T, documentID, body string) {
	t.Helper()
	expected := encodeReading(t, requireReading(t, documentID, body))
	for name, createVariant := range variants {
		assert.Equal(t, expected, encodeReading(t, requireReading(t, documentID, createVariant(body))), "%s with %s", documentID, name)
	}
}

func TestFormattingVariantsGiveTheSameReading(t *testing.T) {
	for documentID := range fixtureNamesByDocumentID {
		assertVariantsAgree(t, documentID, readFixture(t, documentID))
	}
}

// FuzzParsers checks that whatever a parser accepts can be stored and served.
func FuzzParsers(f *testing.F) {
	for documentID := range fixtureNamesByDocumentID {
		body := readFixture(f, documentID)
		f.Add(body)
		f.Add(body[:len(body)*3/4])
		f.Add(strings.ReplaceAll(body, "16", "\\u0000\xff"))
	}
	f.Fuzz(func(t *testing.T, body string) {
		for _, document := range documents {
			reading, err := parseDocument(document.id, body, midmorning)
			if err != nil {
				continue
			}
			texts := reading.Notices
			var liftIDs []string
			for _, lift := range reading.Lifts {
				assert.True(t, lift.Status.Valid())
				assert.False(t, slices.Contains(liftIDs, lift.ID), "lift %s is repeated", lift.ID)
				liftIDs, texts = append(liftIDs, lift.ID), append(texts, lift.Note)
			}
			for _, report := range reading.Reports {
				texts = append(texts, report.Conditions, report.SnowQuality)
			}
			for _, text := range texts {
				assert.True(t, utf8.ValidString(text) && !strings.Contains(text, "\x00"), "PostgreSQL refuses %q", text)
				assert.LessOrEqual(t, utf8.RuneCountInString(text), maxNoticeLength)
			}
			encodeReading(t, reading)
		}
	})
}
