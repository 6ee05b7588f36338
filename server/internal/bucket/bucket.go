// Package bucket stores objects in the operator's S3-compatible bucket.
package bucket

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"tiledrop/server/internal/config"
)

const requestTimeout = time.Minute

// Client implements images.Bucket.
type Client struct {
	s3   *s3.Client
	name string
}

// NewClient returns a Client for the bucket that settings describe.
func NewClient(settings config.Bucket) *Client {
	options := s3.Options{
		Region:      settings.Region,
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		HTTPClient:  awshttp.NewBuildableClient().WithTimeout(requestTimeout),
		// Several S3-compatible services refuse the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = &settings.Endpoint
		options.UsePathStyle = true
	}
	return &Client{s3: s3.New(options), name: settings.Name}
}

// PutObject stores content under key.
func (c *Client) PutObject(ctx context.Context, key, contentType string, content *io.SectionReader) error {
	_, err := c.s3.PutObject(ctx, &s3.PutObjectInput{
		Bucket:        &c.name,
		Key:           &key,
		ContentType:   &contentType,
		ContentLength: aws.Int64(content.Size()),
		Body:          content,
	})
	return redactKey(err, key)
}

// ReadRange returns length bytes of the object at key, starting at offset.
func (c *Client) ReadRange(ctx context.Context, key string, offset, length int64) ([]byte, error) {
	object, err := c.s3.GetObject(ctx, &s3.GetObjectInput{
		Bucket: &c.name,
		Key:    &key,
		Range:  aws.String(fmt.Sprintf("bytes=%d-%d", offset, offset+length-1)),
	})
	if err != nil {
		return nil, redactKey(err, key)
	}
	defer object.Body.Close()
	content := make([]byte, length)
	if _, err := io.ReadFull(object.Body, content); err != nil {
		return nil, fmt.Errorf("read %d bytes at offset %d of object: %w", length, offset, err)
	}
	return content, nil
}

// DeleteObject deletes the object at key, if there is one.
func (c *Client) DeleteObject(ctx context.Context, key string) error {
	_, err := c.s3.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &c.name, Key: &key})
	return redactKey(err, key)
}

// redactKey keeps key out of the log, because it holds the image's address.
func redactKey(err error, key string) error {
	if err == nil {
		return nil
	}
	return errors.New(strings.ReplaceAll(err.Error(), key, "KEY"))
}
