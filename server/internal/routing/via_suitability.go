package routing

import "layby/internal/roadgraph"

// viaSuitability rates the midpoint of a segment as a via point. A navigator snaps a via point to its
// own map, so the point must not be mistakable for another road.
type viaSuitability uint8

const (
	viaUnsuitable viaSuitability = iota
	// viaAmbiguous is an ordinary road, but close to a junction or to another ordinary road.
	viaAmbiguous
	// viaOnFastRoad is unambiguous, but a poor spot for the navigator to announce an arrival.
	viaOnFastRoad
	viaIdeal
)

const (
	minViaRoadClearanceM      = 15
	minViaConfiningClearanceM = 30
	maxViaSpeedKph            = 65
)

// IsClearOfOtherRoads reports whether a navigator is sure to snap a via point in the middle of segment to that segment.
func (router *Router) IsClearOfOtherRoads(segment roadgraph.SegmentID) bool {
	return router.viaSuitabilities[segment] > viaAmbiguous
}

func rateViaSegments(graph *roadgraph.Graph, index *roadgraph.SegmentIndex) []viaSuitability {
	suitabilities := make([]viaSuitability, len(graph.Segments))
	for segment := range suitabilities {
		suitabilities[segment] = rateViaSegment(graph, index, roadgraph.SegmentID(segment))
	}
	return suitabilities
}

func rateViaSegment(graph *roadgraph.Graph, index *roadgraph.SegmentIndex, segment roadgraph.SegmentID) viaSuitability {
	edge := graph.Segments[segment].FirstEdge
	if !graph.IsStoppable(segment) || graph.GetRoad(edge).Features.HasAny(roadgraph.Roundabout) {
		return viaUnsuitable
	}
	suitability := viaIdeal
	if getRoadSpeedKph(graph, edge) > maxViaSpeedKph || graph.GetRoad(edge).IsLink {
		suitability = viaOnFastRoad
	}
	for nearby := range index.FindWithin(graph.GetPointAt(edge, 0.5), minViaConfiningClearanceM) {
		isConfining := graph.Roads[graph.Segments[nearby.Segment].Road].Features.HasAny(confiningFeatures)
		isAdjacent := nearby.Segment != segment && nearby.DistanceM < minViaRoadClearanceM
		if isConfining && isAdjacent {
			return viaUnsuitable
		}
		if isConfining || isAdjacent {
			suitability = viaAmbiguous
		}
	}
	return suitability
}
