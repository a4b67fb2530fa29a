package pages_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/app"
	"layby/internal/httpapi"
)

const email = "sam@example.com"

func submitForm(t *testing.T, server *testserver.Server, path string, fields url.Values) testserver.Response {
	t.Helper()
	return server.WithHeader("Content-Type", "application/x-www-form-urlencoded").Send(t, http.MethodPost, path, []byte(fields.Encode()))
}

func deleteThroughPages(t *testing.T, server *testserver.Server) string {
	t.Helper()
	messageCount := len(server.Inbox.ListMessages(email))
	submitForm(t, server, "/delete-account", url.Values{"email": {email}}).RequireStatus(t, http.StatusOK)
	code := server.WaitForCode(t, email, messageCount+1)
	return string(submitForm(t, server, "/confirm-deletion", url.Values{"email": {email}, "code": {code}}).Body)
}

func TestPrivacyPageGivesTheContactAddress(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).Send(t, http.MethodGet, "/privacy", nil)

	assert.Contains(t, string(response.Body), `href="mailto:hello@layby.example"`)
}

func TestStylesheetIsServed(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).Send(t, http.MethodGet, "/static/style.css", nil)

	assert.Contains(t, response.Header.Get("Content-Type"), "text/css")
}

func TestMailedCodeDeletesTheAccountAndItsFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)
	phone.EnableRouteSync(t).PushRecords(t, samplerecords.NewRoute("ciphertext"))

	page := deleteThroughPages(t, server)

	assert.Contains(t, page, "Account deleted")
	assert.Empty(t, server.DumpRows(t, testserver.AccountTables...))
	assert.NoDirExists(t, server.GetAccountDirectory(phone))
}

func TestAddressWithoutAnAccountIsToldSo(t *testing.T) {
	t.Parallel()
	assert.Contains(t, deleteThroughPages(t, testserver.Start(t)), "has no Layby account")
}

func TestInvalidCodeShowsAHintAndDeletesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn(t, email)

	response := submitForm(t, server, "/confirm-deletion", url.Values{"email": {email}, "code": {"123456"}})

	assert.Contains(t, string(response.Body), "That code no longer works")
	assert.Len(t, server.DumpRows(t, "accounts"), 1)
}

func TestEarlyResendKeepsTheCodeForm(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	submitForm(t, server, "/delete-account", url.Values{"email": {email}})

	page := string(submitForm(t, server, "/delete-account", url.Values{"email": {email}}).Body)

	assert.Contains(t, page, "try again in a minute")
	assert.Contains(t, page, `name="code"`)
}

func TestInvalidAddressIsShownAgainAsText(t *testing.T) {
	t.Parallel()
	response := submitForm(t, testserver.Start(t), "/delete-account", url.Values{"email": {`"Sam" <sam`}})

	assert.Contains(t, string(response.Body), `value="&#34;Sam&#34; &lt;sam"`)
}

func TestIPRateLimitIsShownAsAPage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) {
		options.RateLimits.SignIn = httpapi.RateLimit{Interval: 10 * time.Minute, Burst: 1}
	})
	server.RequestCode(t, email)

	response := submitForm(t, server, "/delete-account", url.Values{"email": {email}})

	assert.Contains(t, string(response.Body), "try again in 10 minutes")
}
