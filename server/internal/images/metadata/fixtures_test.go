package metadata_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color/palette"
	"image/gif"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/images/metadata"
)

const (
	privateText = "51.5007N 0.1246W"

	// Bitstreams of a 3 × 2 image in one colour, since Go has no WebP encoder.
	losslessBitstream = "\x2f\x02\x40\x00\x00\x07\x50\xc0\x28\x60\xff\x03\x11\xd1\xff\x00"
	lossyBitstream    = "\x90\x01\x00\x9d\x01\x2a\x03\x00\x02\x00\x02\x00\x34\x25\xa0\x02\x74\xba\x00\x03\x98\x00\xfe\xef\x29\x47\xc4\xf1\x76\xf2\x1b\xff\xa3\x0f\xff\x1a\x47\xfc\x69\x1f\x0e\x60\x00\x00"
)

type memoryFile struct{ bytes.Buffer }

func (f *memoryFile) WriteAt(data []byte, offset int64) (int, error) {
	return copy(f.Bytes()[offset:], data), nil
}

func stripFile(file []byte) ([]byte, error) {
	var output memoryFile
	_, err := metadata.Strip(&output, bytes.NewReader(file))
	return output.Bytes(), err
}

func mustStripFile(t *testing.T, file []byte) []byte {
	t.Helper()
	output, err := stripFile(file)
	require.NoError(t, err)
	return output
}

func createNoise() *image.Paletted {
	noise := image.NewPaletted(image.Rect(0, 0, 24, 16), palette.Plan9)
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	return noise
}

// createExif returns a TIFF structure with a description and an orientation.
func createExif(order binary.AppendByteOrder, orientation uint16) string {
	tiff := []byte("MM")
	if order == binary.LittleEndian {
		tiff = []byte("II")
	}
	appendEntry := func(tag, valueType uint16, count uint32, value []byte) {
		tiff = order.AppendUint16(order.AppendUint16(tiff, tag), valueType)
		tiff = append(order.AppendUint32(tiff, count), value...)
	}
	const directoryOffset, entryCount, textOffset = 8, 2, 38
	tiff = order.AppendUint32(order.AppendUint16(tiff, 42), directoryOffset)
	tiff = order.AppendUint16(tiff, entryCount)
	appendEntry(0x010E, 2, uint32(len(privateText)), order.AppendUint32(nil, textOffset))
	appendEntry(0x0112, 3, 1, append(order.AppendUint16(nil, orientation), 0, 0))
	return string(order.AppendUint32(tiff, 0)) + privateText
}

func createOrientationOnlyExif(orientation byte) string {
	return "MM\x00*\x00\x00\x00\x08\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01" + string([]byte{0, orientation, 0, 0}) + "\x00\x00\x00\x00"
}

func createJPEG(t testing.TB, segments ...[]byte) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, createNoise(), nil))
	return slices.Insert(file.Bytes(), 2, slices.Concat(segments...)...)
}

func createJPEGSegment(marker byte, payload string) []byte {
	return append(binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2)), payload...)
}

func createPNG(t testing.TB, chunks ...[]byte) []byte {
	t.Helper()
	const headerSize = 33
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, createNoise()))
	return slices.Insert(file.Bytes(), headerSize, slices.Concat(chunks...)...)
}

func createPNGChunk(chunkType, data string) []byte {
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(data))), chunkType+data...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk[4:]))
}

// createGIF returns a looping animation with blocks before its trailer.
func createGIF(t testing.TB, blocks string) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, gif.EncodeAll(&file, &gif.GIF{Image: []*image.Paletted{createNoise(), createNoise()}, Delay: []int{10, 20}, LoopCount: 3}))
	return slices.Insert(file.Bytes(), file.Len()-1, []byte(blocks)...)
}

func createWebP(chunks ...[]byte) []byte {
	return createRIFFChunk("RIFF", "WEBP"+string(slices.Concat(chunks...)))
}

func createRIFFChunk(chunkType, data string) []byte {
	chunk := append(binary.LittleEndian.AppendUint32([]byte(chunkType), uint32(len(data))), data...)
	return append(chunk, make([]byte, len(data)%2)...)
}

func createVP8XChunk(flags byte) []byte {
	return createRIFFChunk("VP8X", string([]byte{flags, 0, 0, 0, 2, 0, 0, 1, 0, 0}))
}

func createCleanFiles(t testing.TB) map[metadata.Format][]byte {
	t.Helper()
	return map[metadata.Format][]byte{
		metadata.JPEG: createJPEG(t),
		metadata.PNG:  createPNG(t),
		metadata.GIF:  createGIF(t, ""),
		metadata.WebP: createWebP(createRIFFChunk("VP8 ", lossyBitstream)),
	}
}
