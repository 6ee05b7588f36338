package relay

import (
	"context"
	"mime"
	"net/http"
	"path"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/gabriel-vasile/mimetype"
)

// tokenMetadataKey marks an object, so that a retry of its upload recognizes it.
const tokenMetadataKey = "tiledrop-upload"

// amazonServerHeader names the one service that is known to enforce
// If-None-Match in every version. Some others accept it and overwrite.
const amazonServerHeader = "AmazonS3"

type s3Session struct {
	factory     *s3ClientFactory
	destination *s3Destination
	client      *s3.Client
	// needsConditionalWrite reports that a key was taken to be free without being seen.
	needsConditionalWrite bool
}

func (d *s3Destination) openSession(_ context.Context, service *Service) (session, error) {
	return &s3Session{factory: service.s3Clients, destination: d, client: service.s3Clients.newClient(d)}, nil
}

// checkCredentials requests a missing object with GET, because the response to
// HEAD has no error code that tells a wrong secret from a write-only key.
func (s *s3Session) checkCredentials(ctx context.Context) error {
	key := s.destination.resolvePath(".tiledrop-check")
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.destination.bucket, Key: &key})
	if err == nil {
		err = output.Body.Close()
	}
	if code := getS3Code(err); code == "NoSuchKey" || code == "AccessDenied" {
		return nil
	}
	return classifyS3Error(err)
}

func (s *s3Session) recoverAttempts(ctx context.Context, file *outgoingFile) (bool, error) {
	if file.attempt.NameSuffix == noSuffix {
		return false, nil
	}
	_, token, err := s.headObject(ctx, s.destination.resolvePath(file.name.formatPath(file.attempt.NameSuffix)))
	return token == file.getToken(), err
}

// stageFile sends nothing, because PutObject needs the key and is atomic.
func (s *s3Session) stageFile(context.Context, *outgoingFile) error {
	return nil
}

func (s *s3Session) inspectPath(ctx context.Context, file *outgoingFile, key string) (pathState, error) {
	state, token, err := s.headObject(ctx, key)
	if token == file.getToken() {
		// A superseded attempt has just finished; another key would make a second copy.
		return pathFree, nil
	}
	return state, err
}

func (s *s3Session) publishFile(ctx context.Context, file *outgoingFile, key string) error {
	content, err := file.body.open()
	if err != nil {
		return err
	}
	input := &s3.PutObjectInput{
		Bucket:        &s.destination.bucket,
		Key:           &key,
		Body:          content,
		ContentLength: &file.body.size,
		ContentType:   new(detectContentType(key, file.body.head)),
		Metadata:      map[string]string{tokenMetadataKey: file.getToken()},
	}
	if s.needsConditionalWrite || s.factory.supportsConditionalWrites(s.destination) {
		input.IfNoneMatch = new("*")
	}

	_, err = s.client.PutObject(ctx, input)
	switch status := getS3Response(err).StatusCode; {
	case status == http.StatusNotImplemented && input.IfNoneMatch != nil:
		s.factory.disableConditionalWrites(s.destination)
		if s.needsConditionalWrite {
			return errRetryRequired
		}
		return s.publishFile(ctx, file, key)
	case status == http.StatusPreconditionFailed:
		if _, token, err := s.headObject(ctx, key); err != nil || token == file.getToken() {
			return err
		}
		return errPathTaken
	default:
		return classifyS3Error(err)
	}
}

func (s *s3Session) removeFile(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.destination.bucket, Key: &key})
	return classifyS3Error(err)
}

func (s *s3Session) close(context.Context) {}

// headObject returns the state of key, and the upload token of its object if it has one.
func (s *s3Session) headObject(ctx context.Context, key string) (pathState, string, error) {
	output, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &s.destination.bucket, Key: &key})
	switch response := getS3Response(err); {
	case err == nil:
		return pathTaken, output.Metadata[tokenMetadataKey], nil
	case response.StatusCode == http.StatusNotFound:
		return pathFree, "", nil
	case !isRefusalStatus(response.StatusCode):
		return pathUnknown, "", classifyS3Error(err)
	// The key is write-only, or PutObject will report the cause of the refusal.
	case response.Server == amazonServerHeader && s.factory.supportsConditionalWrites(s.destination):
		s.needsConditionalWrite = true
		return pathFree, "", nil
	default:
		return pathUnknown, "", nil
	}
}

// detectContentType prefers the extension, and reads the first bytes if it is unknown.
func detectContentType(key string, head []byte) string {
	if contentType := mime.TypeByExtension(path.Ext(key)); contentType != "" {
		return contentType
	}
	return mimetype.Detect(head).String()
}
