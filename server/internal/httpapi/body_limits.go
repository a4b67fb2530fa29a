package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"
)

const (
	maxBodyBytes     = 32 << 10
	maxPushBodyBytes = 4 << 20
)

// limitBodySize uses http.MaxBytesReader because its error, unlike that of Echo's BodyLimit,
// carries the limit that the refusal states.
func limitBodySize(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		var limitBytes int64 = maxBodyBytes
		if c.Path() == "/sync/progress" || c.Path() == "/sync/routes" {
			limitBytes = maxPushBodyBytes
		}
		c.Request().Body = http.MaxBytesReader(c.Response().Writer, c.Request().Body, limitBytes)
		return next(c)
	}
}
