package metadata

import (
	"bufio"
	"bytes"
	"encoding/binary"
	"errors"
)

// Markers of ITU-T T.81, table B.1.
const (
	markerPrefix = 0xFF
	stuffedByte  = 0x00
	markerSOF0   = 0xC0
	markerDHT    = 0xC4
	markerDAC    = 0xCC
	markerSOF15  = 0xCF
	markerRST0   = 0xD0
	markerRST7   = 0xD7
	markerSOI    = 0xD8
	markerEOI    = 0xD9
	markerSOS    = 0xDA
	markerDQT    = 0xDB
	markerDRI    = 0xDD
	markerAPP0   = 0xE0
	markerAPP1   = 0xE1
	markerAPP2   = 0xE2
	markerAPP14  = 0xEE
)

const (
	markerSize        = 2
	segmentLengthSize = 2
	frameHeaderSize   = 6
	// jfifFieldsSize ends before the thumbnail's dimensions and pixels.
	jfifFieldsSize  = 12
	adobeFieldsSize = 12
)

func stripJPEG(s *stream) {
	s.copyBytes(markerSize)
	hasFrame, hasScan, hasExif := false, false, false
	marker := readMarker(s)
	for s.err == nil && marker != markerEOI {
		payload := readSegment(s)
		switch {
		case marker == markerSOS:
			s.requireValid(hasFrame)
			hasScan = true
			writeSegment(s, marker, payload)
			marker = copyScanData(s)
			continue
		case isFrameMarker(marker):
			hasFrame = true
			checkFrameHeader(s, payload)
			writeSegment(s, marker, payload)
		case marker == markerAPP1 && !hasExif && bytes.HasPrefix(payload, []byte(exifPrefix)):
			// Decoders use only the first EXIF segment.
			hasExif = true
			if exif := reduceExif(payload); exif != nil {
				writeSegment(s, marker, append([]byte(exifPrefix), exif...))
			}
		default:
			if kept := filterSegment(marker, payload); kept != nil {
				writeSegment(s, marker, kept)
			}
		}
		marker = readMarker(s)
	}
	s.requireValid(hasScan)
	s.writeBytes(markerPrefix, markerEOI)
}

// filterSegment returns the part of payload that decoders need, or nil.
func filterSegment(marker byte, payload []byte) []byte {
	switch {
	case marker == markerDQT, marker == markerDHT, marker == markerDAC, marker == markerDRI:
		return payload
	case marker == markerAPP0 && bytes.HasPrefix(payload, []byte("JFIF\x00")) && len(payload) >= jfifFieldsSize:
		return append(payload[:jfifFieldsSize], 0, 0)
	case marker == markerAPP2 && bytes.HasPrefix(payload, []byte("ICC_PROFILE\x00")):
		return payload
	case marker == markerAPP14 && bytes.HasPrefix(payload, []byte("Adobe")) && len(payload) >= adobeFieldsSize:
		// This segment names the colour transform of RGB and CMYK files.
		return payload[:adobeFieldsSize]
	default:
		return nil
	}
}

func isFrameMarker(marker byte) bool {
	return marker >= markerSOF0 && marker <= markerSOF15 && marker != markerDHT && marker != markerDAC
}

// isScanData reports whether a byte that follows markerPrefix continues a scan.
func isScanData(value byte) bool {
	return value == stuffedByte || (value >= markerRST0 && value <= markerRST7)
}

func checkFrameHeader(s *stream, header []byte) {
	if len(header) < frameHeaderSize {
		s.recordError(ErrMalformed)
		return
	}
	height, width := binary.BigEndian.Uint16(header[1:]), binary.BigEndian.Uint16(header[3:])
	s.checkDimensions(int64(width), int64(height))
}

// readMarker skips stray bytes between segments, as decoders do.
func readMarker(s *stream) byte {
	for s.err == nil {
		if s.readByte() != markerPrefix {
			continue
		}
		if marker := readAfterPrefix(s); !isScanData(marker) {
			return marker
		}
	}
	return 0
}

// readAfterPrefix skips the fill bytes that may follow markerPrefix.
func readAfterPrefix(s *stream) byte {
	value := s.readByte()
	for value == markerPrefix {
		value = s.readByte()
	}
	return value
}

func readSegment(s *stream) []byte {
	length := int64(binary.BigEndian.Uint16(s.readBytes(segmentLengthSize)))
	s.requireValid(length >= segmentLengthSize)
	return s.readBytes(max(0, length-segmentLengthSize))
}

func writeSegment(s *stream, marker byte, payload []byte) {
	s.writeBytes(binary.BigEndian.AppendUint16([]byte{markerPrefix, marker}, uint16(segmentLengthSize+len(payload)))...)
	s.writeBytes(payload...)
}

// copyScanData copies entropy-coded data and returns the marker that ends it.
func copyScanData(s *stream) byte {
	escapeSequence := []byte{markerPrefix, 0}
	for s.err == nil {
		data, err := s.reader.ReadSlice(markerPrefix)
		s.writeBytes(bytes.TrimSuffix(data, []byte{markerPrefix})...)
		if errors.Is(err, bufio.ErrBufferFull) {
			continue
		}
		s.recordError(err)
		value := readAfterPrefix(s)
		if !isScanData(value) {
			return value
		}
		escapeSequence[1] = value
		s.writeBytes(escapeSequence...)
	}
	return 0
}
