// Package account describes, exports and deletes an account as a whole.
package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"layby/internal/accountfiles"
	"layby/internal/apperror"
	"layby/internal/auth"
	"layby/internal/syncevents"
	"layby/internal/syncstore"
)

// Service holds the dependencies of the account operations.
type Service struct {
	DB      *gorm.DB
	Auth    *auth.Service
	Records *syncstore.Store
	Files   *accountfiles.Store
	Events  *syncevents.Hub
	Now     func() time.Time
}

// Account is the Account of openapi.yaml.
type Account struct {
	AccountID         uuid.UUID `json:"accountId" gorm:"column:id;primaryKey"`
	CreatedAt         time.Time `json:"createdAt"`
	Email             string    `json:"email"`
	OtherSessionCount int       `json:"otherSessionCount" gorm:"-"`
	RouteKeyID        *string   `json:"routeKeyId,omitempty"`
}

// GetAccount returns the account of session.
func (s *Service) GetAccount(ctx context.Context, session auth.Session) (Account, error) {
	var account Account
	err := s.DB.WithContext(ctx).Take(&account, "id = ?", session.AccountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Account{}, apperror.New(apperror.Unauthorized, "account is deleted")
	}
	if err != nil {
		return Account{}, err
	}
	account.CreatedAt = account.CreatedAt.UTC()
	account.OtherSessionCount, err = s.Auth.CountOtherSessions(ctx, session)
	return account, err
}
