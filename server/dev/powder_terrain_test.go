package main

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"yamabiko/server/internal/resort"
)

func TestSyntheticTerrainFollowsTheLiftStations(t *testing.T) {
	const toleranceM = 60
	getElevationM := createTerrain()
	for _, skiResort := range resort.ListResorts() {
		for _, lift := range skiResort.ListLifts() {
			if skiResort.HasPowderMap && lift.Top != nil {
				assert.InDelta(t, lift.Bottom.ElevationM, getElevationM(orb.Point{lift.Bottom.Lng, lift.Bottom.Lat}), toleranceM, lift.ID)
				assert.InDelta(t, lift.Top.ElevationM, getElevationM(orb.Point{lift.Top.Lng, lift.Top.Lat}), toleranceM, lift.ID)
			}
		}
	}
}
