// The fallback roots replace the system's, so that Sender verifies certificates as in production.
//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"log"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/config"
	"layby/internal/mail"
)

const code = "481516"

var (
	tlsSchemes = []string{config.SchemeStartTLS, config.SchemeImplicitTLS}

	trustedCertificate   tls.Certificate
	otherHostCertificate tls.Certificate
)

func TestMain(m *testing.M) {
	roots := x509.NewCertPool()
	trustedCertificate = addRoot(roots, "127.0.0.1")
	otherHostCertificate = addRoot(roots, "127.0.0.2")
	x509.SetFallbackRoots(roots)
	m.Run()
}

func addRoot(roots *x509.CertPool, ipAddress string) tls.Certificate {
	certificate, err := createCertificate(ipAddress)
	if err != nil {
		log.Fatalf("create certificate for %s: %v", ipAddress, err)
	}
	roots.AddCert(certificate.Leaf)
	return certificate
}

func startTLSServer(t *testing.T, scheme string, certificate tls.Certificate) *smtpServer {
	t.Helper()
	return startSMTPServer(t, serverOptions{certificate: &certificate, isImplicitTLS: scheme == config.SchemeImplicitTLS})
}

func sendCode(t *testing.T, scheme, userInfo string, server *smtpServer) error {
	t.Helper()
	sender := mail.Sender{From: "Layby <hello@layby.example>"}
	require.NoError(t, sender.Server.UnmarshalText([]byte(scheme+"://"+userInfo+"@"+server.address)))
	return sender.SendCode(t.Context(), "sam@example.com", code, 10*time.Minute)
}

func TestCodeIsDeliveredOverTLSWithCredentials(t *testing.T) {
	t.Parallel()
	for _, scheme := range tlsSchemes {
		t.Run(scheme, func(t *testing.T) {
			server := startTLSServer(t, scheme, trustedCertificate)

			require.NoError(t, sendCode(t, scheme, userInfo, server))

			deliveries := server.listDeliveries()
			require.Len(t, deliveries, 1)
			assert.True(t, deliveries[0].isEncrypted)
			assert.Contains(t, deliveries[0].content, code+" is your Layby code")
		})
	}
}

func TestWrongPasswordIsRetriableAndNotInTheError(t *testing.T) {
	t.Parallel()
	server := startTLSServer(t, config.SchemeStartTLS, trustedCertificate)

	err := sendCode(t, config.SchemeStartTLS, "layby:hunter2", server)

	require.ErrorContains(t, err, "535")
	assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestUnverifiedServerGetsNoCredentials(t *testing.T) {
	t.Parallel()
	untrustedCertificate, err := createCertificate("127.0.0.1")
	require.NoError(t, err)
	certificatesByName := map[string]tls.Certificate{"untrusted": untrustedCertificate, "other host": otherHostCertificate}
	for _, scheme := range tlsSchemes {
		for name, certificate := range certificatesByName {
			t.Run(scheme+" "+name, func(t *testing.T) {
				server := startTLSServer(t, scheme, certificate)

				err := sendCode(t, scheme, userInfo, server)

				assert.ErrorContains(t, err, "failed to verify certificate")
				assert.Zero(t, server.getAuthAttemptCount())
			})
		}
	}
}

func TestServerWithoutStartTLSGetsNoCredentials(t *testing.T) {
	t.Parallel()
	server := startSMTPServer(t, serverOptions{})

	err := sendCode(t, config.SchemeStartTLS, userInfo, server)

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Zero(t, server.getAuthAttemptCount())
}

func TestCodeIsDeliveredToAPlaintextRelayWithCredentials(t *testing.T) {
	t.Parallel()
	server := startSMTPServer(t, serverOptions{})

	require.NoError(t, sendCode(t, config.SchemePlaintext, userInfo, server))

	assert.Len(t, server.listDeliveries(), 1)
}
