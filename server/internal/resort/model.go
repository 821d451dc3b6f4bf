package resort

import (
	"context"
	"time"

	"yamabiko/server/internal/api"
)

// Lift is a lift's operating state as its source last reported it.
type Lift struct {
	ID       string         `json:"id"`
	ResortID string         `json:"resortId"`
	Status   api.LiftStatus `json:"status"`
	Hours    string         `json:"hours,omitempty"`
	Note     string         `json:"note,omitempty"`
	// ConfirmedAt is set when the lift is stored.
	ConfirmedAt time.Time `json:"confirmedAt,omitzero"`
}

// TableName implements gorm's schema.Tabler.
func (Lift) TableName() string { return "resort_lifts" }

// Report is one source's snow and weather report. A nil measurement is missing, not zero.
type Report struct {
	ResortID string `json:"resortId" gorm:"primaryKey"`
	// SourceID is set when the report is stored.
	SourceID string `json:"sourceId,omitempty" gorm:"primaryKey"`
	// AreaID is empty for a weather station.
	AreaID string        `json:"areaId,omitempty"`
	Name   LocalizedName `json:"name" gorm:"embedded;embeddedPrefix:name_"`
	// IsStation marks a JMA AMeDAS observation rather than the resort's own report.
	IsStation bool `json:"isStation"`
	// SnowCm is the new snow of 24 hours.
	SnowCm      *float64 `json:"snowCm"`
	DepthCm     *float64 `json:"depthCm"`
	BaseDepthCm *float64 `json:"baseDepthCm"`
	TempC       *float64 `json:"tempC"`
	BaseTempC   *float64 `json:"baseTempC"`
	WindMps     *float64 `json:"windMps"`
	Conditions  string   `json:"conditions"`
	SnowQuality string   `json:"snowQuality"`
	// UpdatedAt is the time that the source gives for the report.
	UpdatedAt time.Time `json:"updatedAt" gorm:"autoUpdateTime:false"`
	// StaleAt is set when the report is stored.
	StaleAt time.Time `json:"staleAt,omitzero"`
}

// TableName implements gorm's schema.Tabler.
func (Report) TableName() string { return "resort_reports" }

// Notice is a message that a resort currently publishes.
type Notice struct {
	SourceID    string `gorm:"primaryKey"`
	ID          string `gorm:"primaryKey"`
	ResortID    string
	AreaID      string
	Text        string
	FirstSeenAt time.Time
}

// TableName implements gorm's schema.Tabler.
func (Notice) TableName() string { return "resort_notices" }

// Reading is the normalised result of one fetch from a source.
type Reading struct {
	Lifts   []Lift   `json:"lifts,omitempty"`
	Reports []Report `json:"reports,omitempty"`
	// Notices replaces all earlier notices of the source.
	Notices []string `json:"notices,omitempty"`
	// Warnings describes rows that were skipped or not understood, for the operator.
	Warnings []string `json:"warnings,omitempty"`
}

// Source is one upstream document and the adapter that reads it.
type Source struct {
	ID string
	// ResortID and AreaID locate the source's notices. Either is empty when the source spans several.
	ResortID     string
	AreaID       string
	PollInterval time.Duration
	// Read returns an error when the document is unavailable or unrecognisable.
	Read func(ctx context.Context, now time.Time) (Reading, error)
}
