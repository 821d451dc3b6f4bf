// Package broadcast implements MC Broadcast: venues, their passcodes, and the announcements that reach a resort.
package broadcast

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"yamabiko/server/internal/api/broadcastapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/usertext"
)

const (
	maxVenueNameLength = 40
	minPasscodeLength  = 8
	// maxPasscodeBytes is the length after which bcrypt ignores its input.
	maxPasscodeBytes = 72
)

var errVenueNotFound = apierror.New(http.StatusNotFound, "venue_not_found", "no venue has this id")

// Venue is a part of a resort that has its own MC.
type Venue struct {
	ID       uuid.UUID
	ResortID string
	Name     string
	// PasscodeHash is nil until a passcode is set, and nobody can sign in until then.
	PasscodeHash []byte
}

// Venues implements the operator's commands.
type Venues struct {
	DB *gorm.DB
	// PasscodeCost is the bcrypt cost. Zero selects bcrypt's default.
	PasscodeCost int
}

// CreateVenue stores a venue without a passcode.
func (v *Venues) CreateVenue(ctx context.Context, resortID, name string) (Venue, error) {
	if _, exists := resort.FindResort(resortID); !exists {
		return Venue{}, fmt.Errorf("no resort has ID %q", resortID)
	}
	name, err := usertext.ParseLine(name, maxVenueNameLength)
	if err != nil {
		return Venue{}, fmt.Errorf("venue name %w", err)
	}
	venue := Venue{ID: uuid.New(), ResortID: resortID, Name: name}
	err = v.DB.WithContext(ctx).Create(&venue).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Venue{}, fmt.Errorf("venue %q already exists at %s", name, resortID)
	}
	return venue, err
}

// ListVenues returns every venue, by name.
func (v *Venues) ListVenues(ctx context.Context) (venues []Venue, err error) {
	err = v.DB.WithContext(ctx).Order("name, resort_id").Find(&venues).Error
	return venues, err
}

// DeleteVenue deletes the venue with its sessions and its broadcast, which listeners lose at their next heartbeat.
func (v *Venues) DeleteVenue(ctx context.Context, venueID uuid.UUID) error {
	result := v.DB.WithContext(ctx).Where("id = ?", venueID).Delete(&Venue{})
	if result.Error == nil && result.RowsAffected == 0 {
		return errVenueNotFound
	}
	return result.Error
}

// SetPasscode replaces the venue's passcode and signs out its MCs.
func (v *Venues) SetPasscode(ctx context.Context, venueID uuid.UUID, passcode string) error {
	normalized := normalizePasscode(passcode)
	if length := utf8.RuneCount(normalized); length < minPasscodeLength || len(normalized) > maxPasscodeBytes {
		return fmt.Errorf("passcode must have at least %d characters and at most %d bytes, received %d characters in %d bytes",
			minPasscodeLength, maxPasscodeBytes, length, len(normalized))
	}
	hash, err := bcrypt.GenerateFromPassword(normalized, v.PasscodeCost)
	if err != nil {
		return fmt.Errorf("hash passcode: %w", err)
	}
	return v.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&Venue{}).Where("id = ?", venueID).Updates(Venue{PasscodeHash: hash})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errVenueNotFound
		}
		return tx.Where("venue_id = ?", venueID).Delete(&mcSession{}).Error
	})
}

func (v Venue) matchesPasscode(passcode string) bool {
	normalized := normalizePasscode(passcode)
	return len(normalized) <= maxPasscodeBytes && bcrypt.CompareHashAndPassword(v.PasscodeHash, normalized) == nil
}

// normalizePasscode makes full-width input from a Japanese keyboard, and a pasted line, match.
func normalizePasscode(passcode string) []byte {
	return []byte(strings.TrimSpace(norm.NFKC.String(passcode)))
}

func describeVenue(venue Venue) broadcastapi.Venue {
	return broadcastapi.Venue{ID: venue.ID, ResortID: venue.ResortID, Name: venue.Name}
}
