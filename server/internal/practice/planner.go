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
	goal        goal
	preferences routing.Preferences
	// outbound leads from the origin and inbound to it.
	outbound, inbound *routing.Tree
}

// loop is a drive from the origin to the origin.
type loop struct {
	measures
	edges   []roadgraph.EdgeID
	passage passage
	// edges[:fixedCount] reach to the end of the passage or beyond; an extension replaces the rest.
	fixedCount int
}

// newPlanner returns a planner that the caller must release.
func (s *search) newPlanner(g goal, forbidden roadgraph.FeatureSet, reachS float64) (*planner, error) {
	preferences := routing.Preferences{
		Avoided:    fearedFeatures,
		Forbidden:  forbidden,
		GetPenalty: func(edge roadgraph.EdgeID) roadgraph.Duration { return g.roads.getPenalty(s.graph, edge) },
	}
	trees, err := mapConcurrently([]routing.Direction{routing.Forward, routing.Backward}, func(direction routing.Direction) (*routing.Tree, error) {
		return s.router.BuildTree(s.ctx, s.origin, direction, preferences, roadgraph.NewDuration(reachS*g.roads.reachFactor))
	})
	if err != nil {
		return nil, err
	}
	return &planner{s, g, preferences, trees[0], trees[1]}, nil
}

func (p *planner) release() {
	p.outbound.Release()
	p.inbound.Release()
}

func (p *planner) planRoutes() ([]routing.Route, error) {
	loops, err := mapConcurrently(p.selectLoops(), func(shortest loop) (describedLoop, error) {
		extended, err := p.extendLoop(shortest)
		if err != nil {
			return describedLoop{}, err
		}
		return p.describeLoop(extended)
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
