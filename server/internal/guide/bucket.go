package guide

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/smithy-go"
)

// storageTimeout bounds one operation, retries included, well inside a request's own timeout.
const storageTimeout = 5 * time.Second

var errStorageNotConfigured = errors.New("S3_BUCKET is not set")

// StorageSettings names the S3-compatible bucket of face photos. Without Bucket, no photo can be stored.
type StorageSettings struct {
	Bucket string `env:"S3_BUCKET"`
	// Endpoint is empty for Amazon S3.
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"ap-northeast-1"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
	UsePathStyle    bool   `env:"S3_USE_PATH_STYLE"`
}

// Validate returns an error that names an invalid setting.
func (s StorageSettings) Validate() error {
	if s.Bucket != "" && (s.AccessKeyID == "" || s.SecretAccessKey == "") {
		return errors.New("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	if s.Endpoint != "" && !strings.HasPrefix(s.Endpoint, "https://") && !strings.HasPrefix(s.Endpoint, "http://") {
		return fmt.Errorf("S3_ENDPOINT must be an http or https URL, received %q", s.Endpoint)
	}
	return nil
}

// Bucket stores JPEG objects.
type Bucket struct {
	client *s3.Client
	name   string
}

// NewBucket returns a Bucket that uses only the credentials in settings, never the SDK's default chain.
func NewBucket(settings StorageSettings) *Bucket {
	options := s3.Options{
		Region:           settings.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle:     settings.UsePathStyle,
		RetryMaxAttempts: 2,
		// Many S3-compatible services reject the SDK's optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = &settings.Endpoint
	}
	return &Bucket{client: s3.New(options), name: settings.Bucket}
}

func (b *Bucket) isConfigured() bool {
	return b.name != ""
}

func (b *Bucket) putObject(ctx context.Context, key string, jpeg []byte) error {
	return b.runOperation(ctx, key, func(ctx context.Context) error {
		_, err := b.client.PutObject(ctx, &s3.PutObjectInput{
			Bucket: &b.name, Key: &key, Body: bytes.NewReader(jpeg), ContentType: new("image/jpeg"),
		})
		return err
	})
}

func (b *Bucket) getObject(ctx context.Context, key string) (jpeg []byte, err error) {
	err = b.runOperation(ctx, key, func(ctx context.Context) error {
		object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
		if err != nil {
			return err
		}
		defer object.Body.Close()
		jpeg, err = io.ReadAll(object.Body)
		return err
	})
	return jpeg, err
}

// deleteObject succeeds for a key that does not exist, which some S3-compatible services report as an error.
func (b *Bucket) deleteObject(ctx context.Context, key string) error {
	return b.runOperation(ctx, key, func(ctx context.Context) error {
		_, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key})
		if isMissingKey(err) {
			return nil
		}
		return err
	})
}

func (b *Bucket) runOperation(ctx context.Context, key string, operation func(context.Context) error) error {
	if !b.isConfigured() {
		return errStorageNotConfigured
	}
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	if err := operation(ctx); err != nil {
		return fmt.Errorf("object %s: %w", key, err)
	}
	return nil
}

// isMissingKey compares the error code, because the SDK returns types.NoSuchKey for GetObject but not for DeleteObject.
func isMissingKey(err error) bool {
	apiError, ok := errors.AsType[smithy.APIError](err)
	return ok && apiError.ErrorCode() == "NoSuchKey"
}
