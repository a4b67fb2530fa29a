package practice

import (
	"cmp"
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	maxSharedRatio    = 0.85
	maxCostDifference = 0.5
)

// orderRoutes puts the least exposure first, and leaves out a near copy of an earlier loop.
func (p *planner) orderRoutes(loops []describedLoop) []routing.Route {
	loops = removeUnlessAll(loops, func(l describedLoop) bool { return !fitsNavigatorLink(l.route) })
	loops = removeUnlessAll(loops, func(l describedLoop) bool { return l.hasAddedFeature })
	loops = removeUnlessAll(loops, func(l describedLoop) bool { return l.uTurnCount > 0 })
	if len(loops) > 1 && (p.goal.feature == 0 || p.goal.feature == roadgraph.Parking) {
		loops = p.removeInferior(loops)
	}
	slices.SortStableFunc(loops, func(a, b describedLoop) int {
		return cmp.Or(
			cmp.Compare(p.getLongestFeatureM(a.route), p.getLongestFeatureM(b.route)),
			cmp.Compare(a.exposureM, b.exposureM),
			cmp.Compare(p.getFullCost(a.loop), p.getFullCost(b.loop)),
		)
	})
	var routes []routing.Route
	for index, l := range loops {
		isCopy := slices.ContainsFunc(loops[:index], func(other describedLoop) bool { return p.isNearCopy(l.edges, other.edges) })
		// Staying on to a later exit is a different practice, however similar the rest is.
		if !isCopy || p.goal.feature.HasAny(highwayFeatures) {
			routes = append(routes, l.route)
		}
	}
	return routes
}

// removeUnlessAll leaves out the loops that have a defect, unless all of them do.
func removeUnlessAll(loops []describedLoop, hasDefect func(describedLoop) bool) []describedLoop {
	if remaining := slices.DeleteFunc(slices.Clone(loops), hasDefect); len(remaining) > 0 {
		return remaining
	}
	return loops
}

// removeInferior keeps the loops that are about as good as the best. Any car park or quiet street
// will do, so one that takes more exposure can be avoided.
func (p *planner) removeInferior(loops []describedLoop) []describedLoop {
	best := slices.MinFunc(loops, func(a, b describedLoop) int { return cmp.Compare(p.getFullCost(a.loop), p.getFullCost(b.loop)) })
	return slices.DeleteFunc(loops, func(l describedLoop) bool {
		return l.exposureM > best.exposureM || p.getFullCost(l.loop) > p.getFullCost(best.loop)+maxCostDifference
	})
}

func (p *planner) getLongestFeatureM(route routing.Route) float64 {
	longestM := 0.0
	for _, feature := range route.Features {
		if feature.Type == p.goal.feature || p.goal.feature == roadgraph.Merge && feature.Type == roadgraph.Highway {
			longestM = max(longestM, feature.LengthM)
		}
	}
	return longestM
}

// isNearCopy reports whether most of edges lie on the segments of other, in either direction.
func (p *planner) isNearCopy(edges, other []roadgraph.EdgeID) bool {
	isShared := p.collectSegments(other)
	var lengthM, sharedM float32
	for _, edge := range edges {
		lengthM += p.graph.GetSegment(edge).LengthM
		if isShared[p.graph.Edges[edge].Segment] {
			sharedM += p.graph.GetSegment(edge).LengthM
		}
	}
	return sharedM > maxSharedRatio*lengthM
}

// collectSegments returns a slice, indexed by SegmentID, that marks the segments of edges.
func (p *planner) collectSegments(edges []roadgraph.EdgeID) []bool {
	isUsed := make([]bool, len(p.graph.Segments))
	for _, edge := range edges {
		isUsed[p.graph.Edges[edge].Segment] = true
	}
	return isUsed
}
