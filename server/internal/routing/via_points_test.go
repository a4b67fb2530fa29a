package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

// In these sketches a digit marks the midpoint of a segment, where a via point would lie.
func getViaNames(sketch testmap.Map, route routing.Route) []string {
	var names []string
	for _, via := range route.ViaPoints {
		names = append(names, sketch.GetNames(via.Point))
	}
	return names
}

var bypassMap = testmap.Map{
	Sketch: `
		a-b-----------c-d
		  e-1-f--2--g-h`,
	Ways: ways{"ab": "", "bc": "bridge=yes", "cd": "", "be": "", "ef": "", "fg": "", "ghc": ""},
}

func TestFastestRouteNeedsNoViaPoint(t *testing.T) {
	assert.Empty(t, searchRoutes(t, bypassMap, "ad", fastest)[0].ViaPoints)
}

func TestAvoidanceThatChangesNothingNeedsNoViaPoint(t *testing.T) {
	assert.Empty(t, searchRoutes(t, bypassMap, "ad", avoid(roadgraph.Tunnel))[0].ViaPoints)
}

func TestDetourIsHeldByOneViaPointInItsMiddle(t *testing.T) {
	route := searchRoutes(t, bypassMap, "ad", avoid(roadgraph.Bridge))[0]

	require.Equal(t, []string{"2"}, getViaNames(bypassMap, route))
	assert.InDelta(t, 550, route.ViaPoints[0].OffsetM, 1)
}

func TestViaPointKeepsOffUnsuitableRoad(t *testing.T) {
	for _, tags := range []string{"tunnel=yes", slowMotorway, "maxspeed=80, surface=cobblestone"} {
		t.Run(tags, func(t *testing.T) {
			route := searchRoutes(t, bypassMap.WithWay("fg", tags), "ad", avoid(roadgraph.Bridge))[0]

			assert.Equal(t, []string{"1"}, getViaNames(bypassMap, route))
		})
	}
}

func TestViaPointKeepsAwayFromParallelRoad(t *testing.T) {
	route := searchRoutes(t, bypassMap.WithWay("gf", "highway=service"), "ad", avoid(roadgraph.Bridge))[0]

	assert.Equal(t, []string{"1"}, getViaNames(bypassMap, route))
}

func TestEachDetourGetsItsOwnViaPoint(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			a-b---c-d---e-f
			  g-1-h i-2-j`,
		Ways: ways{"ab": "", "bc": "bridge=yes", "cd": "", "de": "bridge=yes", "ef": "", "bghc": "", "dije": ""},
	}

	assert.Equal(t, []string{"1", "2"}, getViaNames(sketch, searchRoutes(t, sketch, "af", avoid(roadgraph.Bridge))[0]))
}

func TestBridgeIsHeldByAViaPointOnEachSide(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			a-b-------------------c-d
			  e-1-f-----------g-2-h`,
		Ways: ways{
			"ab": "", "bc": "tunnel=yes, maxspeed=50", "cd": "", "be": "", "ef": "", "fg": "bridge=yes", "gh": "", "hc": "",
			"fc": "tunnel=yes, oneway=yes", "bg": "tunnel=yes, oneway=yes",
		},
	}

	assert.Equal(t, []string{"1", "2"}, getViaNames(sketch, searchRoutes(t, sketch, "ad", avoid(roadgraph.Tunnel))[0]))
}

func TestLoopIsReproducedByItsViaPoints(t *testing.T) {
	sketch := bypassMap.WithWay("bc", "")
	router := routing.NewRouter(sketch.BuildGraph(t))
	loop := findRouteThrough(t, router, sketch.GetPoints("a12a"))

	followed := followViaPoints(t, router, loop)

	assert.Regexp(t, "^abe1?f2?ghcba$", sketch.GetNames(followed.Geometry...))
}
