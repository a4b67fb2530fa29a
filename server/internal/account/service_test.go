package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/samplerecords"
	"layby/dev/testserver"
	"layby/internal/api"
)

const email = "sam@example.com"

func TestAccountReportsItsRouteKeyAndOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn(t, email).EnableRouteSync(t)
	phone := server.SignIn(t, email)

	actual := testserver.RequireOK[api.Account](t, phone.Send(t, http.MethodGet, "/account", nil))

	assert.Equal(t, api.Account{
		AccountID:         phone.AccountID,
		Email:             email,
		CreatedAt:         actual.CreatedAt,
		OtherSessionCount: 1,
		RouteKeyID:        new(samplerecords.RouteKeyID),
	}, actual)
}
