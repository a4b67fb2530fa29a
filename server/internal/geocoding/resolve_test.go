package geocoding_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apperror"
)

func TestResolveAcceptsTheLabelOfASearchResult(t *testing.T) {
	searcher := importTwoTowns(t)
	for _, query := range []string{"14 Mill Street", "58a Mill Street", "Mill Street", "Wellco", "Cafe Muller", "Ashford", "40.1, -75.2"} {
		expected := findBestPlace(t, searcher, query)

		place, err := searcher.ResolvePlace(t.Context(), expected.Label, "origin")

		require.NoError(t, err, expected.Label)
		assert.Equal(t, expected, place)
	}
}

func TestResolveNamesTheFieldOfALabelWithoutOnePlace(t *testing.T) {
	searcher := importTwoTowns(t)
	for label, expectedCode := range map[string]apperror.Code{
		"Flurbnix Plaza": apperror.PlaceNotFound,
		" ":              apperror.PlaceNotFound,
		"14 Mill Street": apperror.PlaceAmbiguous,
		"Wellco":         apperror.PlaceAmbiguous,
		"Northwest":      apperror.PlaceAmbiguous,
	} {
		_, err := searcher.ResolvePlace(t.Context(), label, "stops.2")

		var appError *apperror.Error
		require.ErrorAs(t, err, &appError, label)
		assert.Equal(t, expectedCode, appError.Code, label)
		assert.Equal(t, "stops.2", appError.Field)
	}
}

func TestResolvePrefersATownToTheStationNamedAfterIt(t *testing.T) {
	place, err := importTwoTowns(t).ResolvePlace(t.Context(), "Brayton", "origin")

	require.NoError(t, err)
	assert.Equal(t, 40.2, place.Point.Lat())
}
