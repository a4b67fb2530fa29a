package osmimport

import (
	"context"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
)

// nodeIndex is an index into extract.nodes. The index of a junction's node is also its JunctionID.
type nodeIndex int32

// node is an OSM node that a road or a car park outline refers to.
type node struct {
	point orb.Point
	// isPresent is false for a node that was clipped from the extract.
	isPresent        bool
	hasSignals       bool
	isMiniRoundabout bool
	access           access
}

// extract is the part of an OSM file that the road graph is built from.
type extract struct {
	header       Header
	ways         []roadWay
	restrictions []restriction
	carParks     []carParkSource
	nodes        []node
	nodeIndexes  map[osm.NodeID]nodeIndex
	exitNames    map[nodeIndex]string

	carParkRelations carParkRelations
}

// readExtract scans the file for relations, then ways, then nodes, so that it keeps only what is referenced.
func readExtract(ctx context.Context, path string, onProgress func(fraction float64)) (*extract, error) {
	source := &extract{nodeIndexes: map[osm.NodeID]nodeIndex{}, exitNames: map[nodeIndex]string{}}
	source.carParkRelations.memberNodes = map[osm.WayID][]nodeIndex{}
	visitors := []Visitor{{OnRelation: source.addRelation}, {OnWay: source.addWay}, {OnNode: source.addNode}}
	for passIndex, visitor := range visitors {
		visitor.OnProgress = func(fraction float64) { onProgress((float64(passIndex) + fraction) / float64(len(visitors))) }
		header, err := ScanFile(ctx, path, visitor)
		if err != nil {
			return nil, err
		}
		source.header = header
	}
	return source, nil
}

func (source *extract) addWay(osmWay *osm.Way) {
	source.addCarParkMember(osmWay)
	if way, isDrivable := parseRoadWay(osmWay.Tags); isDrivable {
		way.id, way.nodes = osmWay.ID, source.registerNodes(osmWay.Nodes)
		source.ways = append(source.ways, way)
	} else if carPark, isCarPark := parseCarPark(osmWay.Tags); isCarPark && len(osmWay.Nodes) > 0 {
		carPark.outline = source.registerNodes(osmWay.Nodes)
		source.carParks = append(source.carParks, carPark)
	}
}

func (source *extract) addRelation(relation *osm.Relation) {
	source.restrictions = append(source.restrictions, parseRestrictions(relation)...)
	source.addCarParkRelation(relation)
}

func (source *extract) addNode(osmNode *osm.Node) {
	if isOnEarth := math.Abs(osmNode.Lat) <= 90 && math.Abs(osmNode.Lon) <= 180; !isOnEarth {
		return
	}
	if carPark, isCarPark := parseCarPark(osmNode.Tags); isCarPark {
		carPark.Point = osmNode.Point()
		source.carParks = append(source.carParks, carPark)
	}
	index, isReferenced := source.nodeIndexes[osmNode.ID]
	if !isReferenced {
		return
	}
	highway := osmNode.Tags.Find("highway")
	source.nodes[index] = node{
		point:            osmNode.Point(),
		isPresent:        true,
		hasSignals:       highway == "traffic_signals",
		isMiniRoundabout: highway == "mini_roundabout",
		access:           getBarrierAccess(osmNode.Tags),
	}
	if highway == "motorway_junction" {
		source.exitNames[index] = parseExitName(osmNode.Tags)
	}
}

// registerNodes returns the indexes of wayNodes, without immediate repetitions.
func (source *extract) registerNodes(wayNodes osm.WayNodes) []nodeIndex {
	indexes := make([]nodeIndex, 0, len(wayNodes))
	for position, wayNode := range wayNodes {
		if position > 0 && wayNode.ID == wayNodes[position-1].ID {
			continue
		}
		index, isRegistered := source.nodeIndexes[wayNode.ID]
		if !isRegistered {
			index = nodeIndex(len(source.nodes))
			source.nodeIndexes[wayNode.ID] = index
			source.nodes = append(source.nodes, node{})
		}
		indexes = append(indexes, index)
	}
	return indexes
}

// getLine returns the locations of those of nodes that are present in the extract.
func (source *extract) getLine(nodes []nodeIndex) orb.LineString {
	line := make(orb.LineString, 0, len(nodes))
	for _, index := range nodes {
		if source.nodes[index].isPresent {
			line = append(line, source.nodes[index].point)
		}
	}
	return line
}
