package relay

import (
	"io/fs"
	"net/url"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func formatName(t *testing.T, name string, suffix int) string {
	t.Helper()
	fileName, err := ParseFileName(url.PathEscape(name))
	require.NoError(t, err)
	return fileName.formatPath(suffix)
}

func TestParseFileNameReturnsSafeRelativePath(t *testing.T) {
	for name, expected := range map[string]string{
		"2027/01/a.pdf":   "2027/01/a.pdf",
		"/etc//./a.txt":   "etc/a.txt",
		"a/../../b.txt":   "a/b.txt",
		".. /b.txt":       "b.txt",
		`..\b.txt`:        ".._b.txt",
		"line\nbreak\x00": "line_break_",
		"cafe\u0301.pdf":  "caf\u00e9.pdf",
	} {
		assert.Equal(t, expected, formatName(t, name, firstSuffix))
	}
}

func TestParseFileNameRefusesUnusableName(t *testing.T) {
	for encodedName, expected := range map[string]error{
		"":                        errFileNameMissing,
		"..%2F":                   errFileNameMissing,
		"100%.pdf":                errFileNameEncoding,
		"%FF.pdf":                 errFileNameEncoding,
		strings.Repeat("a/", 600): errFileNameTooLong,
	} {
		_, actual := ParseFileName(encodedName)

		assert.Equal(t, expected, actual, encodedName)
	}
}

func TestFormatPathPutsSuffixBeforeExtension(t *testing.T) {
	for name, expected := range map[string]string{
		"INV-204.pdf":     "INV-204 (2).pdf",
		"logs.tar.gz":     "logs (2).tar.gz",
		"Makefile":        "Makefile (2)",
		".env":            ".env (2)",
		"v1.2/notes":      "v1.2/notes (2)",
		"Dr. Lee's notes": "Dr. Lee's notes (2)",
	} {
		assert.Equal(t, expected, formatName(t, name, 2))
	}
}

func TestFormatPathShortensLongNameAtWholeCharacter(t *testing.T) {
	name := strings.Repeat("字", 100) + ".pdf"

	assert.Equal(t, strings.Repeat("字", 83)+".pdf", formatName(t, name, firstSuffix))
	assert.Equal(t, strings.Repeat("字", 82)+" (2).pdf", formatName(t, name, 2))
}

func FuzzParseFileName(f *testing.F) {
	for _, seed := range []string{"a.txt", "..%2F..%2Fa", "a%5C..%00", "x/.tar.gz", "%E5%AD%97", strings.Repeat(".", 300) + "a/b"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, encodedName string) {
		fileName, err := ParseFileName(encodedName)
		if err != nil {
			return
		}
		for _, suffix := range []int{firstSuffix, 2, maxRandomSuffix} {
			relativePath := fileName.formatPath(suffix)
			require.True(t, fs.ValidPath(relativePath) && relativePath != ".", relativePath)
			require.False(t, strings.ContainsFunc(relativePath, unicode.IsControl), relativePath)
			require.NotContains(t, relativePath, `\`)
			for segment := range strings.SplitSeq(relativePath, "/") {
				require.LessOrEqual(t, len(segment), maxSegmentBytes)
			}

			publicURL, err := url.Parse(location{prefixURL: "https://example.org"}.buildURL(relativePath))
			require.NoError(t, err)
			require.Equal(t, "/"+relativePath, publicURL.Path)
		}
	})
}
