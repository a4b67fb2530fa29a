package routing

import (
	"slices"

	"layby/internal/roadgraph"
)

// heuristic gives a lower bound on the cost that remains between an edge and a search's target. The
// zero value estimates 0, which makes the search Dijkstra's algorithm.
type heuristic struct {
	target Waypoint
	bounds []landmarkBound
	// oppositeLabels, if set, are the labels of a search from the target, and are the estimate.
	oppositeLabels []label
}

// landmarkBound is a landmark table with the row of the target.
type landmarkBound struct {
	*landmarkTable
	target landmarkRow
}

// setTarget directs a Forward search at target.
func (s *search) setTarget(target Waypoint) {
	if !slices.Equal(s.heuristic.target, target) {
		s.setHeuristic(s.router.newLandmarkHeuristic(target, s.model.preferences))
	}
}

// newLandmarkHeuristic uses the tables of the features that preferences exclude, or else the default table.
func (router *Router) newLandmarkHeuristic(target Waypoint, preferences Preferences) heuristic {
	fullyExcluded := preferences.getExcluded()
	if preferences.MinAvoidedLengthM > 0 {
		fullyExcluded &^= structures
	}
	var bounds []landmarkBound
	for _, table := range router.landmarkTables {
		if table.forbidden.HasAny(fullyExcluded) {
			bounds = append(bounds, newLandmarkBound(table, target))
		}
	}
	if bounds == nil {
		bounds = append(bounds, newLandmarkBound(router.landmarkTables[0], target))
	}
	return heuristic{target: target, bounds: bounds}
}

// newLandmarkBound takes, for each landmark, the position of target that gives the lowest estimate.
func newLandmarkBound(table *landmarkTable, target Waypoint) landmarkBound {
	row := table.rows[target[0].Edge]
	for _, position := range target[1:] {
		other := &table.rows[position.Edge]
		for index := range landmarkCount {
			row[Forward][index] = min(row[Forward][index], other[Forward][index])
			row[Backward][index] = max(row[Backward][index], other[Backward][index])
		}
	}
	return landmarkBound{table, row}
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

// estimateCost applies the triangle inequality to each landmark L: the drive from edge to the target
// takes at least d(L, target) - d(L, edge), and at least d(edge, L) - d(target, L).
func (bound *landmarkBound) estimateCost(edge roadgraph.EdgeID) Cost {
	row, target := &bound.rows[edge], &bound.target
	var fromLandmark, toLandmark Cost
	for index := range landmarkCount {
		fromLandmark = max(fromLandmark, Cost(target[Forward][index])-Cost(row[Forward][index]))
		toLandmark = max(toLandmark, Cost(row[Backward][index])-Cost(target[Backward][index]))
	}
	// A difference of two rounded entries can be one unit too high.
	return (max(fromLandmark, toLandmark) - 1) * Cost(bound.unit)
}
