// Package roadgraph defines the edge-based road graph, its spatial index and its file format.
package roadgraph

import (
	"math"
	"slices"
	"time"

	"github.com/paulmach/orb"

	"layby/internal/hierarchy"
)

// Indexes into the slices of a Graph.
type (
	RoadID    int32
	SegmentID int32
	EdgeID    int32
)

// JunctionID identifies a node at which segments end.
type JunctionID int32

// DrivingSide is the side of the road that traffic keeps to.
type DrivingSide string

const (
	DrivingSideLeft  DrivingSide = "left"
	DrivingSideRight DrivingSide = "right"
)

// Graph is a road network. A search moves from Edge to Edge through Turns, so a prohibited
// manoeuvre is simply a missing Turn. A Graph is read-only once built.
type Graph struct {
	Bounds      orb.Bound
	DrivingSide DrivingSide
	// DataDate is the zero time when the extract does not state it.
	DataDate time.Time

	Roads    []Road
	Segments []Segment
	Edges    []Edge
	Turns    []Turn
	Points   []orb.Point
	CarParks []CarPark
	// ExitNames has an entry, possibly empty, for every junction where an exit leaves a highway.
	ExitNames map[JunctionID]string
	// Hierarchies starts with the one that avoids nothing.
	Hierarchies []CostHierarchy
}

// CostHierarchy holds the precomputed costs between edges for a search that avoids one feature, or none.
type CostHierarchy struct {
	Avoided   FeatureSet
	Hierarchy *hierarchy.Hierarchy
}

// Segment is the part of a Road between two consecutive junctions.
type Segment struct {
	Road     RoadID
	From, To JunctionID
	// Points[FirstPoint:EndPoint] is the geometry, from From to To.
	FirstPoint, EndPoint int32
	// Edges[FirstEdge:EndEdge] traverse this segment.
	FirstEdge, EndEdge EdgeID
	LengthM            float32
	// StructureLengthM is the length of the whole bridge or tunnel carriageway, or 0 on other roads.
	StructureLengthM float32
	// AccessZone groups adjoining segments that have an access-only edge. It is 0 on the others.
	AccessZone int32
}

// Edge is a Segment in one direction of travel. The via way of a turn restriction has an additional
// Edge in the same direction, which is entered only from the restriction's from way.
type Edge struct {
	Segment  SegmentID
	Duration Duration
	// Turns[FirstTurn:EndTurn] leave the end of this edge.
	FirstTurn, EndTurn int32
	// Component identifies the edge's strongly connected component. It is 0 in components too
	// small to route in, such as the fragments at the boundary of an extract.
	Component int32
	// SpeedLimitKph is 0 when unmapped.
	SpeedLimitKph uint8
	IsReversed    bool
	// IsAccessOnly marks an edge that a route may use only to reach or leave a waypoint in the
	// same AccessZone: a restricted road, or a public one that lies behind it.
	IsAccessOnly bool
}

// Turn is a permitted move from the end of one edge to the start of To.
type Turn struct {
	To       EdgeID
	Duration Duration
	// Features is a subset of Merge, CrossTrafficTurn, TrafficSignals and, at a mini-roundabout, Roundabout.
	Features FeatureSet
}

// CarPark is a car park or rest area that the public may use.
type CarPark struct {
	Name  string
	Point orb.Point
	// AreaM2 is 0 for a car park mapped as a node.
	AreaM2    float32
	IsSurface bool
	// Segment is the nearest segment that IsStoppable, often one of the car park's own aisles.
	Segment SegmentID
}

// GetRadiusM returns the radius of a circle with the car park's area.
func (carPark *CarPark) GetRadiusM() float64 {
	return math.Sqrt(float64(carPark.AreaM2) / math.Pi)
}

// GetSegment returns the segment that edge traverses.
func (graph *Graph) GetSegment(edge EdgeID) *Segment {
	return &graph.Segments[graph.Edges[edge].Segment]
}

// GetRoad returns the road that edge belongs to.
func (graph *Graph) GetRoad(edge EdgeID) *Road {
	return &graph.Roads[graph.GetSegment(edge).Road]
}

// GetTurns returns the turns that leave the end of edge.
func (graph *Graph) GetTurns(edge EdgeID) []Turn {
	return graph.Turns[graph.Edges[edge].FirstTurn:graph.Edges[edge].EndTurn]
}

// GetTurn returns the turn from one edge to the next, which must exist.
func (graph *Graph) GetTurn(from, to EdgeID) Turn {
	turns := graph.GetTurns(from)
	return turns[slices.IndexFunc(turns, func(turn Turn) bool { return turn.To == to })]
}

// GetEndJunction returns the junction at which edge arrives.
func (graph *Graph) GetEndJunction(edge EdgeID) JunctionID {
	if graph.Edges[edge].IsReversed {
		return graph.GetSegment(edge).From
	}
	return graph.GetSegment(edge).To
}

// IsStoppable reports whether a route may start, stop or end on segment: it is connected to the
// network and is not a highway, bridge, tunnel or ferry.
func (graph *Graph) IsStoppable(segmentID SegmentID) bool {
	segment := &graph.Segments[segmentID]
	if graph.Roads[segment.Road].Features.HasAny(Highway | Bridge | Tunnel | Ferry) {
		return false
	}
	for _, edge := range graph.Edges[segment.FirstEdge:segment.EndEdge] {
		if edge.Component != 0 {
			return true
		}
	}
	return false
}
