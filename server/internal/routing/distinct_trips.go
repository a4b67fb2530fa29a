package routing

import (
	"cmp"
	"slices"

	"github.com/bits-and-blooms/bitset"

	"layby/internal/roadgraph"
)

const (
	// minDistinctShare is the part of an alternative's length that must lie off each other route.
	minDistinctShare = 0.22
	// A route that is slower than the best by more than these is not worth a wider search.
	maxSecondRouteDelay  = 15 * 60 * roadgraph.Second
	maxThirdRouteDelay   = 2 * 60 * roadgraph.Second
	maxThirdRouteStretch = 1.15
)

// stretchBands are the limits, relative to the best duration, to which the search for alternatives
// widens in turn. Its work grows steeply with the limit, and most requests end in the first bands.
var stretchBands = []float64{1.005, 1.015, 1.03, 1.05, 1.075, 1.1, 1.125, 1.15, 1.2, 1.3, 1.5}

// tripSelection collects trips that differ enough from one another. The first is the best trip.
type tripSelection struct {
	router      *Router
	trips       []trip
	segmentSets []*bitset.BitSet
}

// addDistinctTrips appends trips on other roads to trips, up to maxRouteCount. It varies one leg of
// the best trip at a time, longest first. A variation that is too small to make a distinct trip by
// itself stays in place while the next leg is varied.
func (p *planner) addDistinctTrips(trips []trip, waypoints []Waypoint, preferences Preferences) []trip {
	selection := tripSelection{router: p.Router}
	for _, legs := range trips {
		selection.add(legs)
	}
	base := trips[0]
	for _, legIndex := range sortLegsByDuration(base) {
		if len(selection.trips) == maxRouteCount {
			break
		}
		start, end := Waypoint{base[legIndex].getStart()}, Waypoint{base[legIndex].getEnd()}
		if legIndex == 0 {
			start = waypoints[0]
		}
		if legIndex == len(base)-1 {
			end = waypoints[len(base)]
		}
		plateaus := startPlateauSearch(p, start, end, preferences, base[legIndex].cost)
		base = selection.addLegVariations(base, legIndex, plateaus)
		plateaus.release()
	}
	return selection.trips
}

// sortLegsByDuration returns the indexes of legs, longest leg first.
func sortLegsByDuration(legs trip) []int {
	indexes := make([]int, len(legs))
	for index := range indexes {
		indexes[index] = index
	}
	slices.SortStableFunc(indexes, func(first, second int) int {
		return cmp.Compare(legs[second].cost.Duration(), legs[first].cost.Duration())
	})
	return indexes
}

// addLegVariations selects the distinct trips that differ from base in one leg. It returns the most
// distinct of those that fell short, or base if there was none.
func (selection *tripSelection) addLegVariations(base trip, legIndex int, plateaus *plateauSearch) trip {
	nearest, nearestShare := base, 0.0
	// A short leg can add little distinct length, so its bands are narrower in proportion.
	legShare := float64(base[legIndex].cost.Duration()) / float64(base.getCost().Duration())
	for _, stretch := range stretchBands {
		limit := base[legIndex].cost.scaleDuration(1 + (stretch-1)*legShare)
		if !selection.isOpenTo(stretch, (limit - base[legIndex].cost).Duration()) {
			break
		}
		plateaus.visitNextBand(limit, func(alternative leg) bool {
			candidate := slices.Clone(base)
			candidate[legIndex] = alternative
			share := selection.getDistinctShare(candidate)
			if share >= minDistinctShare && !selection.hasAddedLoop(alternative, base[legIndex]) {
				selection.add(candidate)
			} else if len(base) > 1 && share > nearestShare && !selection.hasAddedLoop(alternative, base[legIndex]) {
				nearest, nearestShare = candidate, share
			}
			return len(selection.trips) < maxRouteCount
		})
	}
	return nearest
}

// isOpenTo reports whether the selection would still take a trip that is this much slower than the best.
func (selection *tripSelection) isOpenTo(stretch float64, delay roadgraph.Duration) bool {
	if len(selection.trips) == 1 {
		return delay <= maxSecondRouteDelay
	}
	return len(selection.trips) < maxRouteCount && stretch <= maxThirdRouteStretch && delay <= maxThirdRouteDelay
}

func (selection *tripSelection) add(legs trip) {
	selection.trips = append(selection.trips, legs)
	selection.segmentSets = append(selection.segmentSets, selection.router.newSegmentSet(legs))
}

// getDistinctShare returns the share of candidate's length that is off the most similar selected trip.
func (selection *tripSelection) getDistinctShare(candidate trip) float64 {
	share := 1.0
	for _, selected := range selection.segmentSets {
		share = min(share, selection.router.getShareOutside(candidate, selected))
	}
	return share
}

// hasAddedLoop allows alternative the loops of original, which may have to circle a block.
func (selection *tripSelection) hasAddedLoop(alternative, original leg) bool {
	revisitCount := selection.countRevisits(alternative)
	return revisitCount > 0 && revisitCount > selection.countRevisits(original)
}

// countRevisits counts the times that current returns to a junction it has passed.
func (selection *tripSelection) countRevisits(current leg) int {
	junctions := make([]roadgraph.JunctionID, len(current.Edges)-1)
	for index := range junctions {
		junctions[index] = selection.router.graph.GetEndJunction(current.Edges[index])
	}
	slices.Sort(junctions)
	return len(junctions) - len(slices.Compact(junctions))
}
