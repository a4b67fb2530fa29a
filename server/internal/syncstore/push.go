package syncstore

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Rejection names a record that a push did not store.
type Rejection struct {
	ID   string
	Code RejectionCode
}

// Push merges records into scope in one transaction. A rejected record does not affect the others.
func (s *Store) Push(ctx context.Context, scope Scope, records []Record) ([]Rejection, error) {
	var rejections []Rejection
	var validRecords []Record
	for _, record := range records {
		if code := s.validateRecord(scope.Collection, record); code != accepted {
			rejections = append(rejections, Rejection{ID: record.ID, Code: code})
		} else {
			validRecords = append(validRecords, record)
		}
	}

	var replacedBlobNames []string
	err := s.lockScope(ctx, scope, clause.LockingStrengthUpdate, func(tx *gorm.DB, account *accountState) error {
		batch, err := s.loadBatch(tx, scope, account, validRecords)
		if err != nil {
			return err
		}
		for _, record := range validRecords {
			code, err := batch.applyRecord(record)
			if err != nil {
				return err
			}
			if code != accepted {
				rejections = append(rejections, Rejection{ID: record.ID, Code: code})
			}
		}
		replacedBlobNames = batch.replacedBlobNames
		return batch.saveRows(tx)
	})
	if err != nil {
		// The commit may have succeeded unacknowledged, so new blobs are left to the orphan cleanup.
		return nil, err
	}
	s.Files.DiscardFiles(scope.AccountID, replacedBlobNames...)
	return rejections, nil
}
