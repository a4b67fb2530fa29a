package routing

import "github.com/bits-and-blooms/bitset"

// newSegmentSet returns the segments of legs: a road driven the other way is not another road.
func (router *Router) newSegmentSet(legs trip) *bitset.BitSet {
	set := bitset.New(uint(len(router.graph.Segments)))
	for _, current := range legs {
		for _, edge := range current.Edges {
			set.Set(uint(router.graph.Edges[edge].Segment))
		}
	}
	return set
}

// getShareOutside returns the share of the length of legs that is on segments outside set.
func (router *Router) getShareOutside(legs trip, set *bitset.BitSet) float64 {
	var outsideM, totalM float64
	for _, current := range legs {
		for index, edge := range current.Edges {
			startFraction, endFraction := current.getFractions(index)
			lengthM := (endFraction - startFraction) * float64(router.graph.GetSegment(edge).LengthM)
			totalM += lengthM
			if !set.Test(uint(router.graph.Edges[edge].Segment)) {
				outsideM += lengthM
			}
		}
	}
	return outsideM / totalM
}
