package practice

import "layby/internal/roadgraph"

// A navigator snaps a via point to its own map, so the point must be clear of other roads.
const (
	minRoadClearanceM      = 15
	minConfiningClearanceM = 30
)

// findViaCandidates returns a slice, indexed by SegmentID, that marks the segments whose midpoint may become a via point.
func findViaCandidates(graph *roadgraph.Graph) []bool {
	index := roadgraph.NewSegmentIndex(graph)
	isCandidate := make([]bool, len(graph.Segments))
	for segment := range roadgraph.SegmentID(len(graph.Segments)) {
		isCandidate[segment] = isViaCandidate(graph, index, segment)
	}
	return isCandidate
}

func isViaCandidate(graph *roadgraph.Graph, index *roadgraph.SegmentIndex, segment roadgraph.SegmentID) bool {
	edge := graph.Segments[segment].FirstEdge
	road := graph.GetRoad(edge)
	if !graph.IsStoppable(segment) || road.Features.HasAny(fearedFeatures) || road.IsLink || road.Class <= roadgraph.ClassTrunk || road.Class == roadgraph.ClassService {
		return false
	}
	for nearby := range index.FindWithin(graph.GetPointAt(edge, 0.5), minConfiningClearanceM) {
		isConfining := graph.Roads[graph.Segments[nearby.Segment].Road].Features.HasAny(confiningFeatures)
		if isConfining || nearby.Segment != segment && nearby.DistanceM < minRoadClearanceM {
			return false
		}
	}
	return true
}
