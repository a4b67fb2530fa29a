// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
)

const (
	minSecretLength            = 32
	minSecretDistinctByteCount = 10
)

// Storage holds the settings that every command needs.
type Storage struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	DataDir     string `env:"DATA_DIR,notEmpty"`
}

// Server holds the settings of `layby serve`.
type Server struct {
	Storage
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	SMTPServer     SMTPServer `env:"SMTP_URL,notEmpty"`
	MailFrom       string     `env:"MAIL_FROM,notEmpty"`
	JWTSecret      string     `env:"JWT_SECRET,notEmpty"`
	HTTPAddr       string     `env:"HTTP_ADDR" envDefault:":8080"`
	TrustedProxies IPRanges   `env:"TRUSTED_PROXIES"`
}

// LoadStorage parses environment, which has the format of os.Environ.
func LoadStorage(environment []string) (Storage, error) {
	settings, err := env.ParseAsWithOptions[Storage](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Storage{}, err
	}
	return settings, settings.validate()
}

// LoadServer parses environment, which has the format of os.Environ. The error names each invalid
// setting without its value, which may contain a password.
func LoadServer(environment []string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Server{}, err
	}
	return settings, settings.validate()
}

func (s Storage) validate() error {
	if _, err := pgconn.ParseConfig(s.DatabaseURL); err != nil {
		return errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	return nil
}

func (s Server) validate() error {
	failures := []error{s.Storage.validate()}
	if _, err := redis.ParseURL(s.RedisURL); err != nil {
		failures = append(failures, errors.New("REDIS_URL must have the form redis://:PASSWORD@HOST:PORT/INDEX"))
	}
	if _, err := mail.ParseAddress(s.MailFrom); err != nil {
		failures = append(failures, fmt.Errorf("MAIL_FROM must be an e-mail address: %w", err))
	}
	if !isStrongSecret(s.JWTSecret) {
		failures = append(failures, fmt.Errorf("JWT_SECRET must be at least %d random characters; generate it with `openssl rand -hex 32`", minSecretLength))
	}
	if _, _, err := net.SplitHostPort(s.HTTPAddr); err != nil {
		failures = append(failures, fmt.Errorf("HTTP_ADDR must have the form HOST:PORT: %w", err))
	}
	return errors.Join(failures...)
}

// isStrongSecret rejects short secrets, and padded or repeated ones such as "changemechangeme...".
func isStrongSecret(secret string) bool {
	if len(secret) < minSecretLength {
		return false
	}
	distinctBytes := map[byte]bool{}
	for _, secretByte := range []byte(secret) {
		distinctBytes[secretByte] = true
	}
	isRepeated := strings.Count(secret, secret[:minSecretLength/4]) > 1
	return len(distinctBytes) >= minSecretDistinctByteCount && !isRepeated
}
