package resort_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"

	"yamabiko/server/internal/resort"
)

func TestLiftIDsAreUniqueAcrossResorts(t *testing.T) {
	seenIDs := map[string]bool{}
	for _, target := range resort.ListResorts() {
		for _, lift := range target.ListLifts() {
			assert.False(t, seenIDs[lift.ID], lift.ID)
			seenIDs[lift.ID] = true
		}
	}
}

func TestEveryLiftRisesFromInsideItsResortRadius(t *testing.T) {
	for _, target := range resort.ListResorts() {
		for _, lift := range target.ListLifts() {
			distanceM := geo.Distance(orb.Point{target.CenterLng, target.CenterLat}, orb.Point{lift.Bottom.Lng, lift.Bottom.Lat})
			assert.Less(t, distanceM, target.RadiusKm*1000, lift.ID)
			if lift.Top != nil {
				assert.Greater(t, lift.Top.ElevationM, lift.Bottom.ElevationM, lift.ID)
			}
		}
	}
}
