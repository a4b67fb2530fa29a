package osmimport

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/maptile"

	"layby/internal/roadgraph"
)

const spatialOrderZoom = 20

// directedSegment is a segment in one direction of travel, whether or not that direction is open.
type directedSegment struct {
	segment   roadgraph.SegmentID
	direction uint8
}

func (directed directedSegment) reverse() directedSegment {
	return directedSegment{directed.segment, 1 - directed.direction}
}

// wayPart is a run of a way's nodes with no junction inside it.
type wayPart struct {
	road    roadgraph.RoadID
	nodes   []nodeIndex
	quadkey uint64
}

// addSegments fills Roads, Segments and Points. Roads and Segments are in quadkey order, which keeps
// those that one search reads close together in memory.
func (b *builder) addSegments() {
	for index := range b.ways {
		b.ways[index].quadkey = b.getQuadkey(b.ways[index].nodes)
	}
	slices.SortStableFunc(b.ways, func(first, second roadWay) int { return cmp.Compare(first.quadkey, second.quadkey) })
	useCounts := make([]int32, len(b.nodes))
	for _, way := range b.ways {
		for _, index := range way.nodes {
			useCounts[index]++
		}
	}
	var parts []wayPart
	for road, way := range b.ways {
		b.graph.Roads = append(b.graph.Roads, way.Road)
		for _, nodes := range b.splitWay(way.nodes, useCounts) {
			parts = append(parts, wayPart{roadgraph.RoadID(road), nodes, b.getQuadkey(nodes)})
		}
	}
	slices.SortFunc(parts, func(first, second wayPart) int { return cmp.Compare(first.quadkey, second.quadkey) })

	for _, part := range parts {
		line := b.getLine(part.nodes)
		b.segmentNodes = append(b.segmentNodes, part.nodes)
		b.graph.Segments = append(b.graph.Segments, roadgraph.Segment{
			Road:       part.road,
			From:       roadgraph.JunctionID(part.nodes[0]),
			To:         roadgraph.JunctionID(part.nodes[len(part.nodes)-1]),
			FirstPoint: int32(len(b.graph.Points)),
			EndPoint:   int32(len(b.graph.Points) + len(line)),
			LengthM:    float32(geo.Length(line)),
		})
		b.graph.Points = append(b.graph.Points, line...)
	}
}

func (b *builder) getQuadkey(nodes []nodeIndex) uint64 {
	if len(nodes) == 0 {
		return 0
	}
	return maptile.At(b.nodes[nodes[0]].point, spatialOrderZoom).Quadkey()
}

// splitWay cuts nodes at every shared node and barrier, and drops the nodes missing from the extract.
func (b *builder) splitWay(nodes []nodeIndex, useCounts []int32) [][]nodeIndex {
	var parts [][]nodeIndex
	start := 0
	for position, index := range nodes {
		if !b.nodes[index].isPresent {
			start = position + 1
			continue
		}
		isLast := position == len(nodes)-1 || !b.nodes[nodes[position+1]].isPresent
		if position > start && (isLast || useCounts[index] > 1 || b.nodes[index].access != accessPublic) {
			parts = append(parts, nodes[start:position+1])
			start = position
		}
	}
	return parts
}

func (b *builder) isOpen(directed directedSegment) bool {
	return b.getWay(directed.segment).isOpen[directed.direction]
}

func (b *builder) getEndJunction(directed directedSegment) *junction {
	if directed.direction == backward {
		return b.junctions[b.graph.Segments[directed.segment].From]
	}
	return b.junctions[b.graph.Segments[directed.segment].To]
}
