package syncevents_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/api"
)

const (
	email             = "sam@example.com"
	closeUnauthorized = 4401
)

func pushStep(t *testing.T, phone testserver.Phone) {
	phone.GetProgress().PushRecords(t, samplerecords.NewStep("Bridge"))
}

func TestPushNotifiesAPhoneOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replica := server.StartReplica(t)
	phone, otherPhone := server.SignIn(t, email), server.SignIn(t, email)
	socket := replica.SubscribeToEvents(t, otherPhone.Token)

	pushStep(t, phone)

	socket.RequireEvent(t, api.SyncEventTypeChanged)
}

func TestPushNotifiesAPhoneOnTheSameReplicaWithRedisDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, otherPhone := server.SignIn(t, email), server.SignIn(t, email)
	socket := server.SubscribeToEvents(t, otherPhone.Token)
	server.Redis.Close()

	pushStep(t, phone)

	socket.RequireEvent(t, api.SyncEventTypeChanged)
}

func TestPushNotifiesNeitherItsSourceNorAnotherAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, otherAccountPhone := server.SignIn(t, email), server.SignIn(t, "maya@example.com")
	sourceSocket := server.SubscribeToEvents(t, phone.Token)
	otherAccountSocket := server.SubscribeToEvents(t, otherAccountPhone.Token)

	pushStep(t, phone)
	server.Stop()

	sourceSocket.RequireClose(t, websocket.CloseGoingAway)
	otherAccountSocket.RequireClose(t, websocket.CloseGoingAway)
}

func TestPhonesAreToldToPullWhenRedisReturns(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.SubscribeToEvents(t, server.SignIn(t, email).Token)
	server.Redis.Close()

	require.NoError(t, server.Redis.Restart())

	socket.RequireEvent(t, api.SyncEventTypeChanged)
}

func TestInvalidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	testserver.Start(t).OpenSocket(t, "invalid").RequireClose(t, closeUnauthorized)
}

func TestRevocationClosesTheSocket(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/auth/other-sessions", "/account"} {
		t.Run(path, func(t *testing.T) {
			server := testserver.Start(t)
			phone, lostPhone := server.SignIn(t, email), server.SignIn(t, email)
			socket := server.SubscribeToEvents(t, lostPhone.Token)

			phone.Send(t, http.MethodDelete, path, nil).RequireStatus(t, http.StatusNoContent)

			socket.RequireClose(t, closeUnauthorized)
		})
	}
}

func TestSocketBeyondTheAccountsLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)
	for range 20 {
		server.SubscribeToEvents(t, phone.Token)
	}

	server.OpenSocket(t, phone.Token).RequireClose(t, websocket.CloseTryAgainLater)
}

func TestRequestWithoutAnUpgradeIsRefused(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).Send(t, http.MethodGet, "/sync/events", nil)

	response.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
