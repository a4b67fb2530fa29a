// Package syncstore merges and serves the records that an account's phones sync.
package syncstore

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"layby/internal/accountfiles"
	"layby/internal/apperror"
)

// Collection is a set of record types that sync together, under one cursor.
type Collection string

const (
	Progress Collection = "progress"
	// Routes holds ciphertext, which is stored in files.
	Routes Collection = "routes"
)

// Scope is one collection of one account.
type Scope struct {
	AccountID  uuid.UUID
	Collection Collection
	// RouteKeyID is the key that the caller holds. Only Routes requires it.
	RouteKeyID string
}

// Store holds the dependencies of sync.
type Store struct {
	DB     *gorm.DB
	Files  *accountfiles.Store
	Logger *slog.Logger
	Now    func() time.Time
	// Schemas are the component schemas of openapi.yaml.
	Schemas openapi3.Schemas
}

// accountState is the part of an accounts row that sync owns.
type accountState struct {
	ID          uuid.UUID
	RouteKeyID  *string
	Revision    int64
	RecordCount int
	ByteCount   int
}

func (accountState) TableName() string {
	return "accounts"
}

func (a *accountState) checkRouteKey(keyID string) error {
	if a.RouteKeyID == nil || *a.RouteKeyID != keyID {
		return apperror.New(apperror.RouteKeyMismatch, "keyId is not the account's route key id").WithField("keyId")
	}
	return nil
}

type lockedOperation func(tx *gorm.DB, account *accountState) error

// lockAccount runs operation in a transaction that holds the account's row. Writers lock it for
// update, so revisions commit in order. Readers share it, so no blob is replaced while they read.
func (s *Store) lockAccount(ctx context.Context, accountID uuid.UUID, lockStrength string, operation lockedOperation) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var account accountState
		err := tx.Clauses(clause.Locking{Strength: lockStrength}).Take(&account, "id = ?", accountID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.New(apperror.Unauthorized, "account is deleted")
		}
		if err != nil {
			return fmt.Errorf("lock account: %w", err)
		}
		return operation(tx, &account)
	})
}

// lockScope is lockAccount for a caller who must hold the account's route key to reach Routes.
func (s *Store) lockScope(ctx context.Context, scope Scope, lockStrength string, operation lockedOperation) error {
	return s.lockAccount(ctx, scope.AccountID, lockStrength, func(tx *gorm.DB, account *accountState) error {
		if scope.Collection == Routes {
			if err := account.checkRouteKey(scope.RouteKeyID); err != nil {
				return err
			}
		}
		return operation(tx, account)
	})
}

// filterRows is a GORM scope for sync_records and sync_cursors.
func (s Scope) filterRows(tx *gorm.DB) *gorm.DB {
	return tx.Where("account_id = ? AND collection = ?", s.AccountID, s.Collection)
}
