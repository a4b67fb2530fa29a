package practice

import (
	"cmp"
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	// maxReroutedS bounds the two trees of a section, whose size grows with the square of its duration.
	maxReroutedS = 700
	// rerouteReachRatio is the largest share of a new section's duration that may lie on either side of its via point.
	rerouteReachRatio      = 0.55
	rerouteSampleCount     = 100
	rerouteShortlistLength = 8
)

// reroute is a path between the ends of a section that a navigator follows when it is given one via point.
type reroute struct {
	edges    []roadgraph.EdgeID
	viaIndex int
	cost     float64
}

// listReroutableSections returns the sections with viaCount via points that take at most maxReroutedS, shortest first.
func (p *planner) listReroutableSections(l guidedLoop, viaCount int) []section {
	durationsS := map[section]float64{}
	for _, s := range l.listSections(viaCount) {
		durationsS[s] = p.addMeasures(measures{}, l.getEdges(s)).durationS
	}
	sections := slices.DeleteFunc(l.listSections(viaCount), func(s section) bool { return durationsS[s] > maxReroutedS })
	slices.SortStableFunc(sections, func(a, b section) int { return cmp.Compare(durationsS[a], durationsS[b]) })
	return sections
}

// rerouteSection replaces the via points of s with the best single one. The result keeps the passage,
// adds no exposure and takes at most maxGainS longer.
func (p *planner) rerouteSection(l guidedLoop, s section, maxGainS float64) (best guidedLoop, isFound bool) {
	first, last := l.getBounds(s)
	outside := p.addMeasuresToOrigin(p.measureFromOrigin(l.edges[:first+1]), l.edges[last:])
	outside.previousEdge = l.edges[first]
	hasPassage := containsRun(l.getEdges(s), l.passage.edges)

	var accepted []reroute
	for _, candidate := range p.listReroutes(l, s, l.durationS-outside.durationS+maxGainS) {
		if hasPassage && !containsRun(candidate.edges, l.passage.edges) {
			continue
		}
		if m := p.addMeasures(outside, candidate.edges); addsNoExposure(l.measures, m) {
			candidate.cost = p.getCost(m)
			accepted = append(accepted, candidate)
		}
	}
	slices.SortFunc(accepted, func(a, b reroute) int { return cmp.Compare(a.cost, b.cost) })

	var bestCost float64
	for _, candidate := range accepted[:min(len(accepted), rerouteShortlistLength)] {
		result := p.replaceSection(l, s, candidate.edges, candidate.viaIndex)
		if cost := p.getFullCost(result.loop); containsRun(result.edges, l.passage.edges) && (!isFound || cost < bestCost) {
			best, bestCost, isFound = result, cost, true
		}
	}
	return best, isFound
}

// listReroutes returns a sample of the reroutes of s that take at most maxDurationS, or none once the context is done.
func (p *planner) listReroutes(l guidedLoop, s section, maxDurationS float64) []reroute {
	from, to, err := p.getEnds(l, s)
	if err != nil {
		return nil
	}
	forward, backward, err := p.buildTrees(from, to, routing.Preferences{}, rerouteReachRatio*maxDurationS)
	if err != nil {
		return nil
	}
	defer forward.Release()
	defer backward.Release()

	var viaEdges []roadgraph.EdgeID
	for _, edge := range forward.Edges() {
		if backward.Contains(edge) && (forward.GetCost(edge)+backward.GetCost(edge)).Duration().Seconds() <= maxDurationS &&
			p.isViaCandidate(edge) && p.isFasterDirection(forward, edge) && p.isFasterDirection(backward, edge) {
			viaEdges = append(viaEdges, edge)
		}
	}
	var reroutes []reroute
	for index := 0; index < len(viaEdges); index += 1 + len(viaEdges)/rerouteSampleCount {
		out, back := forward.GetEdgesTo(viaEdges[index]), backward.GetEdgesTo(viaEdges[index])
		if edges := slices.Concat(out, back[1:]); len(back) > 1 && l.canReplace(s, edges) {
			reroutes = append(reroutes, reroute{edges: edges, viaIndex: len(out) - 1})
		}
	}
	return reroutes
}

// isViaCandidate reports whether the midpoint of edge is on an ordinary road and may become a via point.
func (p *planner) isViaCandidate(edge roadgraph.EdgeID) bool {
	road := p.graph.GetRoad(edge)
	isOrdinary := !road.Features.HasAny(fearedFeatures) && !road.IsLink && road.Class > roadgraph.ClassTrunk && road.Class != roadgraph.ClassService
	return isOrdinary && p.router.IsClearOfOtherRoads(p.graph.Edges[edge].Segment)
}

// isFasterDirection reports whether a navigator drives the segment of edge as edge does, between it and the root of tree.
func (p *planner) isFasterDirection(tree *routing.Tree, edge roadgraph.EdgeID) bool {
	segment := p.graph.GetSegment(edge)
	for other := segment.FirstEdge; other < segment.EndEdge; other++ {
		if other != edge && tree.Contains(other) && tree.GetCost(other) <= tree.GetCost(edge) {
			return false
		}
	}
	return true
}
