package httpapi

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"

	"layby/internal/auth"
)

type sessionKey struct{}

// authenticateRequests requires a token for each operation that has a security requirement in
// spec. It runs before the body is read.
func authenticateRequests(spec *openapi3.T, authService *auth.Service) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if operation := findOperation(spec, c); operation == nil || operation.Security == nil {
				return next(c)
			}
			request := c.Request()
			session, err := authService.Authenticate(request.Context(), getBearerToken(c))
			if err != nil {
				return err
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), sessionKey{}, session)))
			return next(c)
		}
	}
}

func getBearerToken(c echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getSession panics in an operation without a security requirement.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionKey{}).(auth.Session)
}
