package testserver

import (
	"testing"

	"github.com/stretchr/testify/require"

	"layby/dev/sampletown"
	"layby/internal/app"
	"layby/internal/mapstore"
)

// WithMapFile is an option of Start that imports the extract at path.
func WithMapFile(t testing.TB, path string) func(*app.Options) {
	return func(options *app.Options) {
		_, err := mapstore.New(options.DB, options.Settings.DataDir).Import(t.Context(), mapstore.ImportOptions{Path: path})
		require.NoError(t, err)
	}
}

// WithSampleTown is an option of Start that imports Alderbrook.
func WithSampleTown(t testing.TB) func(*app.Options) {
	path, err := sampletown.WriteFile(t.TempDir())
	require.NoError(t, err)
	return WithMapFile(t, path)
}
