package source

import (
	"cmp"
	"regexp"
	"time"

	"github.com/PuerkitoBio/goquery"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

const kiroroURL = "https://www.kiroro.co.jp/dashboard/"

var kiroroKeyPattern = regexp.MustCompile(`ico-lift--(\w+)`)

func parseKiroro(target scope, body []byte, _ time.Time) (resort.Reading, error) {
	page, err := decodeHTML(body)
	if err != nil {
		return resort.Reading{}, err
	}
	// The first row of a lift wins, so the sidebar only supplies lifts that the main panel lacks.
	reading, err := target.readLifts(append(listKiroroPanelRows(page), listKiroroSidebarRows(page)...))
	if err != nil {
		return resort.Reading{}, err
	}

	report, err := parseKiroroReport(target, page)
	appendReport(&reading, report, err)
	reading.Notices = collectNotices(readKiroroWeatherRow(page, "Topics"))
	return reading, nil
}

func listKiroroPanelRows(page *goquery.Selection) []liftRow {
	var rows []liftRow
	for _, item := range page.Find(".operation-status--lift .operation-status-item").EachIter() {
		row := newKiroroRow(item.Contents().Not("span").Text(), item.Find(".status").Text())
		if match := kiroroKeyPattern.FindStringSubmatch(item.AttrOr("class", "")); match != nil {
			row.key = match[1]
		}
		rows = append(rows, row)
	}
	return rows
}

// listKiroroSidebarRows selects the section by its heading: when the lift table is absent, the
// first table lists courses.
func listKiroroSidebarRows(page *goquery.Selection) []liftRow {
	var rows []liftRow
	for _, row := range findLabelled(page.Find("#sidebar-status-container section"), "h6", "LIFT STATUS").Find("tr").EachIter() {
		cells := row.Find("td")
		rows = append(rows, newKiroroRow(cells.Eq(0).Text(), cells.Eq(1).Text()))
	}
	return rows
}

// newKiroroRow matches the status by prefix, because the page can append a remark to it.
func newKiroroRow(name, statusText string) liftRow {
	return liftRow{name: name, statusText: statusText, status: englishStatuses.findValueByPrefix(statusText, api.LiftStatusUnknown)}
}

func parseKiroroReport(target scope, page *goquery.Selection) (resort.Report, error) {
	updatedAt, err := parseLocalTime(extractText(page.Find(".snow-name").First()), yearFirstPattern)
	if err != nil {
		return resort.Report{}, err
	}
	summitSnow, baseSnow := readKiroroWeatherRow(page, "Snowfall in last 24 hours")
	summitDepth, baseDepth := readKiroroWeatherRow(page, "Snow Depth")
	summitTemperature, baseTemperature := readKiroroWeatherRow(page, "Current Temperature")
	summitWind, _ := readKiroroWeatherRow(page, "Wind Speed")
	summitWeather, baseWeather := readKiroroWeatherRow(page, "Weather")
	summitQuality, baseQuality := readKiroroWeatherRow(page, "Snow Quality")
	return target.completeReport(resort.Report{
		SnowCm:      cmp.Or(parseMeasurement(summitSnow, snowfallRangeCm), parseMeasurement(baseSnow, snowfallRangeCm)),
		DepthCm:     parseMeasurement(summitDepth, depthRangeCm),
		BaseDepthCm: parseMeasurement(baseDepth, depthRangeCm),
		TempC:       parseMeasurement(summitTemperature, temperatureRangeC),
		BaseTempC:   parseMeasurement(baseTemperature, temperatureRangeC),
		WindMps:     parseMeasurement(summitWind, windRangeMps),
		Conditions:  cmp.Or(parseConditions(summitWeather), parseConditions(baseWeather)),
		SnowQuality: cmp.Or(parseSnowQuality(summitQuality), parseSnowQuality(baseQuality)),
		UpdatedAt:   updatedAt,
	})
}

func readKiroroWeatherRow(page *goquery.Selection, label string) (summit, base string) {
	cells := findLabelled(page.Find("table.weather-table tr"), "th", label).Find("td")
	return extractText(cells.Eq(0)), extractText(cells.Eq(1))
}
