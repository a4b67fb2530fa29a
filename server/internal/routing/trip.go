package routing

import (
	"context"
	"errors"
	"slices"
)

// ErrNoRoute means that no permitted path leads to a waypoint from the one before it.
var ErrNoRoute = errors.New("no drivable route leads to the point")

// WaypointError tells which waypoint a failure concerns. Index 0 is the origin.
type WaypointError struct {
	Index int
	Err   error
}

func (e *WaypointError) Error() string { return e.Err.Error() }
func (e *WaypointError) Unwrap() error { return e.Err }

// leg is the path between two consecutive waypoints.
type leg struct {
	Path
	cost Cost
	// Any one of Edges[plateauStart:plateauEnd] splits the leg into two fastest paths. The range is
	// empty when no such edge is known, and is the whole leg when the leg is itself a fastest path.
	plateauStart, plateauEnd int
}

// trip is a drive through waypoints. Each leg starts at the position where the previous one ends,
// in the same direction, so there is no U-turn at a stop.
type trip []leg

func (legs trip) getCost() Cost {
	var cost Cost
	for _, current := range legs {
		cost += current.cost
	}
	return cost
}

func (legs trip) countEdges() int {
	count := 0
	for _, current := range legs {
		count += len(current.Edges)
	}
	return count
}

// FindPath returns the best path through two or more waypoints. Its error wraps ErrNoRoute or is the context's.
func (router *Router) FindPath(ctx context.Context, waypoints []Waypoint, preferences Preferences) (Path, error) {
	p := router.startPlanner(ctx)
	defer p.release()
	legs, err := p.findTrip(waypoints, preferences, infiniteCost)
	if err != nil {
		return Path{}, err
	}
	path := legs[0].Path
	for _, next := range legs[1:] {
		path.Edges, path.EndFraction = append(path.Edges, next.Edges[1:]...), next.EndFraction
	}
	return path, nil
}

// findTrip returns the cheapest trip through waypoints, if it costs at most limit. The best direction
// at a stop depends on the later legs too, so it keeps the cheapest trip to each position of a stop.
func (p *planner) findTrip(waypoints []Waypoint, preferences Preferences, limit Cost) (trip, error) {
	sources := waypoints[0].toSources()
	trips := make([]trip, len(sources))
	for index := 1; index < len(waypoints); index++ {
		targets := []Waypoint{waypoints[index]}
		if isStop := index < len(waypoints)-1; isStop {
			targets = slices.Collect(slices.Chunk(waypoints[index], 1))
		}

		s := p.startSearch(Forward, sources, p.getOpenZones(waypoints[index-1], waypoints[index]), preferences)
		var arrivals []source
		var extendedTrips []trip
		for _, target := range targets {
			if path, cost, isFound := s.findPathTo(target, limit); isFound {
				previous := trips[s.getSourceIndex(path.Edges[0])]
				arrivals = append(arrivals, source{path.getEnd(), cost})
				extendedTrips = append(extendedTrips, append(slices.Clip(previous), newLeg(path, cost-previous.getCost(), preferences)))
			}
		}
		s.release()

		if err := p.ctx.Err(); err != nil {
			return nil, err
		}
		if len(arrivals) == 0 {
			return nil, &WaypointError{index, ErrNoRoute}
		}
		sources, trips = arrivals, extendedTrips
	}
	return trips[0], nil
}

// newLeg wraps a path that is the cheapest under preferences.
func newLeg(path Path, cost Cost, preferences Preferences) leg {
	if preferences.getExcluded() != 0 {
		return leg{Path: path, cost: cost}
	}
	return leg{Path: path, cost: cost, plateauEnd: len(path.Edges)}
}
