package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"layby/internal/apperror"
)

const sessionLifetime = 180 * 24 * time.Hour

// Session is one signed-in phone. Its token is valid only while this row exists.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// TableName implements GORM's Tabler.
func (Session) TableName() string {
	return "auth_sessions"
}

// SignIn exchanges a code for an auth session and its token, creating the account if needed.
func (s *Service) SignIn(ctx context.Context, emailInput, codeInput string) (Session, string, error) {
	session := Session{ID: uuid.New(), ExpiresAt: s.Now().Add(sessionLifetime)}
	err := s.RedeemCode(ctx, emailInput, codeInput, func(tx *gorm.DB, email string) error {
		// DO NOTHING would return no row for an existing account.
		err := tx.Raw(`INSERT INTO accounts (id, email, created_at) VALUES (?, ?, ?)
			ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`,
			uuid.New(), email, s.Now()).Row().Scan(&session.AccountID)
		if err != nil {
			return fmt.Errorf("find or create account: %w", err)
		}
		return tx.Create(&session).Error
	})
	if err != nil {
		return Session{}, "", err
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.deriveTokenKey())
	return session, token, err
}

// Authenticate returns the auth session that token names.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.deriveTokenKey(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Session{}, apperror.New(apperror.Unauthorized, "bearer token is missing, invalid or expired")
	}
	var session Session
	err = s.DB.WithContext(ctx).Take(&session, "id = ?", claims.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, apperror.New(apperror.Unauthorized, "auth session is revoked")
	}
	return session, err
}

// RevokeSession invalidates the token of session.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	return s.DB.WithContext(ctx).Delete(&session).Error
}

// RevokeOtherSessions invalidates every other token of the account of session.
func (s *Service) RevokeOtherSessions(ctx context.Context, session Session) error {
	return s.selectOtherSessions(ctx, session).Delete(&Session{}).Error
}

// CountOtherSessions counts the other valid tokens of the account of session.
func (s *Service) CountOtherSessions(ctx context.Context, session Session) (int, error) {
	var sessionCount int64
	err := s.selectOtherSessions(ctx, session).Where("expires_at > ?", s.Now()).Count(&sessionCount).Error
	return int(sessionCount), err
}

func (s *Service) selectOtherSessions(ctx context.Context, session Session) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&Session{}).Where("account_id = ? AND id <> ?", session.AccountID, session.ID)
}

func (s *Service) deriveTokenKey() []byte {
	return s.computeHMAC("token", "")
}
