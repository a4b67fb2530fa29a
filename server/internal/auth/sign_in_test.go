package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testserver"
	"layby/internal/api"
)

const email = "sam@example.com"

func TestMailCarriesTheCodeInTextAndHTML(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	code := server.ReceiveCode(t, email)

	require.Len(t, code, 6)
	assert.Contains(t, server.Inbox.ListMessages(email)[0].HTML, ">"+code+"<")
}

func TestSecondSignInReachesTheSameAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	firstPhone, secondPhone := server.SignIn(t, email), server.SignIn(t, email)

	assert.Equal(t, firstPhone.AccountID, secondPhone.AccountID)
}

func TestSignInAcceptsInputAsTyped(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.RequestCode(t, " Sam@Example.com ").RequireStatus(t, http.StatusAccepted)
	code := server.WaitForCode(t, email, 1)

	response := server.VerifyCode(t, "SAM@example.COM", code[:3]+" "+code[3:])

	response.RequireStatus(t, http.StatusOK)
}

func TestInvalidAddressNamesItsField(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	refusal := server.RequestCode(t, "sam@").RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidEmail)

	assert.Equal(t, new("email"), refusal.Field)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.ReceiveCode(t, email)

	statusCounts := sendInParallel(10, func() testserver.Response { return server.VerifyCode(t, email, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, statusCounts)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.ReceiveCode(t, email)

	server.AdvanceClock(10 * time.Minute)

	server.VerifyCode(t, email, code).RequireError(t, http.StatusBadRequest, api.ErrorCodeCodeExpired)
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	previousCode := server.ReceiveCode(t, email)
	server.AdvanceClock(time.Minute)

	server.ReceiveCode(t, email)

	server.VerifyCode(t, email, previousCode).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeDoesNotWorkForAnotherAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ReceiveCode(t, email)

	otherCode := server.ReceiveCode(t, "maya@example.com")

	server.VerifyCode(t, email, otherCode).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidCode)
}
