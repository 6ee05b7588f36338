package main

import (
	"encoding/json"
	"net/http"
)

var (
	fixedLink = map[string]string{
		"short":       "https://tiledrop.example/Stub1234",
		"code":        "Stub1234",
		"deleteToken": "stub-link-token",
	}
	fixedImage = map[string]string{
		"url":         "https://tiledrop.example/i/StubImage0000000000000.jpg",
		"id":          "StubImage0000000000000",
		"deleteToken": "stub-image-token",
	}
	fixedUpload = map[string]string{
		"path": "stub/upload",
		"url":  "https://files.tiledrop.example/stub/upload",
	}
)

func newHandler() http.Handler {
	control := newController()
	mux := http.NewServeMux()
	mux.HandleFunc("GET /healthz", func(http.ResponseWriter, *http.Request) {})
	mux.HandleFunc("GET /control", control.reportCounts)
	mux.HandleFunc("PUT /control", control.setFault)
	mux.HandleFunc("DELETE /control", control.resetState)

	mux.HandleFunc("POST /v1/shorten", control.injectFault(handleShorten))
	mux.HandleFunc("POST /v1/images", control.injectFault(handleImage))
	mux.HandleFunc("POST /v1/uploads/s3", control.injectFault(handleUpload))
	mux.HandleFunc("POST /v1/uploads/sftp", control.injectFault(handleUpload))
	mux.HandleFunc("DELETE /v1/links/{code}", control.injectFault(handleDelete))
	mux.HandleFunc("DELETE /v1/images/{id}", control.injectFault(handleDelete))
	return allowAllOrigins(mux)
}

func handleShorten(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, http.StatusOK, fixedLink)
}

func handleImage(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, http.StatusOK, fixedImage)
}

func handleUpload(writer http.ResponseWriter, request *http.Request) {
	if query := request.URL.Query(); query.Get("probe") == "true" || query.Get("check") == "true" {
		writer.WriteHeader(http.StatusNoContent)
		return
	}
	writeJSON(writer, http.StatusOK, fixedUpload)
}

func handleDelete(writer http.ResponseWriter, _ *http.Request) {
	writer.WriteHeader(http.StatusNoContent)
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body)
}

func allowAllOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Access-Control-Allow-Origin", "*")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		writer.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, DELETE")
		// The wildcard does not cover Authorization.
		writer.Header().Set("Access-Control-Allow-Headers", "Authorization, *")
		writer.WriteHeader(http.StatusNoContent)
	})
}
