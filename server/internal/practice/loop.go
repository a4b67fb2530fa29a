package practice

import (
	"slices"

	"layby/internal/roadgraph"
)

// loop is a drive from the origin to the origin.
type loop struct {
	measures
	edges   []roadgraph.EdgeID
	passage passage
	// edges[:fixedCount] reach to the end of the passage or beyond; an extension replaces the rest.
	// Later steps neither read nor update fixedCount.
	fixedCount int
}

// replaceEdges returns l with edges in the place of l.edges[first:last+1].
func (p *planner) replaceEdges(l loop, first, last int, edges []roadgraph.EdgeID) loop {
	l.edges = slices.Concat(l.edges[:first], edges, l.edges[last+1:])
	l.measures = p.addMeasuresToOrigin(p.measureFromOrigin(l.edges[:1]), l.edges)
	return l
}

// findRun returns the index at which run starts in edges, or -1.
func findRun(edges, run []roadgraph.EdgeID) int {
	for start := 0; start+len(run) <= len(edges); start++ {
		if slices.Equal(edges[start:start+len(run)], run) {
			return start
		}
	}
	return -1
}

func containsRun(edges, run []roadgraph.EdgeID) bool {
	return findRun(edges, run) >= 0
}
