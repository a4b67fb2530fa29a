package inbox

import (
	"errors"
	"io"
	"strings"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
)

// session implements smtp.Session for messages with one recipient.
type session struct {
	inbox     *Inbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Reset()                               { s.recipient = "" }

// Rcpt refuses the reserved domain .invalid as a real server would, quoting the address.
func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: "unknown recipient " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	reader, err := mail.CreateReader(content)
	if err != nil {
		return err
	}
	message := Message{To: s.recipient}
	if message.Subject, err = reader.Header.Subject(); err != nil {
		return err
	}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			s.inbox.addMessage(message)
			return nil
		}
		if err != nil {
			return err
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return err
		}
		if strings.HasPrefix(part.Header.Get("Content-Type"), "text/html") {
			message.HTML = string(body)
		} else {
			message.Text = string(body)
		}
	}
}
