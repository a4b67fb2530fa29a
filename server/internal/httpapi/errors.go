package httpapi

import (
	"context"
	"database/sql"
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"

	"layby/internal/api"
	"layby/internal/apperror"
	"layby/internal/database"
)

var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:    http.StatusBadRequest,
	apperror.InvalidEmail:      http.StatusBadRequest,
	apperror.InvalidCode:       http.StatusBadRequest,
	apperror.CodeExpired:       http.StatusBadRequest,
	apperror.Unauthorized:      http.StatusUnauthorized,
	apperror.NotFound:          http.StatusNotFound,
	apperror.RouteKeyMismatch:  http.StatusConflict,
	apperror.CursorUnknown:     http.StatusGone,
	apperror.BodyTooLarge:      http.StatusRequestEntityTooLarge,
	apperror.PlaceNotFound:     http.StatusUnprocessableEntity,
	apperror.PlaceAmbiguous:    http.StatusUnprocessableEntity,
	apperror.OutsideCoverage:   http.StatusUnprocessableEntity,
	apperror.TooClose:          http.StatusUnprocessableEntity,
	apperror.NoRoute:           http.StatusUnprocessableEntity,
	apperror.NoPracticeFeature: http.StatusUnprocessableEntity,
	apperror.RateLimited:       http.StatusTooManyRequests,
	apperror.TooManyAttempts:   http.StatusTooManyRequests,
	apperror.Internal:          http.StatusInternalServerError,
	apperror.Unavailable:       http.StatusServiceUnavailable,
	apperror.MapUnavailable:    http.StatusServiceUnavailable,
	apperror.SearchTimeout:     http.StatusServiceUnavailable,
}

// writeError is the only function that turns an error into a response.
func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	appError := classifyError(err)
	body := api.Error{Code: api.ErrorCode(appError.Code), Message: appError.Message}
	if appError.Field != "" {
		body.Field = &appError.Field
	}
	if appError.RetryAfter > 0 {
		body.RetryAfterS = new(int(math.Ceil(appError.RetryAfter.Seconds())))
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(*body.RetryAfterS))
	}
	// The write fails only when the client has disconnected.
	_ = c.JSON(statusByCode[appError.Code], body)
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.BodyTooLarge, "request body exceeds %d bytes", sizeError.Limit)
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok {
		return describeRequestError(requestError)
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok && httpError.Code < http.StatusInternalServerError {
		if httpError.Code == http.StatusNotFound || httpError.Code == http.StatusMethodNotAllowed {
			return apperror.New(apperror.NotFound, "no operation has this method and path")
		}
		return apperror.New(apperror.InvalidRequest, "%v", httpError.Message)
	}
	if errors.Is(err, context.Canceled) {
		return apperror.New(apperror.Unavailable, "the client cancelled the request")
	}
	// database/sql rolls a transaction back when its context ends, and then reports ErrTxDone.
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) || errors.Is(err, sql.ErrTxDone) {
		return apperror.New(apperror.Unavailable, "the service is temporarily unavailable").WithCause(err)
	}
	return apperror.New(apperror.Internal, "internal server error").WithCause(err)
}

func describeRequestError(requestError *openapi3filter.RequestError) *apperror.Error {
	appError := apperror.New(apperror.InvalidRequest, "%s", requestError.Error())
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](requestError); ok {
		appError.Message = schemaError.Reason
		appError.Field = strings.Join(schemaError.JSONPointer(), ".")
	}
	if requestError.Parameter != nil {
		appError.Field = requestError.Parameter.Name
	}
	return appError
}
