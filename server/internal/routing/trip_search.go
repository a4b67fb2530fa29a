package routing

import (
	"context"
	"slices"
)

// tripSearch finds trips through waypoints under one set of preferences.
type tripSearch struct {
	ctx         context.Context
	router      *Router
	waypoints   []Waypoint
	preferences Preferences
	// fromOrigin is the first leg's search. The search for alternatives resumes it.
	fromOrigin *search
}

// FindPath returns the best path through two or more waypoints. Its error wraps ErrNoRoute or is the context's.
func (router *Router) FindPath(ctx context.Context, waypoints []Waypoint, preferences Preferences) (Path, error) {
	legs, err := router.findTrip(ctx, waypoints, preferences, infiniteCost)
	if err != nil {
		return Path{}, err
	}
	path := legs[0].Path
	for _, next := range legs[1:] {
		path.Edges, path.EndFraction = append(path.Edges, next.Edges[1:]...), next.EndFraction
	}
	return path, nil
}

// findTrip returns the cheapest trip through waypoints, if it costs at most limit.
func (router *Router) findTrip(ctx context.Context, waypoints []Waypoint, preferences Preferences, limit Cost) (trip, error) {
	t := router.startTripSearch(ctx, waypoints, preferences)
	defer t.release()
	return t.findCheapest(limit)
}

// startTripSearch returns a search that the caller must release.
func (router *Router) startTripSearch(ctx context.Context, waypoints []Waypoint, preferences Preferences) *tripSearch {
	t := &tripSearch{ctx: ctx, router: router, waypoints: waypoints, preferences: preferences}
	t.fromOrigin = t.startLegSearch(waypoints[0].toSources(), 0)
	return t
}

func (t *tripSearch) release() {
	t.fromOrigin.release()
}

func (t *tripSearch) startLegSearch(sources []source, legIndex int) *search {
	zones := t.router.getOpenZones(t.waypoints[legIndex], t.waypoints[legIndex+1])
	return t.router.startSearch(t.ctx, Forward, sources, zones, t.preferences)
}

// useLegSearch calls use with a search of one leg from sources, which for the first leg are always the origin's.
func (t *tripSearch) useLegSearch(sources []source, legIndex int, use func(*search)) {
	if legIndex == 0 {
		use(t.fromOrigin)
		return
	}
	s := t.startLegSearch(sources, legIndex)
	defer s.release()
	use(s)
}

// findCheapest returns the cheapest trip, if it costs at most limit. The best direction at a stop
// depends on the later legs too, so it keeps the cheapest trip to each position of a stop.
func (t *tripSearch) findCheapest(limit Cost) (trip, error) {
	sources := t.waypoints[0].toSources()
	trips := make([]trip, len(sources))
	for legIndex, end := range t.waypoints[1:] {
		targets := []Waypoint{end}
		if isStop := legIndex+2 < len(t.waypoints); isStop {
			targets = slices.Collect(slices.Chunk(end, 1))
		}
		var arrivals []source
		var extendedTrips []trip
		t.useLegSearch(sources, legIndex, func(s *search) {
			for _, target := range targets {
				if path, cost, isFound := s.findPathTo(target, limit); isFound {
					previous := trips[s.getSourceIndex(path.Edges[0])]
					arrivals = append(arrivals, source{path.getEnd(), cost})
					extendedTrips = append(extendedTrips, append(slices.Clip(previous), newLeg(path, cost-previous.getCost(), t.preferences)))
				}
			}
		})

		if err := t.ctx.Err(); err != nil {
			return nil, err
		}
		if len(arrivals) == 0 {
			return nil, &WaypointError{legIndex + 1, ErrNoRoute}
		}
		sources, trips = arrivals, extendedTrips
	}
	return trips[0], nil
}
