package auth

import (
	"context"
	"crypto/hmac"

	"gorm.io/gorm"

	"layby/internal/apperror"
)

// RedeemCode marks the newest code as used and calls onRedeemed, with the normalised address,
// in the same transaction. When onRedeemed fails, the code stays valid.
func (s *Service) RedeemCode(ctx context.Context, emailInput, codeInput string, onRedeemed func(tx *gorm.DB, email string) error) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	code, err := normalizeCode(codeInput)
	if err != nil {
		return err
	}

	isMatch := false
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		requests, err := lockCodeRequests(tx, s.hashEmail(email))
		if err != nil {
			return err
		}
		if err := checkAttemptLimits(requests, s.Now()); err != nil {
			return err
		}
		request := requests[0]
		isMatch = hmac.Equal(request.CodeHMAC, s.hashCode(request.ID, code))
		if !isMatch {
			// Returning the refusal here would roll the count back.
			return tx.Model(&request).Update("wrong_attempt_count", request.WrongAttemptCount+1).Error
		}
		if err := tx.Model(&request).Update("is_used", true).Error; err != nil {
			return err
		}
		return onRedeemed(tx, email)
	})
	if err == nil && !isMatch {
		return apperror.New(apperror.InvalidCode, "code does not match the newest code sent to this address").WithField("code")
	}
	return err
}
