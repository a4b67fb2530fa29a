package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
)

// parallelRoadsMap has four roads from b to c, in order of length: bc, b12c, b34c and b56c.
var parallelRoadsMap = testmap.Map{
	Sketch: `
		   5-------------------------------------6
		   .
		    1-----------------------------------2
		a-b---------------------------------------c-d-e
		   .
		    3-----------------------------------4`,
	Ways: ways{"ab": "", "cde": "", "bc": "", "b12c": "", "b34c": "", "b56c": ""},
}

const slowMotorway = "highway=motorway, maxspeed=33"

func TestAlternativesAreTheFastestDistinctRoads(t *testing.T) {
	assert.Equal(t, []string{"abcd", "ab12cd", "ab34cd"}, searchPaths(t, parallelRoadsMap, "ad", fastest))
}

func TestAlternativesLackTheHighwayAndThenTheBridge(t *testing.T) {
	sketch := parallelRoadsMap.WithWay("bc", slowMotorway+", bridge=yes").WithWay("b12c", slowMotorway+", bridge=yes").WithWay("b34c", "bridge=yes")

	assert.Equal(t, []string{"abcd", "ab34cd", "ab56cd"}, searchPaths(t, sketch, "ad", fastest))
}

func TestBridgeFreeAlternativeAlsoLacksTheHighwayIfPossible(t *testing.T) {
	sketch := parallelRoadsMap.WithWay("bc", slowMotorway+", bridge=yes").WithWay("b12c", slowMotorway).WithWay("b34c", "bridge=yes")

	assert.Equal(t, []string{"abcd", "ab34cd", "ab56cd"}, searchPaths(t, sketch, "ad", fastest))
}

func TestBridgeFreeAlternativeUsesAHighwayIfItMust(t *testing.T) {
	sketch := parallelRoadsMap.WithWay("bc", "bridge=yes").WithWay("b12c", "bridge=yes").WithWay("b34c", "bridge=yes").WithWay("b56c", slowMotorway)

	assert.Equal(t, []string{"abcd", "ab56cd", "ab12cd"}, searchPaths(t, sketch, "ad", fastest))
}

func TestBridgeFreeAlternativeOverTwiceAsLongIsNotOffered(t *testing.T) {
	assert.Equal(t, []string{"abcd"}, searchPaths(t, detourMap.WithWay("bc", "bridge=yes"), "ad", fastest))
}

func TestAlternativesHonourAvoidances(t *testing.T) {
	sketch := parallelRoadsMap.WithWay("b12c", "tunnel=yes")

	assert.Equal(t, []string{"abcd", "ab34cd"}, searchPaths(t, sketch, "ad", avoid(roadgraph.Tunnel))[:2])
}

func TestAlternativesPassTheStops(t *testing.T) {
	assert.Equal(t, []string{"abcde", "ab12cde", "ab34cde"}, searchPaths(t, parallelRoadsMap, "ade", fastest))
}

func TestHighwayFreeAlternativePassesTheStops(t *testing.T) {
	sketch := parallelRoadsMap.WithWay("bc", slowMotorway).WithWay("b12c", slowMotorway).WithWay("b34c", slowMotorway)

	assert.Equal(t, "ab56cde", searchPaths(t, sketch, "ade", fastest)[1])
}

func TestNearCopyIsNoAlternative(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			a-------------------b---c-------------------d
			                     1-2`,
		Ways: ways{"abcd": "", "b12c": ""},
	}

	assert.Equal(t, []string{"abcd"}, searchPaths(t, sketch, "ad", fastest))
}

func TestRouteWithALoopIsNoAlternative(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			a-------------------b-------------------c
			          1-------------------2`,
		Ways: ways{"abc": "", "b12b": "highway=trunk"},
	}

	assert.Equal(t, []string{"abc"}, searchPaths(t, sketch, "ac", fastest))
}

func TestAlternativeWithTheSameMainRoadIsNamedAfterItsOwnPart(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			a-------------------b-----------c-d
			                     1---------2`,
		Ways: ways{"abcd": "name=Coast Road", "b12c": "name=Mill Lane"},
	}

	routes := searchRoutes(t, sketch, "ad", fastest)

	assert.Equal(t, []string{"Coast Road", "Mill Lane"}, []string{routes[0].MainRoadName, routes[1].MainRoadName})
}
