package testserver

import (
	"net/http"
	"testing"

	"layby/internal/api"
)

// Phone is a signed-in client.
type Phone struct {
	Client
	api.AuthSession
}

// RequestCode calls POST /auth/request-code.
func (c Client) RequestCode(t testing.TB, email string) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, "/auth/request-code", api.CodeRequest{Email: email})
}

// VerifyCode calls POST /auth/verify.
func (c Client) VerifyCode(t testing.TB, email, code string) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, "/auth/verify", api.CodeVerification{Email: email, Code: code})
}

// WaitForCode waits until email has received messageCount messages, and returns the newest code.
func (s *Server) WaitForCode(t testing.TB, email string, messageCount int) string {
	t.Helper()
	WaitUntil(t, func() bool { return len(s.Inbox.ListMessages(email)) >= messageCount })
	return s.Inbox.ListMessages(email)[0].FindCode()
}

// ReceiveCode requests a code and reads it from the inbox.
func (s *Server) ReceiveCode(t testing.TB, email string) string {
	t.Helper()
	messageCount := len(s.Inbox.ListMessages(email))
	s.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
	return s.WaitForCode(t, email, messageCount+1)
}

// SignIn opens a new auth session as the app does.
func (s *Server) SignIn(t testing.TB, email string) Phone {
	t.Helper()
	session := RequireOK[api.AuthSession](t, s.VerifyCode(t, email, s.ReceiveCode(t, email)))
	return Phone{Client: s.WithHeader("Authorization", "Bearer "+session.Token), AuthSession: session}
}
