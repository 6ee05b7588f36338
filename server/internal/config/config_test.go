package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/config"
)

func parseWithVariable(name, value string) (config.Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres://localhost/tiledrop", "PUBLIC_BASE_URL": "https://example.org"}
	environment[name] = value
	return config.Parse(environment)
}

func TestParseTrustsNothingByDefault(t *testing.T) {
	settings, err := parseWithVariable("LISTEN_ADDRESS", ":8080")

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.CORSOrigins)
	assert.Empty(t, settings.RelayAllowedCIDRs)
}

func TestParseNormalizesPublicBaseURL(t *testing.T) {
	settings, err := parseWithVariable("PUBLIC_BASE_URL", " https://example.org/\r")

	require.NoError(t, err)
	assert.Equal(t, "https://example.org", settings.PublicBaseURL)
}

func TestParseAcceptsSpacesInList(t *testing.T) {
	settings, err := parseWithVariable("RELAY_ALLOWED_CIDRS", "10.0.0.0/8, fd00::/8,")

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("fd00::/8")}, settings.RelayAllowedCIDRs)
}

func TestParseNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":          "",
		"PUBLIC_BASE_URL":       "example.org",
		"RATE_LIMIT_PER_MINUTE": "0",
		"IDLE_TIMEOUT":          "-1s",
		"IMAGE_S3_BUCKET":       "bucket-without-credentials",
	} {
		_, err := parseWithVariable(name, value)

		assert.ErrorContains(t, err, name)
	}
}
