// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/server.md describes them.
type Config struct {
	DatabaseURL          string         `env:"DATABASE_URL,notEmpty"`
	PublicBaseURL        string         `env:"PUBLIC_BASE_URL,notEmpty"`
	ListenAddress        string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	TrustedProxies       []string       `env:"TRUSTED_PROXIES"`
	CORSOrigins          []string       `env:"CORS_ORIGINS"`
	RateLimitPerMinute   int            `env:"RATE_LIMIT_PER_MINUTE" envDefault:"2000"`
	MaxConcurrentUploads int            `env:"MAX_CONCURRENT_UPLOADS" envDefault:"128"`
	IdleTimeout          time.Duration  `env:"IDLE_TIMEOUT" envDefault:"30s"`
	ShutdownTimeout      time.Duration  `env:"SHUTDOWN_TIMEOUT" envDefault:"25s"`
	ImageDailyQuotaMiB   int            `env:"IMAGE_DAILY_QUOTA_MIB" envDefault:"4096"`
	ImageStorageLimitMiB int64          `env:"IMAGE_STORAGE_LIMIT_MIB" envDefault:"102400"`
	ImageBucket          Bucket         `envPrefix:"IMAGE_S3_"`
	RelayAllowedCIDRs    []netip.Prefix `env:"RELAY_ALLOWED_CIDRS"`
}

// Bucket addresses an S3-compatible bucket. It is unused while Name is empty.
type Bucket struct {
	Name            string `env:"BUCKET"`
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

var listVariables = []string{"TRUSTED_PROXIES", "CORS_ORIGINS", "RELAY_ALLOWED_CIDRS"}

// Parse returns the validated settings that environment holds.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: removeWhitespace(environment)})
	if err != nil {
		return Config{}, err
	}
	settings.PublicBaseURL = strings.TrimRight(settings.PublicBaseURL, "/")
	for index, origin := range settings.CORSOrigins {
		settings.CORSOrigins[index] = strings.TrimRight(origin, "/")
	}
	return settings, settings.validate()
}

// removeWhitespace trims every value, and every element of a list.
func removeWhitespace(environment map[string]string) map[string]string {
	trimmed := make(map[string]string, len(environment))
	for name, value := range environment {
		trimmed[name] = strings.TrimSpace(value)
	}
	for _, name := range listVariables {
		elements := strings.Fields(strings.ReplaceAll(trimmed[name], ",", " "))
		trimmed[name] = strings.Join(elements, ",")
	}
	return trimmed
}

func (c Config) validate() error {
	return errors.Join(
		validateBaseURL("PUBLIC_BASE_URL", c.PublicBaseURL),
		validatePositive("RATE_LIMIT_PER_MINUTE", c.RateLimitPerMinute),
		validatePositive("MAX_CONCURRENT_UPLOADS", c.MaxConcurrentUploads),
		validatePositive("IDLE_TIMEOUT", c.IdleTimeout),
		validatePositive("SHUTDOWN_TIMEOUT", c.ShutdownTimeout),
		validatePositive("IMAGE_DAILY_QUOTA_MIB", c.ImageDailyQuotaMiB),
		validatePositive("IMAGE_STORAGE_LIMIT_MIB", c.ImageStorageLimitMiB),
		c.ImageBucket.validate(),
	)
}

func (b Bucket) validate() error {
	if b.Name == "" && b.Endpoint == "" && b.AccessKeyID == "" && b.SecretAccessKey == "" {
		return nil
	}
	if b.Name == "" || b.AccessKeyID == "" || b.SecretAccessKey == "" {
		return errors.New("IMAGE_S3_BUCKET, IMAGE_S3_ACCESS_KEY_ID and IMAGE_S3_SECRET_ACCESS_KEY must be set together")
	}
	if b.Endpoint == "" {
		return nil
	}
	return validateBaseURL("IMAGE_S3_ENDPOINT", b.Endpoint)
}

func validateBaseURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" || strings.ContainsAny(value, "?#") {
		return fmt.Errorf("%s must be an http or https URL without a query or fragment, but is %q", name, value)
	}
	return nil
}

func validatePositive[T ~int | ~int64](name string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s must be positive, but is %v", name, value)
	}
	return nil
}
