package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

func TestRouteDetoursAroundWayClosedToThroughTraffic(t *testing.T) {
	for _, tags := range []string{
		"oneway=-1", "oneway=reversible", "access=no", "motor_vehicle=no", "access=yes, motorcar=no", "access=psv",
		"access=private", "access=destination", "highway=service, service=parking_aisle", "hov=designated",
		"highway=service, service=emergency_access", "highway=footway", "highway=construction", "area=yes",
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, []string{"abefcd"}, searchPaths(t, detourMap.WithWay("bc", tags), "ad", fastest))
		})
	}
}

func TestRouteUsesWayOpenToCars(t *testing.T) {
	for _, tags := range []string{"oneway=yes", "access=permissive", "access=no, motorcar=yes", "motor_vehicle=bus;yes", "access=unknown"} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, "abcd", searchPaths(t, detourMap.WithWay("bc", tags), "ad", fastest)[0])
		})
	}
}

func TestRouteNeverRunsAgainstOneWay(t *testing.T) {
	for _, tags := range []string{"oneway=yes", "junction=roundabout", "highway=motorway"} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, []string{"dcfeba"}, searchPaths(t, detourMap.WithWay("bc", tags), "da", fastest))
		})
	}
}

func TestRoutePrefersFasterRoadToShorterRoad(t *testing.T) {
	sketch := detourMap.WithWay("bc", "highway=living_street").WithWay("befc", "highway=trunk")

	assert.Equal(t, "abefcd", searchPaths(t, sketch, "ad", fastest)[0])
}

func newBarrierMap(tags string) testmap.Map {
	return testmap.Map{
		Sketch: `
			a-b-x-c-d
			  e---f`,
		Ways:  ways{"abxcd": "", "befc": ""},
		Nodes: map[rune]string{'x': tags},
	}
}

func TestRouteDetoursAroundBarrier(t *testing.T) {
	for _, tags := range []string{"barrier=bollard", "barrier=block", "barrier=gate, access=no", "barrier=gate, access=private"} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, []string{"abefcd"}, searchPaths(t, newBarrierMap(tags), "ad", fastest))
		})
	}
}

func TestRoutePassesOpenBarrier(t *testing.T) {
	for _, tags := range []string{"barrier=gate", "barrier=toll_booth", "barrier=cattle_grid", "barrier=bollard, motorcar=yes"} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, "abxcd", searchPaths(t, newBarrierMap(tags), "ad", fastest)[0])
		})
	}
}

func TestRouteEntersPrivateRoadToReachDestinationBehindIt(t *testing.T) {
	assert.Equal(t, []string{"abcdef"}, searchPaths(t, lineMap.WithWay("de", "access=private"), "af", fastest))
}

func TestRouteLeavesOriginBehindPrivateRoad(t *testing.T) {
	assert.Equal(t, []string{"fedcba"}, searchPaths(t, lineMap.WithWay("de", "access=private"), "fa", fastest))
}

func TestAvoidanceNeverLeadsThroughPrivateRoad(t *testing.T) {
	sketch := detourMap.WithWay("bc", "bridge=yes").WithWay("befc", "access=private")

	assert.Equal(t, []string{"abcd"}, searchPaths(t, sketch, "ad", avoid(roadgraph.Bridge)))
}

func TestPassengerFerryCarriesNoCar(t *testing.T) {
	_, err := trySearch(t, lineMap.WithWay("cd", "route=ferry, foot=yes"), "af", fastest)

	requireWaypointError(t, err, routing.ErrNoRoute, 1)
}

func TestFerryTakesItsMappedDuration(t *testing.T) {
	ferries := searchFeatures(t, lineMap.WithWay("cd", "route=ferry, motorcar=yes, duration=00:05"), "af", roadgraph.Ferry)

	assert.InDelta(t, 300, ferries[0].DurationS, 1)
}

func TestSpeedLimitAppliesPerDirection(t *testing.T) {
	sketch := lineMap.WithWay("cd", "maxspeed:forward=70, maxspeed:backward=30")

	assert.Equal(t, 30, searchRoutes(t, sketch, "fa", fastest)[0].MaxSpeedLimitKph)
}

func TestSignalsAddToDuration(t *testing.T) {
	withSignals := lineMap
	withSignals.Nodes = map[rune]string{'c': "highway=traffic_signals"}

	assert.Greater(t, searchRoutes(t, withSignals, "af", fastest)[0].DurationS, searchRoutes(t, lineMap, "af", fastest)[0].DurationS)
}
