package syncstore_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/samplerecords"
	"layby/internal/api"
)

func TestRouteWithAPlaintextFieldIsNeitherStoredNorLogged(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	route := samplerecords.EditField(samplerecords.NewRoute("ciphertext"), "label", "12 Mill Lane", 2)

	response := routes.SendPush(t, route)

	requireRejection(t, response, route, api.RejectedRecordCodeInvalidRecord)
	assert.Empty(t, server.DumpRows(t, "sync_records"))
	assert.Empty(t, server.ListAccountFiles(t, phone))
	assert.NotContains(t, server.ReadLog(t)+server.Redis.Dump(), "Mill Lane")
}

func TestEditReplacesTheBlob(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	route := samplerecords.NewRoute("ciphertext")
	routes.PushRecords(t, route)
	editedRoute := samplerecords.EditField(route, "ciphertext", "AAAA", 2)

	routes.PushRecords(t, editedRoute)

	assert.Equal(t, []api.SyncRecord{editedRoute}, routes.PullAll(t).Records)
	assert.Len(t, server.ListAccountFiles(t, phone), 1)
}

func TestStaleRouteKeepsTheNewerBlob(t *testing.T) {
	t.Parallel()
	_, _, routes := startWithRoutes(t)
	route := samplerecords.NewRoute("ciphertext")
	editedRoute := samplerecords.EditField(route, "ciphertext", "AAAA", 2)
	routes.PushRecords(t, editedRoute)

	routes.PushRecords(t, route)

	assert.Equal(t, []api.SyncRecord{editedRoute}, routes.PullAll(t).Records)
}

func TestTombstoneRemovesTheBlob(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	route := samplerecords.NewRoute("ciphertext")
	routes.PushRecords(t, route)

	routes.PushRecords(t, samplerecords.NewTombstone(route))

	assert.Empty(t, server.ListAccountFiles(t, phone))
}

func TestTruncatedBlobDoesNotBlockTheOtherRoutes(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	routes.PushRecords(t, samplerecords.NewRoute("truncated"))
	require.NoError(t, os.Truncate(server.ListAccountFiles(t, phone)[0], 5))
	intactRoute := samplerecords.NewRoute("intact")

	routes.PushRecords(t, intactRoute)

	assert.Equal(t, []api.SyncRecord{intactRoute}, routes.PullAll(t).Records)
}

func TestLargeRoutesAreSplitAcrossPages(t *testing.T) {
	t.Parallel()
	_, _, routes := startWithRoutes(t)
	for range 4 {
		routes.PushRecords(t, samplerecords.NewRoute(strings.Repeat("a", 80_000)))
	}

	page := routes.PullPage(t, "")

	assert.Equal(t, 1, page.RemainingCount)
}

func TestCleanupRemovesOnlyOldUnreferencedFiles(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	routes.PushRecords(t, samplerecords.NewRoute("ciphertext"))
	blobPaths := server.ListAccountFiles(t, phone)
	orphanPath := filepath.Join(server.GetAccountDirectory(phone), "ORPHAN")
	require.NoError(t, os.WriteFile(orphanPath, nil, 0o600))
	server.RunCleanup(t)
	require.FileExists(t, orphanPath)

	server.AdvanceClock(time.Hour)
	server.RunCleanup(t)

	assert.Equal(t, blobPaths, server.ListAccountFiles(t, phone))
}

func TestCleanupFinishesAnInterruptedAccountDeletion(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	routes.PushRecords(t, samplerecords.NewRoute("ciphertext"))
	server.ExecSQL(t, "DELETE FROM accounts")
	server.AdvanceClock(time.Hour)

	server.RunCleanup(t)

	assert.NoDirExists(t, server.GetAccountDirectory(phone))
}

func TestCleanupResetsRouteCursorsOnlyWhenABlobIsMissing(t *testing.T) {
	t.Parallel()
	server, phone, routes := startWithRoutes(t)
	routes.PushRecords(t, samplerecords.NewRoute("ciphertext"))
	cursor := routes.PullAll(t).Cursor
	server.RunCleanup(t)
	routes.SendPull(t, cursor).RequireStatus(t, http.StatusOK)

	require.NoError(t, os.RemoveAll(server.GetAccountDirectory(phone)))
	server.RunCleanup(t)

	requireUnknownCursor(t, routes, cursor)
}
