package source

import (
	"regexp"
	"time"

	"github.com/PuerkitoBio/goquery"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

const hirafuURL = "https://www.grand-hirafu.jp/snow/status/"

// The page holds its weather in a JavaScript array literal, which is not JSON.
var (
	weatherArrayPattern    = regexp.MustCompile(`weatherData ?= ?\[[^\]]*\]`)
	weatherObjectPattern   = regexp.MustCompile(`\{[^{}]*\}`)
	weatherPropertyPattern = regexp.MustCompile(`(\w+)["']? ?: ?["']?([^"',}]*)`)
)

func parseHirafu(target scope, body []byte, _ time.Time) (resort.Reading, error) {
	page, err := decodeHTML(body)
	if err != nil {
		return resort.Reading{}, err
	}

	// The "united" panel repeats these lifts among those of the other areas.
	var rows []liftRow
	for _, lift := range page.Find(`.p-status__panel[data-content="hirafu"] .p-status__lift`).EachIter() {
		statusText := lift.Find(".p-status__lift-status").Text()
		rows = append(rows, liftRow{
			name:       lift.Find(".p-status__lift-name").Text(),
			statusText: statusText,
			status:     japaneseStatuses.findValue(statusText, api.LiftStatusUnknown),
			hours:      parseHours(lift.Find(".p-status__lift-time").Text()),
			note:       extractText(lift.Find(".p-status__lift-note")),
		})
	}
	reading, err := target.readLifts(rows)
	if err != nil {
		return resort.Reading{}, err
	}

	report, err := parseHirafuReport(target, page)
	appendReport(&reading, report, err)
	for _, notice := range page.Find(".p-information-ski__tba__item .p-information-ski__txt").EachIter() {
		reading.Notices = append(reading.Notices, collectNotices(extractText(notice))...)
	}
	return reading, nil
}

func parseHirafuReport(target scope, page *goquery.Selection) (resort.Report, error) {
	updatedAt, err := parseLocalTime(page.Find("time[data-snow-datetime]").AttrOr("datetime", ""), yearFirstPattern)
	if err != nil {
		return resort.Report{}, err
	}
	findSnowText := func(containerSelector, label string) string {
		container := findLabelled(page.Find(containerSelector), "span", label)
		return container.Find("[data-snow-cm]").AttrOr("data-snow-cm", "")
	}
	weather := parseHirafuWeather(page.Find("script").Text())
	return target.completeReport(resort.Report{
		SnowCm:      parseMeasurement(findSnowText(".p-information-ski__snow-item", "24時間降雪"), snowfallRangeCm),
		DepthCm:     parseMeasurement(findSnowText(".p-information-ski__snow-depth", "山頂"), depthRangeCm),
		BaseDepthCm: parseMeasurement(findSnowText(".p-information-ski__snow-depth", "山麓"), depthRangeCm),
		TempC:       parseMeasurement(weather["山頂"]["celsius"], temperatureRangeC),
		BaseTempC:   parseMeasurement(weather["山麓"]["celsius"], temperatureRangeC),
		WindMps:     parseMeasurement(weather["山頂"]["wind"], windRangeMps),
		Conditions:  parseConditions(weather["山頂"]["condition"]),
		SnowQuality: parseSnowQuality(page.Find("[data-snow-quality]").First().Text()),
		UpdatedAt:   updatedAt,
	})
}

// parseHirafuWeather returns the properties of each weatherData element, keyed by its place.
func parseHirafuWeather(script string) map[string]map[string]string {
	propertiesByPlace := map[string]map[string]string{}
	for _, object := range weatherObjectPattern.FindAllString(weatherArrayPattern.FindString(normalizeText(script)), -1) {
		properties := map[string]string{}
		for _, match := range weatherPropertyPattern.FindAllStringSubmatch(object, -1) {
			properties[match[1]] = match[2]
		}
		propertiesByPlace[foldText(properties["place"])] = properties
	}
	return propertiesByPlace
}
