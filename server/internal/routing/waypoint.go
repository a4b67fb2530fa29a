package routing

import (
	"errors"
	"slices"

	"github.com/paulmach/orb"

	"layby/internal/roadgraph"
)

const (
	maxSnapDistanceM = 1000
	// Outside the map's bounds the nearest road is probably not in the extract.
	maxOutsideSnapDistanceM = 250
	// A point this close to a junction is on it, and so has none of the segment's features.
	junctionSnapDistanceM = 1
)

// ErrOutsideCoverage means that the map has no road near a point.
var ErrOutsideCoverage = errors.New("no road of the loaded map is near the point")

// Position is a point on an edge, with its direction of travel.
type Position struct {
	Edge roadgraph.EdgeID
	// Fraction is 0 at the start of Edge and 1 at its end.
	Fraction float64
}

// Waypoint is a point of one segment, as the positions at which a route may pass it.
type Waypoint []Position

// SnapPoint returns the nearest point of a connected ordinary road, or ErrOutsideCoverage.
func (router *Router) SnapPoint(point orb.Point) (Waypoint, error) {
	maxDistanceM := float64(maxSnapDistanceM)
	if !router.graph.Bounds.Contains(point) {
		maxDistanceM = maxOutsideSnapDistanceM
	}
	nearest, isFound := router.segmentIndex.FindNearestStoppable(point, maxDistanceM)
	if !isFound {
		return nil, ErrOutsideCoverage
	}
	lengthM := float64(router.graph.Segments[nearest.Segment].LengthM)
	if nearest.Fraction*lengthM < junctionSnapDistanceM {
		nearest.Fraction = 0
	} else if (1-nearest.Fraction)*lengthM < junctionSnapDistanceM {
		nearest.Fraction = 1
	}
	return router.newWaypoint(nearest.Segment, nearest.Fraction), nil
}

// newWaypoint returns the point at fraction of a segment, on each of its public edges or, if it has
// none, on each of its connected ones.
func (router *Router) newWaypoint(segmentID roadgraph.SegmentID, fraction float64) Waypoint {
	segment := router.graph.Segments[segmentID]
	var public, accessOnly Waypoint
	for id := segment.FirstEdge; id < segment.EndEdge; id++ {
		edge, position := router.graph.Edges[id], Position{id, router.graph.ConvertFraction(id, fraction)}
		if !edge.IsAccessOnly {
			public = append(public, position)
		} else if edge.Component != 0 {
			accessOnly = append(accessOnly, position)
		}
	}
	if public != nil {
		return public
	}
	return accessOnly
}

// getUndirected returns the point at position, in every direction of its road.
func (router *Router) getUndirected(position Position) Waypoint {
	return router.newWaypoint(router.graph.Edges[position.Edge].Segment, router.graph.ConvertFraction(position.Edge, position.Fraction))
}

// getIndex returns the index of the position on edge, or -1.
func (waypoint Waypoint) getIndex(edge roadgraph.EdgeID) int {
	return slices.IndexFunc(waypoint, func(position Position) bool { return position.Edge == edge })
}

func (waypoint Waypoint) toSources() []source {
	sources := make([]source, len(waypoint))
	for index, position := range waypoint {
		sources[index].Position = position
	}
	return sources
}

// openZones names the access zones that a search may enter: those of its two ends.
type openZones struct {
	start, end int32
}

func (router *Router) getOpenZones(start, end Waypoint) openZones {
	return openZones{start: router.getAccessZone(start), end: router.getAccessZone(end)}
}

func (router *Router) getAccessZone(waypoint Waypoint) int32 {
	if edge := waypoint[0].Edge; router.graph.Edges[edge].IsAccessOnly {
		return router.graph.GetSegment(edge).AccessZone
	}
	return 0
}

func (zones openZones) hasEdge(graph *roadgraph.Graph, edge roadgraph.EdgeID) bool {
	if zones == (openZones{}) {
		return false
	}
	zone := graph.GetSegment(edge).AccessZone
	return zone == zones.start || zone == zones.end
}
