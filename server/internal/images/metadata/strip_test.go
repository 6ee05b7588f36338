package metadata_test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"image"
	"io"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	_ "golang.org/x/image/webp"

	"tiledrop/server/internal/images/metadata"
)

func TestStripDetectsFormatFromContent(t *testing.T) {
	for expected, file := range createCleanFiles(t) {
		actual, err := metadata.Strip(&memoryFile{}, iotest.OneByteReader(bytes.NewReader(file)))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestStripKeepsCleanFileByteForByte(t *testing.T) {
	for format, file := range createCleanFiles(t) {
		assert.Equal(t, file, mustStripFile(t, file), format)
	}
}

func TestStripRemovesTrailingData(t *testing.T) {
	for format, file := range createCleanFiles(t) {
		assert.Equal(t, file, mustStripFile(t, []byte(string(file)+privateText)), format)
	}
}

func TestStripRejectsTruncatedFile(t *testing.T) {
	for format, file := range createCleanFiles(t) {
		_, err := stripFile(file[:len(file)-10])

		assert.ErrorIs(t, err, metadata.ErrMalformed, format)
	}
}

func TestStripReturnsErrorOfSource(t *testing.T) {
	expected := errors.New("connection reset")
	for format, file := range createCleanFiles(t) {
		for _, size := range []int{0, len(file) / 2, len(file) - 1, len(file)} {
			_, err := metadata.Strip(&memoryFile{}, io.MultiReader(bytes.NewReader(file[:size]), iotest.ErrReader(expected)))

			assert.ErrorIs(t, err, expected, "%s after %d bytes", format, size)
		}
	}
}

func TestStripRejectsOtherFormats(t *testing.T) {
	for _, file := range []string{"", "<svg onload='alert(1)'/>", "II*\x00\x08\x00\x00\x00", "\x00\x00\x00\x18ftypheic", "RIFF\x04\x00\x00\x00WAVE"} {
		_, err := stripFile([]byte(file))

		assert.ErrorIs(t, err, metadata.ErrUnsupportedFormat, "%q", file)
	}
}

func TestStripRejectsHugeDimensionsFromHeaderAlone(t *testing.T) {
	const pngSignature = "\x89PNG\r\n\x1a\n"
	for name, file := range map[string][]byte{
		"JPEG":          append([]byte("\xff\xd8"), createJPEGSegment(0xC0, "\x08\xff\xff\xff\xff\x01")...),
		"PNG area":      append([]byte(pngSignature), createPNGChunk("IHDR", "\xff\xff\xff\xff\xff\xff\xff\xff\x08\x00\x00\x00\x00")...),
		"PNG side":      append([]byte(pngSignature), createPNGChunk("IHDR", "\x00\x01\x00\x00\x00\x00\x00\x01\x08\x00\x00\x00\x00")...),
		"GIF screen":    []byte("GIF89a\xff\xff\xff\xff\x00\x00\x00"),
		"GIF frame":     []byte("GIF89a\x01\x00\x01\x00\x00\x00\x00,\x00\x00\x00\x00\xff\xff\xff\xff\x00"),
		"WebP canvas":   createWebP(createRIFFChunk("VP8X", "\x00\x00\x00\x00\xff\xff\xff\xff\xff\xff")),
		"WebP lossy":    createWebP(createRIFFChunk("VP8 ", "\x00\x00\x00\x9d\x01\x2a\xff\x3f\xff\x3f")),
		"WebP lossless": createWebP(createRIFFChunk("VP8L", "\x2f\xff\xff\xff\x0f")),
	} {
		_, err := stripFile(file)

		assert.ErrorIs(t, err, metadata.ErrTooManyPixels, name)
	}
}

func addFuzzSeeds(f *testing.F) {
	exif := createExif(binary.LittleEndian, 6)
	f.Add(createJPEG(f, createJPEGSegment(0xE1, "Exif\x00\x00"+exif), createJPEGSegment(0xFE, privateText)))
	f.Add(createPNG(f, createPNGChunk("eXIf", exif), createPNGChunk("tEXt", privateText)))
	f.Add(createGIF(f, "\x21\xfe\x04note\x00"))
	f.Add(createWebP(createVP8XChunk(0x08), createRIFFChunk("VP8L", losslessBitstream), createRIFFChunk("EXIF", exif)))
	f.Add(createWebP(createRIFFChunk("VP8 ", lossyBitstream)))
}

func FuzzStripIsIdempotent(f *testing.F) {
	addFuzzSeeds(f)
	f.Fuzz(func(t *testing.T, file []byte) {
		if stripped, err := stripFile(file); err == nil {
			assert.Equal(t, stripped, mustStripFile(t, stripped))
		}
	})
}

func FuzzStripKeepsPixels(f *testing.F) {
	const maxDecodedPixelCount = 1 << 16
	addFuzzSeeds(f)
	f.Fuzz(func(t *testing.T, file []byte) {
		stripped, stripError := stripFile(file)
		header, _, headerError := image.DecodeConfig(bytes.NewReader(file))
		if stripError != nil || headerError != nil || header.Width*header.Height > maxDecodedPixelCount {
			return
		}
		expected, _, err := image.Decode(bytes.NewReader(file))
		if err != nil {
			return
		}

		actual, _, err := image.Decode(bytes.NewReader(stripped))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func FuzzStripKeepsOnlyOrientationOfExif(f *testing.F) {
	allowedOutputs := [][]byte{createPNG(f)}
	for orientation := byte(2); orientation <= 8; orientation++ {
		allowedOutputs = append(allowedOutputs, createPNG(f, createPNGChunk("eXIf", createOrientationOnlyExif(orientation))))
	}
	f.Add(createExif(binary.LittleEndian, 6))
	f.Add(createExif(binary.BigEndian, 9))
	f.Add("MM\x00*\xff\xff\xff\xff")
	f.Add("II*\x00\x08\x00\x00\x00\xff\xff")
	f.Fuzz(func(t *testing.T, exif string) {
		assert.Contains(t, allowedOutputs, mustStripFile(t, createPNG(t, createPNGChunk("eXIf", exif))))
	})
}
