package routing

import (
	"cmp"
	"slices"

	"layby/internal/roadgraph"
)

// A shorter plateau, relative to the best path's duration, marks a pointless detour off a better road.
const minPlateauShare = 0.08

// plateau is a run of edges that lies in both the tree of best paths from the start and the tree of
// best paths to the end. The path through it is the best one from the start as far as last, and the
// best one from first to the end, so the longer the plateau, the more natural the path.
type plateau struct {
	first, last roadgraph.EdgeID
	duration    roadgraph.Duration
	pathCost    Cost
}

// plateauSearch finds alternatives to one leg, in bands of increasing cost.
type plateauSearch struct {
	forward            *search
	backward           *backwardTree
	end                Waypoint
	minPlateauDuration roadgraph.Duration
}

// startPlateauSearch prepares a search for paths that cost bestCost or more. The caller must release it.
func startPlateauSearch(p *planner, start, end Waypoint, preferences Preferences, bestCost Cost) *plateauSearch {
	forward := p.startSearch(Forward, start.toSources(), p.getOpenZones(start, end), preferences)
	forward.setTarget(end)
	return &plateauSearch{forward, startBackwardTree(forward, end), end, roadgraph.Duration(minPlateauShare * float64(bestCost.Duration()))}
}

func (p *plateauSearch) release() {
	p.backward.release()
	p.forward.release()
}

// visitNextBand calls visitLeg with each alternative that costs at most limit and is in no earlier
// band, most natural first, until visitLeg returns false.
func (p *plateauSearch) visitNextBand(limit Cost, visitLeg func(leg) bool) {
	p.forward.settleUpTo(limit)
	var plateaus []plateau
	for current := range p.backward.growUpTo(limit) {
		if current.duration >= p.minPlateauDuration {
			plateaus = append(plateaus, current)
		}
	}
	slices.SortFunc(plateaus, func(first, second plateau) int {
		return cmp.Compare(first.pathCost-Cost(first.duration), second.pathCost-Cost(second.duration))
	})
	for _, current := range plateaus {
		if !visitLeg(p.buildLeg(current)) {
			return
		}
	}
}

func (p *plateauSearch) buildLeg(through plateau) leg {
	head := p.forward.traceEdges(through.first)
	edges := p.backward.appendSuccessors(head, through.first)
	alternative := leg{Path: p.forward.newPath(edges, p.end), cost: through.pathCost}
	if p.forward.model.excluded == 0 {
		alternative.plateauStart = len(head) - 1
		alternative.plateauEnd = len(head) + slices.Index(edges[len(head)-1:], through.last)
	}
	return alternative
}
