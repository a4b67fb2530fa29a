package geocoding_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"layby/dev/testdatabase"
	"layby/internal/geocoding"
)

func importFile(t testing.TB, path string) *geocoding.Searcher {
	t.Helper()
	index, err := geocoding.BuildIndex(t.Context(), path, func(float64) {})
	require.NoError(t, err)
	db := testdatabase.Open(t)
	require.NoError(t, geocoding.ReplaceIndex(db, index))
	return geocoding.NewSearcher(db)
}

func importTwoTowns(t testing.TB) *geocoding.Searcher {
	t.Helper()
	return importFile(t, "testdata/two-towns.osm")
}

func searchPlaces(t testing.TB, searcher *geocoding.Searcher, query string) []geocoding.Place {
	t.Helper()
	places, err := searcher.SearchPlaces(t.Context(), query, nil)
	require.NoError(t, err)
	return places
}

func findBestPlace(t testing.TB, searcher *geocoding.Searcher, query string) geocoding.Place {
	t.Helper()
	places := searchPlaces(t, searcher, query)
	require.NotEmpty(t, places, "no result for %q", query)
	return places[0]
}
