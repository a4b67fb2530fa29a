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
	forward, backward *search
	// searchedCost is the upper end of the last band.
	searchedCost       Cost
	minPlateauDuration roadgraph.Duration
}

// startPlateauSearch prepares a search for paths that cost bestCost or more. The caller must release it.
func startPlateauSearch(p *planner, start, end Waypoint, preferences Preferences, bestCost Cost) *plateauSearch {
	zones := p.getOpenZones(start, end)
	forward := p.startSearch(Forward, start.toSources(), zones, preferences)
	forward.setTarget(end)
	backward := p.startSearch(Backward, end.toSources(), zones, preferences)
	return &plateauSearch{forward, backward, bestCost - 1, roadgraph.Duration(minPlateauShare * float64(bestCost.Duration()))}
}

func (p *plateauSearch) release() {
	p.backward.release()
	p.forward.release()
}

// visitNextBand calls visitLeg with each alternative that costs at most limit and is in no earlier
// band, most natural first, until visitLeg returns false.
func (p *plateauSearch) visitNextBand(limit Cost, visitLeg func(leg) bool) {
	p.forward.settleUpTo(limit)
	// With the forward costs as its heuristic, the backward search settles only edges on a path within limit.
	p.backward.setHeuristic(heuristic{oppositeLabels: p.forward.labels})
	p.backward.settleUpTo(limit)

	plateaus := p.findPlateaus()
	p.searchedCost = limit
	slices.SortFunc(plateaus, func(first, second plateau) int {
		return cmp.Compare(first.pathCost-Cost(first.duration), second.pathCost-Cost(second.duration))
	})
	for _, current := range plateaus {
		if !visitLeg(p.buildLeg(current)) {
			return
		}
	}
}

func (p *plateauSearch) findPlateaus() []plateau {
	forwardLabels, backwardLabels := p.forward.labels, p.backward.labels
	isInBothTrees := func(from, to roadgraph.EdgeID) bool {
		return forwardLabels[to].parent == from && !forwardLabels[to].isRoot &&
			backwardLabels[from].parent == to && !backwardLabels[from].isRoot && backwardLabels[from].isSettled
	}
	var plateaus []plateau
	for _, first := range p.backward.reachedEdges {
		pathCost := forwardLabels[first].cost + backwardLabels[first].cost
		if !backwardLabels[first].isSettled || pathCost <= p.searchedCost || isInBothTrees(forwardLabels[first].parent, first) {
			continue
		}
		last := first
		for isInBothTrees(last, backwardLabels[last].parent) {
			last = backwardLabels[last].parent
		}
		duration := (forwardLabels[last].cost - forwardLabels[first].cost).Duration() + p.backward.planner.graph.Edges[last].Duration
		if duration >= p.minPlateauDuration {
			plateaus = append(plateaus, plateau{first, last, duration, pathCost})
		}
	}
	return plateaus
}

func (p *plateauSearch) buildLeg(through plateau) leg {
	head := p.forward.traceEdges(through.first)
	edges := append(head, p.backward.traceEdges(through.first)[1:]...)
	alternative := leg{
		Path: Path{edges, p.forward.getSourceFraction(edges[0]), p.backward.getSourceFraction(edges[len(edges)-1])},
		cost: through.pathCost,
	}
	if p.forward.model.excluded == 0 {
		alternative.plateauStart = len(head) - 1
		alternative.plateauEnd = len(head) + slices.Index(edges[len(head)-1:], through.last)
	}
	return alternative
}
