package osmimport

import (
	"cmp"
	"slices"

	"github.com/paulmach/osm"

	"layby/internal/roadgraph"
)

// parseExitName returns the number and the name of a motorway_junction node, such as "57: Boston Street".
func parseExitName(tags osm.Tags) string {
	number, name := formatList(tags.Find("ref")), formatList(findFirstTag(tags, "name", "exit_to"))
	if number != "" && name != "" {
		return number + ": " + name
	}
	return cmp.Or(number, name)
}

// addExitNames records each junction at which a ramp or another public road leaves a highway's mainline.
func (b *builder) addExitNames() {
	b.graph.ExitNames = map[roadgraph.JunctionID]string{}
	for id, current := range b.junctions {
		isOnMainline := slices.ContainsFunc(current.arms, func(from arm) bool { return from.isEntry && from.way.IsHighwayMainline() })
		exitIndex := slices.IndexFunc(current.arms, func(to arm) bool {
			return to.isExit && to.way.access == accessPublic && (to.way.IsLink || to.way.Class > roadgraph.ClassTrunk && to.way.Class < roadgraph.ClassService)
		})
		if isOnMainline && exitIndex >= 0 {
			ramp := current.arms[exitIndex].way
			b.graph.ExitNames[id] = cmp.Or(b.exitNames[current.node], ramp.destination, ramp.Name)
		}
	}
}
