package practice_test

import (
	"errors"
	"math/rand/v2"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/osmimport"
	"layby/internal/practice"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	startCount     = 100
	structureFlags = roadgraph.Bridge | roadgraph.Highway
	// Gozo, north of this latitude, has no divided road and only a ferry to the rest of Malta.
	gozoSouthLat = 36.0
)

var referenceSituations = []struct {
	situation        practice.Situation
	expectedFeatures roadgraph.FeatureSet
}{
	{practice.SituationBridges, roadgraph.Bridge},
	{practice.SituationHighways, roadgraph.Highway},
	{practice.SituationMerging, roadgraph.Merge},
	{practice.SituationBusyIntersections, roadgraph.TrafficSignals | roadgraph.Roundabout | roadgraph.CrossTrafficTurn},
	{practice.SituationParking, roadgraph.Parking},
	{practice.SituationNight, 0},
	{"rain", 0},
}

func TestLoopsOnReferenceMapsReturnToTheStartAndContainTheirFeature(t *testing.T) {
	if os.Getenv("REFERENCE_DATA_DIR") == "" {
		t.Skip("REFERENCE_DATA_DIR is not set")
	}
	for _, mapName := range []string{"washington-dc", "baltimore", "malta"} {
		t.Run(mapName, func(t *testing.T) {
			t.Parallel()
			checkReferenceMap(t, mapName)
		})
	}
}

func checkReferenceMap(t *testing.T, mapName string) {
	graph, err := osmimport.BuildGraph(t.Context(), filepath.Join(os.Getenv("REFERENCE_DATA_DIR"), "maps", mapName+".osm.pbf"), osmimport.Options{})
	require.NoError(t, err)
	router := routing.NewRouter(graph)
	finder := practice.NewFinder(router)
	var loopCount, faithfulCount, refusalCount int
	for index, start := range sampleStarts(graph) {
		for _, c := range referenceSituations {
			request := practice.Request{Origin: start, Situation: c.situation, TargetDurationS: []float64{300, 600, 2400, 600, 1200}[index%5]}

			routes, err := finder.FindLoops(t.Context(), request)

			isAbsent := mapName == "malta" && (c.situation == practice.SituationHighways || start.Lat() > gozoSouthLat && c.situation == practice.SituationMerging)
			if isAbsent && errors.Is(err, practice.ErrNoFeature) {
				refusalCount++
				continue
			}
			require.NoError(t, err, request)
			for _, route := range routes {
				assert.Less(t, geo.Distance(start, route.Geometry[0]), 2.0, request)
				assert.Less(t, geo.Distance(start, route.Geometry[len(route.Geometry)-1]), 2.0, request)
				assert.Equal(t, c.expectedFeatures != 0, len(listFeatures(route, c.expectedFeatures)) > 0, request)
				assert.NotEmpty(t, route.ViaPoints, request)
				if loopCount++; len(route.ViaPoints) <= 9 && followViaPoints(t, router, route) == route.Flags&structureFlags {
					faithfulCount++
				}
			}
		}
	}
	t.Logf("%d loops, %d whose bridges and highways a navigator reproduces with at most 9 via points; %d requests without a feature", loopCount, faithfulCount, refusalCount)
	assert.Greater(t, float64(faithfulCount), 0.95*float64(loopCount))
}

// followViaPoints returns the structureFlags of the fastest route through the via points of route.
func followViaPoints(t *testing.T, router *routing.Router, route routing.Route) roadgraph.FeatureSet {
	start := []routing.ViaPoint{{Point: route.Geometry[0]}}
	var waypoints []routing.Waypoint
	for _, via := range slices.Concat(start, route.ViaPoints, start) {
		waypoint, err := router.SnapPoint(via.Point)
		require.NoError(t, err)
		waypoints = append(waypoints, waypoint)
	}
	path, err := router.FindPath(t.Context(), waypoints, routing.Preferences{})
	require.NoError(t, err)
	var features roadgraph.FeatureSet
	for _, edge := range path.Edges {
		features |= router.Graph().GetRoad(edge).Features
	}
	return features & structureFlags
}

// sampleStarts returns seeded points on connected residential streets.
func sampleStarts(graph *roadgraph.Graph) []orb.Point {
	random := rand.New(rand.NewPCG(1, 2))
	var starts []orb.Point
	for len(starts) < startCount {
		edge := roadgraph.EdgeID(random.IntN(len(graph.Edges)))
		if graph.IsStoppable(graph.Edges[edge].Segment) && graph.GetRoad(edge).Class == roadgraph.ClassResidential {
			starts = append(starts, graph.GetPointAt(edge, random.Float64()))
		}
	}
	return starts
}
