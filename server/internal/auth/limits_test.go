package auth_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"layby/dev/testserver"
	"layby/internal/api"
)

// sendInParallel returns the number of responses of each status.
func sendInParallel(requestCount int, sendRequest func() testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	return statusCounts
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// exhaustCode returns a code on which five wrong attempts have been made.
func exhaustCode(t *testing.T, server *testserver.Server) string {
	code := server.ReceiveCode(t, email)
	for range 5 {
		server.VerifyCode(t, email, getWrongCode(code)).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
	server.AdvanceClock(time.Minute)
	return code
}

func TestFiftyParallelWrongCodesUseOnlyFiveAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wrongCode := getWrongCode(server.ReceiveCode(t, email))

	statusCounts := sendInParallel(50, func() testserver.Response { return server.VerifyCode(t, email, wrongCode) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 45}, statusCounts)
}

func TestCorrectCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	code := exhaustCode(t, server)

	server.VerifyCode(t, email, code).RequireError(t, http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)
}

func TestIncompleteCodeUsesNoAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := server.ReceiveCode(t, email)

	for range 5 {
		server.VerifyCode(t, email, code[:5]).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}

	server.VerifyCode(t, email, code).RequireStatus(t, http.StatusOK)
}

func TestTwentyWrongAttemptsBlockAnAddressForADay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 4 {
		exhaustCode(t, server)
	}

	server.AdvanceClock(23 * time.Hour)
	refusal := server.RequestCode(t, email).RequireError(t, http.StatusTooManyRequests, api.ErrorCodeTooManyAttempts)

	server.AdvanceClock(time.Duration(*refusal.RetryAfterS) * time.Second)
	server.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
}

func TestParallelRequestsSendOneCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	statusCounts := sendInParallel(20, func() testserver.Response { return server.RequestCode(t, email) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 1, http.StatusTooManyRequests: 19}, statusCounts)
}

func TestSixthRequestInAnHourWaitsUntilTheFirstIsAnHourOld(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		server.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
		server.AdvanceClock(10 * time.Minute)
	}

	server.RequestCode(t, email).RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	server.AdvanceClock(10 * time.Minute)
	server.RequestCode(t, email).RequireStatus(t, http.StatusAccepted)
}
