// Package auth signs users in with e-mail codes and manages their auth sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service holds the dependencies of sign-in.
type Service struct {
	DB     *gorm.DB
	Secret string
	Now    func() time.Time
	// EnqueueCodeMail queues a job that calls DeliverCode with requestID.
	EnqueueCodeMail func(ctx context.Context, requestID uuid.UUID) error
	SendCodeMail    func(ctx context.Context, recipient, code string, lifetime time.Duration) error
}

// computeHMAC keys one secret for several uses; purpose keeps their results independent.
func (s *Service) computeHMAC(purpose, value string) []byte {
	mac := hmac.New(sha256.New, []byte(s.Secret))
	mac.Write([]byte(purpose + ":" + value))
	return mac.Sum(nil)
}

// DeleteExpired removes expired auth sessions, the addresses of mail that was never delivered, and
// the code requests that no limit counts any more.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	if err := db.Delete(&Session{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired auth sessions: %w", err)
	}
	if err := db.Delete(&codeRequest{}, "requested_at <= ?", now.Add(-wrongAttemptWindow)).Error; err != nil {
		return fmt.Errorf("delete old code requests: %w", err)
	}
	err := db.Model(&codeRequest{}).
		Where("recipient IS NOT NULL AND requested_at <= ?", now.Add(-codeLifetime)).
		Update("recipient", nil).Error
	if err != nil {
		return fmt.Errorf("clear recipients of expired code requests: %w", err)
	}
	return nil
}
