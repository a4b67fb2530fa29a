package practice_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/practice"
	"layby/internal/roadgraph"
)

const rampTags = "highway=motorway_link, oneway=yes"

// motorwayMap has an entrance at n, and exits after 300 m (p), 800 m (q) and 1,600 m (r).
var motorwayMap = testmap.Map{
	Sketch: `
		m-----n-----p---------q---------------r---s
		a-o-b---------c---------d---------------e
		h---------------------------------------g`,
	Ways: ways{
		"aobcdegha": "name=Low Street", "mnpqrs": "highway=motorway",
		"bn": rampTags, "pc": rampTags, "qd": rampTags, "re": rampTags,
	},
}

func TestHighwayLoopsLeaveAtTheFirstExitAfter500MetresAndThenFurther(t *testing.T) {
	for _, situation := range []practice.Situation{practice.SituationHighways, practice.SituationMerging} {
		routes := findLoops(t, motorwayMap, situation, 360)

		require.Len(t, routes, 2, situation)
		assert.Contains(t, motorwayMap.GetNames(routes[0].Geometry...), "bnpqd", situation)
		assert.Contains(t, motorwayMap.GetNames(routes[1].Geometry...), "bnpqre", situation)
	}
}

func TestMergingUsesADividedTrunkRoadThatIsNoHighway(t *testing.T) {
	const linkTags = "highway=trunk_link, oneway=yes"
	sketch := motorwayMap
	sketch.Ways = ways{"aobcdegha": "", "mnpqrs": "highway=trunk, oneway=yes, maxspeed=70", "bn": linkTags, "qd": linkTags}

	assert.Len(t, listFeatures(findLoops(t, sketch, practice.SituationMerging, 360)[0], roadgraph.Merge), 1)
	requireNoFeature(t, sketch, practice.SituationHighways)
}

func TestTargetHighwayIsOfferedEvenUnder500Metres(t *testing.T) {
	sketch := motorwayMap.WithWay("qd", "access=no").WithWay("re", "access=no")
	target := practice.Target{Feature: roadgraph.Highway, Point: sketch.GetPoints("b")[0]}

	routes, err := tryRequest(t, sketch, practice.Request{Situation: practice.SituationHighways, TargetDurationS: 180, Target: &target})

	require.NoError(t, err)
	assert.Contains(t, sketch.GetNames(routes[0].Geometry...), "bnpc")
}
