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

// readRecord treats a row whose blob is missing or truncated as absent. A restored backup can hold
// such rows, and the phones must be able to pull before they push those records again.
func (s *Store) readRecord(row recordRow) (record EncodedRecord, isPresent bool, err error) {
	record = EncodedRecord{Type: row.Type, ID: row.ID, Deleted: row.Deleted, Data: []byte(row.Data), Versions: []byte(row.Versions)}
	if row.BlobName == nil {
		return record, true, nil
	}
	record.Data, err = s.Files.ReadFile(row.AccountID, *row.BlobName)
	if errors.Is(err, fs.ErrNotExist) || (err == nil && !json.Valid(record.Data)) {
		s.Logger.Warn("route blob is missing or truncated", "blobName", *row.BlobName)
		return EncodedRecord{}, false, nil
	}
	if err != nil {
		return EncodedRecord{}, false, fmt.Errorf("read route blob: %w", err)
	}
	return record, true, nil
}

// decodeRow returns the zero Record when readRecord finds it absent.
func (s *Store) decodeRow(row recordRow) (Record, error) {
	encoded, isPresent, err := s.readRecord(row)
	if !isPresent {
		return Record{}, err
	}
	record := Record{Type: row.Type, ID: row.ID, Deleted: row.Deleted}
	err = errors.Join(json.Unmarshal(encoded.Data, &record.Data), json.Unmarshal(encoded.Versions, &record.Versions))
	return record, err
}
