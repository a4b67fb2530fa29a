package routing

import (
	"math"
	"slices"

	"github.com/bits-and-blooms/bitset"
	"github.com/paulmach/orb"

	"layby/internal/roadgraph"
)

// A shortcut may skip this share of a section without costing a via point, if it has no avoidable feature.
const maxSkippedShare = 0.05

// ViaPoint is a point that a navigator must be sent through to keep to a route.
type ViaPoint struct {
	Point   orb.Point
	OffsetM float64
}

// viaFinder places the via points of one leg. It refers to steps by their index: the first stands for
// the leg's start, the last for its end, and any other for that step's midpoint.
type viaFinder struct {
	*planner
	leg                      leg
	steps                    []step
	startsAtStop, endsAtStop bool
}

// findViaPoints returns points such that the fastest route through them follows legs.
func (p *planner) findViaPoints(legs trip, steps []step) []ViaPoint {
	var points []ViaPoint
	for index, current := range legs {
		finder := viaFinder{p, current, steps[:len(current.Edges)], index > 0, index < len(legs)-1}
		for _, stepIndex := range finder.findViaSteps() {
			via := finder.steps[stepIndex]
			points = append(points, ViaPoint{p.graph.GetPointAt(via.edge, 0.5), via.offsetM + via.lengthM/2})
		}
		steps = steps[len(current.Edges):]
	}
	return points
}

func (finder *viaFinder) findViaSteps() []int {
	current := finder.leg
	if current.plateauEnd-current.plateauStart == len(current.Edges) {
		return nil
	}
	if via, suitability := finder.selectStep(max(current.plateauStart, 1), min(current.plateauEnd, len(finder.steps)-1)); suitability == viaIdeal {
		return []int{via}
	}
	return finder.findBetween(0, len(finder.steps)-1)
}

// findBetween returns the via steps needed between from and to. Where the fastest path skips part of
// the route, it puts one in the middle of that part and continues on both sides of it.
func (finder *viaFinder) findBetween(from, to int) []int {
	via, isNeeded := finder.findSkippedStep(from, to)
	if !isNeeded {
		return nil
	}
	before, after := finder.findBetween(from, via), finder.findBetween(via, to)
	if len(before) == 0 && len(after) == 0 {
		return []int{via}
	}
	if len(before) > 0 {
		from = before[len(before)-1]
	}
	if len(after) > 0 {
		to = after[0]
	}
	if _, isStillNeeded := finder.findSkippedStep(from, to); !isStillNeeded {
		return slices.Concat(before, after)
	}
	return slices.Concat(before, []int{via}, after)
}

// findSkippedStep returns the best via step in the longest part of the route that the fastest path
// between from and to skips.
func (finder *viaFinder) findSkippedStep(from, to int) (via int, isNeeded bool) {
	if to-from < 2 {
		return 0, false
	}
	section := finder.steps[from : to+1]
	fastest, err := finder.findTrip([]Waypoint{finder.getWaypoint(from), finder.getWaypoint(to)}, Preferences{}, infiniteCost)
	if err != nil || slices.EqualFunc(section, fastest[0].Edges, func(current step, edge roadgraph.EdgeID) bool { return current.edge == edge }) {
		return 0, false
	}

	fastestEdges := bitset.New(uint(len(finder.graph.Edges)))
	for _, edge := range fastest[0].Edges {
		fastestEdges.Set(uint(edge))
	}
	var skippedM, longestM float64
	for start := from + 1; start < to; start++ {
		end := start
		for end < to && !fastestEdges.Test(uint(finder.steps[end].edge)) {
			end++
		}
		lengthM := finder.steps[end].offsetM - finder.steps[start].offsetM
		skippedM += lengthM
		if candidate, suitability := finder.selectStep(start, end); suitability != viaUnsuitable && lengthM > longestM {
			via, longestM = candidate, lengthM
		}
		start = end
	}
	sectionM := finder.steps[to].offsetM - finder.steps[from+1].offsetM
	return via, longestM > 0 && (skippedM > maxSkippedShare*sectionM || finder.hasAddedFeature(fastest, section))
}

// hasAddedFeature reports whether fastest meets an avoidable feature where it is off section.
func (finder *viaFinder) hasAddedFeature(fastest trip, section []step) bool {
	for current := range finder.listSteps(fastest) {
		features := (current.road.Features | current.turnFeatures) & avoidableFeatures
		if features != 0 && !slices.ContainsFunc(section, func(own step) bool { return own.edge == current.edge && own.turnFeatures == current.turnFeatures }) {
			return true
		}
	}
	return false
}

// selectStep returns the most suitable of steps[start:end] and, among equals, the nearest to their middle.
func (finder *viaFinder) selectStep(start, end int) (best int, bestSuitability viaSuitability) {
	bestDistanceM := math.Inf(1)
	for index := start; index < end; index++ {
		current := finder.steps[index]
		suitability := finder.viaSuitabilities[finder.graph.Edges[current.edge].Segment]
		distanceM := math.Abs(current.offsetM + current.lengthM/2 - (finder.steps[start].offsetM+finder.steps[end].offsetM)/2)
		if suitability > bestSuitability || suitability == bestSuitability && distanceM < bestDistanceM {
			best, bestSuitability, bestDistanceM = index, suitability, distanceM
		}
	}
	return best, bestSuitability
}

// getWaypoint fixes the direction of travel only at a stop. Elsewhere the navigator is free to choose it.
func (finder *viaFinder) getWaypoint(index int) Waypoint {
	position, isStop := Position{finder.steps[index].edge, 0.5}, false
	switch index {
	case 0:
		position, isStop = finder.leg.getStart(), finder.startsAtStop
	case len(finder.steps) - 1:
		position, isStop = finder.leg.getEnd(), finder.endsAtStop
	}
	if isStop {
		return Waypoint{position}
	}
	return finder.getUndirected(position)
}
