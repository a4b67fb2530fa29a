// Package inbox is an SMTP server on loopback that keeps what it receives in memory.
package inbox

import (
	"encoding/json"
	"errors"
	"net"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a received mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"-"`
}

// FindCode returns the sign-in code in the message's text.
func (m Message) FindCode() string {
	return codePattern.FindString(m.Text)
}

// Inbox keeps its port and its messages across Stop and Start, which simulate an outage.
type Inbox struct {
	address  string
	server   *smtp.Server
	listener net.Listener

	mutex    sync.Mutex
	messages []Message
}

// New returns a stopped inbox that will listen on a free port.
func New() *Inbox {
	return &Inbox{address: "127.0.0.1:0"}
}

// Start begins to accept mail.
func (i *Inbox) Start() error {
	listener, err := net.Listen("tcp", i.address)
	if err != nil {
		return err
	}
	i.address, i.listener = listener.Addr().String(), listener
	i.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{inbox: i}, nil
	}))
	// Serve returns when Stop closes the listener.
	go i.server.Serve(listener)
	return nil
}

// Stop closes the listener and every open connection.
func (i *Inbox) Stop() error {
	// The server does not know the listener until its goroutine has started.
	if err := errors.Join(i.server.Close(), i.listener.Close()); !errors.Is(err, net.ErrClosed) {
		return err
	}
	return nil
}

// GetURL returns the value for SMTP_URL, once Start has been called.
func (i *Inbox) GetURL() string {
	return "smtp+insecure://" + i.address
}

// ListMessages returns the messages for recipient, or all of them when it is empty, newest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	matches := []Message{}
	for _, message := range slices.Backward(i.messages) {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			matches = append(matches, message)
		}
	}
	return matches
}

// ServeHTTP answers GET /dev/mail?to=ADDRESS.
func (i *Inbox) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Cache-Control", "no-store")
	// The write fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(i.ListMessages(strings.TrimSpace(request.URL.Query().Get("to"))))
}

func (i *Inbox) addMessage(message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
}
