package main

import (
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
)

const (
	modeDelay  = "delay"
	modeRefuse = "refuse"
	modeDrop   = "drop"
)

// fault is the body of PUT /control. Its zero value is no fault.
type fault struct {
	Mode    string `json:"mode"`
	Count   uint   `json:"count"`
	DelayMs uint32 `json:"delayMs"`
	Status  int    `json:"status"`
	Code    string `json:"code"`
	Message string `json:"message"`
}

func parseFault(body io.Reader) (fault, error) {
	parsed := fault{Code: "invalid_request"}
	decoder := json.NewDecoder(body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&parsed); err != nil {
		return fault{}, err
	}
	if parsed.Mode != modeDelay && parsed.Mode != modeRefuse && parsed.Mode != modeDrop {
		return fault{}, fmt.Errorf("mode must be delay, refuse or drop, but is %q", parsed.Mode)
	}
	if parsed.Mode == modeRefuse && (parsed.Status < 200 || parsed.Status > 599) {
		return fault{}, fmt.Errorf("status must be from 200 to 599, but is %d", parsed.Status)
	}
	parsed.Message = cmp.Or(parsed.Message, http.StatusText(parsed.Status))
	return parsed, nil
}
