package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

func getNames(features []routing.Feature) []string {
	var names []string
	for _, feature := range features {
		names = append(names, feature.Name)
	}
	return names
}

func TestHighwayFlag(t *testing.T) {
	for tags, isHighway := range map[string]bool{
		"highway=motorway":                           true,
		"highway=motorway_link":                      true,
		"highway=trunk, oneway=yes, maxspeed=90":     true,
		"highway=trunk, oneway=yes, maxspeed=55 mph": false,
		"highway=trunk, oneway=yes":                  false,
		"highway=trunk, maxspeed=100":                false,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, isHighway, searchRoutes(t, detourMap.WithWay("bc", tags), "ad", fastest)[0].Flags.HasAny(roadgraph.Highway))
		})
	}
}

func TestFeaturesAreInDrivingOrder(t *testing.T) {
	sketch := lineMap.WithWay("bc", "bridge=yes").WithWay("de", "tunnel=yes")

	var types []roadgraph.FeatureSet
	for _, feature := range searchRoutes(t, sketch, "fca", fastest)[0].Features {
		types = append(types, feature.Type)
	}

	assert.Equal(t, []roadgraph.FeatureSet{roadgraph.Tunnel, roadgraph.Stop, roadgraph.Bridge}, types)
}

func TestFeatureLocatesItsStartAndExtent(t *testing.T) {
	sketch := lineMap.WithWay("ef", "maxspeed=45").WithWay("de", "bridge=yes, maxspeed=90")

	bridge := searchFeatures(t, sketch, "fa", roadgraph.Bridge)[0]

	assert.Equal(t, "e", sketch.GetNames(bridge.Point))
	assert.InDeltaSlice(t, []float64{200, 20, 200, 10}, []float64{bridge.OffsetM, bridge.OffsetS, bridge.LengthM, bridge.DurationS}, 0.1)
}

func TestFeatureHasItsMappedValues(t *testing.T) {
	sketch := lineMap.WithWay("cd", "bridge=yes, name=High Street, bridge:name=Old Bridge, lanes=2, maxspeed=30 mph")

	bridge := searchFeatures(t, sketch, "af", roadgraph.Bridge)[0]

	assert.Equal(t, []any{"Old Bridge", 2, 48}, []any{bridge.Name, bridge.LaneCount, bridge.SpeedLimitKph})
}

func TestFeatureGuessesNoUnmappedValue(t *testing.T) {
	bridge := searchFeatures(t, lineMap.WithWay("cd", "bridge=yes"), "af", roadgraph.Bridge)[0]

	assert.Equal(t, []any{"", 0, 0}, []any{bridge.Name, bridge.LaneCount, bridge.SpeedLimitKph})
}

func newTwoBridgesMap(gapM float64) testmap.Map {
	sketch := lineMap.WithWay("bc", "bridge=yes, name=West Span").WithWay("de", "bridge=yes, name=East Span")
	sketch.ColumnWidthM = gapM / 4
	return sketch
}

func TestStretchesUnder100MetersApartAreOneFeature(t *testing.T) {
	bridges := searchFeatures(t, newTwoBridgesMap(90), "af", roadgraph.Bridge)

	require.Len(t, bridges, 1)
	assert.InDelta(t, 270, bridges[0].LengthM, 1)
}

func TestStretchesOver100MetersApartAreSeparateFeatures(t *testing.T) {
	assert.Equal(t, []string{"West Span", "East Span"}, getNames(searchFeatures(t, newTwoBridgesMap(110), "af", roadgraph.Bridge)))
}

func TestHighwayStretchIncludesItsRamps(t *testing.T) {
	highways := searchFeatures(t, motorwayMap, "ae", roadgraph.Highway)

	require.Equal(t, []string{"M1"}, getNames(highways))
	assert.InDelta(t, 141+2000+141, highways[0].LengthM, 2)
}

func TestEveryExitPassedOrTakenIsListed(t *testing.T) {
	assert.Equal(t, []string{"4: Midtown", "Harbour"}, getNames(searchFeatures(t, motorwayMap, "ae", roadgraph.HighwayExit)))
}

func TestMergeIsWhereTheRampJoinsThroughTraffic(t *testing.T) {
	merges := searchFeatures(t, motorwayMap, "ae", roadgraph.Merge)

	require.Len(t, merges, 1)
	assert.Equal(t, "n", motorwayMap.GetNames(merges[0].Point))
}

func TestRampThatBecomesTheMotorwayIsNoMerge(t *testing.T) {
	sketch := motorwayMap.WithWay("mnopq", "highway=proposed").WithWay("nopq", "highway=motorway, ref=M1")

	assert.Equal(t, []string{"M1"}, getNames(searchFeatures(t, sketch, "ae", roadgraph.Merge|roadgraph.Highway)))
}

func TestRouteSearchListsNoSignals(t *testing.T) {
	sketch := crossroadsMap
	sketch.Nodes = map[rune]string{'x': "highway=traffic_signals"}

	assert.Empty(t, searchFeatures(t, sketch, "we", roadgraph.TrafficSignals))
}

func TestMainRoadIsTheNameWithTheGreatestTotalLength(t *testing.T) {
	sketch := lineMap.WithWay("ab", "name=Long Road").WithWay("bc", "name=Short Road").WithWay("de", "name=Long Road")

	assert.Equal(t, "Long Road", searchRoutes(t, sketch, "af", fastest)[0].MainRoadName)
}

var carParksMap = testmap.Map{
	Sketch: `
		  1   2                     3   4                   5
		a---b---c-----------------d---e-------f---------------g`,
	ColumnWidthM: 20,
	Ways:         ways{"ab": "", "bc": "", "cd": "bridge=yes", "de": "", "ef": "", "fg": ""},
	Nodes: map[rune]string{
		'1': "amenity=parking, name=Earlier",
		'2': "amenity=parking, name=Before",
		'3': "amenity=parking, name=Staff, access=private",
		'4': "amenity=parking, name=After",
		'5': "amenity=parking, name=Destination",
	},
}

func TestPlacesToStopAreTheNearestPublicOnesAroundALongFeature(t *testing.T) {
	assert.Equal(t, []string{"Before", "After", "Destination"}, getNames(searchFeatures(t, carParksMap, "ag", roadgraph.Parking)))
}

func TestPlainRouteHasAPlaceToStopOnlyAtTheDestination(t *testing.T) {
	assert.Equal(t, []string{"Destination"}, getNames(searchFeatures(t, carParksMap.WithWay("cd", ""), "ag", roadgraph.Parking)))
}

func TestLongRouteHasAPlaceToStopAboutEveryTenMinutes(t *testing.T) {
	// At this limit, "Before" is passed after 2 minutes and "After" after 12.
	sketch := carParksMap
	sketch.Ways = ways{"abcd": "maxspeed=4", "def": "maxspeed=4", "fg": "maxspeed=4"}

	assert.Equal(t, []string{"After", "Destination"}, getNames(searchFeatures(t, sketch, "ag", roadgraph.Parking)))
}
