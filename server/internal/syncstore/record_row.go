package syncstore

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"

	"github.com/google/uuid"
)

const emptyJSONObject = "{}"

type recordRow struct {
	AccountID  uuid.UUID `gorm:"primaryKey"`
	ID         string    `gorm:"primaryKey"`
	Type       string    `gorm:"primaryKey"`
	Collection Collection
	Revision   int64
	Deleted    bool
	// Data is an empty object when the file BlobName holds the data.
	Data      string
	Versions  string
	BlobName  *string
	ByteCount int
}

func (recordRow) TableName() string {
	return "sync_records"
}

func encodeRecord(scope Scope, record Record) (recordRow, error) {
	data, dataErr := json.Marshal(record.Data)
	versions, versionsErr := json.Marshal(record.Versions)
	return recordRow{
		AccountID:  scope.AccountID,
		ID:         record.ID,
		Type:       record.Type,
		Collection: scope.Collection,
		Deleted:    record.Deleted,
		Data:       string(data),
		Versions:   string(versions),
		ByteCount:  len(data) + len(versions),
	}, errors.Join(dataErr, versionsErr)
}

// decodeRow treats a row whose blob is missing as absent. A restored database refers to blobs that
// have since been replaced, and the phones must be able to pull before they push those records again.
func (s *Store) decodeRow(row recordRow) (record Record, isPresent bool, err error) {
	data := []byte(row.Data)
	if row.BlobName != nil {
		data, err = s.Files.ReadFile(row.AccountID, *row.BlobName)
		if errors.Is(err, fs.ErrNotExist) {
			s.Logger.Warn("route blob is missing from DATA_DIR", "blobName", *row.BlobName)
			return Record{}, false, nil
		}
		if err != nil {
			return Record{}, false, fmt.Errorf("read route blob: %w", err)
		}
	}
	record = Record{Type: row.Type, ID: row.ID, Deleted: row.Deleted}
	err = errors.Join(json.Unmarshal(data, &record.Data), json.Unmarshal([]byte(row.Versions), &record.Versions))
	return record, true, err
}
