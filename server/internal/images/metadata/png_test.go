package metadata_test

import (
	"encoding/binary"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPNGLosesMetadataChunks(t *testing.T) {
	for _, chunkType := range []string{"tEXt", "zTXt", "iTXt", "tIME", "eXIf", "caBX"} {
		file := createPNG(t, createPNGChunk(chunkType, privateText))

		assert.Equal(t, createPNG(t), mustStripFile(t, file), chunkType)
	}
}

func TestPNGKeepsChunksThatAffectDisplay(t *testing.T) {
	for _, chunkType := range []string{"iCCP", "sRGB", "gAMA", "cICP", "tRNS", "acTL", "fcTL", "fdAT"} {
		file := createPNG(t, createPNGChunk(chunkType, "data"))

		assert.Equal(t, file, mustStripFile(t, file), chunkType)
	}
}

func TestPNGKeepsOrientation(t *testing.T) {
	file := createPNG(t, createPNGChunk("eXIf", createExif(binary.LittleEndian, 8)))

	assert.Equal(t, createPNG(t, createPNGChunk("eXIf", createOrientationOnlyExif(8))), mustStripFile(t, file))
}
