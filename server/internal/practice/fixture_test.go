package practice_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/practice"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

type ways = map[string]string

// twoBlockMap has a block of 1,200 m on each side of the origin. One block takes about three minutes.
var twoBlockMap = testmap.Map{
	Sketch: `
		a---b---c
		|   |   |
		|   o   |
		|   |   |
		f---e---d`,
	Ways: ways{"ab": "", "bc": "", "cd": "", "de": "", "ef": "", "fa": "", "boe": ""},
}

const blockDurationS = 185

func newFinder(graph *roadgraph.Graph) *practice.Finder {
	return practice.NewFinder(routing.NewRouter(graph))
}

// tryRequest sets the request's origin to the node o.
func tryRequest(t *testing.T, sketch testmap.Map, request practice.Request) ([]routing.Route, error) {
	t.Helper()
	request.Origin = sketch.GetPoints("o")[0]
	return newFinder(sketch.BuildGraph(t)).FindLoops(t.Context(), request)
}

func findLoops(t *testing.T, sketch testmap.Map, situation practice.Situation, durationS float64) []routing.Route {
	t.Helper()
	routes, err := tryRequest(t, sketch, practice.Request{Situation: situation, TargetDurationS: durationS})
	require.NoError(t, err)
	return routes
}

func requireNoFeature(t *testing.T, sketch testmap.Map, situation practice.Situation) {
	t.Helper()
	_, err := tryRequest(t, sketch, practice.Request{Situation: situation, TargetDurationS: 600})
	require.ErrorIs(t, err, practice.ErrNoFeature)
}

func listFeatures(route routing.Route, featureTypes roadgraph.FeatureSet) []routing.Feature {
	return slices.DeleteFunc(slices.Clone(route.Features), func(feature routing.Feature) bool { return !feature.Type.HasAny(featureTypes) })
}
