package relay

import (
	"cmp"
	"net/url"
	"path"
	"regexp"
	"strings"

	"tiledrop/server/internal/api"
)

// defaultRegion is accepted by the services that have no regions, such as R2 and MinIO.
const defaultRegion = "us-east-1"

var (
	errEndpoint  = newInvalidDestinationError("The endpoint must be a web address, such as https://s3.example.org.")
	errBucket    = newInvalidDestinationError("Enter only the bucket's name, without spaces or slashes.")
	errRegion    = newInvalidDestinationError("Enter the region's code, such as eu-west-1.")
	errAccessKey = newInvalidDestinationError("Enter the access key and the secret key as your provider shows them.")

	bucketPattern    = regexp.MustCompile(`^[A-Za-z0-9][\w.-]{0,254}$`)
	regionPattern    = regexp.MustCompile(`^[a-z0-9][a-z0-9-]{0,62}$`)
	accessKeyPattern = regexp.MustCompile(`^[[:graph:]]+$`)
	// regionalHostPattern matches the endpoints that providers' consoles show
	// with the bucket's name in front.
	regionalHostPattern = regexp.MustCompile(
		`^(s3([.-][a-z0-9-]+)?\.(amazonaws|backblazeb2|wasabisys)|[a-z0-9]+\.digitaloceanspaces)\.com$`)
)

type s3Destination struct {
	location
	// endpoint is empty for AWS.
	endpoint        string
	region          string
	bucket          string
	accessKeyID     string
	secretAccessKey string
}

// ParseS3Destination reads an api.S3Destination from an Authorization header.
func ParseS3Destination(authorization string) (Destination, error) {
	var fields api.S3Destination
	if err := decodeAuthorization(authorization, &fields); err != nil {
		return nil, err
	}

	destination := &s3Destination{
		region:          cmp.Or(strings.ToLower(strings.TrimSpace(fields.Region)), defaultRegion),
		bucket:          strings.Trim(strings.TrimPrefix(strings.TrimSpace(fields.Bucket), "s3://"), "/"),
		accessKeyID:     strings.TrimSpace(fields.AccessKeyID),
		secretAccessKey: strings.TrimSpace(fields.SecretAccessKey),
	}
	switch {
	case !bucketPattern.MatchString(destination.bucket):
		return nil, errBucket
	case !regionPattern.MatchString(destination.region):
		return nil, errRegion
	case !accessKeyPattern.MatchString(destination.accessKeyID), destination.secretAccessKey == "":
		return nil, errAccessKey
	}

	var err error
	if destination.endpoint, err = parseEndpoint(fields.Endpoint, destination.bucket); err != nil {
		return nil, err
	}
	if destination.location, err = parseS3Location(fields, destination.endpoint+"/"+destination.bucket); err != nil {
		return nil, err
	}
	return destination, nil
}

func (d *s3Destination) getIdentity() string {
	return "s3 " + d.endpoint + " " + d.bucket
}

// parseEndpoint returns the service's URL without the bucket, or "" if input is blank.
func parseEndpoint(input, bucket string) (string, error) {
	if strings.TrimSpace(input) == "" {
		return "", nil
	}
	endpoint, ok := parseWebAddress(input)
	if !ok {
		return "", errEndpoint
	}
	if endpoint.Path == "/"+bucket {
		endpoint.Path = ""
	}
	if host := strings.TrimPrefix(endpoint.Host, bucket+"."); regionalHostPattern.MatchString(host) {
		endpoint.Host = host
	}
	return endpoint.String(), nil
}

func parseS3Location(fields api.S3Destination, bucketURL string) (location, error) {
	pathPrefix, err := parsePathPrefix(fields.PathPrefix)
	if err != nil {
		return location{}, err
	}
	pathPrefix = strings.TrimPrefix(path.Join("/", pathPrefix), "/")

	prefixURL, err := parseURLBase(fields.URLBase)
	if err != nil {
		return location{}, err
	}
	// urlBase is the address of the bucket's root, unless it ends in the prefix.
	isBucketRoot := prefixURL == bucketURL || !hasPathSuffix(prefixURL, "/"+pathPrefix)
	if prefixURL != "" && pathPrefix != "" && isBucketRoot {
		prefixURL += "/" + escapePath(pathPrefix)
	}
	return location{pathPrefix: pathPrefix, prefixURL: prefixURL}, nil
}

func hasPathSuffix(rawURL, suffix string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && strings.HasSuffix(parsed.Path, suffix)
}
