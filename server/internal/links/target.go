package links

import (
	"errors"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

// MaxTargetLength is the most characters that a target URL may have.
const MaxTargetLength = 2048

// The reasons for which a target URL is refused.
var (
	ErrTargetNotHTTP        = errors.New("target is not an http or https URL")
	ErrTargetTooLong        = errors.New("target exceeds MaxTargetLength")
	ErrTargetHasCredentials = errors.New("target contains credentials")
	ErrTargetCharacter      = errors.New("target contains whitespace, a control character or invalid UTF-8")
)

var originPattern = regexp.MustCompile(`^(?i:https?)://[^/?#]+`)

// ParseTarget validates text and returns it without the invisible characters
// that pasting leaves around it. It changes no other byte.
func ParseTarget(text string) (string, error) {
	target := strings.TrimFunc(text, isInvisible)
	if utf8.RuneCountInString(target) > MaxTargetLength {
		return "", ErrTargetTooLong
	}
	// Only the origin is parsed, because url.Parse refuses paths that browsers
	// open, such as /100%.
	origin, err := url.Parse(originPattern.FindString(target))
	if err != nil || origin.Hostname() == "" || !isValidPort(origin.Port()) {
		return "", ErrTargetNotHTTP
	}
	if origin.User != nil {
		return "", ErrTargetHasCredentials
	}
	if strings.ContainsFunc(target, isForbidden) {
		return "", ErrTargetCharacter
	}
	return target, nil
}

func isValidPort(port string) bool {
	_, err := strconv.ParseUint(port, 10, 16)
	return port == "" || err == nil
}

func isInvisible(character rune) bool {
	const byteOrderMark, zeroWidthSpace = '\uFEFF', '\u200B'
	return unicode.In(character, unicode.White_Space, unicode.Bidi_Control) || character == byteOrderMark || character == zeroWidthSpace
}

func isForbidden(character rune) bool {
	return isInvisible(character) || unicode.IsControl(character) || character == utf8.RuneError
}
