// Package practice finds loops on which a driver meets one feared road feature and as few others as possible.
//
// A loop is built around a passage: the few edges that hold the feature. Two trees, from and to the
// origin, give the shortest loop through each passage. The best of those are extended to the
// requested duration, simplified until a navigator can follow them, and widened if that left them short.
package practice

import (
	"context"
	"errors"

	"github.com/paulmach/orb"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

// ErrNoFeature means that no loop from the origin contains the requested feature.
var ErrNoFeature = errors.New("no loop from origin contains the requested feature")

// Request describes the loops to find.
type Request struct {
	Origin          orb.Point
	Situation       Situation
	TargetDurationS float64
	// Target, unless nil, takes precedence over Situation.
	Target *Target
}

// Finder finds loops on one map. It is safe for concurrent use.
type Finder struct {
	router *routing.Router
	graph  *roadgraph.Graph
	// mappedFeatures has every feature of the map's roads and turns.
	mappedFeatures                      roadgraph.FeatureSet
	ordinaryRoads, quietRoads, litRoads *roadProfile
	uTurns                              *uTurnDetector
}

// NewFinder prepares the penalties of router's edges.
func NewFinder(router *routing.Router) *Finder {
	graph := router.Graph()
	uTurns := newUTurnDetector(graph)
	uTurnPenalties := uTurns.buildPenalties()
	finder := &Finder{
		router:        router,
		graph:         graph,
		uTurns:        uTurns,
		ordinaryRoads: newRoadProfile(graph, uTurnPenalties, getOrdinaryRoadRatio, 1),
		quietRoads:    newRoadProfile(graph, uTurnPenalties, getQuietRoadRatio, quietReachFactor),
		litRoads:      newRoadProfile(graph, uTurnPenalties, getLitRoadRatio, quietReachFactor+unlitRatio),
	}
	for _, road := range graph.Roads {
		finder.mappedFeatures |= road.Features
	}
	for _, turn := range graph.Turns {
		finder.mappedFeatures |= turn.Features
	}
	return finder
}

// FindLoops returns up to three loops. The error is ErrNoFeature, a *routing.WaypointError or the context's.
func (f *Finder) FindLoops(ctx context.Context, request Request) ([]routing.Route, error) {
	origin, err := f.router.SnapPoint(request.Origin)
	if err != nil {
		return nil, &routing.WaypointError{Err: err}
	}
	s := &search{f, ctx, origin, request.TargetDurationS}
	return s.findRoutes(s.listGoals(request), f.getRoadProfile(request))
}
