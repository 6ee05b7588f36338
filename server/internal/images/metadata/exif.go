package metadata

import (
	"bytes"
	"encoding/binary"
)

const (
	exifPrefix = "Exif\x00\x00"
	// maxExifBytes bounds the part of an EXIF block that is searched.
	maxExifBytes = 1 << 20

	tiffHeaderSize = 8
	ifdCountSize   = 2
	ifdEntrySize   = 12
	orientationTag = 0x0112
	tiffTypeLong   = 4

	uprightOrientation = 1
	maxOrientation     = 8
)

// readReducedExif consumes an EXIF block of size bytes and returns its
// reduceExif form.
func readReducedExif(s *stream, size int64) []byte {
	block := s.readBytes(min(size, maxExifBytes))
	s.skipBytes(size - int64(len(block)))
	return reduceExif(block)
}

// reduceExif returns a TIFF structure with nothing but the orientation of
// block, or nil if the image is upright.
func reduceExif(block []byte) []byte {
	orientation := findOrientation(bytes.TrimPrefix(block, []byte(exifPrefix)))
	if orientation <= uprightOrientation || orientation > maxOrientation {
		return nil
	}
	return []byte{
		'M', 'M', 0, 42, 0, 0, 0, 8, // Big-endian; the directory is at offset 8.
		0, 1, // It has one entry:
		0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, byte(orientation), 0, 0, // Orientation, one SHORT.
		0, 0, 0, 0, // No directory follows.
	}
}

// findOrientation returns 0 if the first directory has no readable orientation.
func findOrientation(tiff []byte) uint32 {
	if len(tiff) < tiffHeaderSize {
		return 0
	}
	var order binary.ByteOrder
	switch string(tiff[:2]) {
	case "II":
		order = binary.LittleEndian
	case "MM":
		order = binary.BigEndian
	default:
		return 0
	}
	directoryOffset := int64(order.Uint32(tiff[4:]))
	if directoryOffset+ifdCountSize > int64(len(tiff)) {
		return 0
	}
	entries := tiff[directoryOffset+ifdCountSize:]
	entryCount := min(int(order.Uint16(tiff[directoryOffset:])), len(entries)/ifdEntrySize)
	for index := range entryCount {
		entry := entries[index*ifdEntrySize:]
		tag, valueType, value := order.Uint16(entry), order.Uint16(entry[2:]), entry[8:]
		if tag != orientationTag {
			continue
		}
		// The standard says SHORT, but some Android cameras write LONG.
		if valueType == tiffTypeLong {
			return order.Uint32(value)
		}
		return uint32(order.Uint16(value))
	}
	return 0
}
