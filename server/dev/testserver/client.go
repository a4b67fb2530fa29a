package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"layby/internal/api"
)

// Client sends requests to a Server.
type Client struct {
	URL        string
	header     http.Header
	httpClient *http.Client
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// WithHeader returns a copy that also sends the given header.
func (c Client) WithHeader(name, value string) Client {
	header := http.Header{}
	maps.Copy(header, c.header)
	header.Set(name, value)
	c.header = header
	return c
}

// Send sends body as JSON. A []byte is sent unchanged, and nil sends no body.
func (c Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	maps.Copy(request.Header, c.header)

	response, err := c.httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}
}

// RequireOK requires status 200 and returns the decoded body.
func RequireOK[Body any](t testing.TB, response Response) Body {
	t.Helper()
	response.RequireStatus(t, http.StatusOK)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus stops the test, showing the body, unless the response has expectedStatus.
func (r Response) RequireStatus(t testing.TB, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireError requires an error response with expectedStatus and expectedCode, and returns its body.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedCode api.ErrorCode) api.Error {
	t.Helper()
	r.RequireStatus(t, expectedStatus)
	var body api.Error
	require.NoError(t, json.Unmarshal(r.Body, &body))
	require.Equal(t, expectedCode, body.Code)
	return body
}
