package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"sync"

	"layby/dev/mapdrawing"
	"layby/dev/sampletown"
	"layby/internal/mapstore"
)

// loadMap makes MAP_FILE, or else the sample town, the current map, and returns the handler of GET /dev/map.
func loadMap(ctx context.Context, maps *mapstore.Store, dataDir string) (handler http.Handler, err error) {
	path := os.Getenv("MAP_FILE")
	isSampleTown := path == ""
	if isSampleTown {
		if path, err = sampletown.WriteFile(dataDir); err != nil {
			return nil, fmt.Errorf("write the sample town: %w", err)
		}
	}
	if err := importIfChanged(ctx, maps, path); err != nil {
		return nil, fmt.Errorf("import MAP_FILE: %w", err)
	}

	encodeDrawing := sync.OnceValues(func() ([]byte, error) {
		drawing, err := mapdrawing.BuildDrawing(ctx, path)
		if err != nil {
			return nil, err
		}
		if isSampleTown {
			drawing.SampleAddresses = sampletown.ListSampleAddresses()
		}
		return json.Marshal(drawing)
	})
	return http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		body, err := encodeDrawing()
		if err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		// The write fails only when the client has disconnected.
		_, _ = writer.Write(body)
	}), nil
}

func importIfChanged(ctx context.Context, maps *mapstore.Store, path string) error {
	checksum, err := mapstore.ComputeChecksum(path)
	if err != nil {
		return err
	}
	if current, err := maps.GetCurrent(); err == nil && current.SourceChecksum == checksum {
		return nil
	}
	fmt.Printf("Importing %s\n", path)
	if _, err := maps.Import(ctx, mapstore.ImportOptions{Path: path}); err != nil {
		return err
	}
	return maps.Refresh(ctx)
}
