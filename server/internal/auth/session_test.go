package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"layby/dev/testserver"
	"layby/internal/api"
)

func requireSignedOut(t *testing.T, client testserver.Client) {
	t.Helper()
	client.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestEveryAccountOperationRequiresAToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, operation := range []string{
		"DELETE /auth/session", "DELETE /auth/other-sessions", "GET /account", "DELETE /account", "GET /export",
		"GET /sync/progress", "PUT /sync/progress",
		"GET /sync/routes", "PUT /sync/routes", "DELETE /sync/routes", "PUT /sync/routes/key",
	} {
		t.Run(operation, func(t *testing.T) {
			method, path, _ := strings.Cut(operation, " ")

			server.Send(t, method, path, nil).RequireError(t, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		})
	}
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)

	server.Options.Settings.JWTSecret = "another secret"
	replica := server.StartReplica(t)

	requireSignedOut(t, replica.WithHeader("Authorization", "Bearer "+phone.Token))
}

func TestSessionLasts180Days(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)

	server.AdvanceClock(179 * 24 * time.Hour)
	phone.Send(t, http.MethodGet, "/account", nil).RequireStatus(t, http.StatusOK)

	server.AdvanceClock(24 * time.Hour)
	requireSignedOut(t, phone.Client)
}

func TestUnlinkingRevokesOnlyTheCallingToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, otherPhone := server.SignIn(t, email), server.SignIn(t, email)

	phone.Send(t, http.MethodDelete, "/auth/session", nil).RequireStatus(t, http.StatusNoContent)

	requireSignedOut(t, phone.Client)
	otherPhone.Send(t, http.MethodGet, "/account", nil).RequireStatus(t, http.StatusOK)
}

func TestSigningOutOtherPhonesRevokesOnlyTheAccountsOtherTokens(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, lostPhone := server.SignIn(t, email), server.SignIn(t, email)
	otherAccountPhone := server.SignIn(t, "maya@example.com")

	phone.Send(t, http.MethodDelete, "/auth/other-sessions", nil).RequireStatus(t, http.StatusNoContent)

	requireSignedOut(t, lostPhone.Client)
	phone.Send(t, http.MethodGet, "/account", nil).RequireStatus(t, http.StatusOK)
	otherAccountPhone.Send(t, http.MethodGet, "/account", nil).RequireStatus(t, http.StatusOK)
}

func TestCleanupRemovesOnlyExpiredSessionsAndCodeRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn(t, email)
	server.AdvanceClock(180 * 24 * time.Hour)
	newPhone := server.SignIn(t, email)

	server.RunCleanup(t)

	assert.Len(t, server.DumpRows(t, "auth_sessions"), 1)
	assert.Len(t, server.DumpRows(t, "code_requests"), 1)
	newPhone.Send(t, http.MethodGet, "/account", nil).RequireStatus(t, http.StatusOK)
}
