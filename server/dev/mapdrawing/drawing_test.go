package mapdrawing

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
)

var squareMap = testmap.Map{
	Sketch: `
		a---b
		d---c`,
	Ways: map[string]string{"ab": "highway=motorway", "bc": "highway=primary", "cd": "", "da": "highway=footway"},
}

func buildTestDrawing(t *testing.T, sketch testmap.Map) *Drawing {
	drawing, err := BuildDrawing(t.Context(), sketch.WriteFile(t))
	require.NoError(t, err)
	return drawing
}

func TestDrawingClassifiesTheRoadsThatCarsUse(t *testing.T) {
	encodeNodes := func(names string) string { return encodeLine(orb.LineString(squareMap.GetPoints(names))) }

	drawing := buildTestDrawing(t, squareMap)

	assert.Equal(t, []road{{layerMotorway, encodeNodes("ab")}, {layerMajor, encodeNodes("bc")}, {layerMinor, encodeNodes("cd")}}, drawing.Roads)
}

func TestDrawingFillsALakeButNotTheCoastlineOfAnIsland(t *testing.T) {
	for tags, isExpectedArea := range map[string]bool{"natural=water": true, "natural=coastline, place=island": false} {
		drawing := buildTestDrawing(t, squareMap.WithWay("abcda", tags+", highway=no"))

		require.Len(t, drawing.Water, 1, tags)
		assert.Equal(t, isExpectedArea, drawing.Water[0].IsArea, tags)
	}
}
