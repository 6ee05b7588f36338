package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/relay/relaytest"
)

func TestUploadStoresStreamedFile(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		content := createStreamedContent(t)

		response := f.uploadText(t, "video.mp4", content)

		assert.Equal(t, api.UploadResult{Path: "video.mp4"}, response.UploadResult)
		assert.True(t, maps.Equal(map[string]string{"video.mp4": content}, f.ReadFiles(t)))
	})
}

func TestUploadStoresEmptyFile(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.uploadText(t, "empty.txt", "")

		assert.Equal(t, map[string]string{"empty.txt": ""}, f.ReadFiles(t))
	})
}

func TestUploadKeepsSpecialCharactersInName(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		expected := map[string]string{"report #1.pdf": "a", "100%.pdf": "b", "чек🧾.png": "c", "a+b?.txt": "d"}

		for name, content := range expected {
			f.uploadText(t, name, content)
		}

		assert.Equal(t, expected, f.ReadFiles(t))
	})
}

func TestUploadCreatesPrefixAndSubdirectories(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.setLocation("receipts/", "")

		f.uploadText(t, "2027/01/lunch.pdf", "content")

		assert.Equal(t, map[string]string{"receipts/2027/01/lunch.pdf": "content"}, f.ReadFiles(t))
	})
}

func TestUploadStaysInsidePrefix(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.setLocation("inbox", "")

		f.uploadText(t, "../notes.txt", "content")

		assert.Equal(t, map[string]string{"inbox/notes.txt": "content"}, f.ReadFiles(t))
	})
}

func TestUploadReturnsEscapedURL(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.setLocation("shots", "https://files.example.org/shots/")

		response := f.uploadText(t, "a #1?+50%.png", "content")

		assert.Equal(t, "https://files.example.org/shots/a%20%231%3F%2B50%25.png", response.URL)
	})
}

func TestUploadAddsSuffixInsteadOfOverwriting(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		for _, content := range []string{"first", "second", "third"} {
			f.uploadText(t, "Screenshot.png", content)
		}

		expected := map[string]string{"Screenshot.png": "first", "Screenshot (2).png": "second", "Screenshot (3).png": "third"}
		assert.Equal(t, expected, f.ReadFiles(t))
	})
}

func TestUploadContinuesLongSequenceOfSuffixes(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.WriteFile(t, "image.jpg", "earlier")
		for suffix := 2; suffix <= 300; suffix++ {
			f.WriteFile(t, fmt.Sprintf("image (%d).jpg", suffix), "earlier")
		}

		assert.Equal(t, "image (301).jpg", f.uploadText(t, "image.jpg", "content").Path)
	})
}

func TestParallelUploadsOfOneNameAreAllKept(t *testing.T) {
	runForEachProtocol(t, nil, assertParallelUploadsAreKept)
}

func assertParallelUploadsAreKept(t *testing.T, f *relayFixture) {
	contents := strings.Fields("a b c d e f g h")
	var uploads []manualUpload
	for range contents {
		uploads = append(uploads, f.beginUpload(t, relaytest.Request{FileName: "new/photo.jpg", Size: 1}))
	}

	for index, upload := range uploads {
		upload.writeText(t, contents[index])
	}

	for _, upload := range uploads {
		require.Equal(t, http.StatusOK, upload.readResponse(t).Status)
	}
	assert.Equal(t, contents, slices.Sorted(maps.Values(f.ReadFiles(t))))
}

func TestProbeLeavesNoFile(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		response := f.sendRequest(t, relaytest.Request{Query: "probe=true"})

		assert.Equal(t, http.StatusNoContent, response.Status)
		assert.Empty(t, f.ReadFiles(t))
	})
}

func TestUploadRefusesInvalidRequest(t *testing.T) {
	cases := map[string]struct {
		request        relaytest.Request
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"no file name":      {relaytest.Request{Size: 1}, http.StatusBadRequest, api.ErrorCodeInvalidFileName},
		"probe with a body": {relaytest.Request{Query: "probe=true", Size: 1}, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
		"over 5 GiB":        {relaytest.Request{FileName: "a", Size: 5<<30 + 1}, http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge},
	}
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		for name, testCase := range cases {
			t.Run(name, func(t *testing.T) {
				response := f.beginUpload(t, testCase.request).readResponse(t)

				assert.Equal(t, testCase.expectedStatus, response.Status)
				assert.Equal(t, testCase.expectedCode, response.Code)
			})
		}
	})
}

func TestUploadRequiresContentLength(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		response := f.sendRequest(t, relaytest.Request{FileName: "a", Body: strings.NewReader("chunked"), Size: -1})

		assert.Equal(t, http.StatusLengthRequired, response.Status)
	})
}
