package httpapi_test

import (
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/testserver"
	"layby/internal/api"
)

func TestUnknownOperationGetsTheErrorEnvelope(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, path := range []string{"/unknown", "/auth/verify", "/static/unknown"} {
		server.Send(t, http.MethodGet, path, nil).RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestSchemaViolationNamesItsField(t *testing.T) {
	t.Parallel()
	body := []byte(`{"origin": {}, "destination": {}, "stops": [{}, {"lat": 91, "lng": 0}]}`)

	response := testserver.Start(t).Send(t, http.MethodPost, "/routes/search", body)

	refusal := response.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Equal(t, new("stops.1.lat"), refusal.Field)
}

func TestOversizedBodyIsRefusedWithTheLimit(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).RequestCode(t, strings.Repeat("a", 32<<10))

	refusal := response.RequireError(t, http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	assert.Contains(t, refusal.Message, "32768 bytes")
}

func TestResponsesForbidCaching(t *testing.T) {
	t.Parallel()
	phone := testserver.Start(t).SignIn(t, "sam@example.com")

	assert.Equal(t, "no-store", phone.GetProgress().SendPull(t, "").Header.Get("Cache-Control"))
}

func TestRequestLogOmitsTheAddressTheQueryAndTheBody(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Send(t, http.MethodPost, "/places/search?label=private", api.PlaceSearchRequest{Query: "private"})
	server.Send(t, http.MethodPost, "/routes/search", []byte(`{"origin": "private"}`))
	server.Send(t, http.MethodGet, "/private", nil)
	server.Stop()

	log := server.ReadLog(t)
	assert.Contains(t, log, `"route":"/places/search"`)
	assert.NotContains(t, log, "private")
	assert.NotContains(t, log, "127.0.0.1")
}

type disconnectedWriter struct {
	http.ResponseWriter
}

func (disconnectedWriter) Write([]byte) (int, error) {
	return 0, &net.OpError{Op: "write", Addr: &net.TCPAddr{IP: net.ParseIP("192.0.2.1")}, Err: syscall.EPIPE}
}

func TestDisconnectDuringAResponseDoesNotLogTheAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.App.Handler.ServeHTTP(disconnectedWriter{httptest.NewRecorder()}, httptest.NewRequest(http.MethodGet, "/healthz", nil))

	assert.Contains(t, server.ReadLog(t), "/healthz")
	assert.NotContains(t, server.ReadLog(t), "192.0.2.1")
}
