package osmimport

import (
	"github.com/paulmach/orb"

	"layby/internal/roadgraph"
)

// detectDrivingSide takes a vote among the ways of roundabouts, which run clockwise in left-hand
// traffic. An extract without roundabouts is taken as right-hand traffic.
func (source *extract) detectDrivingSide() roadgraph.DrivingSide {
	wayCounts := map[orb.Orientation]int{}
	for _, way := range source.ways {
		if !way.Features.HasAny(roadgraph.Roundabout) || way.isOpen[backward] {
			continue
		}
		// An arc closed by its chord has the orientation of its circle.
		if line := source.getLine(way.nodes); len(line) >= 3 {
			wayCounts[orb.Ring(append(line, line[0])).Orientation()]++
		}
	}
	if wayCounts[orb.CW] > wayCounts[orb.CCW] {
		return roadgraph.DrivingSideLeft
	}
	return roadgraph.DrivingSideRight
}
