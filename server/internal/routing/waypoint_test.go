package routing_test

import (
	"context"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"layby/dev/testmap"
	"layby/internal/routing"
)

func TestPointSnapsToOrdinaryRoadPastNearerOne(t *testing.T) {
	for _, tags := range []string{"highway=motorway", "tunnel=yes", "bridge=yes", "route=ferry"} {
		t.Run(tags, func(t *testing.T) {
			sketch := testmap.Map{
				Sketch: `
					m---x---n
					a---b---c---d`,
				Ways: ways{"abcd": "", "amnc": tags},
			}

			assert.Equal(t, "b", sketch.GetNames(searchRoutes(t, sketch, "xd", fastest)[0].Geometry[0]))
		})
	}
}

func TestPointSnapsPastDisconnectedFragment(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			  x-y
			a-b-c-d-e-f`,
		Ways: lineMap.WithWay("xy", "").Ways,
	}

	assert.Equal(t, []string{"bcdef"}, searchPaths(t, sketch, "xf", fastest))
}

var blockMap = testmap.Map{
	Sketch: `
		a-b-x---y-c
		  d-------e`,
	Ways: ways{"ab": "", "bc": "", "cedb": ""},
}

func TestRouteWithinOneSegmentCoversOnlyThePartBetweenItsEnds(t *testing.T) {
	assert.InDelta(t, 200, searchRoutes(t, blockMap, "xy", fastest)[0].DistanceM, 1)
}

func TestRouteCirclesBlockToPointBehindItOnOneWay(t *testing.T) {
	assert.Equal(t, []string{"ycedbx"}, searchPaths(t, blockMap.WithWay("bc", "oneway=yes"), "yx", fastest))
}

func TestRouteMakesNoUTurnAtStop(t *testing.T) {
	assert.Equal(t, "abxced", searchPaths(t, blockMap, "axd", fastest)[0])
}

func TestRouteTurnsAroundAtDeadEnd(t *testing.T) {
	assert.Equal(t, []string{"abcdefedcb"}, searchPaths(t, lineMap, "adb", fastest))
}

func TestRouteTurnsAroundAtAFerryTerminalWithoutBoarding(t *testing.T) {
	assert.Equal(t, []string{"abcdcb"}, searchPaths(t, lineMap.WithWay("de", "route=ferry"), "acb", fastest))
}

func TestRouteReachesStopInTheDirectionThatSuitsTheNextLeg(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			a-b-x-y-c-------------------f
			  d-----e`,
		Ways: ways{"abcf": "", "bdec": "oneway=yes"},
	}

	assert.Equal(t, "abdecyx", searchPaths(t, sketch, "ayx", fastest)[0])
}

func TestRouteVisitsEightStopsInOrder(t *testing.T) {
	sketch := testmap.Map{Sketch: `a-1-2-3-4-5-6-7-8-b`, Ways: ways{"ab": ""}}

	assert.Equal(t, []string{"a12345678b"}, searchPaths(t, sketch, "a12345678b", fastest))
}

func TestRepeatedStopAddsNoDistance(t *testing.T) {
	assert.InDelta(t, 1000, searchRoutes(t, lineMap, "accf", fastest)[0].DistanceM, 1)
}

func TestStopFarFromEveryRoadIsOutsideCoverage(t *testing.T) {
	ends := lineMap.GetPoints("af")

	_, err := routing.NewRouter(lineMap.BuildGraph(t)).SearchRoutes(t.Context(), []orb.Point{ends[0], {0, 0.1}, ends[1]}, fastest)

	requireWaypointError(t, err, routing.ErrOutsideCoverage, 1)
}

func TestDestinationWithin50MetersIsTooClose(t *testing.T) {
	_, err := trySearch(t, testmap.Map{Sketch: `ab--c`, ColumnWidthM: 49, Ways: ways{"abc": ""}}, "ab", fastest)

	requireWaypointError(t, err, routing.ErrTooClose, 1)
}

func TestDestinationThatSnapsToTheOriginIsTooClose(t *testing.T) {
	_, err := trySearch(t, testmap.Map{Sketch: `x-a---b`, Ways: ways{"ab": ""}}, "xa", fastest)

	requireWaypointError(t, err, routing.ErrTooClose, 1)
}

func TestNoRouteNamesTheUnreachableStop(t *testing.T) {
	_, err := trySearch(t, lineMap.WithWay("cd", "highway=footway"), "abec", fastest)

	requireWaypointError(t, err, routing.ErrNoRoute, 2)
}

func TestSearchStopsWhenCanceled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := routing.NewRouter(lineMap.BuildGraph(t)).SearchRoutes(ctx, lineMap.GetPoints("af"), fastest)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestSearchStopsAtDeadline(t *testing.T) {
	ctx, cancel := context.WithDeadline(t.Context(), time.Unix(0, 0))
	defer cancel()

	_, err := routing.NewRouter(lineMap.BuildGraph(t)).SearchRoutes(ctx, lineMap.GetPoints("af"), fastest)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
