// Package practice finds loops on which a driver meets one feared road feature and as few others as possible.
//
// A loop is built around a passage: the few edges that hold the feature. Two trees, from and to the
// origin, give the shortest loop through each passage. The best of those are then extended to the
// requested duration.
package practice

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"slices"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	// The trees first reach initialReachRatio of the requested duration, and then twice as far each time.
	initialReachRatio = 0.75
	maxReachS         = 3 * 60 * 60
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

// search holds what every step of one request needs.
type search struct {
	ctx             context.Context
	router          *routing.Router
	graph           *roadgraph.Graph
	origin          routing.Waypoint
	targetDurationS float64
}

// FindLoops returns up to three loops. The error is ErrNoFeature, a *routing.WaypointError or the context's.
func FindLoops(ctx context.Context, router *routing.Router, request Request) ([]routing.Route, error) {
	origin, err := router.SnapPoint(request.Origin)
	if err != nil {
		return nil, &routing.WaypointError{Err: err}
	}
	s := &search{ctx, router, router.Graph(), origin, request.TargetDurationS}
	routesByGoal, err := mapConcurrently(s.listGoals(request), s.findGoalRoutes)
	if err != nil {
		return nil, err
	}
	if routes := slices.Concat(routesByGoal...); len(routes) > 0 {
		return routes, nil
	}
	return nil, cmp.Or(ctx.Err(), ErrNoFeature)
}

// findGoalRoutes uses a highway to reach a feature that is not on one only when nothing else reaches it.
func (s *search) findGoalRoutes(g goal) ([]routing.Route, error) {
	if !g.feature.HasAny(highwayFeatures) {
		if routes, err := s.findNearestRoutes(g, roadgraph.Ferry|roadgraph.Highway); err != nil || len(routes) > 0 {
			return routes, err
		}
	}
	return s.findNearestRoutes(g, roadgraph.Ferry)
}

// findNearestRoutes widens the trees until they contain a passage.
func (s *search) findNearestRoutes(g goal, forbidden roadgraph.FeatureSet) ([]routing.Route, error) {
	for reachS := initialReachRatio * s.targetDurationS; reachS <= maxReachS; reachS *= 2 {
		planner, err := s.newPlanner(g, forbidden&^g.feature, reachS)
		if err != nil {
			return nil, err
		}
		routes, err := planner.planRoutes()
		planner.release()
		if err != nil || len(routes) > 0 {
			return routes, err
		}
	}
	return nil, nil
}

func mapConcurrently[Input, Output any](inputs []Input, convert func(Input) (Output, error)) ([]Output, error) {
	outputs := make([]Output, len(inputs))
	var group errgroup.Group
	for index, input := range inputs {
		group.Go(func() (err error) {
			// The HTTP server recovers only its own goroutine, so a panic here would end the process.
			defer func() {
				if cause := recover(); cause != nil {
					err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
				}
			}()
			outputs[index], err = convert(input)
			return err
		})
	}
	return outputs, group.Wait()
}
