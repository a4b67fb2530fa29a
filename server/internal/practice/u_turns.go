package practice

import (
	"math"

	"github.com/paulmach/orb/geo"

	"layby/internal/roadgraph"
)

const (
	maxMedianWidthM  = 35
	minUTurnAngleDeg = 150
	// bearingLengthM is the part at each end of an edge over which its bearing is taken.
	bearingLengthM = 30
	deadEndPenalty = 180 * roadgraph.Second
	// medianPenalty is small because it also falls on a loop that merely crosses the divided road.
	medianPenalty = 25 * roadgraph.Second
)

// uTurnDetector finds where a drive turns round.
type uTurnDetector struct {
	graph *roadgraph.Graph
	// The bearings are indexed by EdgeID.
	startBearingsDeg, endBearingsDeg []float32
}

func newUTurnDetector(graph *roadgraph.Graph) *uTurnDetector {
	d := &uTurnDetector{graph, make([]float32, len(graph.Edges)), make([]float32, len(graph.Edges))}
	for edge := range roadgraph.EdgeID(len(graph.Edges)) {
		share := bearingLengthM / max(bearingLengthM, float64(graph.GetSegment(edge).LengthM))
		d.startBearingsDeg[edge] = float32(geo.Bearing(graph.GetPointAt(edge, 0), graph.GetPointAt(edge, share)))
		d.endBearingsDeg[edge] = float32(geo.Bearing(graph.GetPointAt(edge, 1-share), graph.GetPointAt(edge, 1)))
	}
	return d
}

// buildPenalties returns a slice, indexed by EdgeID, that penalises the edges on which a driver can turn round.
func (d *uTurnDetector) buildPenalties() []roadgraph.Duration {
	penalties := make([]roadgraph.Duration, len(d.graph.Edges))
	for edge := range roadgraph.EdgeID(len(d.graph.Edges)) {
		for _, turn := range d.graph.GetTurns(edge) {
			if d.graph.Edges[edge].Segment == d.graph.Edges[turn.To].Segment && d.isReversal(edge, turn.To) {
				penalties[edge] = deadEndPenalty
			}
			for _, nextTurn := range d.graph.GetTurns(turn.To) {
				if d.isThroughMedian(edge, turn.To, nextTurn.To) {
					penalties[turn.To] = max(penalties[turn.To], medianPenalty)
				}
			}
		}
	}
	return penalties
}

// endsInUTurn reports whether the third of three consecutive edges is reached by turning round on a
// public road: at a dead end, at a hairpin junction, or through the median of a divided road.
func (d *uTurnDetector) endsInUTurn(first, second, third roadgraph.EdgeID) bool {
	return (d.isReversal(second, third) || d.isThroughMedian(first, second, third) && !d.isReversal(first, second)) && !d.graph.Edges[third].IsAccessOnly
}

func (d *uTurnDetector) isThroughMedian(from, median, to roadgraph.EdgeID) bool {
	return from != median && d.isReversal(from, to) && d.graph.GetSegment(median).LengthM <= maxMedianWidthM &&
		d.graph.GetRoad(from).IsOneWay && d.graph.GetRoad(to).IsOneWay && !d.graph.GetRoad(median).Features.HasAny(roadgraph.Roundabout)
}

func (d *uTurnDetector) isReversal(from, to roadgraph.EdgeID) bool {
	return math.Abs(math.Abs(float64(d.startBearingsDeg[to]-d.endBearingsDeg[from]))-180) < 180-minUTurnAngleDeg
}
