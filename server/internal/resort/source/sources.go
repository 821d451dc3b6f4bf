// Package source holds one adapter per upstream document. docs/data-sources.md describes them.
package source

import (
	"context"
	"fmt"
	"time"

	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/upstream"
)

const (
	liftPollInterval    = 3 * time.Minute
	reportPollInterval  = 15 * time.Minute
	stationPollInterval = 30 * time.Minute
)

// document is an upstream URL that describes one area, or a whole resort when areaID is empty.
type document struct {
	id           string
	resortID     string
	areaID       string
	url          string
	pollInterval time.Duration
	parse        func(target scope, body []byte, now time.Time) (resort.Reading, error)
}

var documents = []document{
	{"grand-hirafu", "niseko-united", "grand-hirafu", hirafuURL, liftPollInterval, parseHirafu},
	{"hanazono-lifts", "niseko-united", "hanazono", yukiyamaLiftsURL + "379", liftPollInterval, parseYukiyamaLifts},
	{"hanazono-weather", "niseko-united", "hanazono", yukiyamaWeatherURL + "379", reportPollInterval, parseYukiyamaWeather},
	{"village-lifts", "niseko-united", "niseko-village", yukiyamaLiftsURL + "394", liftPollInterval, parseYukiyamaLifts},
	{"village-weather", "niseko-united", "niseko-village", yukiyamaWeatherURL + "394", reportPollInterval, parseYukiyamaWeather},
	{"annupuri-lifts", "niseko-united", "annupuri", yukiyamaLiftsURL + "393", liftPollInterval, parseYukiyamaLifts},
	{"annupuri-weather", "niseko-united", "annupuri", yukiyamaWeatherURL + "393", reportPollInterval, parseYukiyamaWeather},
	{"kiroro", "kiroro", "kiroro", kiroroURL, liftPollInterval, parseKiroro},
	{"rusutsu-lifts", "rusutsu", "", rusutsuLiftsURL, liftPollInterval, parseRusutsuLifts},
	{"rusutsu-snow", "rusutsu", "rusutsu-west", rusutsuSnowURL, reportPollInterval, parseRusutsuSnow},
	{"moiwa", "niseko-moiwa", "moiwa", moiwaURL, liftPollInterval, parseMoiwa},
}

// ListSources returns every source, each fetching through client.
func ListSources(client *upstream.Client) []resort.Source {
	var sources []resort.Source
	for _, document := range documents {
		sources = append(sources, document.newSource(client))
	}
	return append(sources, newAmedasSource(client))
}

func (d document) newSource(client *upstream.Client) resort.Source {
	target := d.resolveScope()
	return resort.Source{
		ID:           d.id,
		ResortID:     d.resortID,
		AreaID:       d.areaID,
		PollInterval: d.pollInterval,
		Read: func(ctx context.Context, now time.Time) (resort.Reading, error) {
			body, err := client.Fetch(ctx, d.url)
			if err != nil {
				return resort.Reading{}, err
			}
			reading, err := d.parse(target, body, now)
			if err != nil {
				return resort.Reading{}, fmt.Errorf("parse %s: %w", d.url, err)
			}
			return reading, nil
		},
	}
}

func (d document) resolveScope() scope {
	target, _ := resort.FindResort(d.resortID)
	for _, area := range target.Areas {
		if area.ID == d.areaID {
			return scope{resortID: d.resortID, area: area, lifts: area.Lifts}
		}
	}
	return scope{resortID: d.resortID, lifts: target.ListLifts()}
}
