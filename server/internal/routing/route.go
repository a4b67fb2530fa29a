package routing

import (
	"context"
	"slices"

	"github.com/paulmach/orb"

	"layby/internal/roadgraph"
)

// Route describes a drive for the person who will make it.
type Route struct {
	DurationS, DistanceM float64
	Geometry             orb.LineString
	// MainRoadName is the longest road, or for an alternative the longest that sets it apart. It is
	// empty when no road has a name.
	MainRoadName string
	// MaxSpeedLimitKph is the highest mapped limit, or 0 when none is mapped.
	MaxSpeedLimitKph int
	// OverMaxSpeedLengthM is the length on roads faster than Preferences.MaxSpeedKph.
	OverMaxSpeedLengthM float64
	// Flags is a subset of Highway, Bridge, Tunnel, Toll and Ferry.
	Flags roadgraph.FeatureSet
	// Unavoidable holds the features of Preferences.Avoided that the route contains.
	Unavoidable roadgraph.FeatureSet
	// Features and ViaPoints are in driving order.
	Features  []Feature
	ViaPoints []ViaPoint
}

// BuildRoute describes path, which may be a loop. The route lists TrafficSignals among its features
// only if extraFeatures has it. The only error is the context's.
func (router *Router) BuildRoute(ctx context.Context, path Path, extraFeatures roadgraph.FeatureSet) (Route, error) {
	p := router.startPlanner(ctx)
	defer p.release()
	legs := trip{{Path: path}}
	route := p.describeTrip(legs, router.getSteps(legs), Preferences{}, extraFeatures)
	return route, ctx.Err()
}

func (p *planner) describeTrip(legs trip, steps []step, preferences Preferences, extraFeatures roadgraph.FeatureSet) Route {
	last := steps[len(steps)-1]
	route := Route{
		DurationS:    last.offsetS + last.durationS,
		DistanceM:    last.offsetM + last.lengthM,
		Geometry:     p.getGeometry(steps),
		MainRoadName: getLongestName(steps, func(current *step) string { return current.road.Name }),
		Features:     p.findFeatures(legs, steps, avoidableFeatures|extraFeatures),
		ViaPoints:    p.findViaPoints(legs, steps),
	}
	model := newCostModel(p.graph, preferences)
	for _, current := range steps {
		excluded := model.getExcludedOnStep(current)
		route.Unavoidable |= excluded & preferences.Avoided
		if excluded.HasAny(overMaxSpeed) {
			route.OverMaxSpeedLengthM += current.lengthM
		}
		if current.isDriven() {
			route.Flags |= current.road.Features & flagFeatures
			route.MaxSpeedLimitKph = max(route.MaxSpeedLimitKph, int(p.graph.Edges[current.edge].SpeedLimitKph))
		}
	}
	return route
}

func (router *Router) getGeometry(steps []step) orb.LineString {
	pointCount := 0
	for _, current := range steps {
		pointCount += len(router.graph.GetGeometry(router.graph.Edges[current.edge].Segment))
	}
	line := make(orb.LineString, 0, pointCount)
	for _, current := range steps {
		line = router.graph.AppendGeometry(line, current.edge, current.startFraction, current.endFraction)
	}
	return slices.Compact(line)
}
