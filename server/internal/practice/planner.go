package practice

import (
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const sampleCount = 300

// planner builds the loops of one goal within the reach of two trees.
type planner struct {
	*search
	originTrees
	goal goal
}

func (p *planner) planRoutes() ([]routing.Route, error) {
	loops, err := mapConcurrently(p.selectLoops(), func(shortest loop) (describedLoop, error) {
		extended, err := p.extendLoop(shortest)
		if err != nil {
			return describedLoop{}, err
		}
		return p.describeLoop(p.removeUTurns(extended))
	})
	if err != nil {
		return nil, err
	}
	return p.orderRoutes(loops), nil
}

func (s *search) getOriginFraction(edge roadgraph.EdgeID) float64 {
	return s.origin[slices.IndexFunc(s.origin, func(position routing.Position) bool { return position.Edge == edge })].Fraction
}

// sampleFromStart returns at most sampleCount items, more densely from the start. A tree lists the
// edges with the least exposure first, and there may be few of those.
func sampleFromStart[Item any](items []Item) []Item {
	if len(items) <= sampleCount {
		return items
	}
	samples := make([]Item, sampleCount)
	for index := range samples {
		samples[index] = items[index+(len(items)-sampleCount)*index*index/(sampleCount*sampleCount)]
	}
	return samples
}
