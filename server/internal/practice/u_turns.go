package practice

import (
	"math"

	"github.com/paulmach/orb/geo"

	"layby/internal/roadgraph"
)

const (
	maxMedianWidthM  = 35
	minUTurnAngleDeg = 150
	deadEndPenalty   = 180 * roadgraph.Second
	// medianPenalty is small because it also falls on a loop that merely crosses the divided road.
	medianPenalty = 25 * roadgraph.Second
)

// buildUTurnPenalties returns a slice, indexed by EdgeID, that penalises the edges on which a driver can turn round.
func buildUTurnPenalties(graph *roadgraph.Graph) []roadgraph.Duration {
	penalties := make([]roadgraph.Duration, len(graph.Edges))
	for edge := range roadgraph.EdgeID(len(graph.Edges)) {
		for _, turn := range graph.GetTurns(edge) {
			if isUTurn(graph, edge, turn.To) {
				penalties[edge] = deadEndPenalty
			}
			for _, nextTurn := range graph.GetTurns(turn.To) {
				isMedian := graph.GetSegment(turn.To).LengthM <= maxMedianWidthM && graph.GetRoad(nextTurn.To).IsOneWay
				if isMedian && isOppositeCarriageway(graph, edge, nextTurn.To) {
					penalties[turn.To] = medianPenalty
				}
			}
		}
	}
	return penalties
}

// isUTurn reports a turn back along the same segment, which the graph permits only at a dead end.
func isUTurn(graph *roadgraph.Graph, from, to roadgraph.EdgeID) bool {
	return graph.Edges[from].Segment == graph.Edges[to].Segment && graph.Edges[from].IsReversed != graph.Edges[to].IsReversed
}

// endsInUTurn reports whether the third of three consecutive edges is reached by turning round on a
// public road: at a dead end, or from one carriageway of a divided road to the other.
func endsInUTurn(graph *roadgraph.Graph, first, second, third roadgraph.EdgeID) bool {
	if !graph.GetRoad(third).IsOneWay {
		return isUTurn(graph, second, third) && !graph.Edges[third].IsAccessOnly
	}
	return isOppositeCarriageway(graph, second, third) ||
		graph.GetSegment(second).LengthM <= maxMedianWidthM && isOppositeCarriageway(graph, first, third)
}

func isOppositeCarriageway(graph *roadgraph.Graph, from, to roadgraph.EdgeID) bool {
	if road := graph.GetRoad(from); !road.IsOneWay || road == graph.GetRoad(to) {
		return false
	}
	return math.Abs(math.Remainder(getBearingDeg(graph, to)-getBearingDeg(graph, from), 360)) > minUTurnAngleDeg
}

func getBearingDeg(graph *roadgraph.Graph, edge roadgraph.EdgeID) float64 {
	return geo.Bearing(graph.GetPointAt(edge, 0), graph.GetPointAt(edge, 1))
}
