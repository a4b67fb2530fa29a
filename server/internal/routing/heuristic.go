package routing

import (
	"cmp"
	"slices"

	"layby/internal/roadgraph"
)

// Each further bound tightens the estimate but costs a memory read for every edge reached.
const activeBoundCount = 4

// heuristic gives a lower bound on the cost that remains between an edge and a search's target. The
// zero value estimates 0, which makes the search Dijkstra's algorithm.
type heuristic struct {
	bounds []landmarkBound
	// oppositeLabels, if set, are the labels of a search from the target, and are the estimate.
	oppositeLabels []label
}

// landmarkBound is a potential with its value at the target.
type landmarkBound struct {
	potential
	// targetValue is one less than the true value, to make up for the rounding of both.
	targetValue int32
}

func (bound *landmarkBound) estimateCost(edge roadgraph.EdgeID) Cost {
	return Cost(bound.targetValue-int32(bound.values[edge])) * Cost(bound.unit)
}

func (h *heuristic) estimateCost(edge roadgraph.EdgeID) Cost {
	if h.oppositeLabels != nil {
		return h.oppositeLabels[edge].cost
	}
	var estimate Cost
	for index := range h.bounds {
		estimate = max(estimate, h.bounds[index].estimateCost(edge))
	}
	return estimate
}

// selectLandmarks returns the heuristic made of the valid bounds that are tightest at start.
func (router *Router) selectLandmarks(start roadgraph.EdgeID, target Waypoint, preferences Preferences) heuristic {
	fullyExcluded := preferences.getExcluded()
	if preferences.MinAvoidedLengthM > 0 {
		fullyExcluded &^= structures
	}
	var bounds []landmarkBound
	for _, set := range router.landmarkSets {
		if set.forbidden&^fullyExcluded != 0 {
			continue
		}
		for _, candidate := range set.potentials {
			targetValue := uint16(maxPotential)
			for _, position := range target {
				targetValue = min(targetValue, candidate.values[position.Edge])
			}
			bounds = append(bounds, landmarkBound{candidate, int32(targetValue) - 1})
		}
	}
	slices.SortFunc(bounds, func(first, second landmarkBound) int {
		return cmp.Compare(second.estimateCost(start), first.estimateCost(start))
	})
	return heuristic{bounds: bounds[:min(len(bounds), activeBoundCount)]}
}
