package account_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/api"
)

// createFilledAccount gives an account a row in every table, and a blob.
func createFilledAccount(t *testing.T, server *testserver.Server, email string) testserver.Phone {
	phone := server.SignIn(t, email)
	phone.GetProgress().PushRecords(t, samplerecords.NewDriveSession("Went well"))
	phone.GetProgress().PullAll(t)
	phone.EnableRouteSync(t).PushRecords(t, samplerecords.NewRoute("ciphertext"))
	return phone
}

func deleteAccount(t *testing.T, phone testserver.Phone) {
	t.Helper()
	phone.Send(t, http.MethodDelete, "/account", nil).RequireStatus(t, http.StatusNoContent)
}

func TestDeletionLeavesNothingOfTheAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := createFilledAccount(t, server, email)

	deleteAccount(t, phone)

	assert.Empty(t, server.DumpRows(t, testserver.AccountTables...))
	assert.NoDirExists(t, server.GetAccountDirectory(phone))
	for _, privateText := range []string{email, phone.AccountID.String(), phone.Token, "Went well"} {
		assert.NotContains(t, server.Redis.Dump()+server.ReadLog(t), privateText)
	}
}

func TestDeletionKeepsOtherAccounts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	otherPhone := createFilledAccount(t, server, "maya@example.com")

	deleteAccount(t, createFilledAccount(t, server, email))

	export := fetchExport[api.CloudExport](t, otherPhone)
	assert.Len(t, export.Records, 1)
	assert.Len(t, export.EncryptedRecords, 1)
}

func TestDeletedAccountsTokenIsRefusedAfterTheAddressRegistersAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)
	deleteAccount(t, phone)

	server.SignIn(t, email)

	phone.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestPushesDuringDeletionLeaveNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := server.SignIn(t, email)
	routes := phone.EnableRouteSync(t)
	var pushes sync.WaitGroup
	for range 30 {
		pushes.Go(func() {
			response := routes.SendPush(t, samplerecords.NewRoute("ciphertext"))
			assert.Contains(t, []int{http.StatusOK, http.StatusUnauthorized}, response.Status)
		})
	}

	deleteAccount(t, phone)
	pushes.Wait()

	assert.Empty(t, server.DumpRows(t, testserver.AccountTables...))
	assert.NoDirExists(t, server.GetAccountDirectory(phone))
}

func TestCleanupDeletesOnlyAccountsWithoutRecordsOrSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn(t, "linked@example.com")
	for _, phone := range []testserver.Phone{server.SignIn(t, email), createFilledAccount(t, server, "unlinked@example.com")} {
		phone.Send(t, http.MethodDelete, "/auth/session", nil).RequireStatus(t, http.StatusNoContent)
	}
	server.AdvanceClock(24 * time.Hour)

	server.RunCleanup(t)

	rows := server.DumpRows(t, "accounts")
	assert.Len(t, rows, 2)
	assert.NotContains(t, strings.Join(rows, "\n"), email)
}
