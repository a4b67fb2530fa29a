package syncstore

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"layby/internal/accountfiles"
)

// minOrphanAge exceeds the longest request, so no push or export still uses an older file.
const minOrphanAge = time.Hour

// RemoveOrphanFiles removes the blobs and exports that no row refers to.
func (s *Store) RemoveOrphanFiles(ctx context.Context) error {
	if err := s.Files.RemoveOrphans(ctx, s.Now().Add(-minOrphanAge), s.getFileReferences); err != nil {
		return fmt.Errorf("remove orphan files: %w", err)
	}
	return nil
}

func (s *Store) getFileReferences(ctx context.Context, accountID uuid.UUID) (accountfiles.References, error) {
	db := s.DB.WithContext(ctx)
	var accountCount int64
	if err := db.Model(&accountState{}).Where("id = ?", accountID).Count(&accountCount).Error; err != nil {
		return accountfiles.References{}, err
	}
	references := accountfiles.References{AccountExists: accountCount > 0}
	err := db.Model(&recordRow{}).Scopes(Scope{AccountID: accountID, Collection: Routes}.filterRows).
		Where("blob_name IS NOT NULL").Pluck("blob_name", &references.Names).Error
	return references, err
}
