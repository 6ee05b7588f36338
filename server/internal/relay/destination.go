package relay

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"net/url"
	"path"
	"strings"
	"unicode"

	"github.com/aws/smithy-go/encoding/httpbinding"

	"tiledrop/server/internal/api"
)

var (
	errDestinationHeader = newInvalidDestinationError("The request has no readable destination.")
	errPathPrefix        = newInvalidDestinationError("The destination's path is too long or has a line break in it.")
	errURLBase           = newInvalidDestinationError("The public URL must be a web address without ? or #, such as https://files.example.org.")
)

// Destination is a validated S3 bucket or SFTP directory with its credentials.
type Destination interface {
	// getIdentity returns text that tells storage locations apart and holds no secret.
	getIdentity() string
	// resolvePath returns the object key or remote path of a path below the prefix.
	resolvePath(relativePath string) string
	// buildURL returns the public URL of a path below the prefix, or "" if there is none.
	buildURL(relativePath string) string
	openSession(ctx context.Context, service *Service) (session, error)
}

// location is the directory of a destination that receives the files.
type location struct {
	pathPrefix string
	// prefixURL is the public URL of pathPrefix without a trailing slash, or "".
	prefixURL string
}

func (l location) resolvePath(relativePath string) string {
	return path.Join(l.pathPrefix, relativePath)
}

func (l location) buildURL(relativePath string) string {
	if l.prefixURL == "" {
		return ""
	}
	return l.prefixURL + "/" + escapePath(relativePath)
}

// escapePath percent-encodes all but slashes and unreserved characters.
// url.PathEscape would keep "+", which S3 reads as a space.
func escapePath(unescapedPath string) string {
	return httpbinding.EscapePath(unescapedPath, false)
}

func newInvalidDestinationError(message string) *Error {
	return newError(api.ErrorCodeInvalidDestination, message)
}

// decodeAuthorization reads "Destination <base64url JSON>" into fields.
func decodeAuthorization(authorization string, fields any) error {
	scheme, encodedFields, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Destination") {
		return errDestinationHeader
	}
	// The decoders' errors are dropped because they can quote the secret.
	document, err := base64.RawURLEncoding.DecodeString(strings.Trim(encodedFields, " ="))
	if err != nil || json.Unmarshal(document, fields) != nil {
		return errDestinationHeader
	}
	return nil
}

func parsePathPrefix(input string) (string, error) {
	pathPrefix := strings.TrimSpace(input)
	if len(pathPrefix) > maxPathBytes || strings.ContainsFunc(pathPrefix, unicode.IsControl) {
		return "", errPathPrefix
	}
	return pathPrefix, nil
}

// parseURLBase returns input as a URL without a trailing slash, or "" if input is blank.
func parseURLBase(input string) (string, error) {
	if strings.TrimSpace(input) == "" {
		return "", nil
	}
	urlBase, ok := parseWebAddress(input)
	if !ok {
		return "", errURLBase
	}
	return urlBase.String(), nil
}

// parseWebAddress parses a URL that a path can be appended to. The default scheme is https.
func parseWebAddress(input string) (*url.URL, bool) {
	address := strings.TrimSpace(input)
	if !strings.Contains(address, "://") {
		address = "https://" + address
	}
	parsed, err := url.Parse(strings.TrimRight(address, "/"))
	if err != nil || parsed.Hostname() == "" || parsed.User != nil || strings.ContainsAny(address, "?#") {
		return nil, false
	}
	parsed.Host = strings.ToLower(parsed.Host)
	return parsed, parsed.Scheme == "https" || parsed.Scheme == "http"
}
