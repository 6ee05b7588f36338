package metadata_test

import (
	"encoding/binary"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func createExifSegment(tiff string) []byte {
	return createJPEGSegment(0xE1, "Exif\x00\x00"+tiff)
}

func insertBeforeEndMarker(file []byte, parts ...[]byte) []byte {
	return slices.Insert(file, len(file)-2, slices.Concat(parts...)...)
}

func TestJPEGLosesMetadataSegments(t *testing.T) {
	file := createJPEG(t,
		createExifSegment(createExif(binary.BigEndian, 1)),
		createJPEGSegment(0xE0, "JFXX\x00\x10thumbnail"),
		createJPEGSegment(0xE1, "http://ns.adobe.com/xap/1.0/\x00"+privateText),
		createJPEGSegment(0xE2, "MPF\x00"+privateText),
		createJPEGSegment(0xED, "Photoshop 3.0\x00"+privateText),
		createJPEGSegment(0xFE, privateText),
	)

	assert.Equal(t, createJPEG(t), mustStripFile(t, file))
}

func TestJPEGKeepsOrientation(t *testing.T) {
	for _, order := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
		for orientation := byte(2); orientation <= 8; orientation++ {
			file := createJPEG(t, createExifSegment(createExif(order, uint16(orientation))))

			expected := createJPEG(t, createExifSegment(createOrientationOnlyExif(orientation)))
			assert.Equal(t, expected, mustStripFile(t, file), "%s, orientation %d", order, orientation)
		}
	}
}

func TestJPEGKeepsOrientationStoredAsLong(t *testing.T) {
	file := createJPEG(t, createExifSegment("MM\x00*\x00\x00\x00\x08\x00\x01"+"\x01\x12\x00\x04\x00\x00\x00\x01\x00\x00\x00\x06"))

	assert.Equal(t, createJPEG(t, createExifSegment(createOrientationOnlyExif(6))), mustStripFile(t, file))
}

func TestJPEGIgnoresOrientationInSecondExifSegment(t *testing.T) {
	file := createJPEG(t, createExifSegment(createExif(binary.BigEndian, 1)), createExifSegment(createExif(binary.BigEndian, 6)))

	assert.Equal(t, createJPEG(t), mustStripFile(t, file))
}

func TestJPEGKeepsColorSegments(t *testing.T) {
	file := createJPEG(t, createJPEGSegment(0xE2, "ICC_PROFILE\x00\x01\x01profile"), createJPEGSegment(0xEE, "Adobe\x00\x64\x00\x00\x00\x00\x01"))

	assert.Equal(t, file, mustStripFile(t, file))
}

func TestJPEGLosesJFIFThumbnail(t *testing.T) {
	const fields = "JFIF\x00\x01\x02\x01\x00\x48\x00\x48"
	file := createJPEG(t, createJPEGSegment(0xE0, fields+"\x01\x01RGB"))

	assert.Equal(t, createJPEG(t, createJPEGSegment(0xE0, fields+"\x00\x00")), mustStripFile(t, file))
}

func TestJPEGLosesStrayBytesBetweenSegments(t *testing.T) {
	file := createJPEG(t, createJPEGSegment(0xFE, ""), []byte(privateText+"\xff\xff"))

	assert.Equal(t, createJPEG(t), mustStripFile(t, file))
}

func TestJPEGLosesMetadataBetweenScans(t *testing.T) {
	secondScan := append(createJPEGSegment(0xDA, "\x01\x01\x00\x01\x3f\x00"), "data"...)
	file := insertBeforeEndMarker(createJPEG(t), createJPEGSegment(0xFE, privateText), secondScan)

	assert.Equal(t, insertBeforeEndMarker(createJPEG(t), secondScan), mustStripFile(t, file))
}

func TestJPEGKeepsRestartMarkers(t *testing.T) {
	file := insertBeforeEndMarker(createJPEG(t), []byte("\xff\xd0data\xff\x00\xff\xd7data"))

	assert.Equal(t, file, mustStripFile(t, file))
}

func TestJPEGKeepsLongScanWithoutEscapes(t *testing.T) {
	file := insertBeforeEndMarker(createJPEG(t), []byte(strings.Repeat("flat", 50_000)))

	assert.Equal(t, file, mustStripFile(t, file))
}
