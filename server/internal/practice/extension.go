package practice

import (
	"cmp"
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	// A loop under minDurationRatio of the requested duration gets another detour, up to maxDetourCount.
	minDurationRatio = 0.85
	maxDetourCount   = 2
	// Penalties included, a detour may take maxDetourRatio of the remaining time, and its first leg detourReachRatio.
	maxDetourRatio   = 1.4
	detourReachRatio = 0.8
	// repeatPenaltyFactor times an edge's duration is the penalty for driving its segment again.
	repeatPenaltyFactor = 2
	shortlistLength     = 40
)

type ratedLoop struct {
	loop
	cost float64
}

// extendLoop adds detours after the passage until the loop has about the requested duration.
func (p *planner) extendLoop(shortest loop) (loop, error) {
	candidates := []ratedLoop{{shortest, p.getFullCost(shortest)}}
	for range maxDetourCount {
		previous := candidates[0]
		detours, err := p.listDetours(previous.loop)
		if err != nil {
			return loop{}, err
		}
		candidates = sortByCost(append(candidates, detours...))
		if best := candidates[0]; best.durationS >= minDurationRatio*p.targetDurationS || best.cost == previous.cost {
			break
		}
	}
	return candidates[0].loop, nil
}

// listDetours returns variants of l that go from its last fixed edge to some edge, and from there to the origin.
func (p *planner) listDetours(l loop) ([]ratedLoop, error) {
	fixed := l.edges[:l.fixedCount]
	fixedMeasures := p.measureFromOrigin(fixed)
	remainingS := (max(p.targetDurationS, l.durationS) - fixedMeasures.durationS) * p.roads.reachFactor
	onward, err := p.buildOnwardTree(fixed, remainingS*detourReachRatio)
	if err != nil {
		return nil, err
	}
	defer onward.Release()

	var turningEdges []roadgraph.EdgeID
	for _, edge := range onward.Edges() {
		if p.inbound.Contains(edge) && (onward.GetCost(edge)+p.inbound.GetCost(edge)).Duration().Seconds() <= maxDetourRatio*remainingS {
			turningEdges = append(turningEdges, edge)
		}
	}
	var detours []ratedLoop
	for _, edge := range sampleFromStart(turningEdges) {
		out, back := onward.GetEdgesTo(edge), p.inbound.GetEdgesTo(edge)
		m := p.addMeasuresToOrigin(p.addMeasures(fixedMeasures, out), back)
		detours = append(detours, ratedLoop{loop{m, slices.Concat(fixed, out[1:], back[1:]), l.passage, len(fixed) + len(out) - 1}, p.getCost(m)})
	}
	detours = sortByCost(detours)[:min(len(detours), shortlistLength)]
	for index := range detours {
		detours[index].cost = p.getFullCost(detours[index].loop)
	}
	return detours, nil
}

// buildOnwardTree searches from the last of fixed, preferring segments that fixed does not use.
func (p *planner) buildOnwardTree(fixed []roadgraph.EdgeID, reachS float64) (*routing.Tree, error) {
	isUsed := p.collectSegments(fixed[:len(fixed)-1])
	preferences := p.preferences
	preferences.GetPenalty = func(edge roadgraph.EdgeID) roadgraph.Duration {
		if isUsed[p.graph.Edges[edge].Segment] {
			return p.preferences.GetPenalty(edge) + repeatPenaltyFactor*p.graph.Edges[edge].Duration
		}
		return p.preferences.GetPenalty(edge)
	}
	return p.router.BuildTree(p.ctx, routing.Waypoint{{Edge: fixed[len(fixed)-1]}}, routing.Forward, preferences, roadgraph.NewDuration(max(reachS, 1)))
}

func sortByCost(loops []ratedLoop) []ratedLoop {
	slices.SortFunc(loops, func(a, b ratedLoop) int { return cmp.Compare(a.cost, b.cost) })
	return loops
}
