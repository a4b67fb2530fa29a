package syncstore

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RegisterRouteKey stores keyID when the account has none. Repeating it with the same keyID succeeds.
func (s *Store) RegisterRouteKey(ctx context.Context, accountID uuid.UUID, keyID string) error {
	return s.lockAccount(ctx, accountID, clause.LockingStrengthUpdate, func(tx *gorm.DB, account *accountState) error {
		if account.RouteKeyID != nil {
			return account.checkRouteKey(keyID)
		}
		return tx.Model(account).Update("route_key_id", keyID).Error
	})
}

// DeleteRoutes removes the account's encrypted records, their cursors and the key id. It leaves no
// tombstones: without the key id, a phone that was offline cannot push the records again.
func (s *Store) DeleteRoutes(ctx context.Context, accountID uuid.UUID) error {
	scope := Scope{AccountID: accountID, Collection: Routes}
	var blobNames []string
	err := s.lockAccount(ctx, accountID, clause.LockingStrengthUpdate, func(tx *gorm.DB, account *accountState) error {
		var rows []recordRow
		if err := tx.Scopes(scope.filterRows).Clauses(clause.Returning{}).Delete(&rows).Error; err != nil {
			return fmt.Errorf("delete route records: %w", err)
		}
		if err := tx.Scopes(scope.filterRows).Delete(&cursorRow{}).Error; err != nil {
			return fmt.Errorf("delete route cursors: %w", err)
		}
		account.RouteKeyID = nil
		account.RecordCount -= len(rows)
		for _, row := range rows {
			account.ByteCount -= row.ByteCount
			if row.BlobName != nil {
				blobNames = append(blobNames, *row.BlobName)
			}
		}
		return tx.Select("route_key_id", "record_count", "byte_count").Updates(account).Error
	})
	if err != nil {
		return err
	}
	s.Files.DiscardFiles(accountID, blobNames...)
	return nil
}
