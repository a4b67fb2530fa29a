package routing

import (
	"slices"

	"layby/internal/roadgraph"
)

// getLongestName returns the name, as getName reads it from a road, that covers most of steps.
func getLongestName(steps []step, getName func(*roadgraph.Road) string) string {
	type namedLength struct {
		name    string
		lengthM float64
	}
	totals, longest := make([]namedLength, 0, 32), namedLength{}
	index := -1
	for _, current := range steps {
		name := getName(current.road)
		if index < 0 || totals[index].name != name {
			index = slices.IndexFunc(totals, func(total namedLength) bool { return total.name == name })
		}
		if index < 0 {
			index, totals = len(totals), append(totals, namedLength{name: name})
		}
		totals[index].lengthM += current.lengthM
		if name != "" && totals[index].lengthM > longest.lengthM {
			longest = totals[index]
		}
	}
	return longest.name
}

func getRoadName(road *roadgraph.Road) string {
	return road.Name
}

// findDistinguishingName returns the longest road of legs that is off best and names none of earlierRoutes.
func (router *Router) findDistinguishingName(legs, best trip, earlierRoutes []Route) string {
	bestSegments := router.newSegmentSet(best)
	ownSteps := slices.DeleteFunc(router.getSteps(legs), func(current step) bool {
		return bestSegments[router.graph.Edges[current.edge].Segment] || hasMainRoad(earlierRoutes, current.road.Name)
	})
	return getLongestName(ownSteps, getRoadName)
}

func hasMainRoad(routes []Route, name string) bool {
	return slices.ContainsFunc(routes, func(route Route) bool { return route.MainRoadName == name })
}
