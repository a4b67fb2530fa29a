package syncstore

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Snapshot reads an account's records while no push can change them.
type Snapshot struct {
	store     *Store
	tx        *gorm.DB
	accountID uuid.UUID
}

// ReadSnapshot calls read with a Snapshot that is valid until read returns.
func (s *Store) ReadSnapshot(ctx context.Context, accountID uuid.UUID, read func(Snapshot) error) error {
	return s.lockAccount(ctx, accountID, clause.LockingStrengthShare, func(tx *gorm.DB, _ *accountState) error {
		return read(Snapshot{store: s, tx: tx, accountID: accountID})
	})
}

// VisitRecords calls visit for each record of collection except tombstones, holding one page in memory.
// It returns the records that it could not visit because their blob is missing or truncated.
func (s Snapshot) VisitRecords(collection Collection, visit func(EncodedRecord) error) ([]RecordReference, error) {
	scope := Scope{AccountID: s.accountID, Collection: collection}
	missingRecords := []RecordReference{}
	var startRevision int64
	for {
		page, err := s.store.readPage(s.tx, scope, startRevision)
		if err != nil || page.endRevision == startRevision {
			return missingRecords, err
		}
		for _, record := range page.records {
			if record.Deleted {
				continue
			}
			if err := visit(record); err != nil {
				return nil, err
			}
		}
		missingRecords = append(missingRecords, page.missingRecords...)
		startRevision = page.endRevision
	}
}
