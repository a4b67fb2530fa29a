package practice

import (
	"layby/internal/roadgraph"
)

const (
	confiningFeatures = roadgraph.Highway | roadgraph.Bridge | roadgraph.Tunnel | roadgraph.Toll | roadgraph.Ferry
	junctionFeatures  = roadgraph.Merge | roadgraph.Roundabout | roadgraph.CrossTrafficTurn
	fearedFeatures    = confiningFeatures | junctionFeatures

	// Exposure is in metres: the length driven on confining features, plus these for entering a feature.
	junctionExposureM  = 100
	confiningExposureM = 300
	uTurnExposureM     = 250
)

// measures describe a run of edges up to the start of its last edge, so that adjoining runs add up.
type measures struct {
	durationS, lengthM, penaltyS float64
	exposureM, confinedM         float64
	featureCount, uTurnCount     int
	roadChangeCount              int
	// previousEdge is the last edge measured, since a U-turn can span two runs.
	previousEdge roadgraph.EdgeID
}

// addsNoExposure compares each kind of exposure on its own, so that one cannot pay for another.
func addsNoExposure(before, after measures) bool {
	return after.featureCount <= before.featureCount && after.uTurnCount <= before.uTurnCount && addsNoConfinement(before, after)
}

// addsNoConfinement allows a metre for rounding.
func addsNoConfinement(before, after measures) bool {
	return after.confinedM < before.confinedM+1
}

func (p *planner) addMeasures(m measures, edges []roadgraph.EdgeID) measures {
	for index := 1; index < len(edges); index++ {
		edge, next := edges[index-1], edges[index]
		road, nextRoad, turn := p.graph.GetRoad(edge), p.graph.GetRoad(next), p.graph.GetTurn(edge, next)
		lengthM := float64(p.graph.GetSegment(edge).LengthM)
		m.lengthM += lengthM
		m.durationS += (p.graph.Edges[edge].Duration + turn.Duration).Seconds()
		m.penaltyS += p.roads.getRatio(road) * p.graph.Edges[edge].Duration.Seconds()
		if road.Features.HasAny(confiningFeatures) {
			m.exposureM += lengthM
			m.confinedM += lengthM
		}
		switch entered := turn.Features | nextRoad.Features&^road.Features; {
		case entered.HasAny(confiningFeatures):
			m.exposureM += confiningExposureM
			m.featureCount++
		case entered.HasAny(junctionFeatures):
			m.exposureM += junctionExposureM
			m.featureCount++
		}
		if p.uTurns.endsInUTurn(m.previousEdge, edge, next) {
			m.uTurnCount++
			m.exposureM += uTurnExposureM
		}
		if road != nextRoad && (road.Name != nextRoad.Name || road.Name == "") {
			m.roadChangeCount++
		}
		m.previousEdge = edge
	}
	return m
}

// addPartialEdge adds share of edge, which may be negative, to the duration and length.
func (p *planner) addPartialEdge(m measures, edge roadgraph.EdgeID, share float64) measures {
	m.durationS += share * p.graph.Edges[edge].Duration.Seconds()
	m.lengthM += share * float64(p.graph.GetSegment(edge).LengthM)
	return m
}

func (p *planner) measureFromOrigin(edges []roadgraph.EdgeID) measures {
	return p.addMeasures(p.addPartialEdge(measures{previousEdge: edges[0]}, edges[0], -p.getOriginFraction(edges[0])), edges)
}

func (p *planner) addMeasuresToOrigin(m measures, edges []roadgraph.EdgeID) measures {
	last := edges[len(edges)-1]
	return p.addPartialEdge(p.addMeasures(m, edges), last, p.getOriginFraction(last))
}
