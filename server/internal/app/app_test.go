package app_test

import (
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/samplerecords"
	"layby/dev/testdatabase"
	"layby/dev/testserver"
	"layby/internal/app"
	"layby/internal/database"
)

func TestPendingMigrationStopsTheStart(t *testing.T) {
	t.Parallel()
	db, err := database.Open(t.Context(), testdatabase.Create(t))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	_, err = app.New(t.Context(), app.Options{DB: db})

	assert.ErrorContains(t, err, "layby migrate")
}

func TestServerIsReadyWithoutAMap(t *testing.T) {
	t.Parallel()
	testserver.Start(t).Send(t, http.MethodGet, "/readyz", nil).RequireStatus(t, http.StatusOK)
}

func TestUnmountedDataDirStopsTheStart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn(t, "sam@example.com").EnableRouteSync(t).PushRecords(t, samplerecords.NewRoute("ciphertext"))
	options := server.Options
	options.Settings.DataDir = t.TempDir()

	_, err := app.New(t.Context(), options)

	assert.ErrorContains(t, err, "mount or restore")
}

func TestShutdownFinishesARequestInFlight(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, "sam@example.com")
	blockingTx := server.Options.DB.Begin()
	require.NoError(t, blockingTx.Exec("SELECT FROM accounts FOR UPDATE").Error)
	var tasks sync.WaitGroup
	var response testserver.Response
	tasks.Go(func() { response = phone.GetProgress().SendPush(t, samplerecords.NewStep("Bridge")) })
	testserver.WaitUntil(t, func() bool { return hasBlockedQuery(server) })

	tasks.Go(server.Stop)
	testserver.WaitUntil(t, func() bool { return !isListening(server) })
	require.NoError(t, blockingTx.Commit().Error)
	tasks.Wait()

	response.RequireStatus(t, http.StatusOK)
}

func hasBlockedQuery(server *testserver.Server) bool {
	const query = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	return server.Options.DB.Exec(query).RowsAffected > 0
}

func isListening(server *testserver.Server) bool {
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	return err == nil && connection.Close() == nil
}
