package syncstore

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const maxPageRecordCount = 1000

// A page ends with the record that reaches its threshold. Ciphertext does not compress, and a page
// must arrive within the app's request timeout on a slow connection.
var pageByteThresholds = map[Collection]int{Progress: 2 << 20, Routes: 256 << 10}

// Page is the PullResult of openapi.yaml.
type Page struct {
	Records        []EncodedRecord `json:"records"`
	Cursor         string          `json:"cursor"`
	HasMore        bool            `json:"hasMore"`
	RemainingCount int64           `json:"remainingCount"`
}

// Pull returns the first page of records changed after cursor, which is empty on the first pull.
func (s *Store) Pull(ctx context.Context, scope Scope, cursor string) (Page, error) {
	page := Page{Cursor: cursor}
	err := s.lockScope(ctx, scope, clause.LockingStrengthShare, func(tx *gorm.DB, account *accountState) error {
		startRevision, err := resolveCursor(tx, scope, cursor)
		if err != nil {
			return err
		}
		stored, err := s.readPage(tx, scope, startRevision)
		if err != nil {
			return err
		}
		page.Records = stored.records
		endRevision := stored.endRevision
		if cursor != "" && endRevision == startRevision {
			return nil
		}
		if endRevision < account.Revision {
			if err := selectRowsAfter(tx, scope, endRevision).Count(&page.RemainingCount).Error; err != nil {
				return fmt.Errorf("count remaining records: %w", err)
			}
		}
		page.HasMore = page.RemainingCount > 0
		page.Cursor, err = s.issueCursor(tx, scope, endRevision)
		return err
	})
	return page, err
}

type storedPage struct {
	records        []EncodedRecord
	missingRecords []RecordReference
	// endRevision is the start revision when no row follows that.
	endRevision int64
}

func (s *Store) readPage(tx *gorm.DB, scope Scope, startRevision int64) (storedPage, error) {
	var rows []recordRow
	if err := selectRowsAfter(tx, scope, startRevision).Order("revision").Limit(maxPageRecordCount).Find(&rows).Error; err != nil {
		return storedPage{}, fmt.Errorf("load changed records: %w", err)
	}
	page := storedPage{records: make([]EncodedRecord, 0, len(rows)), endRevision: startRevision}
	byteCount := 0
	for _, row := range rows {
		record, isPresent, err := s.readRecord(row)
		if err != nil {
			return storedPage{}, err
		}
		if isPresent {
			page.records = append(page.records, record)
		} else {
			page.missingRecords = append(page.missingRecords, RecordReference{Type: row.Type, ID: row.ID})
		}
		page.endRevision = row.Revision
		if byteCount += row.ByteCount; byteCount >= pageByteThresholds[scope.Collection] {
			break
		}
	}
	return page, nil
}

func selectRowsAfter(tx *gorm.DB, scope Scope, revision int64) *gorm.DB {
	return tx.Model(&recordRow{}).Scopes(scope.filterRows).Where("revision > ?", revision)
}
