package syncstore_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/api"
)

func requireRejection(t *testing.T, response testserver.Response, record api.SyncRecord, expectedCode api.RejectedRecordCode) {
	t.Helper()
	rejected := testserver.RequireOK[api.PushResult](t, response).Rejected
	require.Equal(t, []api.RejectedRecord{{ID: record.ID, Code: expectedCode}}, rejected)
}

func TestInvalidRecordDoesNotBlockTheOthers(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	validStep, invalidStep := samplerecords.NewStep("Bridge"), samplerecords.NewStep("")

	response := progress.SendPush(t, invalidStep, validStep)

	requireRejection(t, response, invalidStep, api.RejectedRecordCodeInvalidRecord)
	assert.Equal(t, []api.SyncRecord{validStep}, progress.PullAll(t).Records)
}

func TestMalformedRecordsAreRejected(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)

	for name, corruptRecord := range map[string]func(*api.SyncRecord){
		"id is not a UUID":        func(record *api.SyncRecord) { record.ID = "1" },
		"id is upper case":        func(record *api.SyncRecord) { record.ID = "5B0E7C1A-3F52-4D19-8A67-0C9D2E4F6A81" },
		"note is too long":        func(record *api.SyncRecord) { record.Data["note"] = strings.Repeat("a", 281) },
		"comfort is out of range": func(record *api.SyncRecord) { record.Data["comfort"] = 6 },
		"startedAt is not a time": func(record *api.SyncRecord) { record.Data["startedAt"] = "yesterday" },
		"stepId is not a UUID":    func(record *api.SyncRecord) { record.Data["stepId"] = "1" },
		"version is malformed":    func(record *api.SyncRecord) { record.Versions["note"] = "1-0" },
		"field has no version":    func(record *api.SyncRecord) { delete(record.Versions, "note") },
		"version has no field":    func(record *api.SyncRecord) { delete(record.Data, "note") },
		"profile has another id":  func(record *api.SyncRecord) { record.Type = "profile" },
		"profile is deleted": func(record *api.SyncRecord) {
			record.Type, record.ID, record.Deleted = "profile", uuid.Nil.String(), true
		},
	} {
		t.Run(name, func(t *testing.T) {
			record := samplerecords.NewDriveSession("")
			corruptRecord(&record)

			requireRejection(t, progress.SendPush(t, record), record, api.RejectedRecordCodeInvalidRecord)
		})
	}
}

func TestProgressDoesNotAcceptARoute(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	route := samplerecords.NewRoute("ciphertext")

	requireRejection(t, progress.SendPush(t, route), route, api.RejectedRecordCodeUnknownType)
}

func TestRecordOverTheSizeLimitIsRejected(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	step := samplerecords.EditField(samplerecords.NewStep("Bridge"), "futureField", strings.Repeat("a", 16<<10), 2)

	requireRejection(t, progress.SendPush(t, step), step, api.RejectedRecordCodeRecordTooLarge)
}

func TestPushOfMoreThan200RecordsIsRefused(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)

	response := progress.SendPush(t, createDriveSessions(201)...)

	refusal := response.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Equal(t, new("records"), refusal.Field)
}

func TestRecordBeyondTheAccountsRecordLimitIsRejected(t *testing.T) {
	t.Parallel()
	server, progress := startWithProgress(t)
	server.ExecSQL(t, "UPDATE accounts SET record_count = 99999")
	records := createDriveSessions(2)

	requireRejection(t, progress.SendPush(t, records...), records[1], api.RejectedRecordCodeQuotaExceeded)
}

func TestDeletionFreesBytesInAFullAccount(t *testing.T) {
	t.Parallel()
	server, progress := startWithProgress(t)
	driveSession, step := samplerecords.NewDriveSession(""), samplerecords.NewStep("Bridge")
	progress.PushRecords(t, driveSession)
	server.ExecSQL(t, "UPDATE accounts SET byte_count = ?", 128<<20)
	requireRejection(t, progress.SendPush(t, step), step, api.RejectedRecordCodeQuotaExceeded)

	progress.PushRecords(t, samplerecords.NewTombstone(driveSession), step)

	assert.Contains(t, progress.PullAll(t).Records, step)
}
