package app

import (
	"context"
	"time"

	"layby/internal/geocoding"
	"layby/internal/httpapi"
	"layby/internal/mapstore"
)

const mapRefreshInterval = 2 * time.Second

func (a *App) wireMaps(ctx context.Context, options Options, handler *httpapi.Handler) {
	a.Maps = mapstore.New(options.DB, options.Settings.DataDir)
	// A replica whose map does not load still starts: it reports not ready, and an import repairs it.
	if err := a.Maps.Refresh(ctx); err != nil {
		options.Logger.Error("map load failed", "error", err)
	}
	a.workers = append(a.workers, func(ctx context.Context) error {
		a.Maps.Watch(ctx, mapRefreshInterval, options.Logger)
		return nil
	})
	handler.Maps, handler.Places = a.Maps, geocoding.NewSearcher(options.DB)
}
