package routing

import (
	"iter"
	"slices"

	"layby/internal/roadgraph"
)

// step is the part of one edge that a trip drives, followed by the turn off it.
type step struct {
	edge                       roadgraph.EdgeID
	road                       *roadgraph.Road
	startFraction, endFraction float64
	// The offsets locate the start of the step in the trip. durationS excludes the turn.
	offsetM, lengthM   float64
	offsetS, durationS float64
	turnFeatures       roadgraph.FeatureSet
}

// isDriven is false for the step of no length at a waypoint that lies on a junction.
func (current step) isDriven() bool {
	return current.endFraction > current.startFraction
}

// listSteps yields one step per edge of each leg, in driving order.
func (router *Router) listSteps(legs trip) iter.Seq[step] {
	graph := router.graph
	return func(yield func(step) bool) {
		var offsetM, offsetS float64
		for _, current := range legs {
			for index, edge := range current.Edges {
				next := step{edge: edge, road: graph.GetRoad(edge), offsetM: offsetM, offsetS: offsetS}
				next.startFraction, next.endFraction = current.getFractions(index)
				var turn roadgraph.Turn
				if index+1 < len(current.Edges) {
					turn = graph.GetTurn(edge, current.Edges[index+1])
				}
				share := next.endFraction - next.startFraction
				next.lengthM = share * float64(graph.GetSegment(edge).LengthM)
				next.durationS = share * graph.Edges[edge].Duration.Seconds()
				next.turnFeatures = turn.Features
				if !yield(next) {
					return
				}
				offsetM += next.lengthM
				offsetS += next.durationS + turn.Duration.Seconds()
			}
		}
	}
}

func (router *Router) getSteps(legs trip) []step {
	return slices.AppendSeq(make([]step, 0, legs.countEdges()), router.listSteps(legs))
}
