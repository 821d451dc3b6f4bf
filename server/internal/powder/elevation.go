package powder

import (
	"bytes"
	"fmt"
	"image/color"
	"image/png"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

const (
	// elevationZoom gives 28 m a pixel in Hokkaido.
	elevationZoom = 12
	tileSizePx    = 256

	// A GSI pixel is a signed 24-bit count of centimetres; the most negative count marks no data.
	noDataValue = 1 << 23
)

// elevationTile holds metres row by row from the north-west; NaN marks no data.
type elevationTile [tileSizePx * tileSizePx]float32

// elevationRaster is a mosaic of tiles at elevationZoom. A tile outside GSI's coverage is absent.
type elevationRaster map[maptile.Tile]*elevationTile

func decodeElevationTile(encoded []byte) (*elevationTile, error) {
	// Checking the header first stops a small file from claiming a huge image.
	header, err := png.DecodeConfig(bytes.NewReader(encoded))
	if err != nil {
		return nil, fmt.Errorf("decode elevation tile header: %w", err)
	}
	if header.Width != tileSizePx || header.Height != tileSizePx {
		return nil, fmt.Errorf("elevation tile is %d×%d px, expected %d×%d", header.Width, header.Height, tileSizePx, tileSizePx)
	}
	decoded, err := png.Decode(bytes.NewReader(encoded))
	if err != nil {
		return nil, fmt.Errorf("decode elevation tile: %w", err)
	}
	var tile elevationTile
	for index := range tile {
		tile[index] = decodeElevationPixel(decoded.At(index%tileSizePx, index/tileSizePx))
	}
	return &tile, nil
}

func decodeElevationPixel(pixel color.Color) float32 {
	red, green, blue, alpha := pixel.RGBA()
	value := int(red>>8)<<16 | int(green>>8)<<8 | int(blue>>8)
	switch {
	case value == noDataValue || alpha == 0:
		return float32(math.NaN())
	case value > noDataValue:
		return float32(value-2*noDataValue) / 100
	default:
		return float32(value) / 100
	}
}

func listElevationTiles(extent orb.Bound) []maptile.Tile {
	northWest := maptile.At(extent.LeftTop(), elevationZoom)
	southEast := maptile.At(extent.RightBottom(), elevationZoom)
	var tiles []maptile.Tile
	for y := northWest.Y; y <= southEast.Y; y++ {
		for x := northWest.X; x <= southEast.X; x++ {
			tiles = append(tiles, maptile.New(x, y, elevationZoom))
		}
	}
	return tiles
}

// projectToPixel returns global Web Mercator pixel coordinates, in which y grows southwards.
func projectToPixel(point orb.Point) (x, y float64) {
	fraction := maptile.Fraction(point, elevationZoom)
	return fraction.X() * tileSizePx, fraction.Y() * tileSizePx
}

func getMetersPerPixel(lat float64) float64 {
	return 2 * math.Pi * orb.EarthRadius * math.Cos(lat*math.Pi/180) / (tileSizePx << elevationZoom)
}

// interpolateElevation is bilinear between pixel centres, and NaN next to a pixel without data.
func (raster elevationRaster) interpolateElevation(x, y float64) float64 {
	left, xFraction := math.Modf(x - 0.5)
	top, yFraction := math.Modf(y - 0.5)
	interpolateRow := func(row uint32) float64 {
		return raster.getPixel(uint32(left), row)*(1-xFraction) + raster.getPixel(uint32(left)+1, row)*xFraction
	}
	return interpolateRow(uint32(top))*(1-yFraction) + interpolateRow(uint32(top)+1)*yFraction
}

func (raster elevationRaster) getPixel(x, y uint32) float64 {
	tile := raster[maptile.New(x/tileSizePx, y/tileSizePx, elevationZoom)]
	if tile == nil {
		return math.NaN()
	}
	return float64(tile[y%tileSizePx*tileSizePx+x%tileSizePx])
}
