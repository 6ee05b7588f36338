// Package realserver starts MinIO and OpenSSH from PATH on loopback, with
// random logins, for interop tests and benchmarks.
package realserver

import (
	"context"
	"crypto/rand"
	"fmt"
	"os/exec"
	"path/filepath"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/testprocess"
)

// startupAttemptCount covers the time in which MinIO listens but answers 503.
const startupAttemptCount = 10

// MinIO is a running server with one empty bucket.
type MinIO struct {
	*testprocess.Process
	Destination     api.S3Destination
	Client          *s3.Client
	BucketDirectory string
}

// StartMinIO starts a server that keeps its files below directory.
func StartMinIO(ctx context.Context, directory string) (*MinIO, error) {
	address, err := testprocess.FindFreeAddress()
	if err != nil {
		return nil, err
	}
	destination := api.S3Destination{
		Endpoint:        "http://" + address,
		Region:          "eu-west-1",
		Bucket:          "uploads",
		AccessKeyID:     rand.Text(),
		SecretAccessKey: rand.Text(),
	}
	dataDirectory := filepath.Join(directory, "minio")
	command := exec.CommandContext(ctx, "minio", "server", "--quiet", "--address", address, dataDirectory)
	command.Env = []string{
		"HOME=" + directory,
		"MINIO_ROOT_USER=" + destination.AccessKeyID,
		"MINIO_ROOT_PASSWORD=" + destination.SecretAccessKey,
		"MINIO_SITE_REGION=" + destination.Region,
		"MINIO_UPDATE=off",
		"MINIO_BROWSER=off",
	}
	process, err := testprocess.Start(ctx, command, address)
	if err != nil {
		return nil, err
	}

	client := s3.New(s3.Options{
		BaseEndpoint:     &destination.Endpoint,
		Region:           destination.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(destination.AccessKeyID, destination.SecretAccessKey, ""),
		UsePathStyle:     true,
		RetryMaxAttempts: startupAttemptCount,
	})
	if _, err := client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: &destination.Bucket}); err != nil {
		process.Stop()
		return nil, fmt.Errorf("create bucket %q: %w", destination.Bucket, err)
	}
	return &MinIO{Process: process, Destination: destination, Client: client, BucketDirectory: filepath.Join(dataDirectory, destination.Bucket)}, nil
}
