// Package httpcache serves public JSON documents that are encoded and compressed once and
// requested many times.
package httpcache

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"
)

// Body is an immutable JSON response in its identity and gzip encodings.
type Body struct {
	identity   []byte
	compressed []byte
	opaqueTag  string
}

// EncodeJSON encodes and compresses value.
func EncodeJSON(value any) (*Body, error) {
	identity, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode response: %w", err)
	}
	compressed, err := compress(identity)
	if err != nil {
		return nil, fmt.Errorf("compress response: %w", err)
	}
	digest := sha256.Sum256(identity)
	return &Body{identity: identity, compressed: compressed, opaqueTag: fmt.Sprintf(`"%x"`, digest[:12])}, nil
}

// Write answers request with 304 when its If-None-Match header names this body, and otherwise
// with 200 in the best encoding that it accepts.
func (b *Body) Write(writer http.ResponseWriter, request *http.Request) error {
	header := writer.Header()
	// The validator is weak because both encodings share it.
	header.Set("ETag", "W/"+b.opaqueTag)
	header.Set("Cache-Control", "no-cache")
	header.Add("Vary", "Accept-Encoding")
	if strings.Contains(request.Header.Get("If-None-Match"), b.opaqueTag) {
		writer.WriteHeader(http.StatusNotModified)
		return nil
	}

	content := b.identity
	if acceptsGzip(request.Header.Get("Accept-Encoding")) {
		header.Set("Content-Encoding", "gzip")
		content = b.compressed
	}
	header.Set("Content-Type", "application/json")
	header.Set("Content-Length", strconv.Itoa(len(content)))
	writer.WriteHeader(http.StatusOK)
	_, err := writer.Write(content)
	return err
}

func compress(content []byte) ([]byte, error) {
	var buffer bytes.Buffer
	writer, err := gzip.NewWriterLevel(&buffer, gzip.BestCompression)
	if err != nil {
		return nil, err
	}
	if _, err := writer.Write(content); err != nil {
		return nil, err
	}
	if err := writer.Close(); err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

func acceptsGzip(acceptEncoding string) bool {
	for entry := range strings.SplitSeq(strings.ToLower(acceptEncoding), ",") {
		coding, weight, hasWeight := strings.Cut(strings.ReplaceAll(entry, " ", ""), ";q=")
		if coding == "gzip" {
			return !hasWeight || strings.Trim(weight, "0.") != ""
		}
	}
	return false
}
