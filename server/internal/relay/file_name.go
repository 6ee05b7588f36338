package relay

import (
	"fmt"
	"net/url"
	"path"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"tiledrop/server/internal/api"
)

const (
	maxSegmentBytes = 255
	maxPathBytes    = 1024
)

var (
	errFileNameMissing  = newError(api.ErrorCodeInvalidFileName, "The file needs a name.")
	errFileNameEncoding = newError(api.ErrorCodeInvalidFileName, "The file name isn't percent-encoded UTF-8 text.")
	errFileNameTooLong  = newError(api.ErrorCodeInvalidFileName, "The file's name and folders are too long for the destination.")

	extensionPattern = regexp.MustCompile(`(?i)(\.tar)?\.[a-z0-9]{1,16}$`)
)

// FileName is a relative path that stays below a destination's path prefix.
type FileName struct {
	directory string
	stem      string
	extension string
}

// ParseFileName decodes the value of an X-File-Name header.
func ParseFileName(encodedName string) (FileName, error) {
	name, err := url.PathUnescape(encodedName)
	if err != nil || !utf8.ValidString(name) {
		return FileName{}, errFileNameEncoding
	}

	var segments []string
	for segment := range strings.SplitSeq(norm.NFC.String(strings.Map(replaceUnsafeRune, name)), "/") {
		// Windows servers ignore trailing dots and spaces, so ".. " means "..".
		if strings.Trim(truncateText(segment, maxSegmentBytes), ". ") != "" {
			segments = append(segments, segment)
		}
	}
	if len(segments) == 0 {
		return FileName{}, errFileNameMissing
	}

	var fileName FileName
	fileName.stem, fileName.extension = splitExtension(segments[len(segments)-1])
	directories := segments[:len(segments)-1]
	for index, directory := range directories {
		directories[index] = truncateText(directory, maxSegmentBytes)
	}
	fileName.directory = strings.Join(directories, "/")
	if len(fileName.formatPath(firstSuffix)) > maxPathBytes {
		return FileName{}, errFileNameTooLong
	}
	return fileName, nil
}

// formatPath returns the path with " (suffix)" before the extension, unless
// suffix is firstSuffix. It shortens the stem to fit maxSegmentBytes.
func (n FileName) formatPath(suffix int) string {
	ending := n.extension
	if suffix != firstSuffix {
		ending = fmt.Sprintf(" (%d)%s", suffix, n.extension)
	}
	return path.Join(n.directory, truncateText(n.stem, maxSegmentBytes-len(ending))+ending)
}

func splitExtension(name string) (stem, extension string) {
	// The search starts at index 1 because the dot of ".env" starts no extension.
	extension = extensionPattern.FindString(name[1:])
	return strings.TrimSuffix(name, extension), extension
}

// replaceUnsafeRune replaces control characters and the Windows path separator.
func replaceUnsafeRune(character rune) rune {
	if unicode.IsControl(character) || character == '\\' {
		return '_'
	}
	return character
}

// truncateText returns at most maxBytes of text, ending at a whole character.
func truncateText(text string, maxBytes int) string {
	if len(text) <= maxBytes {
		return text
	}
	return strings.ToValidUTF8(text[:maxBytes], "")
}
