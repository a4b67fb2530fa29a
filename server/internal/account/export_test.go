package account_test

import (
	"net/http"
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
