package practice

import (
	"cmp"
	"context"
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	// The trees first reach initialReachRatio of the requested duration, and then twice as far each time, up to maxReachS.
	initialReachRatio = 0.75
	// The way back from a highway takes most of the duration, because it is on slower roads.
	highwayReachRatio = 1.0
	maxReachS         = 3 * 60 * 60
)

// search holds what every step of one request needs.
type search struct {
	*Finder
	ctx             context.Context
	origin          routing.Waypoint
	targetDurationS float64
}

// scope is the part of the map that one attempt may use.
type scope struct {
	forbidden roadgraph.FeatureSet
	reachS    float64
}

// originTrees holds the best paths from the origin (outbound) and to it (inbound).
type originTrees struct {
	roads             *roadProfile
	preferences       routing.Preferences
	outbound, inbound *routing.Tree
}

// findRoutes returns the routes of each goal, from the smallest scope that has any.
func (s *search) findRoutes(goals []goal, roads *roadProfile) ([]routing.Route, error) {
	routesByGoal := make([][]routing.Route, len(goals))
	for _, current := range s.listScopes(goals) {
		var pendingIndexes []int
		for index, routes := range routesByGoal {
			if len(routes) == 0 {
				pendingIndexes = append(pendingIndexes, index)
			}
		}
		if len(pendingIndexes) == 0 {
			break
		}
		trees, err := s.buildOriginTrees(roads, current)
		if err != nil {
			return nil, err
		}
		results, err := mapConcurrently(pendingIndexes, func(index int) ([]routing.Route, error) {
			return (&planner{s, trees, goals[index]}).planRoutes()
		})
		trees.outbound.Release()
		trees.inbound.Release()
		if err != nil {
			return nil, err
		}
		for position, index := range pendingIndexes {
			routesByGoal[index] = results[position]
		}
	}
	routes := slices.Concat(routesByGoal...)
	if err := s.ctx.Err(); err != nil || len(routes) == 0 {
		return nil, cmp.Or(err, ErrNoFeature)
	}
	// A goal's nearest feature can be hours away, and then its loop comes last.
	slices.SortStableFunc(routes, func(a, b routing.Route) int {
		return cmp.Compare(max(a.DurationS, 2*s.targetDurationS), max(b.DurationS, 2*s.targetDurationS))
	})
	return routes, nil
}

// listScopes admits a ferry only as a goal, and a highway only as a goal or as the last resort.
func (s *search) listScopes(goals []goal) []scope {
	isOnHighway, reachRatio := slices.ContainsFunc(goals, func(g goal) bool { return g.isOnHighway }), initialReachRatio
	if isOnHighway {
		reachRatio = highwayReachRatio
	}
	forbiddenSets := []roadgraph.FeatureSet{roadgraph.Ferry | roadgraph.Highway, roadgraph.Ferry}
	if slices.ContainsFunc(goals, func(g goal) bool { return g.feature == roadgraph.Ferry }) {
		forbiddenSets = []roadgraph.FeatureSet{0}
	} else if isOnHighway || !s.mappedFeatures.HasAny(roadgraph.Highway) {
		forbiddenSets = []roadgraph.FeatureSet{roadgraph.Ferry}
	}
	var scopes []scope
	for _, forbidden := range forbiddenSets {
		for reachS := reachRatio * s.targetDurationS; reachS < maxReachS; reachS *= 2 {
			scopes = append(scopes, scope{forbidden, reachS})
		}
		scopes = append(scopes, scope{forbidden, maxReachS})
	}
	return scopes
}

func (s *search) buildOriginTrees(roads *roadProfile, current scope) (originTrees, error) {
	preferences := routing.Preferences{
		Avoided:    fearedFeatures,
		Forbidden:  current.forbidden,
		GetPenalty: func(edge roadgraph.EdgeID) roadgraph.Duration { return roads.penalties[edge] },
	}
	outbound, inbound, err := s.buildTrees(s.origin, s.origin, preferences, current.reachS*roads.reachFactor)
	return originTrees{roads, preferences, outbound, inbound}, err
}

// buildTrees searches away from from and towards to, concurrently. Unless it fails, the caller must release both trees.
func (s *search) buildTrees(from, to routing.Waypoint, preferences routing.Preferences, reachS float64) (forward, backward *routing.Tree, err error) {
	roots := map[routing.Direction]routing.Waypoint{routing.Forward: from, routing.Backward: to}
	trees, err := mapConcurrently([]routing.Direction{routing.Forward, routing.Backward}, func(direction routing.Direction) (*routing.Tree, error) {
		return s.router.BuildTree(s.ctx, roots[direction], direction, preferences, roadgraph.NewDuration(reachS))
	})
	return trees[0], trees[1], err
}
