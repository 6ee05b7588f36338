package relay

import (
	"encoding/base64"
	"maps"
	"net"
	"net/url"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/relay/relaytest"
)

type fieldValues map[string]any

func encodeFields(defaults, overrides fieldValues) string {
	maps.Copy(defaults, overrides)
	return relaytest.EncodeAuthorization(defaults)
}

func encodeS3Fields(overrides fieldValues) string {
	return encodeFields(fieldValues{"region": "eu-west-1", "bucket": "media", "accessKeyId": "key", "secretAccessKey": "secret"}, overrides)
}

func encodeSFTPFields(overrides fieldValues) string {
	return encodeFields(fieldValues{"host": "files.example.org", "port": 22, "user": "ada", "password": "secret"}, overrides)
}

func parseS3Fields(t *testing.T, overrides fieldValues) Destination {
	t.Helper()
	destination, err := ParseS3Destination(encodeS3Fields(overrides))
	require.NoError(t, err)
	return destination
}

func parseSFTPFields(t *testing.T, overrides fieldValues) Destination {
	t.Helper()
	destination, err := ParseSFTPDestination(encodeSFTPFields(overrides))
	require.NoError(t, err)
	return destination
}

func TestParseS3DestinationNormalizesTypedValues(t *testing.T) {
	cases := []struct{ field, typed, clean string }{
		{"pathPrefix", " /shots/ ", "shots"},
		{"pathPrefix", "/", ""},
		{"bucket", "s3://media/", "media"},
		{"region", " EU-West-1", "eu-west-1"},
		{"region", "", "us-east-1"},
		{"secretAccessKey", "secret\r\n", "secret"},
		{"endpoint", " S3.example.org/ ", "https://s3.example.org"},
		{"endpoint", "https://s3.example.org/media", "https://s3.example.org"},
		{"endpoint", "https://media.fra1.digitaloceanspaces.com", "https://fra1.digitaloceanspaces.com"},
		{"urlBase", "cdn.example.org/", "https://cdn.example.org"},
	}
	for _, testCase := range cases {
		expected := parseS3Fields(t, fieldValues{testCase.field: testCase.clean})

		assert.Equal(t, expected, parseS3Fields(t, fieldValues{testCase.field: testCase.typed}))
	}
}

func TestParseS3DestinationKeepsHostThatStartsWithBucketName(t *testing.T) {
	destination := parseS3Fields(t, fieldValues{"endpoint": "https://media.example.org"})

	assert.Equal(t, "s3 https://media.example.org media", destination.getIdentity())
}

func TestS3URLHoldsPrefixOnce(t *testing.T) {
	for urlBase, expected := range map[string]string{
		"https://cdn.example.org":             "https://cdn.example.org/shots/a.png",
		"https://cdn.example.org/shots/":      "https://cdn.example.org/shots/a.png",
		"https://cdn.example.org/screenshots": "https://cdn.example.org/screenshots/shots/a.png",
		"https://shots":                       "https://shots/shots/a.png",
		"":                                    "",
	} {
		assert.Equal(t, expected, parseS3Fields(t, fieldValues{"pathPrefix": "shots", "urlBase": urlBase}).buildURL("a.png"))
	}
}

func TestS3URLKeepsPrefixThatEqualsBucketInPath(t *testing.T) {
	destination := parseS3Fields(t, fieldValues{"endpoint": "s3.example.org", "pathPrefix": "media", "urlBase": "https://s3.example.org/media"})

	assert.Equal(t, "https://s3.example.org/media/media/a.png", destination.buildURL("a.png"))
}

func TestParseS3DestinationNamesInvalidField(t *testing.T) {
	for expected, overrides := range map[error]fieldValues{
		errBucket:     {"bucket": "my bucket"},
		errRegion:     {"region": "example.org/"},
		errAccessKey:  {"secretAccessKey": " "},
		errEndpoint:   {"endpoint": "ftp://s3.example.org"},
		errPathPrefix: {"pathPrefix": "a\nb"},
		errURLBase:    {"urlBase": "https://cdn.example.org/?file="},
	} {
		_, actual := ParseS3Destination(encodeS3Fields(overrides))

		assert.Equal(t, expected, actual)
	}
}

