// Package samplerecords builds valid sync records for tests, benchmarks and the drill.
package samplerecords

import (
	"encoding/base64"
	"fmt"
	"maps"

	"github.com/google/uuid"

	"layby/internal/api"
)

// RouteKeyID is a well-formed route key id.
const RouteKeyID = "0123456789abcdef0123456789abcdef"

// NewRecord returns a record with a random id and every field at version 1.
func NewRecord(recordType string, data map[string]any) api.SyncRecord {
	versions := map[string]string{}
	for field := range data {
		versions[field] = formatVersion(1)
	}
	return api.SyncRecord{Type: recordType, ID: uuid.NewString(), Data: data, Versions: versions}
}

// NewStep returns a practice step. Its numbers are float64, as in a decoded response.
func NewStep(title string) api.SyncRecord {
	return NewRecord("step", map[string]any{"title": title, "situation": "bridges", "level": 2.0, "order": 0.0})
}

// NewDriveSession returns a drive session with a reflection.
func NewDriveSession(note string) api.SyncRecord {
	return NewRecord("driveSession", map[string]any{
		"stepId":            uuid.NewString(),
		"stepTitle":         "Cross short bridge",
		"situation":         "bridges",
		"level":             2.0,
		"startedAt":         "2027-01-09T09:00:00.000Z",
		"movingStartedAt":   "2027-01-09T09:01:00.000Z",
		"parkedConfirmedAt": "2027-01-09T09:20:00.000Z",
		"expectedComfort":   nil,
		"comfort":           4.0,
		"note":              note,
		"outcome":           "repeat",
		"reflectedAt":       "2027-01-09T09:21:00.000Z",
	})
}

// NewRoute returns an encrypted route.
func NewRoute(ciphertext string) api.SyncRecord {
	return NewRecord("route", map[string]any{"ciphertext": base64.StdEncoding.EncodeToString([]byte(ciphertext))})
}

// EditField returns a copy of record with field set to value at version counter.
func EditField(record api.SyncRecord, field string, value any, counter int) api.SyncRecord {
	record.Data, record.Versions = maps.Clone(record.Data), maps.Clone(record.Versions)
	record.Data[field], record.Versions[field] = value, formatVersion(counter)
	return record
}

// NewTombstone returns the deletion of record.
func NewTombstone(record api.SyncRecord) api.SyncRecord {
	return api.SyncRecord{Type: record.Type, ID: record.ID, Deleted: true, Data: map[string]any{}, Versions: map[string]string{}}
}

func formatVersion(counter int) string {
	return fmt.Sprintf("%015d-00000000", counter)
}
