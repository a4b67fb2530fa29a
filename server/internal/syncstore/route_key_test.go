package syncstore_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/api"
)

const otherKeyID = "ffffffffffffffffffffffffffffffff"

func startWithRoutes(t *testing.T) (*testserver.Server, testserver.Phone, testserver.Collection) {
	server := testserver.Start(t)
	phone := server.SignIn(t, email)
	return server, phone, phone.EnableRouteSync(t)
}

func requireKeyMismatch(t *testing.T, response testserver.Response) {
	t.Helper()
	response.RequireError(t, http.StatusConflict, api.ErrorCodeRouteKeyMismatch)
}

func deleteRoutes(t *testing.T, phone testserver.Phone) {
	t.Helper()
	phone.Send(t, http.MethodDelete, "/sync/routes", nil).RequireStatus(t, http.StatusNoContent)
}

func TestRoutesAreRefusedUntilAKeyIsRegistered(t *testing.T) {
	t.Parallel()
	routes := testserver.Start(t).SignIn(t, email).GetRoutes(samplerecords.RouteKeyID)

	requireKeyMismatch(t, routes.SendPush(t, samplerecords.NewRoute("ciphertext")))
}

func TestRegisteringTheSameKeyAgainSucceeds(t *testing.T) {
	t.Parallel()
	_, phone, _ := startWithRoutes(t)

	phone.RegisterRouteKey(t, samplerecords.RouteKeyID).RequireStatus(t, http.StatusNoContent)
}

func TestRegisteringASecondKeyIsRefused(t *testing.T) {
	t.Parallel()
	_, phone, _ := startWithRoutes(t)

	requireKeyMismatch(t, phone.RegisterRouteKey(t, otherKeyID))
}

func TestKeyIsCheckedBeforeTheCursor(t *testing.T) {
	t.Parallel()
	_, phone, _ := startWithRoutes(t)

	requireKeyMismatch(t, phone.GetRoutes(otherKeyID).SendPull(t, "unknown"))
}

func TestOfflinePhoneCannotBringBackDeletedRoutes(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	offlineRoutes := server.SignIn(t, email).GetRoutes(samplerecords.RouteKeyID)
	route := samplerecords.NewRoute("ciphertext")
	routes.PushRecords(t, route)

	deleteRoutes(t, phone)

	requireKeyMismatch(t, offlineRoutes.SendPush(t, route))
}

func TestDeletingRoutesLeavesNoRowCursorOrFile(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	routes.PushRecords(t, samplerecords.NewRoute("ciphertext"))
	routes.PullAll(t)

	deleteRoutes(t, phone)

	assert.Empty(t, server.DumpRows(t, "sync_records", "sync_cursors"))
	assert.Empty(t, server.ListAccountFiles(t, phone))
}

func TestDeletingRoutesFreesTheirQuota(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	routes.PushRecords(t, samplerecords.NewRoute(strings.Repeat("a", 1000)))
	server.ExecSQL(t, "UPDATE accounts SET record_count = 100000, byte_count = ?", 128<<20)

	deleteRoutes(t, phone)

	response := phone.GetProgress().SendPush(t, samplerecords.NewStep("Bridge"))
	assert.Empty(t, testserver.RequireOK[api.PushResult](t, response).Rejected)
}

func TestDeletingRoutesKeepsProgressAndOtherAccountsRoutes(t *testing.T) {
	t.Parallel()
	server, phone, _ := startWithRoutes(t)
	phone.GetProgress().PushRecords(t, samplerecords.NewStep("Bridge"))
	otherRoutes := server.SignIn(t, "maya@example.com").EnableRouteSync(t)
	otherRoutes.PushRecords(t, samplerecords.NewRoute("ciphertext"))

	deleteRoutes(t, phone)

	assert.Len(t, phone.GetProgress().PullAll(t).Records, 1)
	assert.Len(t, otherRoutes.PullAll(t).Records, 1)
}

func TestAccountWithTheSameKeyIDCannotReadAnothersRoutes(t *testing.T) {
	t.Parallel()
	server, _, routes := startWithRoutes(t)

	routes.PushRecords(t, samplerecords.NewRoute("ciphertext"))

	assert.Empty(t, server.SignIn(t, "maya@example.com").EnableRouteSync(t).PullAll(t).Records)
}
