package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const unusedAccountLifetime = 24 * time.Hour

// DeleteAccount removes an account with its rows, files and sign-in history.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var account Account
		result := tx.Find(&account, "id = ?", accountID)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		_, err := s.deleteRows(tx, account.Email)
		return err
	})
	if err != nil {
		return err
	}
	s.releaseResources(accountID)
	return nil
}

// DeleteAccountWithCode is DeleteAccount for someone who has a sign-in code instead of a token.
// It succeeds when the address has no account.
func (s *Service) DeleteAccountWithCode(ctx context.Context, emailInput, codeInput string) (accountExisted bool, err error) {
	var accountID uuid.UUID
	err = s.Auth.RedeemCode(ctx, emailInput, codeInput, func(tx *gorm.DB, email string) (err error) {
		accountID, err = s.deleteRows(tx, email)
		return err
	})
	if err != nil || accountID == uuid.Nil {
		return false, err
	}
	s.releaseResources(accountID)
	return true, nil
}

// DeleteUnusedAccounts removes the address of a user who verified a code and then cancelled the link.
func (s *Service) DeleteUnusedAccounts(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Where("revision = 0 AND route_key_id IS NULL AND created_at <= ?", s.Now().Add(-unusedAccountLifetime)).
		Where("NOT EXISTS (SELECT FROM auth_sessions WHERE account_id = accounts.id)").
		Delete(&Account{}).Error
}

// deleteRows returns uuid.Nil when email has no account. It takes the code requests before the
// account, as sign-in does, so that the two cannot deadlock. The other rows go by cascade.
func (s *Service) deleteRows(tx *gorm.DB, email string) (uuid.UUID, error) {
	if err := s.Auth.DeleteCodeRequests(tx, email); err != nil {
		return uuid.Nil, fmt.Errorf("delete code requests: %w", err)
	}
	var account Account
	err := tx.Clauses(clause.Returning{}).Delete(&account, "email = ?", email).Error
	return account.AccountID, err
}

// releaseResources removes the files of a deleted account and closes its WebSockets.
func (s *Service) releaseResources(accountID uuid.UUID) {
	s.Files.DiscardAccount(accountID)
	s.Events.Publish(accountID, uuid.Nil)
}
