package osmimport

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/paulmach/orb"

	"layby/internal/roadgraph"
	"layby/internal/routing"
)

// readingShare is the approximate share of the build time that goes to reading the file.
const readingShare = 0.25

// ErrNoRoads means that a file is valid OSM data but holds nothing to route on.
var ErrNoRoads = errors.New("file has no connected roads that a car may use")

// Options configures BuildGraph.
type Options struct {
	// DrivingSide is detected from the direction of the extract's roundabouts when empty.
	DrivingSide roadgraph.DrivingSide
	// OnProgress, if set, receives the fraction of the work that is done, from 0 to 1. Calls do not overlap.
	OnProgress func(fraction float64)
}

// builder holds the graph under construction and the OSM data behind each of its elements.
type builder struct {
	*extract
	graph *roadgraph.Graph
	// segmentNodes is indexed by SegmentID.
	segmentNodes [][]nodeIndex
	junctions    map[roadgraph.JunctionID]*junction
	rules        *turnRules
	// edgeHistories is indexed by EdgeID; see turnRules.
	edgeHistories [][]directedSegment
}

// BuildGraph builds the road graph of the .osm.pbf or OSM XML file at path.
// Its error wraps ErrNoRoads or one of the errors of ScanFile.
func BuildGraph(ctx context.Context, path string, options Options) (*roadgraph.Graph, error) {
	source, err := readExtract(ctx, path, func(fraction float64) { callIfSet(options.OnProgress, fraction*readingShare) })
	if err != nil {
		return nil, err
	}
	graph := &roadgraph.Graph{
		DataDate:    source.header.DataDate,
		DrivingSide: cmp.Or(options.DrivingSide, source.detectDrivingSide()),
	}
	graphBuilder := &builder{extract: source, graph: graph}
	for _, runStep := range []func(){
		graphBuilder.addSegments,
		graphBuilder.collectJunctions,
		graphBuilder.resolveRestrictions,
		graphBuilder.addEdges,
		graphBuilder.addTurns,
		graphBuilder.addExitNames,
		graphBuilder.measureStructures,
		graphBuilder.assignComponents,
		graphBuilder.assignAccessZones,
		graphBuilder.addCarParks,
	} {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		runStep()
	}
	var hasRoads bool
	if graph.Bounds, hasRoads = getRoadBounds(graph); !hasRoads {
		return nil, fmt.Errorf("read map file %s: %w", path, ErrNoRoads)
	}
	graph.Hierarchies, err = routing.BuildHierarchies(ctx, graph, func(fraction float64) {
		callIfSet(options.OnProgress, readingShare+fraction*(1-readingShare))
	})
	if err != nil {
		return nil, err
	}
	return graph, nil
}

// getRoadBounds covers the roads where a route can start. A ferry may run far beyond them.
func getRoadBounds(graph *roadgraph.Graph) (bounds orb.Bound, hasRoads bool) {
	for segment := range roadgraph.SegmentID(len(graph.Segments)) {
		if !graph.IsStoppable(segment) {
			continue
		}
		segmentBounds := graph.GetGeometry(segment).Bound()
		if hasRoads {
			segmentBounds = bounds.Union(segmentBounds)
		}
		bounds, hasRoads = segmentBounds, true
	}
	return bounds, hasRoads
}

func (b *builder) getWay(segment roadgraph.SegmentID) *roadWay {
	return &b.ways[b.graph.Segments[segment].Road]
}
