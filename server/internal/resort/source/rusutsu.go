package source

import (
	"fmt"
	"time"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

const (
	rusutsuLiftsURL = "https://rusutsu.com/assets/partial/ajax/trail-and-lift/get-front.php"
	rusutsuSnowURL  = "https://rusutsu.com/en/snow-and-weather-report/"

	// rusutsuWaitingStatus means "waiting for tomorrow" outside a lift's operating hours.
	rusutsuWaitingStatus = "運行待ち"
)

type rusutsuLift struct {
	Key         string `json:"k"`
	Name        string `json:"nm"`
	Status      string `json:"stat"`
	StartHour   scalar `json:"sh"`
	StartMinute scalar `json:"sm"`
	EndHour     scalar `json:"eh"`
	EndMinute   scalar `json:"em"`
	Remark      string `json:"remark"`
}

func parseRusutsuLifts(target scope, body []byte, now time.Time) (resort.Reading, error) {
	var feed struct {
		// The type of Info is undocumented, and anything but a string is ignored.
		Other struct{ Info any }
		Lift  []rusutsuLift
	}
	if err := decodeJSON(body, &feed); err != nil {
		return resort.Reading{}, err
	}
	var rows []liftRow
	for _, lift := range feed.Lift {
		hours := parseHours(fmt.Sprintf("%s:%s-%s:%s", lift.StartHour, lift.StartMinute, lift.EndHour, lift.EndMinute))
		status := japaneseStatuses.findValue(lift.Status, api.LiftStatusUnknown)
		if foldText(lift.Status) == rusutsuWaitingStatus && !hours.containsTime(now) {
			status = api.LiftStatusClosed
		}
		rows = append(rows, liftRow{key: lift.Key, name: lift.Name, statusText: lift.Status, status: status, hours: hours, note: lift.Remark})
	}
	reading, err := target.readLifts(rows)
	if err != nil {
		return resort.Reading{}, err
	}

	if info, isString := feed.Other.Info.(string); isString {
		// The field may hold markup, of which only the text is kept.
		fragment, err := decodeHTML([]byte(info))
		if err != nil {
			return resort.Reading{}, err
		}
		reading.Notices = collectNotices(extractText(fragment))
	}
	return reading, nil
}

func parseRusutsuSnow(target scope, body []byte, _ time.Time) (resort.Reading, error) {
	page, err := decodeHTML(body)
	if err != nil {
		return resort.Reading{}, err
	}
	summary := page.Find(".weather-wrap").First()
	updatedAt, err := parseLocalTime(summary.Find(".date-time").First().Text(), dayFirstPattern)
	if err != nil {
		return resort.Reading{}, err
	}
	findValue := func(label string) string {
		return findLabelled(summary.Find("dl"), "dt", label).Find("dd").Text()
	}
	report, err := target.completeReport(resort.Report{
		SnowCm:      parseMeasurement(findValue("24-hour Snowfall"), snowfallRangeCm),
		DepthCm:     parseMeasurement(findValue("Snow Accumulation"), depthRangeCm),
		TempC:       parseMeasurement(summary.Find(".temperature").First().Text(), temperatureRangeC),
		SnowQuality: parseSnowQuality(findValue("Snow Quality")),
		UpdatedAt:   updatedAt,
	})
	if err != nil {
		return resort.Reading{}, err
	}
	return resort.Reading{Reports: []resort.Report{report}}, nil
}
