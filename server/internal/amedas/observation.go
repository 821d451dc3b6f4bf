package amedas

import (
	"encoding/json"
	"errors"
	"fmt"
	"math"
)

// Observation is one station's readings at the end of one hour. A nil field is missing: the station
// has no such instrument, or the value is flagged or implausible. It never means zero.
type Observation struct {
	SnowDepthCm   *float64
	Snowfall1hCm  *float64
	Snowfall12hCm *float64
	Snowfall24hCm *float64
	TemperatureC  *float64
	WindSpeedMps  *float64
	// WindDirectionDeg is where the wind comes from, clockwise from north in [0, 360). It is nil in a calm.
	WindDirectionDeg *float64
}

const (
	flagNormal         = 0
	flagNearlyComplete = 1

	compassPointCount = 16
)

// ErrNoStations reports a document that holds none of Stations, which means that its format changed.
var ErrNoStations = errors.New("amedas: document holds no known station")

// measurement is JMA's [value, flag] pair. Both elements are nullable: a station without a snow
// gauge reports [0, null].
type measurement [2]*float64

type stationRow struct {
	Snow          measurement `json:"snow"`
	Snow1h        measurement `json:"snow1h"`
	Snow12h       measurement `json:"snow12h"`
	Snow24h       measurement `json:"snow24h"`
	Temp          measurement `json:"temp"`
	Wind          measurement `json:"wind"`
	WindDirection measurement `json:"windDirection"`
}

// ParseObservations decodes a nationwide "map" document into observations keyed by station ID.
// Stations outside Stations are skipped without being decoded.
func ParseObservations(document []byte) (map[string]Observation, error) {
	var rawRows map[string]json.RawMessage
	if err := json.Unmarshal(document, &rawRows); err != nil {
		return nil, fmt.Errorf("amedas: decode document: %w", err)
	}
	observations := make(map[string]Observation, len(Stations))
	for _, station := range Stations {
		rawRow, found := rawRows[station.ID]
		if !found {
			continue
		}
		var row stationRow
		if err := json.Unmarshal(rawRow, &row); err != nil {
			return nil, fmt.Errorf("amedas: decode station %s: %w", station.ID, err)
		}
		observations[station.ID] = row.toObservation()
	}
	if len(observations) == 0 {
		return nil, ErrNoStations
	}
	return observations, nil
}

// The ranges lie well beyond Japan's records, so they reject only corrupt values.
func (row stationRow) toObservation() Observation {
	return Observation{
		SnowDepthCm:      row.Snow.getValue(0, 1500),
		Snowfall1hCm:     row.Snow1h.getValue(0, 50),
		Snowfall12hCm:    row.Snow12h.getValue(0, 300),
		Snowfall24hCm:    row.Snow24h.getValue(0, 400),
		TemperatureC:     row.Temp.getValue(-60, 60),
		WindSpeedMps:     row.Wind.getValue(0, 100),
		WindDirectionDeg: convertDirectionCode(row.WindDirection.getValue(1, compassPointCount)),
	}
}

func (pair measurement) getValue(minimum, maximum float64) *float64 {
	value, flag := pair[0], pair[1]
	if value == nil || flag == nil || (*flag != flagNormal && *flag != flagNearlyComplete) {
		return nil
	}
	if *value < minimum || *value > maximum {
		return nil
	}
	return value
}

// convertDirectionCode maps 1 (NNE) through 16 (N) to degrees.
func convertDirectionCode(code *float64) *float64 {
	if code == nil {
		return nil
	}
	return new(math.Mod(*code*360/compassPointCount, 360))
}
