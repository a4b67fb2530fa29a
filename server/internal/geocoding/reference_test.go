package geocoding_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/geocoding"
)

const (
	referenceToleranceM = 150
	maxMissRatio        = 0.02
)

var leadingNumberPattern = regexp.MustCompile(`^\d+ `)

type referenceAddress struct {
	Query, Kind, Canonical string
	Lat, Lng               float64
}

func TestReferenceMaps(t *testing.T) {
	if os.Getenv("REFERENCE_DATA_DIR") == "" {
		t.Skip("REFERENCE_DATA_DIR is not set")
	}
	for _, mapName := range []string{"washington-dc", "baltimore", "malta"} {
		pathPrefix := filepath.Join(os.Getenv("REFERENCE_DATA_DIR"), "maps", mapName)
		searcher := importFile(t, pathPrefix+".osm.pbf")
		content, err := os.ReadFile(pathPrefix + ".addresses.json")
		require.NoError(t, err)
		var reference struct{ Cases []referenceAddress }
		require.NoError(t, json.Unmarshal(content, &reference))

		t.Run(mapName+" ranks the expected place first", func(t *testing.T) {
			var missedQueries []string
			for _, expected := range reference.Cases {
				places := searchPlaces(t, searcher, expected.Query)
				if len(places) == 0 || geo.Distance(places[0].Point, orb.Point{expected.Lng, expected.Lat}) > referenceToleranceM {
					missedQueries = append(missedQueries, expected.Query)
				}
			}
			t.Logf("missed %d of %d: %q", len(missedQueries), len(reference.Cases), missedQueries)
			assert.LessOrEqual(t, float64(len(missedQueries)), maxMissRatio*float64(len(reference.Cases)))
		})

		t.Run(mapName+" gives the street for an unknown house number", func(t *testing.T) {
			for _, expected := range reference.Cases {
				if expected.Kind == "address" && leadingNumberPattern.MatchString(expected.Canonical) {
					query := leadingNumberPattern.ReplaceAllString(expected.Canonical, "98761 ")
					assert.Equal(t, geocoding.PrecisionStreet, findBestPlace(t, searcher, query).Precision, query)
				}
			}
		})
	}
}
