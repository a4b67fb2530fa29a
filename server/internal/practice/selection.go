package practice

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"layby/internal/roadgraph"
)

const (
	// A loop fits when it takes at most maxDurationRatio of the requested duration.
	maxDurationRatio = 1.2
	// An extension makes the roundest loop when the shortest one takes idealDurationRatio of the requested duration.
	idealDurationRatio = 0.7
	// From the end of a dead end, turning round on the spot would be a loop of no length.
	minLoopLengthM = 50
	minPassageGapM = 150
	// On a highway, each further loop stays on for minLengthRatio times as long.
	minLengthRatio = 1.25
)

// selectLoops returns the shortest loops through the best distinct passages that fit the duration
// or, when none fits, the one that comes nearest.
func (p *planner) selectLoops() []loop {
	loops := slices.DeleteFunc(p.listShortestLoops(), func(l loop) bool { return l.lengthM < minLoopLengthM })
	if len(loops) == 0 {
		return nil
	}
	nearest := slices.MinFunc(loops, func(a, b loop) int { return cmp.Compare(a.durationS, b.durationS) })
	maxDurationS := max(maxDurationRatio*p.targetDurationS, nearest.durationS)
	loops = slices.DeleteFunc(loops, func(l loop) bool { return l.durationS > maxDurationS })
	slices.SortStableFunc(loops, func(a, b loop) int { return cmp.Compare(p.getRank(a), p.getRank(b)) })

	var selected []loop
	for _, l := range loops {
		isRepeat := func(other loop) bool { return p.isSamePractice(l.passage, other.passage) }
		if len(selected) < p.goal.loopCount && !slices.ContainsFunc(selected, isRepeat) {
			selected = append(selected, l)
		}
	}
	return selected
}

func (p *planner) listShortestLoops() []loop {
	passages := p.goal.listPassages(p.outbound)
	if p.goal.feature != roadgraph.Bridge {
		passages = sampleFromStart(passages)
	}
	originEdges := p.listOriginEdges()
	var loops []loop
	for _, current := range passages {
		first, last := current.edges[0], current.edges[len(current.edges)-1]
		fixed := current.edges
		if len(fixed) == 1 || !slices.Contains(originEdges, first) {
			if !p.outbound.Contains(first) {
				continue
			}
			fixed = append(p.outbound.GetEdgesTo(first), current.edges[1:]...)
		}
		if p.inbound.Contains(last) {
			rest := p.inbound.GetEdgesTo(last)
			loops = append(loops, loop{p.addMeasuresToOrigin(p.measureFromOrigin(fixed), rest), slices.Concat(fixed, rest[1:]), current, len(fixed)})
		}
	}
	return loops
}

// getRank orders loops by exposure. The other terms are worth a few metres, so they decide among equals.
func (p *planner) getRank(l loop) float64 {
	return l.exposureM + 10*math.Abs(l.durationS/p.targetDurationS-idealDurationRatio) + 5*l.penaltyS/l.durationS
}

func (p *planner) isSamePractice(candidate, selected passage) bool {
	if p.goal.feature.HasAny(highwayFeatures) {
		return candidate.lengthM < minLengthRatio*selected.lengthM
	}
	minGapM := float64(minPassageGapM)
	if p.goal.feature == 0 {
		// Quiet loops differ by setting off in different directions.
		minGapM = geo.Distance(p.graph.GetPointAt(p.origin[0].Edge, p.origin[0].Fraction), p.getCenter(selected)) * 0.7
	}
	return geo.Distance(p.getCenter(candidate), p.getCenter(selected)) <= minGapM
}

func (p *planner) getCenter(current passage) orb.Point {
	if current.carPark != nil {
		return current.carPark.Point
	}
	return orb.MultiPoint{p.graph.GetPointAt(current.edges[0], 1), p.graph.GetPointAt(current.edges[len(current.edges)-1], 0)}.Bound().Center()
}
