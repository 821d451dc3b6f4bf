package source

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"yamabiko/server/internal/resort"
)

const (
	maxTermLength   = 40
	maxNoteLength   = 200
	maxNoticeLength = 1000
)

var (
	numberPattern    = regexp.MustCompile(`-?\d+(?:\.\d+)?`)
	clockPattern     = regexp.MustCompile(`(\d{1,2}) ?: ?(\d{1,2})`)
	yearFirstPattern = regexp.MustCompile(`(?P<year>\d{4})[-/.](?P<month>\d{1,2})[-/.](?P<day>\d{1,2})\D+(?P<clock>\d{1,2}:\d{2})`)
	dayFirstPattern  = regexp.MustCompile(`(?P<day>\d{1,2})/(?P<month>\d{1,2})/(?P<year>\d{4})\D+(?P<clock>\d{1,2}:\d{2})`)
)

// normalizeText applies NFKC, removes control and format characters, and collapses white space.
func normalizeText(text string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
	return strings.Join(strings.Fields(norm.NFKC.String(visible)), " ")
}

// foldText returns a comparison key that ignores width, case, spacing and punctuation.
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(text))
}

// cleanText normalises text and truncates it to maxLength code points. Text without a letter or
// digit, such as "--", is a placeholder and becomes empty.
func cleanText(text string, maxLength int) string {
	var lines []string
	for line := range strings.Lines(strings.ReplaceAll(text, "\r", "\n")) {
		if foldText(line) != "" {
			lines = append(lines, normalizeText(line))
		}
	}
	characters := []rune(strings.Join(lines, "\n"))
	if len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return string(characters)
}

// collectNotices returns the cleaned texts that are not empty.
func collectNotices(texts ...string) []string {
	var notices []string
	for _, text := range texts {
		if notice := cleanText(text, maxNoticeLength); notice != "" {
			notices = append(notices, notice)
		}
	}
	return notices
}

// measurementRange is the closed interval of physically plausible values.
type measurementRange struct{ min, max float64 }

var (
	snowfallRangeCm   = measurementRange{0, 300}
	depthRangeCm      = measurementRange{0, 1200}
	temperatureRangeC = measurementRange{-50, 45}
	windRangeMps      = measurementRange{0, 90}
)

// parseMeasurement returns the first number in text, or nil when there is none inside valid.
func parseMeasurement(text string, valid measurementRange) *float64 {
	// NFKC leaves U+2212 MINUS SIGN unchanged.
	compact := strings.NewReplacer(" ", "", "−", "-").Replace(normalizeText(text))
	value, err := strconv.ParseFloat(numberPattern.FindString(compact), 64)
	if err != nil || value < valid.min || value > valid.max {
		return nil
	}
	return &value
}

// operatingHours holds zero-padded JST clock times, which compare correctly as strings.
type operatingHours struct{ opensAt, closesAt string }

// parseHours reads the first two clock times in text. It returns the zero value when there are
// fewer, or when they are equal, which is how Rusutsu writes "no hours".
func parseHours(text string) operatingHours {
	var clockTimes []string
	for _, match := range clockPattern.FindAllStringSubmatch(normalizeText(text), 2) {
		if clockTime, err := time.Parse("15:04", fmt.Sprintf("%02s:%02s", match[1], match[2])); err == nil {
			clockTimes = append(clockTimes, clockTime.Format("15:04"))
		}
	}
	if len(clockTimes) < 2 || clockTimes[0] == clockTimes[1] {
		return operatingHours{}
	}
	return operatingHours{opensAt: clockTimes[0], closesAt: clockTimes[1]}
}

func (h operatingHours) containsTime(instant time.Time) bool {
	clockTime := instant.In(resort.JST).Format("15:04")
	return h.opensAt <= clockTime && clockTime < h.closesAt
}

func (h operatingHours) String() string {
	if h == (operatingHours{}) {
		return ""
	}
	return h.opensAt + "–" + h.closesAt
}

// parseLocalTime reads a JST date and time in the field order that pattern gives.
func parseLocalTime(text string, pattern *regexp.Regexp) (time.Time, error) {
	normalized := normalizeText(text)
	match := pattern.FindStringSubmatchIndex(normalized)
	if match == nil {
		return time.Time{}, fmt.Errorf("no date and time in %q", cleanText(text, maxNoteLength))
	}
	canonical := pattern.ExpandString(nil, "$year-$month-$day $clock", normalized, match)
	return time.ParseInLocation("2006-1-2 15:04", string(canonical), resort.JST)
}
