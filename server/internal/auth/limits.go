package auth

import (
	"time"

	"layby/internal/apperror"
)

const (
	codeLifetime            = 10 * time.Minute
	minSendInterval         = time.Minute
	maxSendsPerHour         = 5
	maxWrongAttemptsPerCode = 5
	maxWrongAttemptsPerDay  = 20
	// A wrong attempt is dated by its request, which can be up to codeLifetime earlier.
	wrongAttemptWindow = 24*time.Hour + codeLifetime
)

// checkSendLimits takes the requests of one address, newest first.
func checkSendLimits(requests []codeRequest, now time.Time) error {
	if err := checkDailyAttemptLimit(requests, now); err != nil {
		return err
	}
	var retryAfter time.Duration
	// A used code shows that the mailbox's owner asked for it, so their second phone need not wait.
	if len(requests) > 0 && !requests[0].IsUsed {
		retryAfter = requests[0].RequestedAt.Add(minSendInterval).Sub(now)
	}
	if len(requests) >= maxSendsPerHour {
		retryAfter = max(retryAfter, requests[maxSendsPerHour-1].RequestedAt.Add(time.Hour).Sub(now))
	}
	if retryAfter > 0 {
		return apperror.New(apperror.RateLimited, "an address gets one code a minute and %d an hour", maxSendsPerHour).
			WithRetryAfter(retryAfter)
	}
	return nil
}

// checkAttemptLimits takes the requests of one address, newest first. It returns nil only when
// requests[0] may be attempted.
func checkAttemptLimits(requests []codeRequest, now time.Time) error {
	if err := checkDailyAttemptLimit(requests, now); err != nil {
		return err
	}
	if len(requests) == 0 || !requests[0].isRedeemable(now) {
		return apperror.New(apperror.CodeExpired, "this address has no unused code from the last %s", codeLifetime).WithField("code")
	}
	if requests[0].WrongAttemptCount >= maxWrongAttemptsPerCode {
		return apperror.New(apperror.TooManyAttempts, "a code allows %d wrong attempts; request another", maxWrongAttemptsPerCode)
	}
	return nil
}

func checkDailyAttemptLimit(requests []codeRequest, now time.Time) error {
	wrongAttemptCount := 0
	for _, request := range requests {
		wrongAttemptCount += request.WrongAttemptCount
		retryAfter := request.RequestedAt.Add(wrongAttemptWindow).Sub(now)
		if wrongAttemptCount >= maxWrongAttemptsPerDay && retryAfter > 0 {
			return apperror.New(apperror.TooManyAttempts, "an address allows %d wrong attempts a day", maxWrongAttemptsPerDay).
				WithRetryAfter(retryAfter)
		}
	}
	return nil
}
