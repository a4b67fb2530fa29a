package practice_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/practice"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

// twoBridgeMap has a long bridge near the origin, and a short one further away on the other side.
var twoBridgeMap = testmap.Map{
	Sketch: `
		a---b---------------c
		|   |               d
		|   o               |
		|   |               |
		g---f---------------e`,
	Ways: ways{"abc": "", "cd": "bridge=yes, name=Short", "defg": "", "ga": "bridge=yes, name=Long", "bof": ""},
}

func listBridgeNames(routes []routing.Route) []string {
	var names []string
	for _, route := range routes {
		for _, bridge := range listFeatures(route, roadgraph.Bridge) {
			names = append(names, bridge.Name)
		}
	}
	return names
}

func TestShortestBridgeComesFirst(t *testing.T) {
	assert.Equal(t, []string{"Short", "Long"}, listBridgeNames(findLoops(t, twoBridgeMap, practice.SituationBridges, 360)))
}

func TestBridgeThatDoesNotFitTheDurationIsLeftOut(t *testing.T) {
	assert.Equal(t, []string{"Long"}, listBridgeNames(findLoops(t, twoBridgeMap, practice.SituationBridges, blockDurationS)))
}

func TestNearestBridgeIsReturnedWithItsRealDurationWhenNoneFits(t *testing.T) {
	routes := findLoops(t, twoBridgeMap.WithWay("ga", ""), practice.SituationBridges, 120)

	assert.Equal(t, []string{"Short"}, listBridgeNames(routes))
	assert.InEpsilon(t, 355, routes[0].DurationS, 0.05)
}

func TestBridgeUnder30MetresIsNotOffered(t *testing.T) {
	sketch := twoBridgeMap.WithWay("ga", "")
	sketch.ColumnWidthM = 14

	requireNoFeature(t, sketch, practice.SituationBridges)
}

func TestBridgeOnAServiceRoadIsNotOffered(t *testing.T) {
	requireNoFeature(t, twoBlockMap.WithWay("cd", "highway=service, bridge=yes"), practice.SituationBridges)
}

func TestBridgeLoopGoesRoundATunnel(t *testing.T) {
	sketch := ladderMap.WithWay("abcde", "access=no").WithWay("ab", "bridge=yes").WithWay("bc", "").WithWay("bi", "tunnel=yes")

	assert.Equal(t, roadgraph.Bridge, findLoops(t, sketch, practice.SituationBridges, 270)[0].Flags)
}

func TestTargetSelectsTheBridge(t *testing.T) {
	start, end := twoBridgeMap.GetPoints("g")[0], twoBridgeMap.GetPoints("a")[0]
	for title, target := range map[string]practice.Target{
		"at its start":  {Feature: roadgraph.Bridge, Point: start},
		"at its middle": {Feature: roadgraph.Bridge, Point: start.Bound().Extend(end).Center()},
	} {
		routes, err := tryRequest(t, twoBridgeMap, practice.Request{Situation: practice.SituationBridges, TargetDurationS: 360, Target: &target})

		require.NoError(t, err, title)
		assert.Equal(t, []string{"Long"}, listBridgeNames(routes), title)
	}
}

func TestTargetTakesPrecedenceOverTheSituation(t *testing.T) {
	for feature, tags := range map[roadgraph.FeatureSet]string{roadgraph.Tunnel: "tunnel=yes", roadgraph.Toll: "toll=yes"} {
		target := practice.Target{Feature: feature, Point: twoBlockMap.GetPoints("c")[0]}

		routes, err := tryRequest(t, twoBlockMap.WithWay("cd", tags), practice.Request{Situation: "afterIncident", TargetDurationS: blockDurationS, Target: &target})

		require.NoError(t, err, tags)
		assert.Equal(t, "obcdeo", twoBlockMap.GetNames(routes[0].Geometry...), tags)
	}
}

func TestBridgeOverTwoHoursAwayIsStillFound(t *testing.T) {
	sketch := twoBlockMap.WithWay("cd", "bridge=yes, maxspeed=120")
	sketch.ColumnWidthM = 7000

	assert.NotEmpty(t, listFeatures(findLoops(t, sketch, practice.SituationBridges, 1200)[0], roadgraph.Bridge))
}
