package routing

import (
	"slices"

	"github.com/bits-and-blooms/bitset"
)

// getLongestName returns the name, as getName reads it from a step, that covers most of steps.
func getLongestName(steps []step, getName func(*step) string) string {
	type namedLength struct {
		name    string
		lengthM float64
	}
	totals, longest := make([]namedLength, 0, 32), namedLength{}
	index := -1
	for position := range steps {
		current := &steps[position]
		name := getName(current)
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

// findDistinguishingName returns the longest road of steps that is off bestSegments and names none of earlierRoutes.
func (router *Router) findDistinguishingName(steps []step, bestSegments *bitset.BitSet, earlierRoutes []Route) string {
	takenNames := make([]string, len(earlierRoutes))
	for index := range earlierRoutes {
		takenNames[index] = earlierRoutes[index].MainRoadName
	}
	return getLongestName(steps, func(current *step) string {
		if bestSegments.Test(uint(router.graph.Edges[current.edge].Segment)) || slices.Contains(takenNames, current.road.Name) {
			return ""
		}
		return current.road.Name
	})
}
