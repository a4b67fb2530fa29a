package practice

import "slices"

const (
	// A loop under minWidenedRatio of the requested duration is widened, by up to maxWideningS at a time.
	minWidenedRatio  = 0.9
	maxWideningS     = 300
	maxWideningCount = 6
)

// widenLoop lengthens a short loop by moving its via points outwards. Unlike an extension, this needs no more of them.
func (p *planner) widenLoop(l guidedLoop) guidedLoop {
	isTried := map[sectionKey]bool{}
	for len(isTried) < maxWideningCount && l.durationS < minWidenedRatio*p.targetDurationS {
		sections := p.listReroutableSections(l, 1)
		index := slices.IndexFunc(sections, func(s section) bool { return !isTried[l.getKey(s)] })
		if index < 0 {
			break
		}
		isTried[l.getKey(sections[index])] = true
		result, isFound := p.rerouteSection(l, sections[index], min(maxWideningS, p.targetDurationS-l.durationS))
		if isFound && p.getFullCost(result.loop) < p.getFullCost(l.loop) {
			l = result
		}
	}
	return l
}
