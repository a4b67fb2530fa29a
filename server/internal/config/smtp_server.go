package config

import (
	"errors"
	"net/url"
	"slices"
	"strconv"
)

// The schemes of SMTP_URL.
const (
	SchemeStartTLS    = "smtp"
	SchemeImplicitTLS = "smtps"
	SchemePlaintext   = "smtp+insecure"
)

var errInvalidSMTPURL = errors.New("SMTP_URL must have the form SCHEME://USER:PASSWORD@HOST:PORT, where SCHEME is smtp, smtps or smtp+insecure")

// SMTPServer is a parsed SMTP_URL.
type SMTPServer struct {
	Scheme   string
	Host     string
	Port     int
	Username string
	Password string
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (s *SMTPServer) UnmarshalText(text []byte) error {
	parsed, err := url.Parse(string(text))
	if err != nil || parsed.Hostname() == "" {
		return errInvalidSMTPURL
	}
	port, err := strconv.ParseUint(parsed.Port(), 10, 16)
	if err != nil || !slices.Contains([]string{SchemeStartTLS, SchemeImplicitTLS, SchemePlaintext}, parsed.Scheme) {
		return errInvalidSMTPURL
	}
	password, _ := parsed.User.Password()
	*s = SMTPServer{Scheme: parsed.Scheme, Host: parsed.Hostname(), Port: int(port), Username: parsed.User.Username(), Password: password}
	return nil
}
