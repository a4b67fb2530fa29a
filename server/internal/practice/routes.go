package practice

import (
	"cmp"
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

type describedLoop struct {
	loop
	route routing.Route
	// hasAddedFeature is true when fitting the via points took a feature that the planned loop avoided.
	hasAddedFeature bool
}

// describeLoop fits l to a navigator and builds its route.
func (p *planner) describeLoop(l loop) (describedLoop, error) {
	route, err := p.buildRoute(l)
	if err != nil {
		return describedLoop{}, err
	}
	guided := p.widenLoop(p.simplifyLoop(p.addCarParkViaPoint(p.locateViaPoints(l, route.ViaPoints))))
	if !slices.Equal(guided.edges, l.edges) {
		if route, err = p.buildRoute(guided.loop); err != nil {
			return describedLoop{}, err
		}
	}

	route.ViaPoints = nil
	for _, index := range guided.viaIndexes {
		via := routing.ViaPoint{Point: p.graph.GetPointAt(guided.edges[index], 0.5), OffsetM: p.measureToMidpoint(guided.loop, index).lengthM}
		route.ViaPoints = append(route.ViaPoints, via)
	}
	if carPark := l.passage.carPark; carPark != nil {
		arrival := p.measureToMidpoint(guided.loop, p.findCarParkIndex(guided.loop))
		route.Features = append(
			slices.DeleteFunc(route.Features, func(feature routing.Feature) bool { return feature.Type == roadgraph.Parking }),
			routing.Feature{Type: roadgraph.Parking, Name: carPark.Name, Point: carPark.Point, OffsetM: max(0, arrival.lengthM), OffsetS: max(0, arrival.durationS)},
		)
		slices.SortStableFunc(route.Features, func(a, b routing.Feature) int { return cmp.Compare(a.OffsetM, b.OffsetM) })
	}
	return describedLoop{guided.loop, route, guided.featureCount > l.featureCount}, nil
}

func (p *planner) buildRoute(l loop) (routing.Route, error) {
	path := routing.Path{Edges: l.edges, StartFraction: p.getOriginFraction(l.edges[0]), EndFraction: p.getOriginFraction(l.edges[len(l.edges)-1])}
	return p.router.BuildRoute(p.ctx, path, p.goal.feature&roadgraph.TrafficSignals)
}

func (p *planner) measureToMidpoint(l loop, index int) measures {
	return p.addPartialEdge(p.measureFromOrigin(l.edges[:index+1]), l.edges[index], 0.5)
}
