package source

import (
	"context"
	"errors"
	"fmt"
	"time"

	"yamabiko/server/internal/amedas"
	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/upstream"
)

// stationsByResortID holds the nearest station that measures snow, temperature and wind.
var stationsByResortID = map[string]amedas.Station{
	"niseko-united": amedas.Kutchan,
	"kiroro":        amedas.Otaru,
	"rusutsu":       amedas.Kimobetsu,
	"niseko-moiwa":  amedas.Rankoshi,
}

func newAmedasSource(client *upstream.Client) resort.Source {
	amedasClient := amedas.NewClient(client.Fetch)
	return resort.Source{
		ID:           "amedas",
		PollInterval: stationPollInterval,
		Read: func(ctx context.Context, _ time.Time) (resort.Reading, error) {
			hour, err := amedasClient.FetchLatestHour(ctx)
			if err != nil {
				return resort.Reading{}, err
			}
			observations, err := amedasClient.FetchObservations(ctx, hour)
			if err != nil {
				return resort.Reading{}, err
			}
			return convertObservations(observations, hour)
		},
	}
}

func convertObservations(observations map[string]amedas.Observation, hour time.Time) (resort.Reading, error) {
	var reading resort.Reading
	for _, target := range resort.ListResorts() {
		station := stationsByResortID[target.ID]
		observation := observations[station.ID]
		report := resort.Report{
			ResortID:  target.ID,
			Name:      resort.LocalizedName{En: station.Name, Ja: station.NameJa},
			IsStation: true,
			SnowCm:    observation.Snowfall24hCm,
			DepthCm:   observation.SnowDepthCm,
			TempC:     observation.TemperatureC,
			WindMps:   observation.WindSpeedMps,
			UpdatedAt: hour,
		}
		if hasMeasurement(report) {
			reading.Reports = append(reading.Reports, report)
		} else {
			reading.Warnings = append(reading.Warnings, fmt.Sprintf("station %s has no measurement", station.Name))
		}
	}
	if len(reading.Reports) == 0 {
		return resort.Reading{}, errors.New("no station has a measurement")
	}
	return reading, nil
}
