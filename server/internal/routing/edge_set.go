package routing

import (
	"iter"
	"slices"

	"layby/internal/roadgraph"
)

// edgeSet is a sorted slice, which is cheaper to build than a map at the size of a route.
type edgeSet []roadgraph.EdgeID

func newEdgeSet(edges iter.Seq[roadgraph.EdgeID]) edgeSet {
	return slices.Sorted(edges)
}

func (set edgeSet) has(edge roadgraph.EdgeID) bool {
	_, isFound := slices.BinarySearch(set, edge)
	return isFound
}
