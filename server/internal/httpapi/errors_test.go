package httpapi

import (
	"database/sql"
	"errors"
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/api"
	"layby/internal/apperror"
)

func TestEveryErrorCodeHasTheStatusThatTheContractStates(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	schema := spec.Components.Schemas["ErrorCode"].Value

	require.Len(t, statusByCode, len(schema.Enum))
	for _, code := range schema.Enum {
		assert.Regexp(t, fmt.Sprintf(`- %d:.* %s\b`, statusByCode[apperror.Code(code.(string))], code), schema.Description)
	}
}

func TestDatabaseShutdownIsReportedAsUnavailable(t *testing.T) {
	adminShutdown := &pgconn.PgError{Code: "57P01"}

	assert.Equal(t, apperror.Unavailable, classifyError(fmt.Errorf("lock account: %w", adminShutdown)).Code)
}

func TestInterruptedTransactionIsReportedAsUnavailable(t *testing.T) {
	assert.Equal(t, apperror.Unavailable, classifyError(sql.ErrTxDone).Code)
}

func TestUnexpectedErrorIsNotSentToTheClient(t *testing.T) {
	appError := classifyError(errors.New("internal detail"))

	assert.Equal(t, apperror.Internal, appError.Code)
	assert.NotContains(t, appError.Message, "detail")
}
