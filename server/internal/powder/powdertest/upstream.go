// Package powdertest serves synthetic weather and terrain in the formats of JMA and GSI, for tests
// and the dev entry.
package powdertest

import (
	"encoding/json"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"log/slog"
	"math"
	"net/http"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"yamabiko/server/internal/amedas"
)

const tileSizePx = 256

// StationRow maps JMA's element names to [value, flag] pairs.
type StationRow map[string][2]any

// Weather describes what JMA has published.
type Weather struct {
	GetLatestTime func() time.Time
	GetRow        func(station amedas.Station, hour time.Time) StationRow
}

// RegisterWeather serves weather at JMA's AMeDAS addresses.
func RegisterWeather(mux *http.ServeMux, weather Weather) {
	mux.HandleFunc("GET www.jma.go.jp/bosai/amedas/data/latest_time.txt", func(writer http.ResponseWriter, _ *http.Request) {
		_, err := fmt.Fprint(writer, weather.GetLatestTime().In(amedas.JST).Format(time.RFC3339))
		logWriteError(err)
	})
	mux.HandleFunc("GET www.jma.go.jp/bosai/amedas/data/map/{fileName}", func(writer http.ResponseWriter, request *http.Request) {
		hour, err := time.ParseInLocation("20060102150405.json", request.PathValue("fileName"), amedas.JST)
		if err != nil || hour.After(weather.GetLatestTime()) {
			http.NotFound(writer, request)
			return
		}
		rows := map[string]StationRow{}
		for _, station := range amedas.Stations {
			rows[station.ID] = weather.GetRow(station, hour)
		}
		logWriteError(json.NewEncoder(writer).Encode(rows))
	})
}

// RegisterTerrain serves getElevationM at GSI's elevation tile addresses. NaN encodes as no data.
func RegisterTerrain(mux *http.ServeMux, getElevationM func(orb.Point) float64) {
	mux.HandleFunc("GET cyberjapandata.gsi.go.jp/xyz/dem_png/", func(writer http.ResponseWriter, request *http.Request) {
		var tile maptile.Tile
		if _, err := fmt.Sscanf(request.URL.Path, "/xyz/dem_png/%d/%d/%d.png", &tile.Z, &tile.X, &tile.Y); err != nil {
			http.NotFound(writer, request)
			return
		}
		encoder := png.Encoder{CompressionLevel: png.NoCompression}
		logWriteError(encoder.Encode(writer, RenderTile(tile, getElevationM)))
	})
}

// RenderTile draws getElevationM in GSI's pixel encoding. Latitude is taken as linear within the tile.
func RenderTile(tile maptile.Tile, getElevationM func(orb.Point) float64) image.Image {
	bound := tile.Bound()
	rendered := image.NewRGBA(image.Rect(0, 0, tileSizePx, tileSizePx))
	for y := range tileSizePx {
		for x := range tileSizePx {
			elevationM := getElevationM(orb.Point{
				bound.Left() + (bound.Right()-bound.Left())*(float64(x)+0.5)/tileSizePx,
				bound.Top() - (bound.Top()-bound.Bottom())*(float64(y)+0.5)/tileSizePx,
			})
			value := 1 << 23
			if !math.IsNaN(elevationM) {
				value = int(math.Round(elevationM * 100))
			}
			rendered.SetRGBA(x, y, color.RGBA{R: uint8(value >> 16 & 0xff), G: uint8(value >> 8 & 0xff), B: uint8(value & 0xff), A: 0xff})
		}
	}
	return rendered
}

func logWriteError(err error) {
	if err != nil {
		slog.Error("write synthetic upstream response", "error", err)
	}
}
