package practice_test

import (
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	gridSize      = 24
	gridCount     = 5
	longDurationS = 2400
)

// buildGrid returns a square of 200 m blocks with o at its centre. Streets have random speed limits and
// one junction in six is a mini-roundabout, so a path that avoids those is seldom the fastest.
func buildGrid(random *rand.Rand) testmap.Map {
	getNode := func(row, column int) rune {
		if row == gridSize/2 && column == gridSize/2 {
			return 'o'
		}
		// This Unicode block has enough consecutive letters to name every junction.
		return '\u4e00' + rune(row*gridSize+column)
	}
	speedTags := []string{"maxspeed=25", "maxspeed=30", "maxspeed=35"}
	grid := testmap.Map{ColumnWidthM: 100, Ways: ways{}, Nodes: map[rune]string{}}
	for row := range gridSize {
		var eastward, southward []rune
		for column := range gridSize {
			eastward, southward = append(eastward, getNode(row, column)), append(southward, getNode(column, row))
			if node := getNode(row, column); node != 'o' && random.IntN(6) == 0 {
				grid.Nodes[node] = "highway=mini_roundabout"
			}
		}
		grid.Sketch += strings.Join(strings.Split(string(eastward), ""), "-") + "\n"
		grid.Ways[string(eastward)] = speedTags[random.IntN(len(speedTags))]
		grid.Ways[string(southward)] = speedTags[random.IntN(len(speedTags))]
	}
	return grid
}

func TestLongLoopsOnRandomGrids(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	var routes []routing.Route
	for range gridCount {
		routes = append(routes, findLoops(t, buildGrid(random), "rain", longDurationS)...)
	}
	require.NotEmpty(t, routes)

	t.Run("have at most 9 via points", func(t *testing.T) {
		for _, route := range routes {
			assert.LessOrEqual(t, len(route.ViaPoints), 9)
		}
	})
	t.Run("take no roundabout to save a via point", func(t *testing.T) {
		for _, route := range routes {
			assert.Empty(t, listFeatures(route, roadgraph.Roundabout))
		}
	})
	t.Run("keep about the requested duration", func(t *testing.T) {
		for _, route := range routes {
			assert.InEpsilon(t, longDurationS, route.DurationS, 0.2)
		}
	})
}
