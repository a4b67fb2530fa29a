package routing

import (
	"context"

	"layby/internal/roadgraph"
)

// Tree holds the best path from a root to the start of every edge in range (Forward), or from the
// start of every such edge to the root (Backward). It enters no access zone but the root's.
type Tree struct {
	search *search
	edges  []roadgraph.EdgeID
}

// BuildTree searches from root as far as maxDuration, which counts Preferences.GetPenalty too.
// The caller must Release the tree. The only error is the context's.
func (router *Router) BuildTree(ctx context.Context, root Waypoint, direction Direction, preferences Preferences, maxDuration roadgraph.Duration) (*Tree, error) {
	s := router.startPlanner(ctx).startSearch(direction, root.toSources(), router.getOpenZones(root, root), preferences)
	s.maxDuration = maxDuration
	tree := &Tree{search: s}
	for edge, isFound := s.settleNext(infiniteCost); isFound; edge, isFound = s.settleNext(infiniteCost) {
		tree.edges = append(tree.edges, edge)
		s.relaxArcs(edge)
	}
	if err := ctx.Err(); err != nil {
		s.release()
		return nil, err
	}
	return tree, nil
}

// Edges returns the edges of the tree by ascending cost, so each comes after its parent.
func (tree *Tree) Edges() []roadgraph.EdgeID {
	return tree.edges
}

// Contains reports whether edge is one of Edges. The other methods require that it is.
func (tree *Tree) Contains(edge roadgraph.EdgeID) bool {
	return tree.search.labels[edge].isSettled
}

// GetCost returns the cost between the root and the start of edge. Only a Backward cost includes edge itself.
func (tree *Tree) GetCost(edge roadgraph.EdgeID) Cost {
	return tree.search.labels[edge].cost
}

// GetEdgesTo returns the edges between the root's edge and edge, both included, in driving order.
func (tree *Tree) GetEdgesTo(edge roadgraph.EdgeID) []roadgraph.EdgeID {
	return tree.search.traceEdges(edge)
}

// Release returns the tree's memory to the router. The tree must not be used afterwards.
func (tree *Tree) Release() {
	tree.search.release()
}
