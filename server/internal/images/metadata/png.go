package metadata

import (
	"encoding/binary"
	"hash/crc32"
	"slices"
)

const (
	pngSignature       = "\x89PNG\r\n\x1a\n"
	pngChunkHeaderSize = 8
	pngChecksumSize    = 4
	pngImageHeaderSize = 13
)

var keptPNGChunkTypes = []string{
	"IDAT", "PLTE", "tRNS", // Pixels.
	"acTL", "fcTL", "fdAT", // Animation.
	"iCCP", "sRGB", "gAMA", "cHRM", "cICP", "mDCV", "cLLI", "sBIT", "bKGD", // Colour.
	"pHYs", // Pixel density and aspect ratio.
}

func stripPNG(s *stream) {
	s.copyBytes(int64(len(pngSignature)))
	copyPNGImageHeader(s)
	hasPixels := false
	for s.err == nil {
		header := s.readBytes(pngChunkHeaderSize)
		chunkType, size := parsePNGChunkHeader(header)
		switch {
		case chunkType == "IEND":
			s.requireValid(hasPixels)
			writePNGChunk(s, chunkType, nil)
			return
		case chunkType == "eXIf":
			if exif := readReducedExif(s, size); exif != nil {
				writePNGChunk(s, chunkType, exif)
			}
			s.skipBytes(pngChecksumSize)
		case slices.Contains(keptPNGChunkTypes, chunkType):
			hasPixels = hasPixels || chunkType == "IDAT"
			s.writeBytes(header...)
			s.copyBytes(size + pngChecksumSize)
		default:
			s.skipBytes(size + pngChecksumSize)
		}
	}
}

func parsePNGChunkHeader(header []byte) (chunkType string, size int64) {
	return string(header[4:]), int64(binary.BigEndian.Uint32(header))
}

func copyPNGImageHeader(s *stream) {
	chunkType, size := parsePNGChunkHeader(s.copyHeader(pngChunkHeaderSize))
	s.requireValid(chunkType == "IHDR" && size == pngImageHeaderSize)
	fields := s.copyHeader(pngImageHeaderSize + pngChecksumSize)
	s.checkDimensions(int64(binary.BigEndian.Uint32(fields)), int64(binary.BigEndian.Uint32(fields[4:])))
}

func writePNGChunk(s *stream, chunkType string, data []byte) {
	body := append([]byte(chunkType), data...)
	s.writeBytes(binary.BigEndian.AppendUint32(nil, uint32(len(data)))...)
	s.writeBytes(binary.BigEndian.AppendUint32(body, crc32.ChecksumIEEE(body))...)
}
