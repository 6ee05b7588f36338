package metadata

import (
	"encoding/binary"
	"slices"
)

const (
	gifSignatureSize        = 6
	gifScreenDescriptorSize = 7
	gifImageDescriptorSize  = 9

	gifBlockTerminator     = 0x00
	gifExtensionIntroducer = 0x21
	gifImageSeparator      = 0x2C
	gifTrailer             = 0x3B
	gifGraphicControlLabel = 0xF9
	gifApplicationLabel    = 0xFF

	gifColorTableFlag     = 0x80
	gifColorTableSizeMask = 0x07
	gifBytesPerColor      = 3
)

// These application extensions hold the loop count and the colour profile.
var keptGIFApplications = []string{"NETSCAPE2.0", "ANIMEXTS1.0", "ICCRGBG1012"}

func stripGIF(s *stream) {
	s.copyBytes(gifSignatureSize)
	screen := s.copyHeader(gifScreenDescriptorSize)
	// Decoders replace a screen size of zero with the size of the first frame.
	s.checkDimensions(max(1, decodeUint16(screen)), max(1, decodeUint16(screen[2:])))
	copyGIFColorTable(s, screen[4])

	hasFrame, hasTrailer := false, false
	// Some encoders omit the trailer, or repeat a block terminator.
	for s.err == nil && !hasTrailer && !s.isAtEnd() {
		switch s.readByte() {
		case gifImageSeparator:
			hasFrame = true
			copyGIFFrame(s)
		case gifExtensionIntroducer:
			filterGIFExtension(s)
		case gifTrailer:
			hasTrailer = true
		case gifBlockTerminator:
		default:
			s.recordError(ErrMalformed)
		}
	}
	s.requireValid(hasFrame)
	s.writeBytes(gifTrailer)
}

func copyGIFFrame(s *stream) {
	s.writeBytes(gifImageSeparator)
	descriptor := s.copyHeader(gifImageDescriptorSize)
	left, top := decodeUint16(descriptor), decodeUint16(descriptor[2:])
	s.checkDimensions(left+decodeUint16(descriptor[4:]), top+decodeUint16(descriptor[6:]))
	copyGIFColorTable(s, descriptor[8])
	minimumCodeSize := s.readByte()
	s.writeBytes(minimumCodeSize)
	copyGIFSubBlocks(s)
}

func filterGIFExtension(s *stream) {
	label, firstSize := s.readByte(), s.readByte()
	if firstSize == gifBlockTerminator {
		return
	}
	firstSubBlock := s.readBytes(int64(firstSize))
	isKeptApplication := label == gifApplicationLabel && slices.Contains(keptGIFApplications, string(firstSubBlock))
	if label != gifGraphicControlLabel && !isKeptApplication {
		skipGIFSubBlocks(s)
		return
	}
	s.writeBytes(gifExtensionIntroducer, label, firstSize)
	s.writeBytes(firstSubBlock...)
	copyGIFSubBlocks(s)
}

func copyGIFColorTable(s *stream, flags byte) {
	if flags&gifColorTableFlag != 0 {
		colorCount := int64(2) << (flags & gifColorTableSizeMask)
		s.copyBytes(colorCount * gifBytesPerColor)
	}
}

func copyGIFSubBlocks(s *stream) {
	for size := s.readByte(); size != gifBlockTerminator; size = s.readByte() {
		s.writeBytes(size)
		s.copyBytes(int64(size))
	}
	s.writeBytes(gifBlockTerminator)
}

func skipGIFSubBlocks(s *stream) {
	for size := s.readByte(); size != gifBlockTerminator; size = s.readByte() {
		s.skipBytes(int64(size))
	}
}

func decodeUint16(data []byte) int64 {
	return int64(binary.LittleEndian.Uint16(data))
}
