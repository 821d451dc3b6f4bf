// Package guidetest runs an S3 server and an SMTP server on loopback, for tests and the dev entry.
package guidetest

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"yamabiko/server/internal/guide"
)

const bucketName = "face-photos"

// Storage is an in-memory S3 server with one bucket.
type Storage struct {
	Settings guide.StorageSettings
	// IsDown makes every request fail with 503.
	IsDown atomic.Bool

	backend *s3mem.Backend
	server  *httptest.Server
}

// StartStorage starts a Storage.
func StartStorage() (*Storage, error) {
	storage := &Storage{backend: s3mem.New()}
	if err := storage.backend.CreateBucket(bucketName); err != nil {
		return nil, err
	}
	handler := gofakes3.New(storage.backend).Server()
	storage.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if storage.IsDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	storage.Settings = guide.StorageSettings{
		Bucket:          bucketName,
		Endpoint:        storage.server.URL,
		Region:          "local",
		AccessKeyID:     "local",
		SecretAccessKey: "local",
		UsePathStyle:    true,
	}
	return storage, nil
}

// CountObjects returns the number of objects in the bucket.
func (s *Storage) CountObjects() (int, error) {
	objects, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return 0, err
	}
	return len(objects.Contents), nil
}

// Close stops the server.
func (s *Storage) Close() {
	s.server.Close()
}
