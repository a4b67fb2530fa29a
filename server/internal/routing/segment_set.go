package routing

import "layby/internal/roadgraph"

// segmentSet holds the segments of a trip: a road driven the other way is not another road.
type segmentSet map[roadgraph.SegmentID]bool

func (router *Router) newSegmentSet(legs trip) segmentSet {
	set := make(segmentSet, legs.countEdges())
	for _, current := range legs {
		for _, edge := range current.Edges {
			set[router.graph.Edges[edge].Segment] = true
		}
	}
	return set
}

// getShareOutside returns the share of the length of legs that is on segments outside set.
func (router *Router) getShareOutside(legs trip, set segmentSet) float64 {
	var outsideM, totalM float64
	for _, current := range legs {
		for index, edge := range current.Edges {
			startFraction, endFraction := current.getFractions(index)
			lengthM := (endFraction - startFraction) * float64(router.graph.GetSegment(edge).LengthM)
			totalM += lengthM
			if !set[router.graph.Edges[edge].Segment] {
				outsideM += lengthM
			}
		}
	}
	return outsideM / totalM
}
