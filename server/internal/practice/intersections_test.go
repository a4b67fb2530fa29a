package practice_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/practice"
	"layby/internal/roadgraph"
)

// mainRoadMap has signals at b, an unsignalled junction at c and a mini-roundabout at d.
var mainRoadMap = testmap.Map{
	Sketch: `
		a---b-----c-----d---e
		    |     |     |
		    h--o--g-----f`,
	Ways:  ways{"abcde": "highway=primary", "bhogfd": "", "cg": ""},
	Nodes: map[rune]string{'b': "highway=traffic_signals", 'd': "highway=mini_roundabout"},
}

func TestBusyIntersectionsHaveOneLoopForEachKind(t *testing.T) {
	routes := findLoops(t, mainRoadMap, practice.SituationBusyIntersections, 180)

	require.Len(t, routes, 3)
	assert.NotEmpty(t, listFeatures(routes[0], roadgraph.TrafficSignals))
	assert.NotEmpty(t, listFeatures(routes[1], roadgraph.Roundabout))
	assert.NotEmpty(t, listFeatures(routes[2], roadgraph.CrossTrafficTurn))
}

func TestBusyIntersectionsLeaveOutAKindThatTheMapLacks(t *testing.T) {
	sketch := mainRoadMap
	sketch.Nodes = nil

	routes := findLoops(t, sketch, practice.SituationBusyIntersections, 180)

	require.Len(t, routes, 1)
	assert.NotEmpty(t, listFeatures(routes[0], roadgraph.CrossTrafficTurn))
}
