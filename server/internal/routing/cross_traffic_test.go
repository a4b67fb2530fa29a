package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
)

var crossroadsMap = testmap.Map{
	Sketch: `
		    n
		w---x-p-----------e
		    q-r
		    s`,
	Ways: ways{"wxpe": "highway=primary", "nxqs": "", "prq": ""},
}

var dividedRoadMap = testmap.Map{
	Sketch: `
		          n
		          |
		          |
		a---------x---------e
		w---------y---------b
		          |
		          |
		          s`,
	ColumnWidthM: 10,
	Ways:         ways{"exa": "highway=primary, oneway=yes", "wyb": "highway=primary, oneway=yes", "aw": "", "be": "", "nxys": ""},
}

func countCrossTrafficTurns(t *testing.T, sketch testmap.Map, trips ...string) map[string]int {
	t.Helper()
	counts := map[string]int{}
	for _, waypoints := range trips {
		counts[waypoints] = len(searchFeatures(t, sketch, waypoints, roadgraph.CrossTrafficTurn))
	}
	return counts
}

func TestLeftTurnsCrossRightHandTraffic(t *testing.T) {
	counts := countCrossTrafficTurns(t, crossroadsMap, "wn", "ne", "en", "nw", "we", "ns")

	assert.Equal(t, map[string]int{"wn": 1, "ne": 1, "en": 0, "nw": 0, "we": 0, "ns": 0}, counts)
}

func TestRightTurnsCrossLeftHandTraffic(t *testing.T) {
	sketch := crossroadsMap
	sketch.DrivingSide = roadgraph.DrivingSideLeft

	assert.Equal(t, map[string]int{"wn": 0, "ne": 0, "en": 1, "nw": 1}, countCrossTrafficTurns(t, sketch, "wn", "ne", "en", "nw"))
}

func TestLeftTurnsCrossTheOppositeCarriageway(t *testing.T) {
	counts := countCrossTrafficTurns(t, dividedRoadMap, "wn", "sa", "ws", "sb")

	assert.Equal(t, map[string]int{"wn": 1, "sa": 1, "ws": 0, "sb": 0}, counts)
}

func TestTurnAtSignalsIsNotCrossTraffic(t *testing.T) {
	sketch := crossroadsMap
	sketch.Nodes = map[rune]string{'x': "highway=traffic_signals"}

	assert.Empty(t, searchFeatures(t, sketch, "wn", roadgraph.CrossTrafficTurn))
}

func TestSignalsAtTheStopLineCoverTheJunction(t *testing.T) {
	sketch := crossroadsMap
	sketch.ColumnWidthM, sketch.Nodes = 14, map[rune]string{'p': "highway=traffic_signals"}

	assert.Empty(t, searchFeatures(t, sketch, "wn", roadgraph.CrossTrafficTurn))
}

func TestTurnBetweenMinorRoadsIsNotCrossTraffic(t *testing.T) {
	assert.Empty(t, searchFeatures(t, crossroadsMap.WithWay("wxpe", ""), "wn", roadgraph.CrossTrafficTurn))
}

func TestTurnOffOneWayMainRoadIsNotCrossTraffic(t *testing.T) {
	sketch := crossroadsMap.WithWay("wxpe", "highway=primary, oneway=yes").WithWay("esw", "")

	assert.Empty(t, searchFeatures(t, sketch, "wn", roadgraph.CrossTrafficTurn))
}

func TestFollowingTheMainRoadAroundABendIsNotCrossTraffic(t *testing.T) {
	sketch := testmap.Map{Sketch: crossroadsMap.Sketch, Ways: ways{"wxn": "highway=primary", "exs": ""}}

	assert.Empty(t, searchFeatures(t, sketch, "wn", roadgraph.CrossTrafficTurn))
}

func TestAvoidingCrossTrafficTurnsCirclesTheBlock(t *testing.T) {
	assert.Equal(t, "wxprqxn", searchPaths(t, crossroadsMap, "wn", avoid(roadgraph.CrossTrafficTurn))[0])
}
