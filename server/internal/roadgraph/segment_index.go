package roadgraph

import (
	"iter"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/tidwall/rtree"
)

const (
	initialSearchRadiusM = 20
	searchRadiusFactor   = 3
)

// SegmentIndex finds the segments near a point. It is safe for concurrent use.
type SegmentIndex struct {
	graph *Graph
	tree  rtree.RTreeG[SegmentID]
}

// Projection is the point of a segment that is nearest to a query point.
type Projection struct {
	Segment SegmentID
	// Fraction is measured from the segment's From junction.
	Fraction  float64
	DistanceM float64
}

// NewSegmentIndex indexes every segment of graph.
func NewSegmentIndex(graph *Graph) *SegmentIndex {
	index := &SegmentIndex{graph: graph}
	for segment := range SegmentID(len(graph.Segments)) {
		bound := graph.GetGeometry(segment).Bound()
		index.tree.Insert(bound.Min, bound.Max, segment)
	}
	return index
}

// FindWithin yields the projection of point on every segment within radiusM of it, in no order.
func (index *SegmentIndex) FindWithin(point orb.Point, radiusM float64) iter.Seq[Projection] {
	return index.findAcceptedWithin(point, radiusM, func(SegmentID) bool { return true })
}

// findAcceptedWithin calls isAccepted before it projects, since the bound of a long ferry covers many points.
func (index *SegmentIndex) findAcceptedWithin(point orb.Point, radiusM float64, isAccepted func(SegmentID) bool) iter.Seq[Projection] {
	return func(yield func(Projection) bool) {
		projection := newLocalProjection(point)
		bound := geo.NewBoundAroundPoint(point, radiusM)
		index.tree.Search(bound.Min, bound.Max, func(_, _ [2]float64, segment SegmentID) bool {
			if !isAccepted(segment) {
				return true
			}
			distanceM, fraction := projection.findNearestOnLine(index.graph.GetGeometry(segment), point)
			return distanceM > radiusM || yield(Projection{Segment: segment, Fraction: fraction, DistanceM: distanceM})
		})
	}
}

// FindNearestStoppable projects point on the nearest segment within maxDistanceM that IsStoppable.
func (index *SegmentIndex) FindNearestStoppable(point orb.Point, maxDistanceM float64) (nearest Projection, isFound bool) {
	for radiusM := float64(initialSearchRadiusM); ; radiusM *= searchRadiusFactor {
		for candidate := range index.findAcceptedWithin(point, min(radiusM, maxDistanceM), index.graph.IsStoppable) {
			if !isFound || candidate.DistanceM < nearest.DistanceM {
				nearest, isFound = candidate, true
			}
		}
		if isFound || radiusM >= maxDistanceM {
			return nearest, isFound
		}
	}
}
