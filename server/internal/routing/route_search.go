package routing

import (
	"cmp"
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	maxRouteCount    = 3
	minTripDistanceM = 50
)

// ErrTooClose means that the destination is too near the origin to plan a drive.
var ErrTooClose = fmt.Errorf("destination is within %d m of origin, or at the same point of the road", minTripDistanceM)

// SearchRoutes returns up to three routes through points, which are the origin, any stops and the
// destination. The first route is the fastest that satisfies preferences. The error is the context's
// or a *WaypointError that wraps ErrOutsideCoverage, ErrTooClose or ErrNoRoute.
func (router *Router) SearchRoutes(ctx context.Context, points []orb.Point, preferences Preferences) ([]Route, error) {
	lastIndex := len(points) - 1
	if geo.Distance(points[0], points[lastIndex]) <= minTripDistanceM {
		return nil, &WaypointError{lastIndex, ErrTooClose}
	}
	waypoints := make([]Waypoint, len(points))
	for index, point := range points {
		var err error
		if waypoints[index], err = router.SnapPoint(point); err != nil {
			return nil, &WaypointError{index, err}
		}
	}

	if err := router.searchSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer router.searchSlots.Release(1)
	p := router.startPlanner(ctx)
	defer p.release()
	best, preferences, err := p.findStrictTrip(waypoints, preferences)
	if err != nil {
		return nil, err
	}
	if best.getCost().Duration() == 0 {
		return nil, &WaypointError{lastIndex, ErrTooClose}
	}
	trips := p.addFeatureFreeTrips(best, waypoints, preferences)
	trips = p.addDistinctTrips(trips, waypoints, preferences)

	routes, bestSegments := make([]Route, len(trips)), router.newSegmentSet(best)
	for index, legs := range trips {
		steps := router.getSteps(legs)
		routes[index] = p.describeTrip(legs, steps, preferences, 0)
		if index > 0 {
			routes[index].MainRoadName = cmp.Or(router.findDistinguishingName(steps, bestSegments, routes[:index]), routes[index].MainRoadName)
		}
	}
	// A search that the context interrupts finds nothing, so routes may be incomplete.
	if err := ctx.Err(); err != nil {
		return nil, err
	}
	return routes, nil
}
