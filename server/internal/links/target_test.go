package links_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/links"
)

const exampleURL = "https://example.org/"

func TestParseTargetKeepsValidURLUnchanged(t *testing.T) {
	for _, expected := range []string{
		"http://example.org",
		"HTTPS://Example.org:8443/A",
		"https://example.org/100%",
		"https://example.org?email=a@example.org",
		"https://[2001:db8::1]/",
		"https://bücher.example/чек🧾",
		exampleURL + strings.Repeat("é", links.MaxTargetLength-len(exampleURL)),
	} {
		actual, err := links.ParseTarget(expected)

		require.NoError(t, err, expected)
		assert.Equal(t, expected, actual)
	}
}

func TestParseTargetTrimsPastedText(t *testing.T) {
	actual, err := links.ParseTarget("\uFEFF \u202A" + exampleURL + "\u202C\u00A0\r\n")

	require.NoError(t, err)
	assert.Equal(t, exampleURL, actual)
}

func TestParseTargetNamesCauseOfRefusal(t *testing.T) {
	for expected, texts := range map[error][]string{
		links.ErrTargetNotHTTP: {
			"", "example.org", "//example.org", "javascript:alert(1)", "ftp://example.org", "https://", "https:///a",
			"https://:80", "https://example.org:99999", `https://example.org\@other.example`,
		},
		links.ErrTargetHasCredentials: {"https://user:secret@example.org", "https://bank.example@example.org"},
		links.ErrTargetCharacter:      {exampleURL + "a b", exampleURL + "\r\nSet-Cookie:a", exampleURL + "\x00", exampleURL + "\xff", exampleURL + "\u202Ea"},
		links.ErrTargetTooLong:        {exampleURL + strings.Repeat("a", links.MaxTargetLength-len(exampleURL)+1)},
	} {
		for _, text := range texts {
			_, err := links.ParseTarget(text)

			assert.ErrorIs(t, err, expected, "%q", text)
		}
	}
}

func FuzzParseTargetAcceptsOnlySafeLocations(f *testing.F) {
	f.Add(" https://example.org/p?draft&next=a%2Fb#top\n")
	f.Add("http://user@[2001:db8::1]:80/")
	f.Fuzz(func(t *testing.T, text string) {
		if target, err := links.ParseTarget(text); err == nil {
			assert.Contains(t, text, target)
			assert.Regexp(t, `^[Hh][Tt][Tt][Pp][Ss]?://[^\x00-\x20@\\/?#]+([/?#][^\x00-\x20\x7f]*)?$`, target)
		}
	})
}
