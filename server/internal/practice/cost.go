package practice

import (
	"math"

	"layby/internal/roadgraph"
)

// A loop's cost is the sum of these weights, each multiplied by the quantity in its comment.
const (
	durationErrorCost = 1.5   // the logarithm of the actual over the requested duration, beyond durationTolerance
	exposureCost      = 0.004 // metres of exposure
	penalizedRoadCost = 0.3   // the roadProfile's penalty, as a share of the duration
	roadChangeCost    = 0.12  // changes of road per minute: a simple loop is easy to remember
	repeatedRoadCost  = 1.5   // the share of the length that is driven twice
	revisitCost       = 0.1   // times that the loop meets itself

	durationTolerance = 0.05
)

func (p *planner) getFullCost(l loop) float64 {
	return p.getCost(l.measures) + p.getRepetitionCost(l.edges)
}

// getCost is the part of the full cost that is cheap to compute.
func (p *planner) getCost(m measures) float64 {
	durationError := max(0, math.Abs(math.Log(m.durationS/p.targetDurationS))-durationTolerance)
	return durationErrorCost*durationError + exposureCost*m.exposureM +
		(penalizedRoadCost*m.penaltyS+roadChangeCost*60*float64(m.roadChangeCount))/m.durationS
}

// getRepetitionCost rates how much of a loop leads to junctions that it has passed already.
func (p *planner) getRepetitionCost(edges []roadgraph.EdgeID) float64 {
	isVisited := make(map[roadgraph.JunctionID]bool, len(edges))
	var lengthM, repeatedM float64
	revisitCount, wasVisited := 0, false
	for _, edge := range edges[:len(edges)-1] {
		junction := p.graph.GetEndJunction(edge)
		lengthM += float64(p.graph.GetSegment(edge).LengthM)
		if isVisited[junction] && wasVisited {
			repeatedM += float64(p.graph.GetSegment(edge).LengthM)
		} else if isVisited[junction] {
			revisitCount++
		}
		wasVisited, isVisited[junction] = isVisited[junction], true
	}
	return repeatedRoadCost*repeatedM/lengthM + revisitCost*float64(revisitCount)
}
