package syncstore

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"layby/internal/apperror"
)

const supersededCursorLifetime = 90 * 24 * time.Hour

var errCursorUnknown = apperror.New(apperror.CursorUnknown, "cursor is unknown; pull again without it").WithField("cursor")

// cursorRow hides a revision behind a random token. A restored database reuses revision numbers
// but lacks the tokens issued since the backup, which is how a phone detects the restore.
type cursorRow struct {
	Token      string `gorm:"primaryKey"`
	AccountID  uuid.UUID
	Collection Collection
	Revision   int64
	IssuedAt   time.Time
}

func (cursorRow) TableName() string {
	return "sync_cursors"
}

func resolveCursor(tx *gorm.DB, scope Scope, token string) (revision int64, err error) {
	if token == "" {
		return 0, nil
	}
	if !idPattern.MatchString(token) {
		return 0, errCursorUnknown
	}
	var cursor cursorRow
	err = tx.Scopes(scope.filterRows).Take(&cursor, "token = ?", token).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 0, errCursorUnknown
	}
	return cursor.Revision, err
}

// issueCursor returns the existing token when revision already has one.
func (s *Store) issueCursor(tx *gorm.DB, scope Scope, revision int64) (string, error) {
	cursor := cursorRow{Token: uuid.NewString(), AccountID: scope.AccountID, Collection: scope.Collection, Revision: revision, IssuedAt: s.Now()}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "account_id"}, {Name: "collection"}, {Name: "revision"}},
		DoUpdates: clause.AssignmentColumns([]string{"issued_at"}),
	}, clause.Returning{}).Create(&cursor).Error
	return cursor.Token, err
}

// DeleteExpiredCursors keeps each collection's newest cursor, so an idle account needs no full sync.
func (s *Store) DeleteExpiredCursors(ctx context.Context) error {
	err := s.DB.WithContext(ctx).
		Where("issued_at <= ?", s.Now().Add(-supersededCursorLifetime)).
		Where(`EXISTS (SELECT FROM sync_cursors newer WHERE newer.account_id = sync_cursors.account_id
			AND newer.collection = sync_cursors.collection AND newer.revision > sync_cursors.revision)`).
		Delete(&cursorRow{}).Error
	if err != nil {
		return fmt.Errorf("delete expired cursors: %w", err)
	}
	return nil
}
