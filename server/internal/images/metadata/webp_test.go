package metadata_test

import (
	"encoding/binary"
	"testing"

	"github.com/stretchr/testify/assert"

	"tiledrop/server/internal/images/metadata"
)

const (
	animationFlag = 0x02
	xmpFlag       = 0x04
	exifFlag      = 0x08
	alphaFlag     = 0x10
	profileFlag   = 0x20
)

func TestWebPLosesMetadataChunksAndTheirFlags(t *testing.T) {
	pixels := createRIFFChunk("VP8L", losslessBitstream)
	file := createWebP(createVP8XChunk(exifFlag|xmpFlag), pixels, createRIFFChunk("EXIF", createExif(binary.BigEndian, 1)), createRIFFChunk("XMP ", privateText))

	assert.Equal(t, createWebP(createVP8XChunk(0), pixels), mustStripFile(t, file))
}

func TestWebPKeepsOrientation(t *testing.T) {
	header, pixels := createVP8XChunk(exifFlag), createRIFFChunk("VP8L", losslessBitstream)
	for _, prefix := range []string{"", "Exif\x00\x00"} {
		file := createWebP(header, pixels, createRIFFChunk("EXIF", prefix+createExif(binary.LittleEndian, 6)))

		assert.Equal(t, createWebP(header, pixels, createRIFFChunk("EXIF", createOrientationOnlyExif(6))), mustStripFile(t, file))
	}
}

func TestWebPKeepsColorProfileAndAlpha(t *testing.T) {
	file := createWebP(createVP8XChunk(profileFlag|alphaFlag), createRIFFChunk("ICCP", "profile"), createRIFFChunk("ALPH", "alpha"), createRIFFChunk("VP8 ", lossyBitstream))

	assert.Equal(t, file, mustStripFile(t, file))
}

func TestWebPKeepsAnimation(t *testing.T) {
	file := createWebP(createVP8XChunk(animationFlag), createRIFFChunk("ANIM", "params"), createRIFFChunk("ANMF", "frame 1"), createRIFFChunk("ANMF", "frame 2"))

	assert.Equal(t, file, mustStripFile(t, file))
}

func TestWebPWithoutPixelsIsRejected(t *testing.T) {
	_, err := stripFile(createWebP(createVP8XChunk(profileFlag), createRIFFChunk("ICCP", "profile")))

	assert.ErrorIs(t, err, metadata.ErrMalformed)
}
