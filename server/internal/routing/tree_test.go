package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

// buildTreePaths returns, for each edge of the tree from node a of lineMap, the nodes of its path.
func buildTreePaths(t *testing.T, direction routing.Direction, maxDuration roadgraph.Duration) []string {
	graph := lineMap.BuildGraph(t)
	router := routing.NewRouter(graph)
	root, err := router.SnapPoint(lineMap.GetPoints("a")[0])
	require.NoError(t, err)
	tree, err := router.BuildTree(t.Context(), root, direction, fastest, maxDuration)
	require.NoError(t, err)
	defer tree.Release()

	var paths []string
	for _, edge := range tree.Edges() {
		if tree.GetCost(edge).Duration() < 26*roadgraph.Second {
			continue // Only turns around at the root.
		}
		path := ""
		for _, step := range tree.GetEdgesTo(edge) {
			path += lineMap.GetNames(graph.GetPointAt(step, 0))
		}
		paths = append(paths, path)
	}
	return paths
}

func TestForwardTreeHoldsTheEdgesThatStartWithinMaxDuration(t *testing.T) {
	assert.Equal(t, []string{"ab", "abc"}, buildTreePaths(t, routing.Forward, 60*roadgraph.Second))
}

func TestBackwardTreeGivesItsPathsInDrivingOrder(t *testing.T) {
	assert.Equal(t, []string{"b", "cb"}, buildTreePaths(t, routing.Backward, 60*roadgraph.Second))
}
