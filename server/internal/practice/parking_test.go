package practice_test

import (
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/practice"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

// carParkMap has a car park of 1,600 m² at the end of the aisle cp.
var carParkMap = testmap.Map{
	Sketch: `
		a-------------------b 1---2
		o                   c-----p
		e-------------------d 4---3`,
	ColumnWidthM: 10,
	Ways: ways{
		"abcdeoa": "", "cp": "highway=service, service=parking_aisle", "12341": "amenity=parking, name=Market",
	},
}

func TestParkingLoopDrivesIntoTheCarPark(t *testing.T) {
	route := findLoops(t, carParkMap, practice.SituationParking, 120)[0]

	assert.Contains(t, carParkMap.GetNames(route.Geometry...), "cpc")
	require.Len(t, listFeatures(route, roadgraph.Parking), 1)
	assert.Equal(t, "Market", listFeatures(route, roadgraph.Parking)[0].Name)
}

func TestParkingLoopHasAViaPointInTheCarPark(t *testing.T) {
	carPark := orb.MultiPoint(carParkMap.GetPoints("1234")).Bound()

	route := findLoops(t, carParkMap, practice.SituationParking, 120)[0]

	assert.True(t, slices.ContainsFunc(route.ViaPoints, func(via routing.ViaPoint) bool { return carPark.Contains(via.Point) }))
}

func TestPrivateAndCoveredCarParksAreNotOffered(t *testing.T) {
	for _, tag := range []string{"access=private", "parking=multi-storey", "parking=underground"} {
		requireNoFeature(t, carParkMap.WithWay("12341", "amenity=parking, "+tag), practice.SituationParking)
	}
}

func TestCarParkUnder1000SquareMetresIsNotOffered(t *testing.T) {
	sketch := carParkMap
	sketch.ColumnWidthM = 7.5

	requireNoFeature(t, sketch, practice.SituationParking)
}
