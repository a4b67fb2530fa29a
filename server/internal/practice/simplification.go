package practice

import (
	"math"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

const (
	maxRemovedCount = 2
	// A removal that adds more than maxRemovalCost competes with merging two via points into one.
	maxRemovalCost = 0.2
	// maxFailedMergeCount bounds the time spent on a loop whose via points are all needed.
	maxFailedMergeCount = 12
	maxMergeGainS       = 60
)

// simplifier removes the via points of one loop, and lets it follow the navigator's own route there.
type simplifier struct {
	*planner
	shortcuts     map[sectionKey][]roadgraph.EdgeID
	isUnmergeable map[sectionKey]bool
}

// simplifyLoop removes via points while there are too many of them, or while that improves a loop
// that is too long. It returns l unchanged when the via points cannot be made to fit.
func (p *planner) simplifyLoop(l guidedLoop) guidedLoop {
	s := simplifier{p, map[sectionKey][]roadgraph.EdgeID{}, map[sectionKey]bool{}}
	current := l
	for len(current.viaIndexes) > maxViaPointCount {
		reduced, isFound := s.reduceViaPoints(current)
		if !isFound {
			return l
		}
		current = reduced
	}
	for current.durationS > maxDurationRatio*p.targetDurationS {
		best, isFound := s.findBestRemoval(current, addsNoExposure)
		if !isFound || p.getFullCost(best.loop) >= p.getFullCost(current.loop) {
			break
		}
		current = best
	}
	return current
}

// reduceViaPoints returns l with fewer via points. Only as the last resort does it add a junction feature or a U-turn.
func (s simplifier) reduceViaPoints(l guidedLoop) (guidedLoop, bool) {
	removal, hasRemoval := s.findBestRemoval(l, addsNoExposure)
	if hasRemoval && s.getCost(removal.measures) <= s.getCost(l.measures)+maxRemovalCost {
		return removal, true
	}
	merged, isMerged := s.mergeViaPoints(l)
	switch {
	case isMerged && (!hasRemoval || s.getCost(merged.measures) < s.getCost(removal.measures)):
		return merged, true
	case hasRemoval:
		return removal, true
	default:
		return s.findBestRemoval(l, addsNoConfinement)
	}
}

// mergeViaPoints replaces the nearest two via points that it can with one.
func (s simplifier) mergeViaPoints(l guidedLoop) (guidedLoop, bool) {
	for _, current := range s.listReroutableSections(l, 2) {
		if s.isUnmergeable[l.getKey(current)] || len(s.isUnmergeable) >= maxFailedMergeCount {
			continue
		}
		if result, isFound := s.rerouteSection(l, current, maxMergeGainS); isFound {
			return result, true
		}
		s.isUnmergeable[l.getKey(current)] = true
	}
	return guidedLoop{}, false
}

// findBestRemoval tries removing each run of up to maxRemovedCount via points, since a detour often needs two.
func (s simplifier) findBestRemoval(l guidedLoop, isAccepted func(before, after measures) bool) (best guidedLoop, isFound bool) {
	bestCost := math.Inf(1)
	for viaCount := 1; viaCount <= maxRemovedCount; viaCount++ {
		for _, current := range l.listSections(viaCount) {
			shortcut := s.findShortcut(l, current)
			if !l.canReplace(current, shortcut) {
				continue
			}
			candidate := s.replaceSection(l, current, shortcut)
			costPerPoint := (s.getCost(candidate.measures) - s.getCost(l.measures)) / float64(viaCount)
			if costPerPoint < bestCost && isAccepted(l.measures, candidate.measures) && containsRun(candidate.edges, l.passage.edges) {
				best, bestCost, isFound = candidate, costPerPoint, true
			}
		}
	}
	return best, isFound
}

// findShortcut returns the path that a navigator takes between the ends of current, or nil when there is none.
func (s simplifier) findShortcut(l guidedLoop, current section) []roadgraph.EdgeID {
	if shortcut, isCached := s.shortcuts[l.getKey(current)]; isCached {
		return shortcut
	}
	from, to, err := s.getEnds(l, current)
	if err != nil {
		return nil
	}
	path, err := s.router.FindPath(s.ctx, []routing.Waypoint{from, to}, routing.Preferences{})
	if err != nil {
		return nil
	}
	s.shortcuts[l.getKey(current)] = path.Edges
	return path.Edges
}
