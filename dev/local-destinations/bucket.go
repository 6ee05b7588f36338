package main

import (
	"io"
	"net/http"
	"os"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

type s3Login struct {
	Region          string `json:"region"`
	Bucket          string `json:"bucket"`
	AccessKeyID     string `json:"accessKeyId"`
	SecretAccessKey string `json:"secretAccessKey"`
}

// newBucketHandler serves the files in directory as a bucket that anyone may read.
func newBucketHandler(directory string, login s3Login) (http.Handler, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	backend, err := s3afero.SingleBucket(login.Bucket, fileSystem, nil)
	if err != nil {
		return nil, err
	}
	return requireSignature(gofakes3.New(spoolingBackend{backend}).Server(), login), nil
}

// spoolingBackend receives an object in full before it stores it. Alone,
// s3afero keeps a truncated object and blocks other requests during an upload.
type spoolingBackend struct {
	gofakes3.Backend
}

func (b spoolingBackend) PutObject(
	bucket, key string, metadata map[string]string, input io.Reader, size int64, conditions *gofakes3.PutConditions,
) (gofakes3.PutObjectResult, error) {
	spoolFile, err := os.CreateTemp("", "tiledrop-object-*")
	if err != nil {
		return gofakes3.PutObjectResult{}, err
	}
	defer os.Remove(spoolFile.Name())
	defer spoolFile.Close()

	if _, err := io.CopyN(spoolFile, input, size); err != nil {
		return gofakes3.PutObjectResult{}, gofakes3.ErrIncompleteBody
	}
	return b.Backend.PutObject(bucket, key, metadata, io.NewSectionReader(spoolFile, 0, size), size, conditions)
}
