package syncstore_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/api"
)

func backUpDatabase(t *testing.T, server *testserver.Server) (restoreDatabase func()) {
	for _, table := range testserver.AccountTables {
		server.ExecSQL(t, fmt.Sprintf("CREATE TABLE backup_%[1]s AS TABLE %[1]s", table))
	}
	return func() {
		server.ExecSQL(t, "TRUNCATE "+strings.Join(testserver.AccountTables, ", "))
		for _, table := range testserver.AccountTables {
			server.ExecSQL(t, fmt.Sprintf("INSERT INTO %[1]s TABLE backup_%[1]s", table))
		}
	}
}

func requireUnknownCursor(t *testing.T, collection testserver.Collection, cursor string) {
	t.Helper()
	collection.SendPull(t, cursor).RequireError(t, http.StatusGone, api.ErrorCodeCursorUnknown)
}

func TestMalformedCursorIsUnknown(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)

	requireUnknownCursor(t, progress, "%00%ff")
}

func TestCursorOfAnotherAccountIsUnknown(t *testing.T) {
	t.Parallel()
	server, progress := startWithProgress(t)

	otherCursor := server.SignIn(t, "maya@example.com").GetProgress().PullAll(t).Cursor

	requireUnknownCursor(t, progress, otherCursor)
}

func TestRestoredDatabaseDoesNotKnowALaterCursorEvenAtTheSameRevision(t *testing.T) {
	t.Parallel()
	server, progress := startWithProgress(t)
	restoreDatabase := backUpDatabase(t, server)
	progress.PushRecords(t, samplerecords.NewStep("Before the restore"))
	lostCursor := progress.PullAll(t).Cursor

	restoreDatabase()
	progress.PushRecords(t, samplerecords.NewStep("After the restore"))
	progress.PullAll(t)

	requireUnknownCursor(t, progress, lostCursor)
}

func TestPushRepairsARestoredRowWhoseBlobIsGone(t *testing.T) {
	t.Parallel()
	server, _, routes := startWithRoutes(t)
	route := samplerecords.NewRoute("first")
	routes.PushRecords(t, route)
	restoreDatabase := backUpDatabase(t, server)
	editedRoute := samplerecords.EditField(route, "ciphertext", "AAAA", 2)
	routes.PushRecords(t, editedRoute)
	restoreDatabase()
	require.Empty(t, routes.PullAll(t).Records)

	routes.PushRecords(t, editedRoute)

	assert.Equal(t, []api.SyncRecord{editedRoute}, routes.PullAll(t).Records)
}

func TestCleanupRemovesOldCursorsExceptTheNewest(t *testing.T) {
	t.Parallel()
	server, progress := startWithProgress(t)
	supersededCursor := progress.PullAll(t).Cursor
	progress.PushRecords(t, samplerecords.NewStep("Bridge"))
	newestCursor := progress.PullAll(t).Cursor
	server.AdvanceClock(90 * 24 * time.Hour)

	server.RunCleanup(t)

	requireUnknownCursor(t, progress, supersededCursor)
	progress.SendPull(t, newestCursor).RequireStatus(t, http.StatusOK)
}
