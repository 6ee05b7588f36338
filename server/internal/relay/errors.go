package relay

import (
	"crypto/tls"
	"errors"
	"net"
	"slices"

	"tiledrop/server/internal/api"
)

// Error is a refusal or a failure that the client is told about. It holds no
// text from the destination and no part of the request, so it is safe to log.
type Error struct {
	Code    api.ErrorCode
	Message string
	// HostKey is the key that the SFTP server presented, if it is not trusted.
	HostKey *api.HostKey
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

func newError(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

var (
	errAddressNotAllowed = newError(api.ErrorCodeAddressNotAllowed,
		"That address is on a private network, which the Tiledrop server can't upload to. Use a public address.")
	errHTTPSRequired = newError(api.ErrorCodeAddressNotAllowed,
		"The endpoint must start with https://.")
	errHostNotFound = newError(api.ErrorCodeDestinationUnavailable,
		"No server has that name. Check the destination's address.")
	errUnreachable = newError(api.ErrorCodeDestinationUnavailable,
		"Couldn't connect to the destination. Check its address and port.")
	errCertificateUntrusted = newError(api.ErrorCodeDestinationRefused,
		"The destination's security certificate isn't valid for that address.")
	errDestinationTimeout = newError(api.ErrorCodeDestinationTimeout,
		"The destination stopped responding.")
	errDestinationFailed = newError(api.ErrorCodeDestinationUnavailable,
		"The destination failed or closed the connection. Try again.")
	errEveryNameTaken = newError(api.ErrorCodeDestinationRefused,
		"The destination says that every file name is taken. Check that its address is the storage service's, not a website's.")
	errRetryRequired = newError(api.ErrorCodeUploadConflict,
		"The upload has to start over. Try again.")
)

// isRefusal reports whether the destination answered that it stored nothing.
func isRefusal(err error) bool {
	relayError, ok := errors.AsType[*Error](err)
	return ok && slices.Contains([]api.ErrorCode{
		api.ErrorCodeAuthenticationFailed, api.ErrorCodeBucketNotFound, api.ErrorCodeDestinationRefused,
	}, relayError.Code)
}

// classifyNetworkError maps a failure of the connection to a destination to
// the Error that describes it.
func classifyNetworkError(err error) error {
	if relayError, ok := errors.AsType[*Error](err); ok {
		return relayError
	}
	if dnsError, ok := errors.AsType[*net.DNSError](err); ok && dnsError.IsNotFound {
		return errHostNotFound
	}
	if _, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return errCertificateUntrusted
	}
	if operationError, ok := errors.AsType[*net.OpError](err); ok && operationError.Op == "dial" {
		return errUnreachable
	}
	return errDestinationFailed
}
