package practice_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/practice"
)

var ladderMap = testmap.Map{
	Sketch: `
		a-------b-------c-------d-------e
		o       |       |       |       |
		j-------i-------h-------g-------f`,
	Ways: ways{"abcde": "name=North", "fghij": "name=South", "aoj": "", "bi": "", "ch": "", "dg": "", "ef": ""},
}

func TestLoopTakesAboutTheRequestedDuration(t *testing.T) {
	for _, durationS := range []float64{180, 300, 420, 540} {
		assert.InEpsilon(t, durationS, findLoops(t, ladderMap, "rain", durationS)[0].DurationS, 0.1)
	}
}

func TestLoopReturnsToTheOriginByOtherRoads(t *testing.T) {
	route := findLoops(t, ladderMap, "rain", 300)[0]

	assert.Contains(t, []string{"oabchijo", "ojihcbao"}, ladderMap.GetNames(route.Geometry...))
}

func TestLoopDoesNotFillItsTimeInADeadEnd(t *testing.T) {
	sketch := ladderMap
	sketch.Ways = ways{"abc": "", "bijoa": ""}

	route := findLoops(t, sketch, "rain", 280)[0]

	assert.NotContains(t, sketch.GetNames(route.Geometry...), "c")
}

func TestQuietLoopKeepsOffAMainRoad(t *testing.T) {
	for mainRoad, avoidedNode := range map[string]string{"cd": "c", "fa": "a"} {
		sketch := twoBlockMap.WithWay(mainRoad, "highway=primary, maxspeed=30")

		assert.NotContains(t, sketch.GetNames(findLoops(t, sketch, "passengers", blockDurationS)[0].Geometry...), avoidedNode)
	}
}

func TestQuietLoopsHoldNoFeatureThatTheyCanAvoid(t *testing.T) {
	for _, tags := range []string{"bridge=yes", "tunnel=yes", "toll=yes"} {
		for _, route := range findLoops(t, twoBlockMap.WithWay("cd", tags), "afterIncident", blockDurationS) {
			assert.Zero(t, route.Flags, tags)
		}
	}
}

func TestNightLoopPrefersLitRoads(t *testing.T) {
	for litRoad, expectedNode := range map[string]string{"cd": "c", "fa": "a"} {
		sketch := twoBlockMap.WithWay(litRoad, "lit=yes")

		assert.Contains(t, sketch.GetNames(findLoops(t, sketch, practice.SituationNight, blockDurationS)[0].Geometry...), expectedNode)
	}
}

func TestNightLoopExistsWithoutLitRoads(t *testing.T) {
	assert.NotEmpty(t, findLoops(t, twoBlockMap, practice.SituationNight, blockDurationS))
}

func TestSearchStopsWhenItsContextIsCancelled(t *testing.T) {
	finder := newFinder(twoBlockMap.BuildGraph(t))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := finder.FindLoops(ctx, practice.Request{Origin: twoBlockMap.GetPoints("o")[0], Situation: "rain", TargetDurationS: 600})

	require.ErrorIs(t, err, context.Canceled)
}

func TestLoopFromTheEndOfADeadEndLeavesIt(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			o-a-b-c---d
			      f---e`,
		Ways: ways{"oa": "", "ab": "bridge=yes", "bcdefc": ""},
	}

	for _, route := range findLoops(t, sketch, "rain", 180) {
		assert.Positive(t, route.DistanceM)
		assert.NotEmpty(t, route.ViaPoints)
	}
}
