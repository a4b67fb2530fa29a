package httpapi

import (
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	oapimiddleware "github.com/oapi-codegen/echo-middleware"

	"layby/internal/api"
)

const requestTimeout = 30 * time.Second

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
		limitRates(options.RateLimits),
		limitBodySize,
		middleware.ContextTimeout(requestTimeout),
		oapimiddleware.OapiRequestValidatorWithOptions(spec, &oapimiddleware.Options{
			DoNotValidateServers: true,
			Options:              openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
			Skipper:              func(c echo.Context) bool { return spec.Paths.Value(c.Path()) == nil },
		}),
	)
	api.RegisterHandlers(router, api.NewStrictHandler(handler, nil))
	return router, nil
}

func newIPExtractor(trustedProxies []*net.IPNet) echo.IPExtractor {
	trustOptions := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, ipRange := range trustedProxies {
		trustOptions = append(trustOptions, echo.TrustIPRange(ipRange))
	}
	return echo.ExtractIPFromXFFHeader(trustOptions...)
}
