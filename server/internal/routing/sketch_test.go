package routing_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

type ways = map[string]string

var fastest = routing.Preferences{}

// detourMap has the direct route abcd and the detour abefcd, which takes more than twice as long.
var detourMap = testmap.Map{
	Sketch: `
		a-b---c-d
		  |   |
		  |   |
		  |   |
		  e---f`,
	Ways: ways{"ab": "", "bc": "", "cd": "", "befc": ""},
}

// lineMap has only the route abcdef, with 200 m between nodes.
var lineMap = testmap.Map{
	Sketch: `a---b---c---d---e---f`,
	Ways:   ways{"ab": "", "bc": "", "cd": "", "de": "", "ef": ""},
}

// motorwayMap has a street from a to e, beside a motorway with an entry at n and exits at o and p.
var motorwayMap = testmap.Map{
	Sketch: `
		m---n-------------------o-------------------p---q
		a-b-----------------------c-------------------d-e`,
	Ways: ways{
		"abcde": "name=Low Street",
		"mnopq": "highway=motorway, ref=M1, lanes=3, maxspeed=110",
		"bn":    "highway=motorway_link, oneway=yes",
		"oc":    "highway=motorway_link, oneway=yes",
		"pd":    "highway=motorway_link, oneway=yes, destination=Harbour",
	},
	Nodes: map[rune]string{'o': "highway=motorway_junction, ref=4, name=Midtown"},
}

func avoid(features roadgraph.FeatureSet) routing.Preferences {
	return routing.Preferences{Avoided: features}
}

func trySearch(t *testing.T, sketch testmap.Map, waypoints string, preferences routing.Preferences) ([]routing.Route, error) {
	t.Helper()
	return routing.NewRouter(sketch.BuildGraph(t)).SearchRoutes(t.Context(), sketch.GetPoints(waypoints), preferences)
}

func searchRoutes(t *testing.T, sketch testmap.Map, waypoints string, preferences routing.Preferences) []routing.Route {
	t.Helper()
	routes, err := trySearch(t, sketch, waypoints, preferences)
	require.NoError(t, err)
	return routes
}

// searchPaths returns the nodes that each route passes, such as "abcd".
func searchPaths(t *testing.T, sketch testmap.Map, waypoints string, preferences routing.Preferences) []string {
	t.Helper()
	var paths []string
	for _, route := range searchRoutes(t, sketch, waypoints, preferences) {
		paths = append(paths, sketch.GetNames(route.Geometry...))
	}
	return paths
}

// searchFeatures returns the fastest route's features of featureTypes.
func searchFeatures(t *testing.T, sketch testmap.Map, waypoints string, featureTypes roadgraph.FeatureSet) []routing.Feature {
	t.Helper()
	return slices.DeleteFunc(searchRoutes(t, sketch, waypoints, fastest)[0].Features, func(feature routing.Feature) bool {
		return !feature.Type.HasAny(featureTypes)
	})
}

func requireWaypointError(t *testing.T, err, expected error, expectedIndex int) {
	t.Helper()
	require.Equal(t, &routing.WaypointError{Index: expectedIndex, Err: expected}, err)
}
