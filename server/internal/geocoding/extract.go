package geocoding

import (
	"context"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"

	"layby/internal/osmimport"
)

// maxOutlineSampleCount limits the vertices of a way that are kept to find its centre.
const maxOutlineSampleCount = 12

// mapObject is a searchable node, way or relation, reduced to one point.
type mapObject struct {
	tags  osm.Tags
	point orb.Point
}

// outline is a way or relation whose nodes have not been read yet.
type outline struct {
	tags    osm.Tags
	nodeIDs []osm.NodeID
}

type extractor struct {
	objects         []mapObject
	outlines        []*outline
	outlinesByWayID map[osm.WayID][]*outline
	// A node that the extract lacks keeps the zero point.
	pointsByNodeID map[osm.NodeID]orb.Point
}

// BuildIndex reads the places of the extract at path. It reads relations, then ways, then nodes, so
// that it holds only the coordinates that it needs. onProgress receives a fraction from 0 to 1.
func BuildIndex(ctx context.Context, path string, onProgress func(fraction float64)) (*Index, error) {
	e := extractor{outlinesByWayID: map[osm.WayID][]*outline{}, pointsByNodeID: map[osm.NodeID]orb.Point{}}
	visitors := []osmimport.Visitor{{OnRelation: e.addRelation}, {OnWay: e.addWay}, {OnNode: e.addNode}}
	for passIndex, visitor := range visitors {
		visitor.OnProgress = func(fraction float64) { onProgress((float64(passIndex) + fraction) / float64(len(visitors))) }
		if _, err := osmimport.ScanFile(ctx, path, visitor); err != nil {
			return nil, err
		}
	}
	e.locateOutlines()
	return indexObjects(e.objects), nil
}

func (e *extractor) addRelation(relation *osm.Relation) {
	if relation.Tags.Find("type") != "multipolygon" || !isSearchable(relation.Tags) {
		return
	}
	area := &outline{tags: relation.Tags}
	e.outlines = append(e.outlines, area)
	for _, member := range relation.Members {
		if member.Type == osm.TypeWay {
			wayID := osm.WayID(member.Ref)
			e.outlinesByWayID[wayID] = append(e.outlinesByWayID[wayID], area)
		}
	}
}

func (e *extractor) addWay(way *osm.Way) {
	for _, area := range e.outlinesByWayID[way.ID] {
		e.sampleNodes(area, way.Nodes)
	}
	if len(way.Nodes) == 0 || !isSearchable(way.Tags) {
		return
	}
	wayOutline := &outline{tags: way.Tags}
	e.outlines = append(e.outlines, wayOutline)
	if isStreet(way.Tags) {
		// The centre of a curved street is not on it; its middle vertex is.
		e.sampleNodes(wayOutline, osm.WayNodes{way.Nodes[len(way.Nodes)/2]})
	} else {
		e.sampleNodes(wayOutline, way.Nodes)
	}
}

func (e *extractor) sampleNodes(target *outline, nodes osm.WayNodes) {
	for index := 0; index < len(nodes); index += 1 + len(nodes)/maxOutlineSampleCount {
		target.nodeIDs = append(target.nodeIDs, nodes[index].ID)
		e.pointsByNodeID[nodes[index].ID] = orb.Point{}
	}
}

func (e *extractor) addNode(node *osm.Node) {
	if _, isSampled := e.pointsByNodeID[node.ID]; isSampled {
		e.pointsByNodeID[node.ID] = node.Point()
	}
	if len(node.Tags) > 0 && isSearchable(node.Tags) {
		e.objects = append(e.objects, mapObject{tags: node.Tags, point: node.Point()})
	}
}

func (e *extractor) locateOutlines() {
	for _, outline := range e.outlines {
		var points orb.MultiPoint
		for _, nodeID := range outline.nodeIDs {
			if point := e.pointsByNodeID[nodeID]; point != (orb.Point{}) {
				points = append(points, point)
			}
		}
		if len(points) > 0 {
			e.objects = append(e.objects, mapObject{tags: outline.tags, point: points.Bound().Center()})
		}
	}
}
