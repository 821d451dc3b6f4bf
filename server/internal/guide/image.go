package guide

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"net/http"
	"slices"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"yamabiko/server/internal/apierror"
)

const (
	maxPixelCount = 25_000_000
	maxSidePixels = 512
	jpegQuality   = 85
)

var (
	// acceptedTypes keeps uploads away from the GIF, BMP and TIFF decoders that imaging registers.
	acceptedTypes = []string{"image/jpeg", "image/png"}

	errInvalidPhoto = apierror.New(http.StatusBadRequest, "invalid_photo", "body must be a complete JPEG or PNG image")
)

// Transcoder turns uploads into stored photos. It decodes at most maxPixelCount pixels at a time, to bound memory.
type Transcoder struct {
	pixels *semaphore.Weighted
}

// NewTranscoder returns a Transcoder for one node.
func NewTranscoder() *Transcoder {
	return &Transcoder{pixels: semaphore.NewWeighted(maxPixelCount)}
}

// transcodePhoto returns an upright JPEG of at most maxSidePixels a side. Only pixels are copied, so it has no metadata.
func (t *Transcoder) transcodePhoto(ctx context.Context, upload []byte) ([]byte, error) {
	if !slices.Contains(acceptedTypes, http.DetectContentType(upload)) {
		return nil, errInvalidPhoto
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(upload))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return nil, errInvalidPhoto
	}
	if pixelCount > maxPixelCount {
		return nil, apierror.New(http.StatusRequestEntityTooLarge, "photo_too_large",
			fmt.Sprintf("photo of %d x %d exceeds %d pixels", header.Width, header.Height, maxPixelCount))
	}

	if err := t.pixels.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer t.pixels.Release(pixelCount)
	decoded, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return nil, errInvalidPhoto
	}
	var encoded bytes.Buffer
	resized := imaging.Fit(decoded, maxSidePixels, maxSidePixels, imaging.Linear)
	if err := imaging.Encode(&encoded, resized, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return encoded.Bytes(), nil
}
