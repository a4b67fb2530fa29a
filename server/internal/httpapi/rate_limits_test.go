package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testserver"
	"layby/internal/api"
	"layby/internal/app"
	"layby/internal/httpapi"
)

func startWithOneSearchAllowed(t *testing.T, trustedProxies string) *testserver.Server {
	return testserver.Start(t, func(options *app.Options) {
		options.RateLimits.Search = httpapi.RateLimit{Interval: time.Hour, Burst: 1}
		require.NoError(t, options.Settings.TrustedProxies.UnmarshalText([]byte(trustedProxies)))
	})
}

func sendForwardedSearch(t *testing.T, server *testserver.Server, clientAddress string) testserver.Response {
	return server.WithHeader("X-Forwarded-For", clientAddress).Send(t, http.MethodPost, "/places/search", api.PlaceSearchRequest{Query: "Mill"})
}

func TestRateLimitSaysWhenToRetry(t *testing.T) {
	t.Parallel()
	server := startWithOneSearchAllowed(t, "127.0.0.1")
	sendForwardedSearch(t, server, "192.0.2.1")

	response := sendForwardedSearch(t, server, "192.0.2.1")

	refusal := response.RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, new(3600), refusal.RetryAfterS)
	assert.Equal(t, "3600", response.Header.Get("Retry-After"))
}

func TestSearchLimitDoesNotAffectSignIn(t *testing.T) {
	t.Parallel()
	server := startWithOneSearchAllowed(t, "")

	sendForwardedSearch(t, server, "")

	server.RequestCode(t, "sam@example.com").RequireStatus(t, http.StatusAccepted)
}

func TestRateLimitIdentifiesTheClient(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name, trustedProxies, firstAddress, secondAddress string
		isSameClient                                      bool
	}{
		{"header of an untrusted peer is ignored", "", "192.0.2.1", "192.0.2.2", true},
		{"header of a trusted proxy is read", "127.0.0.0/8", "192.0.2.1", "192.0.2.2", false},
		{"entries before the proxy's own are ignored", "127.0.0.1", "192.0.2.1", "192.0.2.2, 192.0.2.1", true},
		{"one IPv6 /64 is one client", "127.0.0.1", "2001:db8::1", "2001:db8::2", true},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			server := startWithOneSearchAllowed(t, testCase.trustedProxies)
			sendForwardedSearch(t, server, testCase.firstAddress)

			response := sendForwardedSearch(t, server, testCase.secondAddress)

			assert.Equal(t, testCase.isSameClient, response.Status == http.StatusTooManyRequests)
		})
	}
}
