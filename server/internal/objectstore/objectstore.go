// Package objectstore reads and writes one bucket of an S3-compatible store.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// ErrInvalidRange reports a range that starts past the end of the object.
var ErrInvalidRange = errors.New("range is not satisfiable")

// Config locates the bucket, which must exist and must not be public.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Store is a client for the bucket.
type Store struct {
	client *s3.Client
	bucket string
}

// Object is an open object, or a range of it. The caller closes Body.
type Object struct {
	Body   io.ReadCloser
	Length int64
	// ContentRange is empty if Body is the whole object.
	ContentRange string
}

// New returns a client for config's bucket.
func New(config Config) *Store {
	credentials := aws.Credentials{AccessKeyID: config.AccessKeyID, SecretAccessKey: config.SecretAccessKey}
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		UsePathStyle: true,
		Credentials:  aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) { return credentials, nil }),
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = 10 * time.Second
			transport.MaxIdleConnsPerHost = 32
		}),
		RetryMaxAttempts: 2,
		// Several compatible stores reject the SDK's default CRC32 checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Store{client: client, bucket: config.Bucket}
}

// Put stores content under key.
func (s *Store) Put(ctx context.Context, key, contentType string, content []byte) error {
	input := &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content)}
	if _, err := s.client.PutObject(ctx, input); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// Get opens the object at key. byteRange is a Range header, or "" for the whole object.
func (s *Store) Get(ctx context.Context, key, byteRange string) (*Object, error) {
	input := &s3.GetObjectInput{Bucket: &s.bucket, Key: &key}
	if byteRange != "" {
		input.Range = &byteRange
	}
	output, err := s.client.GetObject(ctx, input)
	if response, isResponse := errors.AsType[*awshttp.ResponseError](err); isResponse && response.HTTPStatusCode() == http.StatusRequestedRangeNotSatisfiable {
		return nil, ErrInvalidRange
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	return &Object{Body: output.Body, Length: aws.ToInt64(output.ContentLength), ContentRange: aws.ToString(output.ContentRange)}, nil
}

// Delete removes the object at key, if there is one.
func (s *Store) Delete(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}
