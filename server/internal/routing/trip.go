package routing

import "errors"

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

// newLeg wraps a path that is the cheapest under preferences.
func newLeg(path Path, cost Cost, preferences Preferences) leg {
	if preferences.getExcluded() != 0 {
		return leg{Path: path, cost: cost}
	}
	return leg{Path: path, cost: cost, plateauEnd: len(path.Edges)}
}
