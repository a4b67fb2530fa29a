package account_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/api"
)

func fetchExport[Body any](t *testing.T, phone testserver.Phone) Body {
	t.Helper()
	return testserver.RequireOK[Body](t, phone.Send(t, http.MethodGet, "/export", nil))
}

func TestExportHoldsTheAccountsLiveRecords(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createFilledAccount(t, server, "maya@example.com")
	phone := server.SignIn(t, email)
	records := []api.SyncRecord{samplerecords.NewStep("Bridge"), samplerecords.NewDriveSession("Went well")}
	route := samplerecords.NewRoute("ciphertext")
	phone.GetProgress().PushRecords(t, records[0], samplerecords.NewTombstone(samplerecords.NewStep("Deleted")), records[1])
	phone.EnableRouteSync(t).PushRecords(t, route)

	export := fetchExport[api.CloudExport](t, phone)

	assert.Equal(t, records, export.Records)
	assert.Equal(t, []api.SyncRecord{route}, export.EncryptedRecords)
}

func TestExportOfAnEmptyAccountMatchesTheContract(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)

	export := fetchExport[map[string]any](t, testserver.Start(t).SignIn(t, email))

	assert.NoError(t, spec.Components.Schemas["CloudExport"].Value.VisitJSON(export))
	assert.EqualValues(t, 1, export["formatVersion"])
}

func TestExportSpansPages(t *testing.T) {
	t.Parallel()
	phone := testserver.Start(t).SignIn(t, email)
	steps := make([]api.SyncRecord, 1001)
	for index := range steps {
		steps[index] = samplerecords.NewStep("Bridge")
	}
	phone.GetProgress().PushRecords(t, steps...)

	assert.Equal(t, steps, fetchExport[api.CloudExport](t, phone).Records)
}

func TestExportLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)

	fetchExport[api.CloudExport](t, phone)

	assert.Empty(t, server.ListAccountFiles(t, phone))
}

func TestExportListsARouteWithADamagedBlobAsMissing(t *testing.T) {
	t.Parallel()
	damageByName := map[string]func(path string) error{
		"removed":   os.Remove,
		"truncated": func(path string) error { return os.Truncate(path, 5) },
	}
	for name, damageBlob := range damageByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			phone := server.SignIn(t, email)
			routes := phone.EnableRouteSync(t)
			lostRoute, intactRoute := samplerecords.NewRoute("lost"), samplerecords.NewRoute("intact")
			routes.PushRecords(t, lostRoute)
			require.NoError(t, damageBlob(server.ListAccountFiles(t, phone)[0]))
			routes.PushRecords(t, intactRoute)

			export := fetchExport[api.CloudExport](t, phone)

			assert.Equal(t, []api.RecordReference{{Type: lostRoute.Type, ID: lostRoute.ID}}, export.MissingRecords)
			assert.Equal(t, []api.SyncRecord{intactRoute}, export.EncryptedRecords)
		})
	}
}

func TestExportResetsRouteCursorsOnlyWhenABlobIsMissing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)
	routes := phone.EnableRouteSync(t)
	routes.PushRecords(t, samplerecords.NewRoute("ciphertext"))
	cursor := routes.PullAll(t).Cursor
	fetchExport[api.CloudExport](t, phone)
	routes.SendPull(t, cursor).RequireStatus(t, http.StatusOK)

	require.NoError(t, os.Remove(server.ListAccountFiles(t, phone)[0]))
	fetchExport[api.CloudExport](t, phone)

	routes.SendPull(t, cursor).RequireStatus(t, http.StatusGone)
}

func TestExportIsCompleteAfterALostRouteIsPushedAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)
	routes := phone.EnableRouteSync(t)
	route := samplerecords.NewRoute("ciphertext")
	routes.PushRecords(t, route)
	require.NoError(t, os.Remove(server.ListAccountFiles(t, phone)[0]))

	routes.PushRecords(t, route)

	export := fetchExport[api.CloudExport](t, phone)
	assert.Equal(t, []api.SyncRecord{route}, export.EncryptedRecords)
	assert.Empty(t, export.MissingRecords)
}
