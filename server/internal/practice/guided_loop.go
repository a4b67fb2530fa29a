package practice

import (
	"slices"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

// Google Maps takes at most maxViaPointCount waypoints.
const maxViaPointCount = 9

// guidedLoop is a loop with the via points that hold a navigator to it.
type guidedLoop struct {
	loop
	// viaIndexes are the ascending indexes of the edges whose midpoints are via points.
	viaIndexes []int
}

// section is the part of a guidedLoop that has viaIndexes[start:end]. It runs from the via point
// before those to the one after them, or from or to the origin.
type section struct {
	start, end int
}

// sectionKey is the first and last edge of a section, which outlast changes elsewhere in the loop.
type sectionKey [2]roadgraph.EdgeID

func fitsNavigatorLink(route routing.Route) bool {
	return len(route.ViaPoints) <= maxViaPointCount
}

// locateViaPoints converts the via points of l's route to indexes.
func (p *planner) locateViaPoints(l loop, viaPoints []routing.ViaPoint) guidedLoop {
	guided := guidedLoop{loop: l}
	endOffsetM := p.measureFromOrigin(l.edges[:1]).lengthM
	for index, edge := range l.edges {
		endOffsetM += float64(p.graph.GetSegment(edge).LengthM)
		if len(viaPoints) > 0 && viaPoints[0].OffsetM < endOffsetM {
			guided.viaIndexes, viaPoints = append(guided.viaIndexes, index), viaPoints[1:]
		}
	}
	return guided
}

// listSections returns every section that has viaCount via points.
func (l guidedLoop) listSections(viaCount int) []section {
	var sections []section
	for start := 0; start+viaCount <= len(l.viaIndexes); start++ {
		sections = append(sections, section{start, start + viaCount})
	}
	return sections
}

// getBounds returns the indexes of the first and last edge of s.
func (l guidedLoop) getBounds(s section) (first, last int) {
	stops := slices.Concat([]int{0}, l.viaIndexes, []int{len(l.edges) - 1})
	return stops[s.start], stops[s.end+1]
}

func (l guidedLoop) getEdges(s section) []roadgraph.EdgeID {
	first, last := l.getBounds(s)
	return l.edges[first : last+1]
}

func (l guidedLoop) getKey(s section) sectionKey {
	first, last := l.getBounds(s)
	return sectionKey{l.edges[first], l.edges[last]}
}

// getEnds returns the two ends of s in every direction, since a navigator is free to choose it.
func (p *planner) getEnds(l guidedLoop, s section) (from, to routing.Waypoint, err error) {
	first, last := l.getBounds(s)
	from, to = p.origin, p.origin
	if s.start > 0 {
		from, err = p.router.SnapPoint(p.graph.GetPointAt(l.edges[first], 0.5))
	}
	if s.end < len(l.viaIndexes) && err == nil {
		to, err = p.router.SnapPoint(p.graph.GetPointAt(l.edges[last], 0.5))
	}
	return from, to, err
}

// canReplace reports whether edges drive the via points at both ends of s in the same direction as l does.
func (l guidedLoop) canReplace(s section, edges []roadgraph.EdgeID) bool {
	first, last := l.getBounds(s)
	return len(edges) >= 2 && (s.start == 0 || edges[0] == l.edges[first]) && (s.end == len(l.viaIndexes) || edges[len(edges)-1] == l.edges[last])
}

// replaceSection returns l with edges in the place of s. viaIndexes are the via points of edges.
func (p *planner) replaceSection(l guidedLoop, s section, edges []roadgraph.EdgeID, viaIndexes ...int) guidedLoop {
	first, last := l.getBounds(s)
	result := guidedLoop{p.replaceEdges(l.loop, first, last, edges), slices.Clone(l.viaIndexes[:s.start])}
	for _, index := range viaIndexes {
		result.viaIndexes = append(result.viaIndexes, first+index)
	}
	for _, index := range l.viaIndexes[s.end:] {
		result.viaIndexes = append(result.viaIndexes, index+len(result.edges)-len(l.edges))
	}
	return result
}
