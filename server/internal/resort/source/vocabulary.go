package source

import (
	"strings"

	"yamabiko/server/internal/api"
)

// vocabulary maps upstream terms, folded by foldText, to our values.
type vocabulary[Value ~string] map[string]Value

func newVocabulary[Value ~string](termsByValue map[Value][]string) vocabulary[Value] {
	result := vocabulary[Value]{}
	for value, terms := range termsByValue {
		for _, term := range terms {
			result[foldText(term)] = value
		}
	}
	return result
}

// findValue returns the value of text, or fallback when text is not a known term.
func (v vocabulary[Value]) findValue(text string, fallback Value) Value {
	if value, exists := v[foldText(text)]; exists {
		return value
	}
	return fallback
}

// findValueByPrefix returns the value of the longest term that text starts with, or fallback.
func (v vocabulary[Value]) findValueByPrefix(text string, fallback Value) Value {
	folded := foldText(text)
	result, matchLength := fallback, 0
	for term, value := range v {
		if len(term) > matchLength && strings.HasPrefix(folded, term) {
			result, matchLength = value, len(term)
		}
	}
	return result
}

// englishStatuses covers Yukiyama's codes and Kiroro's labels, which fold to the same terms.
var englishStatuses = newVocabulary(map[api.LiftStatus][]string{
	api.LiftStatusOpen:   {"OPERATING", "OPERATION_SLOWED", "OPERATING_SLOWED"},
	api.LiftStatusHold:   {"STANDBY", "OPERATION_TEMPORARILY_SUSPENDED"},
	api.LiftStatusClosed: {"SUSPENDED", "TODAY_CLOSED", "CLOSED", "SUSPENDED_CLOSED"},
})

// japaneseStatuses covers Grand Hirafu and Rusutsu.
var japaneseStatuses = newVocabulary(map[api.LiftStatus][]string{
	api.LiftStatusOpen:   {"運行中", "運転中", "減速運転"},
	api.LiftStatusHold:   {"待機調整中", "待機調査中", "運行待ち", "一時運休"},
	api.LiftStatusClosed: {"本日営業終了", "運休/閉鎖中", "運休/本日営業終了", "運休"},
})

var conditionTerms = newVocabulary(map[string][]string{
	"clear":    {"clear", "sunny", "fine", "晴", "晴れ", "快晴"},
	"cloudy":   {"cloudy", "overcast", "曇", "曇り", "くもり", "薄曇り"},
	"snow":     {"snow", "snowy", "snowing", "light snow", "雪", "小雪"},
	"blizzard": {"blizzard", "snowstorm", "吹雪"},
	"sleet":    {"sleet", "みぞれ", "みぞれ雨", "みぞれ雪"},
	"rain":     {"rain", "rainy", "雨", "小雨"},
	"fog":      {"fog", "foggy", "霧"},
})

var snowQualityTerms = newVocabulary(map[string][]string{
	"powder":   {"powder", "powder snow", "粉雪", "パウダー"},
	"fresh":    {"fresh", "fresh snow", "new snow", "新雪"},
	"packed":   {"packed", "packed snow", "圧雪"},
	"wet":      {"wet", "wet snow", "湿雪", "湿り雪"},
	"granular": {"granular", "ザラメ"},
	"spring":   {"spring", "spring conditions"},
})

func parseConditions(text string) string {
	return conditionTerms.findValue(text, cleanText(text, maxTermLength))
}

func parseSnowQuality(text string) string {
	return snowQualityTerms.findValue(text, cleanText(text, maxTermLength))
}
