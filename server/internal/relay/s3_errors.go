package relay

import (
	"errors"
	"net/http"

	"github.com/aws/smithy-go"
	smithyhttp "github.com/aws/smithy-go/transport/http"

	"tiledrop/server/internal/api"
)

var (
	errAccessKeyRejected = newError(api.ErrorCodeAuthenticationFailed,
		"The storage service doesn't accept this access key. Check the key and the endpoint.")
	errSecretKeyRejected = newError(api.ErrorCodeAuthenticationFailed,
		"The secret key doesn't match the access key. Enter it again.")
	errBucketNotFound = newError(api.ErrorCodeBucketNotFound,
		"No bucket has that name. Check the bucket and the endpoint.")
	errBucketAccessDenied = newError(api.ErrorCodeDestinationRefused,
		"This access key isn't allowed to upload there. Check its permissions and the path prefix.")
	errWrongRegion = newError(api.ErrorCodeDestinationRefused,
		"The bucket is in another region or at another address. Check the region and the endpoint.")
	errBucketFull = newError(api.ErrorCodeDestinationRefused,
		"The bucket has no room for a file of this size.")
	errS3Refused = newError(api.ErrorCodeDestinationRefused,
		"The storage service refused the request. Check that the endpoint is its S3 API address.")
)

var errorsByS3Code = map[string]*Error{
	"InvalidAccessKeyId":                 errAccessKeyRejected,
	"InvalidSecurity":                    errAccessKeyRejected,
	"InvalidToken":                       errAccessKeyRejected,
	"ExpiredToken":                       errAccessKeyRejected,
	"SignatureDoesNotMatch":              errSecretKeyRejected,
	"NoSuchBucket":                       errBucketNotFound,
	"InvalidBucketName":                  errBucketNotFound,
	"AccessDenied":                       errBucketAccessDenied,
	"AllAccessDisabled":                  errBucketAccessDenied,
	"AuthorizationHeaderMalformed":       errWrongRegion,
	"IllegalLocationConstraintException": errWrongRegion,
	"InvalidRegion":                      errWrongRegion,
	"InvalidRegionName":                  errWrongRegion,
	"KeyTooLongError":                    errFileNameTooLong,
	"EntityTooLarge":                     errBucketFull,
	"QuotaExceeded":                      errBucketFull,
	"XMinioAdminBucketQuotaExceeded":     errBucketFull,
	"XMinioStorageFull":                  errBucketFull,
	"ConditionalRequestConflict":         errRetryRequired,
	"IncompleteBody":                     errDestinationFailed,
	"RequestTimeout":                     errDestinationFailed,
}

// classifyS3Error maps an error of the SDK to an Error, and nil to nil.
func classifyS3Error(err error) error {
	if err == nil {
		return nil
	}
	if relayError, ok := errorsByS3Code[getS3Code(err)]; ok {
		return relayError
	}
	switch status := getS3Response(err).StatusCode; {
	case status < http.StatusMultipleChoices:
		return classifyNetworkError(err)
	case status < http.StatusBadRequest:
		return errWrongRegion
	case status == http.StatusUnauthorized:
		return errAccessKeyRejected
	case isRefusalStatus(status):
		return errS3Refused
	default:
		return errDestinationFailed
	}
}

// isRefusalStatus reports whether a repeat of the request would get status again.
func isRefusalStatus(status int) bool {
	isTransient := status == http.StatusRequestTimeout || status == http.StatusTooManyRequests
	return status >= http.StatusMultipleChoices && status < http.StatusInternalServerError && !isTransient
}

func getS3Code(err error) string {
	if apiError, ok := errors.AsType[smithy.APIError](err); ok {
		return apiError.ErrorCode()
	}
	return ""
}

// responseSummary is the zero value if a request got no response.
type responseSummary struct {
	StatusCode int
	Server     string
}

func getS3Response(err error) responseSummary {
	responseError, ok := errors.AsType[*smithyhttp.ResponseError](err)
	if !ok {
		return responseSummary{}
	}
	return responseSummary{StatusCode: responseError.HTTPStatusCode(), Server: responseError.Response.Header.Get("Server")}
}
