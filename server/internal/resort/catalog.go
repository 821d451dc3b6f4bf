// Package resort ingests the resorts' public lift, snow and notice data and serves it as one
// normalised document per resort.
package resort

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"sync"
	"time"
)

// catalogJSON is also imported by the app (mobile/lib/resortCatalog.ts).
//
//go:embed catalog.json
var catalogJSON []byte

// JST is the time zone of every resort. Japan has no daylight saving time.
var JST = time.FixedZone("JST", 9*60*60)

// LocalizedName is a proper name in both of the app's languages.
type LocalizedName struct {
	En string `json:"en"`
	Ja string `json:"ja"`
}

// Station is one end of a lift.
type Station struct {
	Lat        float64 `json:"lat"`
	Lng        float64 `json:"lng"`
	ElevationM float64 `json:"elevationM"`
}

// LiftType determines a lift's nominal line speed.
type LiftType string

// The lift types: an express is a detachable chair, and a chair has a fixed grip.
const (
	LiftTypeGondola LiftType = "gondola"
	LiftTypeExpress LiftType = "express"
	LiftTypeChair   LiftType = "chair"
)

// CatalogLift is the static description of a lift. Its ID is unique across resorts.
type CatalogLift struct {
	ID string `json:"id"`
	// UpstreamKey is empty when the lift's source identifies lifts by name only.
	UpstreamKey string        `json:"upstreamKey"`
	Name        LocalizedName `json:"name"`
	Type        LiftType      `json:"type"`
	Bottom      Station       `json:"bottom"`
	// Top is nil when the top station's position is not known.
	Top *Station `json:"top"`
}

// Area is a group of lifts within a resort.
type Area struct {
	ID    string        `json:"id"`
	Name  LocalizedName `json:"name"`
	Lifts []CatalogLift `json:"lifts"`
}

// Resort is the static description of a resort.
type Resort struct {
	ID            string        `json:"id"`
	Name          LocalizedName `json:"name"`
	CenterLat     float64       `json:"centerLat"`
	CenterLng     float64       `json:"centerLng"`
	RadiusKm      float64       `json:"radiusKm"`
	HasPowderMap  bool          `json:"hasPowderMap"`
	PowderTrial   bool          `json:"powderTrial"`
	StatusPageURL string        `json:"statusPageUrl"`
	Areas         []Area        `json:"areas"`
}

// ListLifts returns the lifts of all the resort's areas, in catalog order.
func (r Resort) ListLifts() []CatalogLift {
	var lifts []CatalogLift
	for _, area := range r.Areas {
		lifts = append(lifts, area.Lifts...)
	}
	return lifts
}

var loadCatalog = sync.OnceValue(func() []Resort {
	var catalog struct {
		Resorts []Resort `json:"resorts"`
	}
	if err := json.Unmarshal(catalogJSON, &catalog); err != nil {
		panic(fmt.Errorf("decode embedded catalog.json: %w", err))
	}
	return catalog.Resorts
})

// ListResorts returns every resort. The result is shared and must not be modified.
func ListResorts() []Resort {
	return loadCatalog()
}

// FindResort returns the resort with resortID, and whether it exists.
func FindResort(resortID string) (Resort, bool) {
	resorts := ListResorts()
	index := slices.IndexFunc(resorts, func(r Resort) bool { return r.ID == resortID })
	if index < 0 {
		return Resort{}, false
	}
	return resorts[index], true
}
