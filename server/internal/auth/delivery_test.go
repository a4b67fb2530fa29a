package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testserver"
	"layby/internal/api"
	"layby/internal/app"
	"layby/internal/config"
)

func waitForJobFailure(t *testing.T, server *testserver.Server) {
	testserver.WaitUntil(t, func() bool { return strings.Contains(server.ReadLog(t), "job failed") })
}

func waitForEmptyQueue(t *testing.T, server *testserver.Server) {
	inspector := asynq.NewInspector(asynq.RedisClientOpt{Addr: server.Redis.Addr()})
	defer inspector.Close()
	testserver.WaitUntil(t, func() bool {
		queue, err := inspector.GetQueueInfo(server.GetQueueName())
		return err == nil && queue.Size == 0
	})
}

func TestRequestThatCannotBeQueuedUsesNoQuota(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Redis.SetError("ERR simulated failure")
	server.RequestCode(t, email).RequireError(t, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	server.Redis.SetError("")

	server.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
}

func TestMailIsRetriedAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, server.Inbox.Stop())
	server.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
	waitForJobFailure(t, server)

	require.NoError(t, server.Inbox.Start())

	server.VerifyCode(t, email, server.WaitForCode(t, email, 1)).RequireStatus(t, http.StatusOK)
}

func TestMailIsNotRetriedAfterItsCodeExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, server.Inbox.Stop())
	server.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
	waitForJobFailure(t, server)

	server.AdvanceClock(10 * time.Minute)
	require.NoError(t, server.Inbox.Start())
	waitForEmptyQueue(t, server)

	assert.Empty(t, server.Inbox.ListMessages(email))
}

func TestOnlyTheNewestRequestIsMailedAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, server.Inbox.Stop())
	for range 3 {
		server.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
		server.AdvanceClock(time.Minute)
	}

	require.NoError(t, server.Inbox.Start())
	waitForEmptyQueue(t, server)

	assert.Len(t, server.Inbox.ListMessages(email), 1)
}

func TestRejectedRecipientIsDroppedWithoutBeingLogged(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.RequestCode(t, "sam@example.invalid").RequireStatus(t, http.StatusAccepted)
	waitForEmptyQueue(t, server)

	assert.Contains(t, server.ReadLog(t), "status 550")
	assert.NotContains(t, server.ReadLog(t), "sam@")
}

func TestAddressWithoutAnAccountIsForgottenOnceItsMailIsSent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.ReceiveCode(t, email)
	waitForEmptyQueue(t, server)

	assert.NotContains(t, strings.Join(server.DumpRows(t, testserver.AccountTables...), "\n"), email)
}

func TestSchemeSMTPDoesNotFallBackToPlaintext(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) { options.Settings.SMTPServer.Scheme = config.SchemeStartTLS })

	server.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
	waitForJobFailure(t, server)

	assert.Empty(t, server.Inbox.ListMessages(email))
}
