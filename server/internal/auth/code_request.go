package auth

import (
	"encoding/binary"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type codeRequest struct {
	ID                uuid.UUID
	EmailHMAC         []byte
	Recipient         *string
	CodeHMAC          []byte
	WrongAttemptCount int
	IsUsed            bool
	RequestedAt       time.Time
}

func (r codeRequest) isRedeemable(now time.Time) bool {
	return !r.IsUsed && now.Before(r.RequestedAt.Add(codeLifetime))
}

func (s *Service) hashEmail(email string) []byte {
	return s.computeHMAC("email", email)
}

func (s *Service) hashCode(requestID uuid.UUID, code string) []byte {
	return s.computeHMAC("code", requestID.String()+code)
}

// lockCodeRequests returns the requests of one address, newest first, and keeps other transactions
// from reading them until tx ends. The lock is advisory because a new address has no row to lock.
func lockCodeRequests(tx *gorm.DB, emailHMAC []byte) ([]codeRequest, error) {
	lockKey := int64(binary.BigEndian.Uint64(emailHMAC))
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lockKey).Error; err != nil {
		return nil, fmt.Errorf("lock code requests: %w", err)
	}
	var requests []codeRequest
	if err := tx.Where("email_hmac = ?", emailHMAC).Order("requested_at DESC").Find(&requests).Error; err != nil {
		return nil, fmt.Errorf("load code requests: %w", err)
	}
	return requests, nil
}

// DeleteCodeRequests removes the sign-in history of a normalised address as part of tx.
func (s *Service) DeleteCodeRequests(tx *gorm.DB, email string) error {
	return tx.Delete(&codeRequest{}, "email_hmac = ?", s.hashEmail(email)).Error
}
