// Package devsettings holds the values that the dev entry point and the tests hand to the server.
package devsettings

import (
	"time"

	"layby/internal/httpapi"
)

const (
	JWTSecret = "development-only-secret-0123456789abcdef"
	MailFrom  = "Layby <hello@layby.example>"
)

// GetRateLimits returns limits per IP address that no benchmark reaches.
func GetRateLimits() httpapi.RateLimits {
	limit := httpapi.RateLimit{Interval: time.Microsecond, Burst: 1_000_000}
	return httpapi.RateLimits{Search: limit, SignIn: limit, Export: limit, Other: limit}
}
