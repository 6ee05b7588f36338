package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"
)

func sendRequest(handler http.Handler, method, path, body string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, httptest.NewRequest(method, path, strings.NewReader(body)))
	return recorder
}

func shortenLink(handler http.Handler) *httptest.ResponseRecorder {
	return sendRequest(handler, http.MethodPost, "/v1/shorten", `{"url": "https://example.org"}`)
}

func readCounts(handler http.Handler) string {
	return sendRequest(handler, http.MethodGet, "/control", "").Body.String()
}

func createFaultyHandler(t *testing.T, faultJSON string) http.Handler {
	t.Helper()
	handler := newHandler()
	assertEqual(t, http.StatusNoContent, sendRequest(handler, http.MethodPut, "/control", faultJSON).Code)
	return handler
}

func assertEqual[T comparable](t *testing.T, expected, actual T) {
	t.Helper()
	if actual != expected {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func assertContains(t *testing.T, actual, expected string) {
	t.Helper()
	if !strings.Contains(actual, expected) {
		t.Errorf("expected %q to contain %q", actual, expected)
	}
}

func TestShortenReturnsFixedLink(t *testing.T) {
	assertContains(t, shortenLink(newHandler()).Body.String(), `"short":"https://tiledrop.example/Stub1234"`)
}

func TestImageUploadReturnsFixedURL(t *testing.T) {
	response := sendRequest(newHandler(), http.MethodPost, "/v1/images", "")

	assertContains(t, response.Body.String(), `"url":"https://tiledrop.example/i/StubImage0000000000000.jpg"`)
}

func TestDestinationCheckReturnsNoContent(t *testing.T) {
	assertEqual(t, http.StatusNoContent, sendRequest(newHandler(), http.MethodPost, "/v1/uploads/s3?check=true", "").Code)
}

func TestRefusalCarriesConfiguredStatusAndMessage(t *testing.T) {
	response := shortenLink(createFaultyHandler(t, `{"mode": "refuse", "status": 422, "message": "No."}`))

	assertEqual(t, http.StatusUnprocessableEntity, response.Code)
	assertContains(t, response.Body.String(), `"message":"No."`)
}

func TestFaultEndsAfterCountRequests(t *testing.T) {
	handler := createFaultyHandler(t, `{"mode": "refuse", "status": 503, "count": 2}`)

	actual := [3]int{shortenLink(handler).Code, shortenLink(handler).Code, shortenLink(handler).Code}

	assertEqual(t, [3]int{503, 503, 200}, actual)
}

func TestFaultWithoutCountLastsUntilReset(t *testing.T) {
	handler := createFaultyHandler(t, `{"mode": "refuse", "status": 503}`)
	shortenLink(handler)
	assertEqual(t, http.StatusServiceUnavailable, shortenLink(handler).Code)

	sendRequest(handler, http.MethodDelete, "/control", "")

	assertEqual(t, http.StatusOK, shortenLink(handler).Code)
}

func TestDropClosesConnectionWithoutResponse(t *testing.T) {
	server := httptest.NewServer(createFaultyHandler(t, `{"mode": "drop"}`))
	defer server.Close()

	response, err := server.Client().Post(server.URL+"/v1/shorten", "application/json", nil)

	if err == nil {
		defer response.Body.Close()
		t.Errorf("expected a connection error, actual status %d", response.StatusCode)
	}
}

func TestDelayPostponesResponse(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		handler := createFaultyHandler(t, `{"mode": "delay", "delayMs": 31000}`)
		startTime := time.Now()

		assertEqual(t, http.StatusOK, shortenLink(handler).Code)

		assertEqual(t, 31*time.Second, time.Since(startTime))
	})
}

func TestResetEndsPendingDelay(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		handler := createFaultyHandler(t, `{"mode": "delay", "delayMs": 60000}`)
		go shortenLink(handler)
		synctest.Wait()
		assertContains(t, readCounts(handler), `"pendingCount":1`)

		sendRequest(handler, http.MethodDelete, "/control", "")
		synctest.Wait()

		assertContains(t, readCounts(handler), `"pendingCount":0`)
	})
}

func TestControlCountsRequestsByRoute(t *testing.T) {
	handler := newHandler()
	shortenLink(handler)
	shortenLink(handler)
	sendRequest(handler, http.MethodPost, "/v1/images", "")

	expected := `{"requestCount":3,"pendingCount":0,"routeCounts":{"POST /v1/images":1,"POST /v1/shorten":2}}`
	assertContains(t, readCounts(handler), expected)
}

func TestControlRejectsInvalidFault(t *testing.T) {
	for body, expected := range map[string]string{
		`{"mode": "slow"}`:              "mode must be",
		`{"mode": "refuse"}`:            "status must be",
		`{"mode": "delay", "delay": 5}`: `unknown field "delay"`,
	} {
		response := sendRequest(newHandler(), http.MethodPut, "/control", body)

		assertEqual(t, http.StatusBadRequest, response.Code)
		assertContains(t, response.Body.String(), expected)
	}
}

func TestPreflightSucceedsDuringFault(t *testing.T) {
	response := sendRequest(createFaultyHandler(t, `{"mode": "drop"}`), http.MethodOptions, "/v1/shorten", "")

	assertEqual(t, http.StatusNoContent, response.Code)
	assertEqual(t, "*", response.Header().Get("Access-Control-Allow-Origin"))
}

func TestWildcardListenAddressIsRejected(t *testing.T) {
	if _, err := resolveLoopbackAddress(":0"); err == nil {
		t.Error("expected an error for the wildcard address")
	}
}
