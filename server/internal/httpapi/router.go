package httpapi

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	oapimiddleware "github.com/oapi-codegen/echo-middleware"

	"layby/internal/api"
)

const (
	requestTimeout     = 30 * time.Second
	minCompressedBytes = 2 << 10
)

// RouterOptions configure the middleware.
type RouterOptions struct {
	Logger     *slog.Logger
	RateLimits RateLimits
	// TrustedProxies are the only peers whose X-Forwarded-For header is read.
	TrustedProxies []*net.IPNet
}

// NewRouter returns the HTTP handler of the whole server.
func NewRouter(handler *Handler, options RouterOptions) (http.Handler, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}

	router := echo.New()
	router.HTTPErrorHandler = writeError
	router.IPExtractor = newIPExtractor(options.TrustedProxies)
	router.Use(
		logRequests(options.Logger),
		middleware.RecoverWithConfig(middleware.RecoverConfig{
			DisableStackAll:     true,
			DisableErrorHandler: true,
			LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
				return fmt.Errorf("panic: %v\n%s", err, stack)
			},
		}),
		setResponseHeaders,
		limitRates(options.RateLimits),
		limitBodySize,
		middleware.ContextTimeout(requestTimeout),
		authenticateRequests(spec, handler.Auth),
		oapimiddleware.OapiRequestValidatorWithOptions(spec, &oapimiddleware.Options{
			DoNotValidateServers: true,
			Options:              openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
			Skipper:              func(c echo.Context) bool { return findOperation(spec, c) == nil },
		}),
		middleware.GzipWithConfig(middleware.GzipConfig{
			Level:     gzip.BestSpeed,
			MinLength: minCompressedBytes,
			// Only progress records are both large and repetitive.
			Skipper: func(c echo.Context) bool {
				return c.Request().Method != http.MethodGet || (c.Path() != "/sync/progress" && c.Path() != "/export")
			},
		}),
	)
	api.RegisterHandlers(router, api.NewStrictHandler(handler, nil))
	router.GET(syncEventsPath, handler.subscribeToSyncEvents)
	handler.registerPages(router)
	return router, nil
}

// findOperation returns nil for a request that is not an operation of spec.
func findOperation(spec *openapi3.T, c echo.Context) *openapi3.Operation {
	pathItem := spec.Paths.Value(c.Path())
	if pathItem == nil {
		return nil
	}
	return pathItem.Operations()[c.Request().Method]
}

func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		// The HTTP stacks of both phone platforms otherwise keep responses on disk.
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		c.Response().Header().Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

func newIPExtractor(trustedProxies []*net.IPNet) echo.IPExtractor {
	trustOptions := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, ipRange := range trustedProxies {
		trustOptions = append(trustOptions, echo.TrustIPRange(ipRange))
	}
	return echo.ExtractIPFromXFFHeader(trustOptions...)
}
