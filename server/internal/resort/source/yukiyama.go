package source

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"
	"time"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

const (
	yukiyamaLiftsURL   = "https://web-api.yukiyama.biz/web-api/latest-facility/backward?facilityType=lift&lang=en&skiareaId="
	yukiyamaWeatherURL = "https://web-api.yukiyama.biz/web-api/latest-weather/backward?lang=en&skiareaId="
)

var (
	summitNamePattern = regexp.MustCompile(`peak|top|summit|山頂`)
	baseNamePattern   = regexp.MustCompile(`base|foot|山麓`)
)

type yukiyamaLift struct {
	ID        scalar `json:"id"`
	Name      string `json:"name"`
	Status    string `json:"status"`
	StartTime string `json:"start_time"`
	EndTime   string `json:"end_time"`
	Comment   string `json:"comment"`
}

type yukiyamaWeather struct {
	Name        string `json:"name"`
	Temperature scalar `json:"temperature"`
	Depth       scalar `json:"snow_accumulation"`
	NewSnow     scalar `json:"snow_accumulation_difference"`
	Weather     string `json:"weather"`
	SnowState   string `json:"snow_state"`
	WindSpeed   scalar `json:"wind_speed"`
	Comment     string `json:"comment"`
	UpdateDate  string `json:"updateDate"`
}

func parseYukiyamaLifts(target scope, body []byte, _ time.Time) (resort.Reading, error) {
	var response struct{ Results []yukiyamaLift }
	if err := decodeJSON(body, &response); err != nil {
		return resort.Reading{}, err
	}
	var rows []liftRow
	for _, lift := range response.Results {
		row := liftRow{
			key:        string(lift.ID),
			name:       lift.Name,
			statusText: lift.Status,
			status:     englishStatuses.findValue(lift.Status, api.LiftStatusUnknown),
			hours:      parseHours(lift.StartTime + "-" + lift.EndTime),
		}
		if !repeatsLiftName(lift.Comment, lift.Name) {
			row.note = lift.Comment
		}
		rows = append(rows, row)
	}
	return target.readLifts(rows)
}

// repeatsLiftName recognises Niseko Village's comments, such as "Wonderland Chair A and B".
func repeatsLiftName(comment, name string) bool {
	remainder, hasName := strings.CutPrefix(foldText(comment), foldText(name))
	return hasName && (remainder == "" || remainder == "aandb")
}

func parseYukiyamaWeather(target scope, body []byte, _ time.Time) (resort.Reading, error) {
	var response struct{ Results []yukiyamaWeather }
	if err := decodeJSON(body, &response); err != nil {
		return resort.Reading{}, err
	}
	var summit, base yukiyamaWeather
	for _, row := range response.Results {
		switch name := foldText(row.Name); {
		case summitNamePattern.MatchString(name):
			summit = row
		case baseNamePattern.MatchString(name):
			base = row
		}
	}

	updateDate := strings.ToUpper(normalizeText(cmp.Or(summit.UpdateDate, base.UpdateDate)))
	// RFC 3339 also allows a space between the date and the time.
	updatedAt, err := time.Parse(time.RFC3339, strings.Replace(updateDate, " ", "T", 1))
	if err != nil {
		return resort.Reading{}, fmt.Errorf("read updateDate of the summit or base row: %w", err)
	}
	report, err := target.completeReport(resort.Report{
		SnowCm:      parseMeasurement(string(cmp.Or(summit.NewSnow, base.NewSnow)), snowfallRangeCm),
		DepthCm:     parseMeasurement(string(summit.Depth), depthRangeCm),
		BaseDepthCm: parseMeasurement(string(base.Depth), depthRangeCm),
		TempC:       parseMeasurement(string(summit.Temperature), temperatureRangeC),
		BaseTempC:   parseMeasurement(string(base.Temperature), temperatureRangeC),
		WindMps:     parseMeasurement(string(summit.WindSpeed), windRangeMps),
		Conditions:  cmp.Or(parseConditions(summit.Weather), parseConditions(base.Weather)),
		SnowQuality: cmp.Or(parseSnowQuality(summit.SnowState), parseSnowQuality(base.SnowState)),
		UpdatedAt:   updatedAt.UTC(),
	})
	if err != nil {
		return resort.Reading{}, err
	}
	return resort.Reading{Reports: []resort.Report{report}, Notices: collectNotices(summit.Comment, base.Comment)}, nil
}
