package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

var featureByTags = map[string]roadgraph.FeatureSet{
	"highway=motorway, oneway=no":    roadgraph.Highway,
	"bridge=yes":                     roadgraph.Bridge,
	"tunnel=yes":                     roadgraph.Tunnel,
	"toll=yes":                       roadgraph.Toll,
	"route=ferry":                    roadgraph.Ferry,
	"junction=roundabout, oneway=no": roadgraph.Roundabout,
}

func TestAvoidanceIsStrictWhateverTheDetour(t *testing.T) {
	slowDetourMap := detourMap.WithWay("befc", "maxspeed=3")
	for tags, feature := range featureByTags {
		t.Run(tags, func(t *testing.T) {
			sketch := slowDetourMap.WithWay("bc", tags)

			assert.Equal(t, "abcd", searchPaths(t, sketch, "ad", fastest)[0])
			assert.Equal(t, []string{"abefcd"}, searchPaths(t, sketch, "ad", avoid(feature)))
		})
	}
}

func TestUnavoidableFeatureIsReported(t *testing.T) {
	for tags, feature := range featureByTags {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, feature, searchRoutes(t, lineMap.WithWay("cd", tags), "af", avoid(feature))[0].Unavoidable)
		})
	}
}

func TestUnavoidableListsOnlyRequestedFeaturesOfTheRoute(t *testing.T) {
	sketch := lineMap.WithWay("cd", "bridge=yes, toll=yes")

	assert.Equal(t, roadgraph.Bridge, searchRoutes(t, sketch, "af", avoid(roadgraph.Bridge|roadgraph.Tunnel))[0].Unavoidable)
}

var twoCrossingsMap = testmap.Map{
	Sketch: `
		a-b-c-d---e-f
		  |       |
		  g-h-----i`,
	Ways: ways{"ab": "", "bc": "bridge=yes", "cd": "bridge=yes", "def": "", "bg": "", "gh": "bridge=yes", "hie": ""},
}

func TestUnavoidableFeatureIsAsShortAsPossible(t *testing.T) {
	assert.Equal(t, []string{"abghief"}, searchPaths(t, twoCrossingsMap, "af", avoid(roadgraph.Bridge)))
}

func TestAvoidableFeatureIsNotUsedToShortenAnUnavoidableOne(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			a-b-------c-d
			  e-f-g---h`,
		Ways: ways{"ab": "", "bc": "bridge=yes", "cd": "", "be": "", "ef": "bridge=yes", "fg": "tunnel=yes", "ghc": ""},
	}

	assert.Equal(t, []string{"abcd"}, searchPaths(t, sketch, "ad", avoid(roadgraph.Bridge|roadgraph.Tunnel)))
}

func TestStructureUnderTheLengthThresholdIsNotAvoided(t *testing.T) {
	for _, tags := range []string{"bridge=yes", "tunnel=yes"} {
		t.Run(tags, func(t *testing.T) {
			preferences := routing.Preferences{Avoided: featureByTags[tags], MinAvoidedLengthM: 250}

			assert.Equal(t, "abcd", searchPaths(t, detourMap.WithWay("bc", tags), "ad", preferences)[0])
		})
	}
}

func TestStructureUnderTheLengthThresholdIsNotUnavoidable(t *testing.T) {
	preferences := routing.Preferences{Avoided: roadgraph.Bridge, MinAvoidedLengthM: 250}

	assert.Zero(t, searchRoutes(t, lineMap.WithWay("cd", "bridge=yes"), "af", preferences)[0].Unavoidable)
}

func TestLengthThresholdAppliesToTheWholeCarriageway(t *testing.T) {
	preferences := routing.Preferences{Avoided: roadgraph.Bridge, MinAvoidedLengthM: 150}

	assert.Equal(t, []string{"abghief"}, searchPaths(t, twoCrossingsMap, "af", preferences))
}

func TestLengthThresholdDoesNotExemptOtherFeatures(t *testing.T) {
	preferences := routing.Preferences{Avoided: roadgraph.Toll, MinAvoidedLengthM: 250}

	assert.Equal(t, []string{"abefcd"}, searchPaths(t, detourMap.WithWay("bc", "toll=yes"), "ad", preferences))
}

func TestSpeedCeilingAvoidsFasterRoad(t *testing.T) {
	for _, tags := range []string{"maxspeed=60", "maxspeed=35 mph", "highway=motorway"} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, []string{"abefcd"}, searchPaths(t, detourMap.WithWay("bc", tags), "ad", routing.Preferences{MaxSpeedKph: 50}))
		})
	}
}

func TestSpeedCeilingPermitsRoadAtTheCeiling(t *testing.T) {
	assert.Equal(t, "abcd", searchPaths(t, detourMap.WithWay("bc", "maxspeed=50"), "ad", routing.Preferences{MaxSpeedKph: 50})[0])
}

func TestUnavoidableLengthOverTheSpeedCeilingIsReported(t *testing.T) {
	route := searchRoutes(t, lineMap.WithWay("cd", "maxspeed=80"), "af", routing.Preferences{MaxSpeedKph: 50})[0]

	assert.InDelta(t, 200, route.OverMaxSpeedLengthM, 1)
}

func TestAvoidingMergesKeepsOffTheEntryRamp(t *testing.T) {
	assert.Equal(t, []string{"abcde"}, searchPaths(t, motorwayMap, "ae", avoid(roadgraph.Merge)))
}

func TestAvoidingRoundaboutsAvoidsMiniRoundabout(t *testing.T) {
	sketch := newBarrierMap("highway=mini_roundabout").WithWay("xe", "")

	assert.Equal(t, []string{"abefcd"}, searchPaths(t, sketch, "ad", avoid(roadgraph.Roundabout)))
}
