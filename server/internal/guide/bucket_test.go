package guide

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

// startNotFoundBucket returns a Bucket whose service answers every request with 404 and errorCode.
func startNotFoundBucket(t *testing.T, errorCode string) *Bucket {
	service := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusNotFound)
		fmt.Fprintf(w, "<Error><Code>%s</Code></Error>", errorCode)
	}))
	t.Cleanup(service.Close)
	return NewBucket(StorageSettings{
		Bucket: "photos", Endpoint: service.URL, Region: "test", AccessKeyID: "id", SecretAccessKey: "secret", UsePathStyle: true,
	})
}

func TestDeletingAMissingKeySucceeds(t *testing.T) {
	assert.NoError(t, startNotFoundBucket(t, "NoSuchKey").deleteObject(t.Context(), "photo.jpg"))
}

func TestDeletingFromAMissingBucketFails(t *testing.T) {
	assert.ErrorContains(t, startNotFoundBucket(t, "NoSuchBucket").deleteObject(t.Context(), "photo.jpg"), "NoSuchBucket")
}

func TestEndpointWithoutASchemeIsInvalid(t *testing.T) {
	assert.ErrorContains(t, StorageSettings{Endpoint: "storage:9000"}.Validate(), "S3_ENDPOINT")
}
