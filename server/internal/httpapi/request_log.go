package httpapi

import (
	"errors"
	"log/slog"
	"net"
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

// logRequests logs the route pattern and the outcome. IP addresses, URLs, bodies and the messages
// of refusals can identify a person or a location, so they are left out.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogError:     true,
		LogLatency:   true,
		LogMethod:    true,
		LogRoutePath: true,
		LogStatus:    true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("method", values.Method),
				slog.String("route", values.RoutePath),
				slog.Int("status", values.Status),
				slog.Int64("latencyMs", values.Latency.Milliseconds()),
			}
			if values.Error != nil && !isClientDisconnect(values) {
				appError := classifyError(values.Error)
				attributes = append(attributes, slog.String("code", string(appError.Code)))
				if appError.Cause != nil {
					level = slog.LevelError
					attributes = append(attributes, slog.String("error", appError.Cause.Error()))
				}
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}

// isClientDisconnect detects a network error after the response began. Its text has the peer's IP address.
func isClientDisconnect(values middleware.RequestLoggerValues) bool {
	_, isNetworkError := errors.AsType[*net.OpError](values.Error)
	return isNetworkError && values.Status == http.StatusOK
}
