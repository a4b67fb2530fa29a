package syncstore

import (
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type recordKey struct {
	recordType string
	id         string
}

// pushBatch collects the changes of one push while the account is locked.
type pushBatch struct {
	store   *Store
	scope   Scope
	account *accountState
	// currentRows includes changedRows, because a push may contain a record twice.
	currentRows       map[recordKey]recordRow
	changedRows       map[recordKey]recordRow
	hasNewBlobs       bool
	replacedBlobNames []string
}

func (s *Store) loadBatch(tx *gorm.DB, scope Scope, account *accountState, records []Record) (*pushBatch, error) {
	ids := make([]string, len(records))
	for index, record := range records {
		ids[index] = record.ID
	}
	var rows []recordRow
	if err := tx.Where("account_id = ? AND id IN ?", scope.AccountID, ids).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load stored records: %w", err)
	}
	batch := &pushBatch{
		store:       s,
		scope:       scope,
		account:     account,
		currentRows: map[recordKey]recordRow{},
		changedRows: map[recordKey]recordRow{},
	}
	for _, row := range rows {
		batch.currentRows[recordKey{row.Type, row.ID}] = row
	}
	return batch, nil
}

// applyRecord gives an accepted record a new revision even when the merge changes nothing, because
// a phone clears its pending flag only when a pull returns the record.
func (b *pushBatch) applyRecord(incoming Record) (RejectionCode, error) {
	key := recordKey{incoming.Type, incoming.ID}
	storedRow, isStored := b.currentRows[key]
	var stored Record
	addedRecordCount := 1
	if isStored {
		addedRecordCount = 0
		var err error
		if stored, err = b.store.decodeRow(storedRow); err != nil {
			return accepted, err
		}
	}

	merged := mergeRecords(stored, incoming)
	row, err := encodeRecord(b.scope, merged)
	if err != nil {
		return accepted, err
	}
	addedByteCount := row.ByteCount - storedRow.ByteCount
	if row.ByteCount > maxRecordBytes[b.scope.Collection] {
		return recordTooLarge, nil
	}
	if !b.account.hasQuotaFor(addedRecordCount, addedByteCount) {
		return quotaExceeded, nil
	}

	if isStored && merged.Deleted == stored.Deleted && maps.Equal(merged.Versions, stored.Versions) {
		row = storedRow
	} else if err := b.replaceBlob(storedRow, &row); err != nil {
		return accepted, err
	}
	b.account.RecordCount += addedRecordCount
	b.account.ByteCount += addedByteCount
	b.account.Revision++
	row.Revision = b.account.Revision
	b.currentRows[key], b.changedRows[key] = row, row
	return accepted, nil
}

// replaceBlob moves the data of an encrypted row to a new file. The old file stays until the commit.
func (b *pushBatch) replaceBlob(storedRow recordRow, row *recordRow) error {
	if storedRow.BlobName != nil {
		b.replacedBlobNames = append(b.replacedBlobNames, *storedRow.BlobName)
	}
	if row.Collection != Routes || row.Deleted {
		return nil
	}
	blobName, err := b.store.Files.WriteFile(row.AccountID, []byte(row.Data))
	if err != nil {
		return fmt.Errorf("write route blob: %w", err)
	}
	row.BlobName, row.Data, b.hasNewBlobs = &blobName, emptyJSONObject, true
	return nil
}

func (b *pushBatch) saveRows(tx *gorm.DB) error {
	if len(b.changedRows) == 0 {
		return nil
	}
	if b.hasNewBlobs {
		if err := b.store.Files.SyncDirectory(b.scope.AccountID); err != nil {
			return err
		}
	}
	rows := slices.Collect(maps.Values(b.changedRows))
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error; err != nil {
		return fmt.Errorf("store records: %w", err)
	}
	return tx.Select("revision", "record_count", "byte_count").Updates(b.account).Error
}
