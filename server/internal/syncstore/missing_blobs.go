package syncstore

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RecordReference is the RecordReference of openapi.yaml.
type RecordReference struct {
	Type string `json:"type"`
	ID   string `json:"id"`
}

// HasBlobs reports whether any row refers to a file.
func HasBlobs(ctx context.Context, db *gorm.DB) (bool, error) {
	result := db.WithContext(ctx).Limit(1).Find(&recordRow{}, "blob_name IS NOT NULL")
	return result.RowsAffected > 0, result.Error
}

// ResetRouteCursors makes the account's phones get cursor_unknown and push their routes again.
func (s *Store) ResetRouteCursors(ctx context.Context, accountID uuid.UUID) error {
	return s.lockAccount(ctx, accountID, clause.LockingStrengthUpdate, deleteRouteCursors)
}

// ResetCursorsOfMissingBlobs is ResetRouteCursors for each account that has a missing or truncated blob.
func (s *Store) ResetCursorsOfMissingBlobs(ctx context.Context) error {
	var accountIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&cursorRow{}).Where("collection = ?", Routes).Distinct().Pluck("account_id", &accountIDs).Error
	if err != nil {
		return fmt.Errorf("list accounts with route cursors: %w", err)
	}
	for _, accountID := range accountIDs {
		if err := s.lockAccount(ctx, accountID, clause.LockingStrengthUpdate, s.resetCursorsIfBlobIsMissing); err != nil {
			return fmt.Errorf("check route blobs: %w", err)
		}
	}
	return nil
}

func (s *Store) resetCursorsIfBlobIsMissing(tx *gorm.DB, account *accountState) error {
	scope := Scope{AccountID: account.ID, Collection: Routes}
	var rows []recordRow
	if err := tx.Scopes(scope.filterRows).Find(&rows, "blob_name IS NOT NULL").Error; err != nil {
		return err
	}
	fileSizes, err := s.Files.GetFileSizes(account.ID)
	isMissing := func(row recordRow) bool { return fileSizes[*row.BlobName] != row.ByteCount-len(row.Versions) }
	if err != nil || !slices.ContainsFunc(rows, isMissing) {
		return err
	}
	return deleteRouteCursors(tx, account)
}

func deleteRouteCursors(tx *gorm.DB, account *accountState) error {
	return tx.Scopes(Scope{AccountID: account.ID, Collection: Routes}.filterRows).Delete(&cursorRow{}).Error
}
