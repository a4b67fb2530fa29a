package osmimport

import "slices"

// turnRules holds the turn restrictions as paths of directed segments.
//
// Whether a turn is permitted can depend on several preceding segments, but a search remembers only
// its current edge. So each edge stands for a history: the directed segments just driven, ending with
// its own. A directed segment has one edge for the history of itself alone, and one more for each
// longer history that begins a restriction.
type turnRules struct {
	// Both maps are keyed by the last directed segment of the history.
	rules           map[directedSegment][]turnRule
	longerHistories map[directedSegment][][]directedSegment
}

// turnRule prohibits next after history or, when isMandatory, prohibits everything else.
type turnRule struct {
	history     []directedSegment
	next        directedSegment
	isMandatory bool
}

func newTurnRules() *turnRules {
	return &turnRules{rules: map[directedSegment][]turnRule{}, longerHistories: map[directedSegment][][]directedSegment{}}
}

// add prohibits the last turn of path or, when isMandatory, prescribes each of its turns.
func (set *turnRules) add(path []directedSegment, isMandatory bool) {
	for length := 1; length < len(path); length++ {
		history, last := path[:length], path[length-1]
		if isMandatory || length == len(path)-1 {
			set.rules[last] = append(set.rules[last], turnRule{history, path[length], isMandatory})
		}
		isKnown := slices.ContainsFunc(set.getHistories(last), func(known []directedSegment) bool { return slices.Equal(known, history) })
		if !isKnown {
			set.longerHistories[last] = append(set.longerHistories[last], history)
		}
	}
}

// getHistories returns the history of each edge that directed needs.
func (set *turnRules) getHistories(directed directedSegment) [][]directedSegment {
	return append([][]directedSegment{{directed}}, set.longerHistories[directed]...)
}

// isPermitted reports whether next may follow history. Several mandatory rules permit any of their turns.
func (set *turnRules) isPermitted(history []directedSegment, next directedSegment) bool {
	hasMandatoryRule, isPrescribed := false, false
	for _, rule := range set.rules[history[len(history)-1]] {
		if !hasSuffix(history, rule.history) {
			continue
		}
		if rule.isMandatory {
			hasMandatoryRule, isPrescribed = true, isPrescribed || rule.next == next
		} else if rule.next == next {
			return false
		}
	}
	return !hasMandatoryRule || isPrescribed
}

func hasSuffix(history, suffix []directedSegment) bool {
	return len(suffix) <= len(history) && slices.Equal(history[len(history)-len(suffix):], suffix)
}
