// Package metadata removes everything from an image file that is not needed to
// display it. It copies the compressed pixels unchanged and never decodes them.
package metadata

import (
	"bytes"
	"errors"
	"io"
)

// The largest dimensions that are accepted.
const (
	MaxSideLength = 65_535
	MaxPixelCount = 250_000_000
)

// The reasons for which a file is refused.
var (
	ErrUnsupportedFormat = errors.New("file is not a JPEG, PNG, WebP or GIF image")
	ErrMalformed         = errors.New("image is malformed or truncated")
	ErrTooManyPixels     = errors.New("image exceeds MaxSideLength or MaxPixelCount")
)

// Format is the subtype of an image's MIME type.
type Format string

// The supported formats.
const (
	JPEG Format = "jpeg"
	PNG  Format = "png"
	WebP Format = "webp"
	GIF  Format = "gif"
)

// ContentType returns the MIME type.
func (f Format) ContentType() string {
	return "image/" + string(f)
}

// Extension returns the usual file extension, with its dot.
func (f Format) Extension() string {
	if f == JPEG {
		return ".jpg"
	}
	return "." + string(f)
}

// Destination is an empty file. WebP needs WriteAt, because its header holds
// the size of what follows.
type Destination interface {
	io.Writer
	io.WriterAt
}

// Strip copies the image in source to destination, in constant memory. It keeps
// the pixels, animation, colour profile and orientation, and drops all else,
// trailing data included. It reads source to its end.
func Strip(destination Destination, source io.Reader) (Format, error) {
	s := newStream(destination, source)
	signature, err := s.reader.Peek(riffHeaderSize)
	if err != nil && !isEndOfInput(err) {
		return "", err
	}
	format := detectFormat(signature)
	switch format {
	case JPEG:
		stripJPEG(s)
	case PNG:
		stripPNG(s)
	case WebP:
		stripWebP(s)
	case GIF:
		stripGIF(s)
	default:
		return "", ErrUnsupportedFormat
	}
	return format, s.finish()
}

func detectFormat(signature []byte) Format {
	switch {
	case bytes.HasPrefix(signature, []byte{markerPrefix, markerSOI, markerPrefix}):
		return JPEG
	case bytes.HasPrefix(signature, []byte(pngSignature)):
		return PNG
	case len(signature) == riffHeaderSize && string(signature[:4]) == "RIFF" && string(signature[8:]) == "WEBP":
		return WebP
	case bytes.HasPrefix(signature, []byte("GIF87a")), bytes.HasPrefix(signature, []byte("GIF89a")):
		return GIF
	default:
		return ""
	}
}
