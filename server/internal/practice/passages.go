package practice

import (
	"cmp"
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	// maxExitCount limits the passages that start at one entrance.
	maxExitCount = 6
	// A quiet loop turns at this share of a path that leads away from the origin, so never in a dead end.
	turningPointRatio = 0.7
)

// passage is a run of edges that a loop must contain. Around a feature it has one edge before and one after.
type passage struct {
	edges []roadgraph.EdgeID
	// lengthM is the length of the feature, without a highway's ramps.
	lengthM  float64
	duration roadgraph.Duration
	carPark  *roadgraph.CarPark
}

// findPassages returns the passages of feature that start with one of approaches and are at least minLengthM long.
func (s *search) findPassages(feature roadgraph.FeatureSet, approaches []roadgraph.EdgeID, minLengthM float64) []passage {
	var passages []passage
	for _, approach := range approaches {
		for _, turn := range s.graph.GetTurns(approach) {
			entered := turn.Features | s.graph.GetRoad(turn.To).Features&^s.graph.GetRoad(approach).Features
			if entered.HasAny(feature) {
				passages = append(passages, s.followToExits(feature, approach, turn.To, minLengthM)...)
			}
		}
	}
	return passages
}

// followToExits returns a passage from approach through first to each of the nearest ways off feature.
// Its cost is the duration, so that it keeps to a highway's mainline and not to a pair of ramps.
func (s *search) followToExits(feature roadgraph.FeatureSet, approach, first roadgraph.EdgeID, minLengthM float64) []passage {
	var finished []passage
	pending := []passage{{edges: []roadgraph.EdgeID{approach, first}}}
	isSettled := map[roadgraph.EdgeID]bool{}
	for len(pending) > 0 && len(finished) < maxExitCount {
		slices.SortStableFunc(pending, func(a, b passage) int { return cmp.Compare(a.duration, b.duration) })
		current := pending[0]
		pending = pending[1:]
		edge := current.edges[len(current.edges)-1]
		if isSettled[edge] || s.graph.Edges[edge].IsAccessOnly || s.graph.Edges[edge].Component == 0 {
			continue
		}
		isSettled[edge] = true

		if isPartOf(feature, s.graph.GetRoad(edge)) {
			pending = append(pending, s.listContinuations(feature, current)...)
		} else if current.lengthM >= minLengthM {
			finished = append(finished, current)
		}
	}
	return finished
}

// listContinuations drives the last edge of p, and returns one passage for each turn off it.
func (s *search) listContinuations(feature roadgraph.FeatureSet, p passage) []passage {
	edge := p.edges[len(p.edges)-1]
	p.duration += s.graph.Edges[edge].Duration
	if !feature.HasAny(highwayFeatures) || !s.graph.GetRoad(edge).IsLink {
		p.lengthM += float64(s.graph.GetSegment(edge).LengthM)
	}
	var continuations []passage
	for _, turn := range s.graph.GetTurns(edge) {
		continuations = append(continuations, passage{edges: append(slices.Clip(p.edges), turn.To), lengthM: p.lengthM, duration: p.duration})
	}
	return continuations
}

// isPartOf reports whether a driver on road has yet to leave feature. A merge lasts as long as the road that it joins.
func isPartOf(feature roadgraph.FeatureSet, road *roadgraph.Road) bool {
	if feature == roadgraph.Merge {
		return road.Features.HasAny(roadgraph.Highway) || road.Class <= roadgraph.ClassTrunk
	}
	return road.Features.HasAny(feature)
}

// listQuietPassages returns single edges of minor roads, in every direction from the origin.
func listQuietPassages(outbound *routing.Tree) []passage {
	var passages []passage
	for _, farEdge := range sampleFromStart(outbound.Edges()) {
		path := outbound.GetEdgesTo(farEdge)
		passages = append(passages, passage{edges: []roadgraph.EdgeID{path[int(turningPointRatio*float64(len(path)))]}})
	}
	return passages
}
