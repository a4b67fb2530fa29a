package mail_test

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const (
	username = "layby@mail.example"
	password = "p@ss/word"
	// userInfo is username and password, percent-encoded for SMTP_URL.
	userInfo = "layby%40mail.example:p%40ss%2Fword"
)

// createCertificate returns a self-signed certificate for ipAddress.
func createCertificate(ipAddress string) (tls.Certificate, error) {
	publicKey, privateKey, err := ed25519.GenerateKey(rand.Reader)
	if err != nil {
		return tls.Certificate{}, err
	}
	template := &x509.Certificate{IPAddresses: []net.IP{net.ParseIP(ipAddress)}, NotAfter: time.Now().Add(time.Hour)}
	encoded, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	if err != nil {
		return tls.Certificate{}, err
	}
	leaf, err := x509.ParseCertificate(encoded)
	return tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: privateKey, Leaf: leaf}, err
}

type serverOptions struct {
	// certificate enables STARTTLS, or implicit TLS when isImplicitTLS is set.
	certificate   *tls.Certificate
	isImplicitTLS bool
}

type delivery struct {
	isEncrypted bool
	content     string
}

// smtpServer accepts mail only after PLAIN authentication, which it also offers without TLS so
// that a test can detect leaked credentials.
type smtpServer struct {
	address string

	mutex            sync.Mutex
	authAttemptCount int
	deliveries       []delivery
}

func startSMTPServer(t *testing.T, options serverOptions) *smtpServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	recorder := &smtpServer{address: listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: recorder, conn: conn}, nil
	}))
	server.AllowInsecureAuth = true
	if options.certificate != nil {
		server.TLSConfig = &tls.Config{Certificates: []tls.Certificate{*options.certificate}}
	}
	if options.isImplicitTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	// Serve returns when the cleanup closes the server.
	go server.Serve(listener)
	t.Cleanup(func() { server.Close() })
	return recorder
}

func (s *smtpServer) getAuthAttemptCount() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.authAttemptCount
}

func (s *smtpServer) listDeliveries() []delivery {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.deliveries)
}

type smtpSession struct {
	server          *smtpServer
	conn            *smtp.Conn
	isAuthenticated bool
}

func (s *smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Reset()                               {}

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.authAttemptCount++
	return sasl.NewPlainServer(func(_, receivedUsername, receivedPassword string) error {
		if receivedUsername != username || receivedPassword != password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	_, isEncrypted := s.conn.TLSConnectionState()
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.deliveries = append(s.server.deliveries, delivery{isEncrypted: isEncrypted, content: string(content)})
	return nil
}
