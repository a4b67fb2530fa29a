package syncstore_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/api"
)

const email = "sam@example.com"

func startWithProgress(t testing.TB) (*testserver.Server, testserver.Collection) {
	server := testserver.Start(t)
	return server, server.SignIn(t, email).GetProgress()
}

func TestSecondPhoneRestoresEveryRecordType(t *testing.T) {
	t.Parallel()
	server, progress := startWithProgress(t)
	profile := samplerecords.NewRecord("profile", map[string]any{"goals": []any{"Visit Dad"}, "activeStepId": nil})
	profile.ID = uuid.Nil.String()
	exerciseSession := samplerecords.NewRecord("exerciseSession",
		map[string]any{"kind": "reset30", "startedAt": "2027-01-09T09:00:00.000Z", "secondsDone": 30.0})
	records := []api.SyncRecord{profile, samplerecords.NewStep("Bridge"), samplerecords.NewDriveSession("Went well"), exerciseSession}

	progress.PushRecords(t, records...)

	assert.Equal(t, records, server.SignIn(t, email).GetProgress().PullAll(t).Records)
}

func TestEditsOfDifferentFieldsBothSurvive(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	step := samplerecords.NewStep("Bridge")
	renamedStep := samplerecords.EditField(step, "title", "Long bridge", 2)

	progress.PushRecords(t, renamedStep)
	progress.PushRecords(t, samplerecords.EditField(step, "level", 5.0, 3))

	assert.Equal(t, []api.SyncRecord{samplerecords.EditField(renamedStep, "level", 5.0, 3)}, progress.PullAll(t).Records)
}

func TestRecordRepeatedInOnePushIsMerged(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	step := samplerecords.NewStep("Bridge")
	renamedStep := samplerecords.EditField(step, "title", "Long bridge", 2)

	progress.PushRecords(t, renamedStep, step)

	assert.Equal(t, []api.SyncRecord{renamedStep}, progress.PullAll(t).Records)
}

func TestTombstoneWinsOverALaterEdit(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	step := samplerecords.NewStep("Bridge")
	progress.PushRecords(t, step)
	progress.PushRecords(t, samplerecords.NewTombstone(step))

	progress.PushRecords(t, samplerecords.EditField(step, "title", "Long bridge", 2))

	assert.Equal(t, []api.SyncRecord{samplerecords.NewTombstone(step)}, progress.PullAll(t).Records)
}

func TestContentSentWithATombstoneIsDropped(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	step := samplerecords.NewStep("Bridge")
	step.Deleted = true

	progress.PushRecords(t, step)

	assert.Equal(t, []api.SyncRecord{samplerecords.NewTombstone(step)}, progress.PullAll(t).Records)
}

func TestUnchangedRecordGetsANewRevision(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	step := samplerecords.NewStep("Bridge")
	progress.PushRecords(t, step)
	cursor := progress.PullAll(t).Cursor

	progress.PushRecords(t, step)

	assert.Equal(t, []api.SyncRecord{step}, progress.PullPage(t, cursor).Records)
}

func TestUnknownFieldSurvivesAPushFromAnOlderApp(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	step := samplerecords.NewStep("Bridge")
	extendedStep := samplerecords.EditField(step, "futureField", map[string]any{"items": []any{1.5, nil}}, 2)
	progress.PushRecords(t, extendedStep)

	progress.PushRecords(t, step)

	assert.Equal(t, []api.SyncRecord{extendedStep}, progress.PullAll(t).Records)
}

func TestNotesComeBackUnchanged(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	records := []api.SyncRecord{
		samplerecords.NewDriveSession("before\x00after"),
		samplerecords.NewDriveSession("it's <b>\"fine\"</b> \\ ? $1 @name\r\n"),
		samplerecords.NewDriveSession(strings.Repeat("🚗", 280)),
	}

	progress.PushRecords(t, records...)

	assert.Equal(t, records, progress.PullAll(t).Records)
}

func TestAccountsWithTheSameRecordIDDoNotShareIt(t *testing.T) {
	t.Parallel()
	server, progress := startWithProgress(t)
	otherProgress := server.SignIn(t, "maya@example.com").GetProgress()
	step := samplerecords.NewStep("Bridge")
	progress.PushRecords(t, step)

	otherProgress.PushRecords(t, samplerecords.NewTombstone(step))

	assert.Equal(t, []api.SyncRecord{step}, progress.PullAll(t).Records)
	assert.Equal(t, []api.SyncRecord{samplerecords.NewTombstone(step)}, otherProgress.PullAll(t).Records)
}
