package metadata_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGIFLosesMetadataExtensions(t *testing.T) {
	for name, extension := range map[string]string{
		"comment":       "\x21\xfe\x04note\x04more\x00",
		"empty comment": "\x21\xfe\x00",
		"XMP":           "\x21\xff\x0bXMP DataXMP\x04data\x00",
	} {
		assert.Equal(t, createGIF(t, ""), mustStripFile(t, createGIF(t, extension)), name)
	}
}

func TestGIFGainsMissingTrailer(t *testing.T) {
	file := createGIF(t, "")

	assert.Equal(t, file, mustStripFile(t, file[:len(file)-1]))
}
