package main

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
)

var authorizationPattern = regexp.MustCompile(`Credential=([^/]+)/\d+/([^/]+)/s3/aws4_request, ?SignedHeaders=([^,]+), ?Signature=(\w{64})$`)

// requireSignature refuses a wrong login as S3 does; gofakes3 accepts any login.
func requireSignature(next http.Handler, login s3Login) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if errorCode := checkAuthorization(request, login); errorCode != "" {
			http.Error(writer, fmt.Sprintf("<Error><Code>%s</Code></Error>", errorCode), http.StatusForbidden)
			return
		}
		next.ServeHTTP(writer, request)
	})
}

// checkAuthorization returns an S3 error code, or "" if request is allowed.
func checkAuthorization(request *http.Request, login s3Login) string {
	match := authorizationPattern.FindStringSubmatch(request.Header.Get("Authorization"))
	if match == nil {
		if request.Method == http.MethodGet || request.Method == http.MethodHead {
			return ""
		}
		return "AccessDenied"
	}
	accessKeyID, region, signedHeaders, signature := match[1], match[2], match[3], match[4]
	if accessKeyID != login.AccessKeyID {
		return "InvalidAccessKeyId"
	}
	expected, err := computeAuthorization(request, login, region, strings.Split(signedHeaders, ";"))
	if err != nil || !strings.HasSuffix(expected, signature) {
		return "SignatureDoesNotMatch"
	}
	return ""
}

// computeAuthorization returns the Authorization header that login gives request.
func computeAuthorization(request *http.Request, login s3Login, region string, signedHeaders []string) (string, error) {
	signingTime, err := time.Parse("20060102T150405Z", request.Header.Get("X-Amz-Date"))
	if err != nil {
		return "", err
	}
	signedRequest := request.Clone(request.Context())
	signedRequest.Header = http.Header{}
	for _, name := range signedHeaders {
		if name != "host" {
			signedRequest.Header.Set(name, request.Header.Get(name))
		}
	}
	err = v4.NewSigner(func(options *v4.SignerOptions) { options.DisableURIPathEscaping = true }).SignHTTP(
		request.Context(), aws.Credentials{AccessKeyID: login.AccessKeyID, SecretAccessKey: login.SecretAccessKey},
		signedRequest, request.Header.Get("X-Amz-Content-Sha256"), "s3", region, signingTime)
	return signedRequest.Header.Get("Authorization"), err
}
