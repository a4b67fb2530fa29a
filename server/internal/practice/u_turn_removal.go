package practice

import (
	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	// A bypass replaces up to bypassEdgeCount edges on each side of a U-turn, and may take maxBypassGain longer.
	bypassEdgeCount = 20
	maxBypassGain   = 180 * roadgraph.Second
)

// removeUTurns bypasses each U-turn of l that it can. The trees cannot avoid these, since their
// penalties are on edges and a U-turn shares its edges with other manoeuvres.
func (p *planner) removeUTurns(l loop) loop {
	for index := 1; index < len(l.edges) && l.uTurnCount > 0; index++ {
		if !p.uTurns.endsInUTurn(l.edges[max(0, index-2)], l.edges[index-1], l.edges[index]) {
			continue
		}
		for _, avoidedIndex := range []int{index - 1, index} {
			if result, isFound := p.bypassEdge(l, avoidedIndex); isFound && result.uTurnCount < l.uTurnCount && addsNoExposure(l.measures, result.measures) {
				l, index = result, 0
				break
			}
		}
	}
	return l
}

// bypassEdge plans the part of l around l.edges[index] again, with a penalty on that edge. It keeps the passage.
func (p *planner) bypassEdge(l loop, index int) (result loop, isFound bool) {
	first, last := max(0, index-bypassEdgeCount), min(len(l.edges)-1, index+bypassEdgeCount)
	if passageStart := findRun(l.edges, l.passage.edges); index < passageStart {
		last = min(last, passageStart)
	} else {
		first = max(first, passageStart+len(l.passage.edges)-1)
	}
	if index <= first || index >= last {
		return loop{}, false
	}

	preferences := p.preferences
	preferences.GetPenalty = func(edge roadgraph.EdgeID) roadgraph.Duration {
		if edge == l.edges[index] {
			return p.preferences.GetPenalty(edge) + maxBypassGain
		}
		return p.preferences.GetPenalty(edge)
	}
	path, err := p.router.FindPath(p.ctx, []routing.Waypoint{{{Edge: l.edges[first], Fraction: 1}}, {{Edge: l.edges[last]}}}, preferences)
	if err != nil {
		return loop{}, false
	}
	return p.replaceEdges(l, first, last, path.Edges), true
}
