package metadata

import "encoding/binary"

const (
	riffHeaderSize      = 12
	riffSizeOffset      = 4
	riffChunkHeaderSize = 8

	vp8xSize        = 10
	vp8xFlagsOffset = riffHeaderSize + riffChunkHeaderSize
	vp8xExifFlag    = 0x08
	vp8xXMPFlag     = 0x04

	vp8HeaderSize    = 10
	vp8StartCode     = "\x9d\x01\x2a"
	vp8lHeaderSize   = 5
	vp8lSignature    = 0x2F
	vp8DimensionBits = 14
	vp8DimensionMask = 1<<vp8DimensionBits - 1
)

// webpStripper tracks the header fields that depend on which chunks are kept.
type webpStripper struct {
	*stream
	writtenBytes int64
	isExtended   bool
	flags        byte
	hasPixels    bool
}

func stripWebP(s *stream) {
	header := s.copyHeader(riffHeaderSize)
	fileSize := riffChunkHeaderSize + int64(binary.LittleEndian.Uint32(header[riffSizeOffset:]))
	w := &webpStripper{stream: s, writtenBytes: riffHeaderSize}
	for offset := int64(riffHeaderSize); s.err == nil && offset < fileSize; {
		chunkHeader := s.readBytes(riffChunkHeaderSize)
		chunkType, size := string(chunkHeader[:4]), int64(binary.LittleEndian.Uint32(chunkHeader[4:]))
		offset += riffChunkHeaderSize + size
		s.requireValid(offset <= fileSize)
		w.filterChunk(chunkType, size)
		// Some encoders omit the padding of the last chunk.
		if size%2 == 1 && offset < fileSize {
			s.skipBytes(1)
			offset++
		}
	}
	s.requireValid(w.hasPixels)
	s.overwriteBytes(riffSizeOffset, binary.LittleEndian.AppendUint32(nil, uint32(w.writtenBytes-riffChunkHeaderSize))...)
	if w.isExtended {
		s.overwriteBytes(vp8xFlagsOffset, w.flags)
	}
}

func (w *webpStripper) filterChunk(chunkType string, size int64) {
	switch chunkType {
	case "VP8X":
		w.requireValid(w.writtenBytes == riffHeaderSize)
		w.copyChunk(chunkType, size, w.readExtendedHeader())
	case "VP8 ":
		w.hasPixels = true
		w.copyChunk(chunkType, size, w.readLossyHeader())
	case "VP8L":
		w.hasPixels = true
		w.copyChunk(chunkType, size, w.readLosslessHeader())
	case "ANMF":
		// A frame lies within the canvas, whose dimensions are in VP8X.
		w.requireValid(w.isExtended)
		w.hasPixels = true
		w.copyChunk(chunkType, size, nil)
	case "ANIM", "ALPH", "ICCP":
		w.copyChunk(chunkType, size, nil)
	case "EXIF":
		if exif := readReducedExif(w.stream, size); exif != nil && w.isExtended {
			w.flags |= vp8xExifFlag
			w.copyChunk(chunkType, int64(len(exif)), exif)
		}
	default:
		w.skipBytes(size)
	}
}

// copyChunk writes a chunk of size bytes that begins with prefix and continues
// in the source.
func (w *webpStripper) copyChunk(chunkType string, size int64, prefix []byte) {
	w.writeBytes(binary.LittleEndian.AppendUint32([]byte(chunkType), uint32(size))...)
	w.writeBytes(prefix...)
	w.copyBytes(size - int64(len(prefix)))
	if size%2 == 1 {
		w.writeBytes(0)
	}
	w.writtenBytes += riffChunkHeaderSize + size + size%2
}

func (w *webpStripper) readExtendedHeader() []byte {
	header := w.readBytes(vp8xSize)
	w.isExtended = true
	w.flags = header[0] &^ (vp8xExifFlag | vp8xXMPFlag)
	w.checkDimensions(decodeUint24(header[4:])+1, decodeUint24(header[7:])+1)
	return header
}

func (w *webpStripper) readLossyHeader() []byte {
	header := w.readBytes(vp8HeaderSize)
	w.requireValid(string(header[3:6]) == vp8StartCode)
	width, height := binary.LittleEndian.Uint16(header[6:]), binary.LittleEndian.Uint16(header[8:])
	w.checkDimensions(int64(width&vp8DimensionMask), int64(height&vp8DimensionMask))
	return header
}

func (w *webpStripper) readLosslessHeader() []byte {
	header := w.readBytes(vp8lHeaderSize)
	w.requireValid(header[0] == vp8lSignature)
	bits := int64(binary.LittleEndian.Uint32(header[1:]))
	w.checkDimensions((bits&vp8DimensionMask)+1, (bits>>vp8DimensionBits&vp8DimensionMask)+1)
	return header
}

func decodeUint24(data []byte) int64 {
	return int64(data[0]) | int64(data[1])<<8 | int64(data[2])<<16
}
