package osmimport_test

import (
	"slices"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/osmimport"
	"layby/internal/roadgraph"
)

func newRoundaboutMap(roundaboutWays ...string) testmap.Map {
	sketch := testmap.Map{
		Sketch: `
			    n
			a-w   e
			    s`,
		Ways: map[string]string{"aw": ""},
	}
	for _, nodes := range roundaboutWays {
		sketch = sketch.WithWay(nodes, "junction=roundabout")
	}
	return sketch
}

func TestDrivingSideFollowsRoundabouts(t *testing.T) {
	for name, testCase := range map[string]struct {
		sketch   testmap.Map
		expected roadgraph.DrivingSide
	}{
		"clockwise":              {newRoundaboutMap("wnesw"), roadgraph.DrivingSideLeft},
		"clockwise in two parts": {newRoundaboutMap("wne", "esw"), roadgraph.DrivingSideLeft},
		"counterclockwise":       {newRoundaboutMap("wsenw"), roadgraph.DrivingSideRight},
		"none":                   {newRoundaboutMap(), roadgraph.DrivingSideRight},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.sketch.BuildGraph(t).DrivingSide)
		})
	}
}

func TestDrivingSideOptionOverridesRoundabouts(t *testing.T) {
	sketch := newRoundaboutMap("wsenw")
	sketch.DrivingSide = roadgraph.DrivingSideLeft

	assert.Equal(t, roadgraph.DrivingSideLeft, sketch.BuildGraph(t).DrivingSide)
}

func TestBuildRejectsAFileWithoutRoads(t *testing.T) {
	sketch := testmap.Map{Sketch: "a-b", Ways: map[string]string{"ab": "highway=footway"}}

	_, err := osmimport.BuildGraph(t.Context(), sketch.WriteFile(t), osmimport.Options{})

	assert.ErrorIs(t, err, osmimport.ErrNoRoads)
}

func TestWayIsCutAtANodeMissingFromTheExtract(t *testing.T) {
	sketch := testmap.Map{Sketch: "a-b c-d", Ways: map[string]string{"abXcd": ""}}

	graph := sketch.BuildGraph(t)

	require.Len(t, graph.Segments, 2)
	assert.Equal(t, []string{"ab", "cd"}, []string{sketch.GetNames(graph.GetGeometry(0)...), sketch.GetNames(graph.GetGeometry(1)...)})
}

func TestBoundsExcludeAFerryThatLeavesTheMap(t *testing.T) {
	sketch := testmap.Map{Sketch: "a-b~~~~~~~~c", Ways: map[string]string{"ab": "", "bc": "route=ferry"}}

	assert.Equal(t, orb.MultiPoint(sketch.GetPoints("ab")).Bound(), sketch.BuildGraph(t).Bounds)
}

func TestCarParkOutlineGivesItsArea(t *testing.T) {
	sketch := testmap.Map{
		Sketch: `
			a-----b
			 1---2
			 4---3`,
		ColumnWidthM: 10,
		Ways:         map[string]string{"ab": "", "12341": "amenity=parking, access=customers"},
	}

	assert.InDelta(t, 800, sketch.BuildGraph(t).CarParks[0].AreaM2, 1)
}

func TestProgressRisesToOne(t *testing.T) {
	var fractions []float64

	_, err := osmimport.BuildGraph(t.Context(), oneStreetPath, osmimport.Options{
		OnProgress: func(fraction float64) { fractions = append(fractions, fraction) },
	})

	require.NoError(t, err)
	assert.IsNonDecreasing(t, fractions)
	assert.Equal(t, 1.0, slices.Max(fractions))
}
