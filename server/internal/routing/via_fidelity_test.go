package routing_test

import (
	"cmp"
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/osmimport"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	minReproducedShare = 0.9
	minFaithfulShare   = 0.95
)

func TestViaPointsReproduceRoutesOnReferenceMaps(t *testing.T) {
	dataDirectory := os.Getenv("REFERENCE_DATA_DIR")
	if dataDirectory == "" {
		t.Skip("REFERENCE_DATA_DIR is not set")
	}
	scenarios := map[string]struct {
		pairCount   int
		hasStop     bool
		preferences routing.Preferences
	}{
		"default":                      {200, false, fastest},
		"with a stop":                  {60, true, fastest},
		"without highways and bridges": {60, false, avoid(roadgraph.Highway | roadgraph.Bridge)},
		"without cross-traffic turns":  {60, false, avoid(roadgraph.CrossTrafficTurn)},
	}
	for _, mapName := range []string{"baltimore", "malta", "washington-dc"} {
		t.Run(mapName, func(t *testing.T) {
			t.Parallel()
			pathPrefix := filepath.Join(dataDirectory, "maps", mapName)
			graph, err := osmimport.BuildGraph(t.Context(), pathPrefix+".osm.pbf", osmimport.Options{})
			require.NoError(t, err)
			router, pairs := routing.NewRouter(graph), readPairs(t, pathPrefix+".routes.json")

			for name, scenario := range scenarios {
				var routeCount, faithfulCount float64
				for index, points := range pairs[:scenario.pairCount] {
					if scenario.hasStop {
						points = []orb.Point{points[0], pairs[index+1][0], points[1]}
					}
					routes, err := router.SearchRoutes(t.Context(), points, scenario.preferences)
					require.NoError(t, err)
					for _, route := range routes {
						routeCount++
						if isFaithful(route, followViaPoints(t, router, route)) {
							faithfulCount++
						}
					}
				}
				t.Logf("%s: %.0f of %.0f routes reproduced", name, faithfulCount, routeCount)
				assert.GreaterOrEqual(t, faithfulCount/routeCount, minFaithfulShare, name)
			}
		})
	}
}

func readPairs(t *testing.T, path string) [][]orb.Point {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var file struct {
		Cases []struct{ Origin, Destination struct{ Lat, Lng float64 } }
	}
	require.NoError(t, json.Unmarshal(content, &file))
	var pairs [][]orb.Point
	for _, pair := range file.Cases {
		pairs = append(pairs, []orb.Point{{pair.Origin.Lng, pair.Origin.Lat}, {pair.Destination.Lng, pair.Destination.Lat}})
	}
	return pairs
}

// followViaPoints returns the route of a navigator that gets only the coordinates of route's ends, stops and via points.
func followViaPoints(t *testing.T, router *routing.Router, route routing.Route) routing.Route {
	intermediates := slices.Clone(route.ViaPoints)
	for _, feature := range route.Features {
		if feature.Type == roadgraph.Stop {
			intermediates = append(intermediates, routing.ViaPoint{Point: feature.Point, OffsetM: feature.OffsetM})
		}
	}
	slices.SortFunc(intermediates, func(first, second routing.ViaPoint) int { return cmp.Compare(first.OffsetM, second.OffsetM) })
	points := []orb.Point{route.Geometry[0]}
	for _, intermediate := range intermediates {
		points = append(points, intermediate.Point)
	}
	return findRouteThrough(t, router, append(points, route.Geometry[len(route.Geometry)-1]))
}

func findRouteThrough(t *testing.T, router *routing.Router, points []orb.Point) routing.Route {
	var waypoints []routing.Waypoint
	for _, point := range points {
		waypoint, err := router.SnapPoint(point)
		require.NoError(t, err)
		waypoints = append(waypoints, waypoint)
	}
	path, err := router.FindPath(t.Context(), waypoints, fastest)
	require.NoError(t, err)
	route, err := router.BuildRoute(t.Context(), path, 0)
	require.NoError(t, err)
	return route
}

// isFaithful reports whether followed covers minReproducedShare of route, and meets no bridge or
// highway that starts off route.
func isFaithful(route, followed routing.Route) bool {
	hasAddedFeature := slices.ContainsFunc(followed.Features, func(feature routing.Feature) bool {
		return feature.Type.HasAny(roadgraph.Bridge|roadgraph.Highway) && !slices.ContainsFunc(route.Features, func(own routing.Feature) bool {
			return own.Type == feature.Type && own.Point == feature.Point
		})
	})
	isFollowed := map[orb.Point]bool{}
	for _, point := range followed.Geometry {
		isFollowed[roundPoint(point)] = true
	}
	reproducedM := 0.0
	for index, point := range route.Geometry[1:] {
		if previous := route.Geometry[index]; isFollowed[roundPoint(previous)] && isFollowed[roundPoint(point)] {
			reproducedM += geo.Distance(previous, point)
		}
	}
	return !hasAddedFeature && reproducedM >= minReproducedShare*route.DistanceM
}

func roundPoint(point orb.Point) orb.Point {
	return orb.Round(point).(orb.Point)
}
