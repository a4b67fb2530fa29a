// Package mail sends sign-in codes over SMTP.
package mail

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"layby/internal/config"
)

// ErrRecipientRejected marks a failure that a retry cannot fix.
var ErrRecipientRejected = errors.New("SMTP server permanently rejected the recipient")

var (
	//go:embed code.txt
	textSource string
	//go:embed code.gohtml
	htmlSource string

	textTemplate = texttemplate.Must(texttemplate.New("text").Parse(textSource))
	htmlTemplate = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))
)

// Sender opens one SMTP connection per message.
type Sender struct {
	Server config.SMTPServer
	From   string
}

// SendCode mails code to recipient. Its errors are logged and stored with the job, so they contain neither.
func (s Sender) SendCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message, err := s.composeCodeMessage(recipient, code, lifetime)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(s.Server.Host, getClientOptions(s.Server)...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, message)
	// A retry after a failed QUIT would replace a code that has already been delivered.
	if message.IsDelivered() {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
			return fmt.Errorf("%w with status %d", ErrRecipientRejected, sendError.ErrorCode())
		}
		return fmt.Errorf("SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}

func (s Sender) composeCodeMessage(recipient, code string, lifetime time.Duration) (*gomail.Msg, error) {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if message.To(recipient) != nil {
		return nil, ErrRecipientRejected
	}
	message.Subject(code + " is your Layby code")
	content := map[string]any{"Code": code, "LifetimeMinutes": int(lifetime.Minutes())}
	return message, errors.Join(
		message.From(s.From),
		message.SetBodyTextTemplate(textTemplate, content),
		message.AddAlternativeHTMLTemplate(htmlTemplate, content),
	)
}

func getClientOptions(server config.SMTPServer) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(server.Port)}
	switch server.Scheme {
	case config.SchemeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.SchemeImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.SchemePlaintext:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if server.Username != "" {
		options = append(options, getAuthOption(server),
			gomail.WithUsername(server.Username), gomail.WithPassword(server.Password))
	}
	return options
}

// Without TLS, auto-discovery excludes PLAIN and LOGIN, which may be all that a local relay offers.
// go-mail still refuses both unless the host is localhost.
func getAuthOption(server config.SMTPServer) gomail.Option {
	if server.Scheme != config.SchemePlaintext {
		return gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover)
	}
	return gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthSCRAMSHA256, gomail.SMTPAuthSCRAMSHA1,
		gomail.SMTPAuthNTLM, gomail.SMTPAuthCramMD5, gomail.SMTPAuthPlain, gomail.SMTPAuthLogin)
}
