package config_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/config"
)

func loadWith(overrides ...string) (config.Server, error) {
	return config.LoadServer(append([]string{
		"DATABASE_URL=postgres://layby:password@database.example/layby",
		"DATA_DIR=/var/lib/layby",
		"REDIS_URL=redis://redis.example:6379/0",
		"SMTP_URL=smtp://mail.example:587",
		"MAIL_FROM=Layby <hello@layby.example>",
		"JWT_SECRET=3f9a1c7e5b2d8046a7c1e93b5d0f2864",
	}, overrides...))
}

func TestInvalidSettingIsNamed(t *testing.T) {
	t.Parallel()
	for _, setting := range []string{
		"DATABASE_URL=", "DATABASE_URL=layby", "DATA_DIR=", "REDIS_URL=", "REDIS_URL=redis.example",
		"SMTP_URL=", "SMTP_URL=smtp://mail.example", "SMTP_URL=https://mail.example:587", "MAIL_FROM=", "MAIL_FROM=Layby",
		"JWT_SECRET=", "JWT_SECRET=short", "JWT_SECRET=" + strings.Repeat("0123456789", 4),
		"HTTP_ADDR=8080", "TRUSTED_PROXIES=proxy",
	} {
		name, _, _ := strings.Cut(setting, "=")

		_, err := loadWith(setting)

		assert.ErrorContains(t, err, name, setting)
	}
}

func TestErrorOmitsThePasswordOfAnInvalidURL(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "SMTP_URL"} {
		_, err := loadWith(name + "=postgres://user:s3cret@host:port")

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "s3cret")
	}
}

func TestSMTPCredentialsArePercentDecoded(t *testing.T) {
	t.Parallel()
	settings, err := loadWith("SMTP_URL=smtps://sam%40example.com:p%2Fss@mail.example:465")

	require.NoError(t, err)
	expected := config.SMTPServer{Scheme: "smtps", Host: "mail.example", Port: 465, Username: "sam@example.com", Password: "p/ss"}
	assert.Equal(t, expected, settings.SMTPServer)
}

func TestTrustedProxiesTakesAddressesAndRanges(t *testing.T) {
	t.Parallel()
	settings, err := loadWith("TRUSTED_PROXIES=10.0.0.0/8, 192.0.2.1,::1")

	require.NoError(t, err)
	assert.Equal(t, "[10.0.0.0/8 192.0.2.1/32 ::1/128]", fmt.Sprint(settings.TrustedProxies))
}
