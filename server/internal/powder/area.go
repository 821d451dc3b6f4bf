// Package powder estimates where snow collected at a resort over the last 12, 24 and 48 hours.
// docs/powder-map.md describes the method and its assumptions.
package powder

import (
	"github.com/paulmach/orb"

	"yamabiko/server/internal/amedas"
)

// Area is the part of a resort that the estimate covers.
type Area struct {
	ResortID string
	// Outline joins the outermost lift stations. Cells extend outlineMarginM beyond it.
	Outline orb.Ring
	// Stations are ordered by distance from the resort, nearest first.
	Stations []amedas.Station
}

// Areas lists the resorts that have a Powder Map.
var Areas = []Area{
	{
		ResortID: "niseko-united",
		Outline: orb.Ring{
			{140.6460, 42.8476}, {140.6720, 42.8455}, {140.6845, 42.8442}, {140.7020, 42.8583}, {140.7015, 42.8645},
			{140.6960, 42.8780}, {140.6994, 42.8919}, {140.6835, 42.8894}, {140.6590, 42.8750}, {140.6450, 42.8513},
			{140.6460, 42.8476},
		},
		Stations: []amedas.Station{amedas.Kutchan, amedas.Rankoshi, amedas.Kyowa},
	},
	{
		ResortID: "rusutsu",
		Outline: orb.Ring{
			{140.8874, 42.7516}, {140.8990, 42.7460}, {140.9070, 42.7340}, {140.9121, 42.7186}, {140.9234, 42.7100},
			{140.9327, 42.7060}, {140.9422, 42.7128}, {140.9389, 42.7204}, {140.9286, 42.7361}, {140.9100, 42.7440},
			{140.9010, 42.7550}, {140.8902, 42.7579}, {140.8874, 42.7516},
		},
		Stations: []amedas.Station{amedas.Makkari, amedas.Kimobetsu, amedas.Otaki},
	},
	{
		ResortID: "kiroro",
		Outline: orb.Ring{
			{140.9844, 43.0745}, {140.9887, 43.0648}, {141.0030, 43.0540}, {141.0064, 43.0513}, {141.0157, 43.0520},
			{141.0267, 43.0560}, {141.0235, 43.0660}, {141.0200, 43.0770}, {141.0070, 43.0740},
			{140.9950, 43.0715}, {140.9844, 43.0745},
		},
		Stations: []amedas.Station{amedas.Otaru, amedas.Akaigawa, amedas.Koganeyu, amedas.Yoichi},
	},
}
