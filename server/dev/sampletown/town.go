// Package sampletown generates Alderbrook, a fictional town, as OpenStreetMap XML.
package sampletown

import (
	"encoding/xml"
	"maps"
	"math"
	"os"
	"path/filepath"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
)

const (
	townName        = "Alderbrook"
	centerLat       = 42.5
	centerLng       = -72.5
	metersPerDegree = 111_320
)

type tagMap map[string]string

type way struct {
	line orb.LineString
	tags tagMap
}

type node struct {
	point orb.Point
	tags  tagMap
}

// town collects the map's elements. Equal points become one OSM node.
type town struct {
	ways  []*way
	nodes []node
	// roadLines holds each named road whole, however many ways it is split into.
	roadLines map[string]orb.LineString
}

// WriteFile writes the town to alderbrook.osm in directory and returns the path. The content is the same on every call.
func WriteFile(directory string) (string, error) {
	content, err := xml.Marshal(buildTown().convertToOSM())
	if err != nil {
		return "", err
	}
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return "", err
	}
	path := filepath.Join(directory, "alderbrook.osm")
	return path, os.WriteFile(path, content, 0o644)
}

func buildTown() *town {
	t := &town{roadLines: map[string]orb.LineString{}}
	t.addLandscape()
	t.addRoads()
	t.addMotorway()
	t.addDistricts()
	t.addLandmarks()
	t.addAddresses()
	t.addJunctions()
	return t
}

func (t *town) addWay(line orb.LineString, tags tagMap) {
	t.ways = append(t.ways, &way{line: line.Clone(), tags: tags})
}

func (t *town) addNode(point orb.Point, tags tagMap) {
	t.nodes = append(t.nodes, node{point: point, tags: tags})
}

func (t *town) addRoad(name string, line orb.LineString, tags tagMap) {
	t.roadLines[name] = line
	t.addWay(line, mergeTags(tags, tagMap{"name": name}))
}

func (t *town) convertToOSM() *osm.OSM {
	document := &osm.OSM{Version: "0.6", Generator: "layby"}
	nodesByPoint := map[orb.Point]*osm.Node{}
	getNode := func(point orb.Point) *osm.Node {
		if nodesByPoint[point] == nil {
			lat := centerLat + point[1]/metersPerDegree
			lng := centerLng + point[0]/metersPerDegree/math.Cos(centerLat*math.Pi/180)
			nodesByPoint[point] = &osm.Node{
				ID:      osm.NodeID(len(document.Nodes) + 1),
				Lat:     math.Round(lat*1e7) / 1e7,
				Lon:     math.Round(lng*1e7) / 1e7,
				Visible: true,
			}
			document.Nodes = append(document.Nodes, nodesByPoint[point])
		}
		return nodesByPoint[point]
	}
	for _, node := range t.nodes {
		getNode(node.point).Tags = convertTags(node.tags)
	}
	for index, way := range t.ways {
		osmWay := &osm.Way{ID: osm.WayID(index + 1), Tags: convertTags(way.tags), Visible: true}
		for _, point := range way.line {
			osmWay.Nodes = append(osmWay.Nodes, osm.WayNode{ID: getNode(point).ID})
		}
		document.Ways = append(document.Ways, osmWay)
	}
	return document
}

func mergeTags(base, overrides tagMap) tagMap {
	merged := maps.Clone(base)
	maps.Copy(merged, overrides)
	return merged
}

func convertTags(tags tagMap) osm.Tags {
	var osmTags osm.Tags
	for _, key := range slices.Sorted(maps.Keys(tags)) {
		osmTags = append(osmTags, osm.Tag{Key: key, Value: tags[key]})
	}
	return osmTags
}
