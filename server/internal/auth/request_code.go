package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"layby/internal/apperror"
)

const codeValueCount = 1_000_000

// RequestCode queues a mail with a new code. It does the same whether or not the address has an account.
func (s *Service) RequestCode(ctx context.Context, emailInput string) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	request := codeRequest{ID: uuid.New(), EmailHMAC: s.hashEmail(email), Recipient: &email}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		requests, err := lockCodeRequests(tx, request.EmailHMAC)
		if err != nil {
			return err
		}
		request.RequestedAt = s.Now()
		if err := checkSendLimits(requests, request.RequestedAt); err != nil {
			return err
		}
		return tx.Create(&request).Error
	})
	if err != nil {
		return err
	}

	// The committed row counts against the limits, so a disconnect must not leave it without a job.
	ctx = context.WithoutCancel(ctx)
	if err := s.EnqueueCodeMail(ctx, request.ID); err != nil {
		deleteErr := s.DB.WithContext(ctx).Delete(&request).Error
		return apperror.New(apperror.Unavailable, "the mail queue is unavailable").WithCause(errors.Join(err, deleteErr))
	}
	return nil
}

// DeliverCode generates the code of a request and mails it, so that no queue ever holds a code.
// It does nothing for a request that is delivered, used, expired or superseded.
func (s *Service) DeliverCode(ctx context.Context, requestID uuid.UUID) error {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", value)

	db := s.DB.WithContext(ctx)
	request := codeRequest{ID: requestID}
	result := db.Model(&request).Clauses(clause.Returning{}).
		Where("recipient IS NOT NULL AND NOT is_used AND requested_at > ?", s.Now().Add(-codeLifetime)).
		Where(`NOT EXISTS (SELECT FROM code_requests newer
			WHERE newer.email_hmac = code_requests.email_hmac AND newer.requested_at > code_requests.requested_at)`).
		Update("code_hmac", s.hashCode(requestID, code))
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := s.SendCodeMail(ctx, *request.Recipient, code, codeLifetime); err != nil {
		return err
	}
	return db.Model(&request).Update("recipient", nil).Error
}