func TestParseSFTPDestinationNormalizesHost(t *testing.T) {
	for host, expected := range map[string]string{
		" sftp://files.example.org:2222/ ": "files.example.org:2222",
		"ada@Files.Example.org":            "files.example.org:22",
		"bücher.example":                   "xn--bcher-kva.example:22",
		"2001:db8::1":                      "[2001:db8::1]:22",
		"[2001:db8::1]:2222":               "[2001:db8::1]:2222",
	} {
		assert.Equal(t, "sftp "+expected+" ada", parseSFTPFields(t, fieldValues{"host": host}).getIdentity())
	}
}

func TestParseSFTPDestinationTrimsLineBreakButNotSpaceFromPassword(t *testing.T) {
	destination := parseSFTPFields(t, fieldValues{"password": " secret \r\n"})

	assert.Equal(t, " secret ", destination.(*sftpDestination).login.password)
}

func TestSFTPPrefixIsAbsoluteOrRelativeToLoginDirectory(t *testing.T) {
	for pathPrefix, expected := range map[string]string{
		"":          "a.png",
		"~":         "a.png",
		"~/shots":   "shots/a.png",
		"shots/":    "shots/a.png",
		" /shots/ ": "/shots/a.png",
		"/":         "/a.png",
	} {
		assert.Equal(t, expected, parseSFTPFields(t, fieldValues{"pathPrefix": pathPrefix}).resolvePath("a.png"))
	}
}

func TestParseSFTPDestinationNamesInvalidField(t *testing.T) {
	for expected, overrides := range map[error]fieldValues{
		errHost:        {"host": "my server"},
		errHostScheme:  {"host": "ftp://files.example.org"},
		errPort:        {"port": 70000},
		errUser:        {"user": " "},
		errLoginSecret: {"password": ""},
	} {
		_, actual := ParseSFTPDestination(encodeSFTPFields(overrides))

		assert.Equal(t, expected, actual)
	}
}

func TestParseDestinationRefusesMalformedHeader(t *testing.T) {
	for _, authorization := range []string{"", "Bearer e30", "Destination", "Destination !", "Destination W10"} {
		_, err := ParseS3Destination(authorization)

		assert.ErrorIs(t, err, errDestinationHeader, authorization)
	}
}

func FuzzParseDestination(f *testing.F) {
	f.Add(`{"endpoint":"s3.example.org/b","region":"auto","bucket":"b","accessKeyId":"k","secretAccessKey":"s","pathPrefix":"/p/","urlBase":"example.org/p"}`)
	f.Add(`{"host":"sftp://u@[::1]:22/~/p","port":22,"password":"s","urlBase":"http://example.org/%20","hostKey":{"type":"t","fingerprint":"f"}}`)
	f.Add("Destination e30=")
	f.Fuzz(func(t *testing.T, input string) {
		for _, authorization := range []string{input, "Destination " + base64.URLEncoding.EncodeToString([]byte(input))} {
			for _, parse := range []func(string) (Destination, error){ParseS3Destination, ParseSFTPDestination} {
				if destination, err := parse(authorization); err == nil {
					requireUsableDestination(t, destination)
				} else {
					require.ErrorAs(t, err, new(*Error))
				}
			}
		}
	})
}

func requireUsableDestination(t *testing.T, destination Destination) {
	t.Helper()
	require.Equal(t, "a.png", path.Base(destination.resolvePath("a.png")))
	if rawURL := destination.buildURL("a.png"); rawURL != "" {
		publicURL, err := url.Parse(rawURL)
		require.NoError(t, err)
		require.Contains(t, []string{"http", "https"}, publicURL.Scheme)
		require.Equal(t, "a.png", path.Base(publicURL.Path))
	}
	if sftp, ok := destination.(*sftpDestination); ok {
		_, _, err := net.SplitHostPort(sftp.login.address)
		require.NoError(t, err)
	}
}
