package syncstore_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/samplerecords"
	"layby/internal/api"
)

func createDriveSessions(recordCount int) []api.SyncRecord {
	records := make([]api.SyncRecord, recordCount)
	for index := range records {
		records[index] = samplerecords.NewDriveSession("Breathing out slowly helped on the approach.")
	}
	return records
}

func TestPullPagesThroughRecordsInRevisionOrder(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	records := createDriveSessions(1003)
	progress.PushRecords(t, records...)

	firstPage := progress.PullPage(t, "")
	lastPage := progress.PullPage(t, firstPage.Cursor)

	assert.Equal(t, api.PullResult{Records: records[:1000], Cursor: firstPage.Cursor, HasMore: true, RemainingCount: 3}, firstPage)
	assert.Equal(t, api.PullResult{Records: records[1000:], Cursor: lastPage.Cursor}, lastPage)
}

func TestPullWithoutChangesKeepsTheCursor(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	progress.PushRecords(t, samplerecords.NewStep("Bridge"))
	cursor := progress.PullAll(t).Cursor

	assert.Equal(t, api.PullResult{Records: []api.SyncRecord{}, Cursor: cursor}, progress.PullPage(t, cursor))
}

func TestPullsDuringParallelPushesSkipNoRecord(t *testing.T) {
	t.Parallel()
	_, progress := startWithProgress(t)
	records := createDriveSessions(100)
	var pushes sync.WaitGroup
	for phoneRecords := range slices.Chunk(records, 10) {
		pushes.Go(func() {
			for _, record := range phoneRecords {
				progress.PushRecords(t, record)
			}
		})
	}

	var pulledRecords []api.SyncRecord
	cursor := ""
	for range 30 {
		page := progress.PullPage(t, cursor)
		pulledRecords, cursor = append(pulledRecords, page.Records...), page.Cursor
	}
	pushes.Wait()

	assert.ElementsMatch(t, records, append(pulledRecords, progress.PullPage(t, cursor).Records...))
}
