package osmimport

import (
	"math"

	"layby/internal/roadgraph"
)

// A sharper turn than this leads to the opposite carriageway and not further along the same one.
const maxCarriagewayAngleDeg = 120

// measureStructures sets StructureLengthM: the longest continuous drive on a bridge, or in a tunnel,
// that includes the segment. A structure is usually mapped as several ways.
func (b *builder) measureStructures() {
	for structure := range (roadgraph.Bridge | roadgraph.Tunnel).All {
		lengthsBeyondM := map[directedSegment]float32{}
		for id := range roadgraph.SegmentID(len(b.graph.Segments)) {
			if !b.getWay(id).Features.HasAny(structure) {
				continue
			}
			segment := &b.graph.Segments[id]
			lengthM := segment.LengthM +
				b.measureBeyond(directedSegment{id, forward}, structure, lengthsBeyondM) +
				b.measureBeyond(directedSegment{id, backward}, structure, lengthsBeyondM)
			segment.StructureLengthM = max(segment.StructureLengthM, lengthM)
		}
	}
}

// measureBeyond returns how far structure continues past the end of inbound, memoised in lengthsM.
func (b *builder) measureBeyond(inbound directedSegment, structure roadgraph.FeatureSet, lengthsM map[directedSegment]float32) float32 {
	if lengthM, isVisited := lengthsM[inbound]; isVisited {
		return lengthM
	}
	// The entry ends the recursion on a cycle, such as an elevated roundabout.
	lengthsM[inbound] = 0
	end := b.getEndJunction(inbound)
	from := end.getArrivalArm(inbound)
	var longestM float32
	for _, to := range end.arms {
		if to.way.Features.HasAny(structure) && math.Abs(b.getTurnAngleDeg(from, to)) <= maxCarriagewayAngleDeg {
			longestM = max(longestM, b.graph.Segments[to.outbound.segment].LengthM+b.measureBeyond(to.outbound, structure, lengthsM))
		}
	}
	lengthsM[inbound] = longestM
	return longestM
}
