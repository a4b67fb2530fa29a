package practice

import (
	"math"
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	// Google Maps takes at most maxViaPointCount waypoints.
	maxViaPointCount = 9
	// A loop is not cut to less than minSimplifiedRatio of its duration to save via points.
	minSimplifiedRatio = 0.7
	maxRemovedCount    = 2
)

// shortcutCache holds the result of findShortcut for each pair of edges.
type shortcutCache map[[2]roadgraph.EdgeID][]roadgraph.EdgeID

// guidedLoop is a loop with the via points that hold a navigator to it.
type guidedLoop struct {
	loop
	// viaIndexes are the ascending indexes of the edges whose midpoints are via points.
	viaIndexes []int
}

func fitsNavigatorLink(route routing.Route) bool {
	return len(route.ViaPoints) <= maxViaPointCount
}

// locateViaPoints converts the via points of l's route to indexes.
func (p *planner) locateViaPoints(l loop, viaPoints []routing.ViaPoint) guidedLoop {
	guided := guidedLoop{loop: l}
	endOffsetM := p.measureFromOrigin(l.edges[:1]).lengthM
	for index, edge := range l.edges {
		endOffsetM += float64(p.graph.GetSegment(edge).LengthM)
		if len(viaPoints) > 0 && viaPoints[0].OffsetM < endOffsetM {
			guided.viaIndexes, viaPoints = append(guided.viaIndexes, index), viaPoints[1:]
		}
	}
	return guided
}

// simplifyLoop removes via points, cheapest first, and lets the loop follow the navigator's own route
// there. It does so while there are too many of them, or while that improves a loop that is too long.
// It returns l unchanged when the via points cannot be made to fit.
func (p *planner) simplifyLoop(l guidedLoop) guidedLoop {
	shortcuts := shortcutCache{}
	current := l
	for len(current.viaIndexes) > maxViaPointCount {
		best, isFound := p.findBestRemoval(current, shortcuts)
		if !isFound || best.durationS < minSimplifiedRatio*min(l.durationS, p.targetDurationS) {
			return l
		}
		current = best
	}
	for current.durationS > maxDurationRatio*p.targetDurationS {
		best, isFound := p.findBestRemoval(current, shortcuts)
		if !isFound || p.getFullCost(best.loop) >= p.getFullCost(current.loop) {
			break
		}
		current = best
	}
	return current
}

// findBestRemoval tries removing each run of up to maxRemovedCount via points, since a detour often needs two.
func (p *planner) findBestRemoval(l guidedLoop, shortcuts shortcutCache) (best guidedLoop, isFound bool) {
	bestCost := math.Inf(1)
	for start := range l.viaIndexes {
		for end := start + 1; end <= min(start+maxRemovedCount, len(l.viaIndexes)); end++ {
			candidate, isValid := p.removeViaPoints(l, start, end, shortcuts)
			if !isValid {
				continue
			}
			if costPerPoint := (p.getCost(candidate.measures) - p.getCost(l.measures)) / float64(end-start); costPerPoint < bestCost {
				best, bestCost, isFound = candidate, costPerPoint, true
			}
		}
	}
	return best, isFound
}

// removeViaPoints joins the neighbours of l.viaIndexes[start:end] by the fastest path. The result is
// valid if it keeps the passage and adds no confining feature.
func (p *planner) removeViaPoints(l guidedLoop, start, end int, shortcuts shortcutCache) (guidedLoop, bool) {
	stops := slices.Concat([]int{0}, l.viaIndexes, []int{len(l.edges) - 1})
	from, to := stops[start], stops[end+1]
	ends := [2]roadgraph.EdgeID{l.edges[from], l.edges[to]}
	if _, isCached := shortcuts[ends]; !isCached {
		shortcuts[ends] = p.findShortcut(ends[0], ends[1])
	}
	if len(shortcuts[ends]) < 2 {
		return guidedLoop{}, false
	}

	result := guidedLoop{l.loop, slices.Clone(l.viaIndexes[:start])}
	result.edges = slices.Concat(l.edges[:from], shortcuts[ends], l.edges[to+1:])
	result.measures = p.addMeasuresToOrigin(p.measureFromOrigin(result.edges[:1]), result.edges)
	for _, index := range l.viaIndexes[end:] {
		result.viaIndexes = append(result.viaIndexes, index+len(result.edges)-len(l.edges))
	}
	return result, result.confinedM < l.confinedM+1 && containsRun(result.edges, l.passage.edges)
}

// findShortcut returns the path that a navigator takes between the midpoints of two edges, or nil
// when it would drive either of them in the other direction.
func (p *planner) findShortcut(from, to roadgraph.EdgeID) []roadgraph.EdgeID {
	start, startErr := p.router.SnapPoint(p.graph.GetPointAt(from, 0.5))
	end, endErr := p.router.SnapPoint(p.graph.GetPointAt(to, 0.5))
	if startErr != nil || endErr != nil {
		return nil
	}
	path, err := p.router.FindPath(p.ctx, []routing.Waypoint{start, end}, routing.Preferences{})
	if err != nil || path.Edges[0] != from || path.Edges[len(path.Edges)-1] != to {
		return nil
	}
	return path.Edges
}

func containsRun(edges, run []roadgraph.EdgeID) bool {
	for start := 0; start+len(run) <= len(edges); start++ {
		if slices.Equal(edges[start:start+len(run)], run) {
			return true
		}
	}
	return false
}
