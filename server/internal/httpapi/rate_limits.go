package httpapi

import (
	"net"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"golang.org/x/time/rate"

	"layby/internal/apperror"
	"layby/internal/pages"
)

// One subscriber controls a whole IPv6 /64.
var ipv6SubscriberMask = net.CIDRMask(64, 128)

// RateLimit is a token bucket that holds Burst requests and gains one every Interval.
type RateLimit struct {
	Interval time.Duration
	Burst    int
}

// RateLimits are the limits per client IP address. Each replica counts in its own memory, so no
// address is stored and no request depends on Redis.
type RateLimits struct {
	Search RateLimit
	SignIn RateLimit
	Export RateLimit
	Other  RateLimit
}

// DefaultRateLimits returns the limits of `layby serve`.
func DefaultRateLimits() RateLimits {
	return RateLimits{
		Search: RateLimit{Interval: 200 * time.Millisecond, Burst: 60},
		SignIn: RateLimit{Interval: 5 * time.Second, Burst: 30},
		Export: RateLimit{Interval: 20 * time.Second, Burst: 5},
		Other:  RateLimit{Interval: 50 * time.Millisecond, Burst: 300},
	}
}

func limitRates(limits RateLimits) echo.MiddlewareFunc {
	limitSearch := newRateLimiter(limits.Search)
	limitSignIn := newRateLimiter(limits.SignIn)
	limitExport := newRateLimiter(limits.Export)
	limitOther := newRateLimiter(limits.Other)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			switch c.Path() {
			case "/healthz", "/readyz":
				return next(c)
			case "/places/search", "/routes/search", "/routes/practice":
				return limitSearch(next)(c)
			case "/auth/request-code", "/auth/verify", deleteAccountPath, confirmDeletionPath:
				return limitSignIn(next)(c)
			case "/export":
				return limitExport(next)(c)
			default:
				return limitOther(next)(c)
			}
		}
	}
}

func newRateLimiter(limit RateLimit) echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store: middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
			Rate:  rate.Every(limit.Interval),
			Burst: limit.Burst,
		}),
		IdentifierExtractor: identifyClient,
		DenyHandler: func(c echo.Context, _ string, _ error) error {
			refusal := apperror.New(apperror.RateLimited, "request rate of this IP address exceeds one per %s", limit.Interval).
				WithRetryAfter(limit.Interval)
			if c.Path() == deleteAccountPath || c.Path() == confirmDeletionPath {
				return writePage(c, pages.DeletionEmail, pages.Content{}, refusal)
			}
			return refusal
		},
	})
}

func identifyClient(c echo.Context) (string, error) {
	address := net.ParseIP(c.RealIP())
	if address.To4() == nil {
		address = address.Mask(ipv6SubscriberMask)
	}
	return address.String(), nil
}
