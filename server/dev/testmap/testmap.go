// Package testmap turns a sketch of a few roads into an OSM XML file and its road graph.
package testmap

import (
	"cmp"
	"encoding/xml"
	"maps"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"unicode"

	"github.com/paulmach/orb"
	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"layby/internal/osmimport"
	"layby/internal/roadgraph"
)

const (
	defaultColumnWidthM = 50
	degreesPerMeter     = 180 / (math.Pi * orb.EarthRadius)
)

// Map is a tiny road network on the equator. Tags are written as "key=value, key=value".
type Map struct {
	// Sketch places a node at each letter or digit, with north at the top. Other characters are decoration.
	Sketch string
	// ColumnWidthM is the width of one character, 50 by default. A row is twice as high.
	ColumnWidthM float64
	// Ways maps a way's nodes, such as "abc", to its tags. A way is highway=residential unless it has
	// a highway, route or amenity tag.
	Ways map[string]string
	// Nodes maps a node to its tags.
	Nodes        map[rune]string
	Restrictions []Restriction
	// DrivingSide is detected when empty.
	DrivingSide roadgraph.DrivingSide
}

// Restriction is a type=restriction relation. From and To are keys of Map.Ways. Via is one node, or
// keys of Map.Ways separated by spaces.
type Restriction struct {
	From, Via, To string
	Tags          string
}

// WithWay returns a copy of the map in which the way through nodes is added or has new tags.
func (m Map) WithWay(nodes, tags string) Map {
	m.Ways = maps.Clone(m.Ways)
	m.Ways[nodes] = tags
	return m
}

// GetPoints returns the location of each node in names.
func (m Map) GetPoints(names string) []orb.Point {
	locations := m.locateNodes()
	var points []orb.Point
	for _, name := range names {
		points = append(points, locations[name])
	}
	return points
}

// GetNames returns the nodes that lie at points, in order. Other points are left out.
func (m Map) GetNames(points ...orb.Point) string {
	locations := m.locateNodes()
	var names []rune
	for _, point := range points {
		for name, location := range locations {
			if math.Hypot(point[0]-location[0], point[1]-location[1]) < degreesPerMeter {
				names = append(names, name)
			}
		}
	}
	return string(slices.Compact(names))
}

// BuildGraph imports the map with the real importer.
func (m Map) BuildGraph(t testing.TB) *roadgraph.Graph {
	t.Helper()
	graph, err := osmimport.BuildGraph(t.Context(), m.WriteFile(t), osmimport.Options{DrivingSide: m.DrivingSide})
	require.NoError(t, err)
	return graph
}

// WriteFile writes the map as OSM XML in a temporary directory and returns the file's path.
func (m Map) WriteFile(t testing.TB) string {
	t.Helper()
	var document osm.OSM
	locations := m.locateNodes()
	for _, name := range slices.Sorted(maps.Keys(locations)) {
		location := locations[name]
		document.Append(&osm.Node{ID: osm.NodeID(name), Lat: location.Lat(), Lon: location.Lon(), Tags: ParseTags(m.Nodes[name])})
	}
	wayKeys := slices.Sorted(maps.Keys(m.Ways))
	for index, key := range wayKeys {
		document.Append(newWay(osm.WayID(index+1), key, ParseTags(m.Ways[key])))
	}
	for index, restriction := range m.Restrictions {
		document.Append(restriction.toRelation(osm.RelationID(index+1), wayKeys))
	}

	content, err := xml.Marshal(document)
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "map.osm")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// ParseTags parses "key=value, key=value".
func ParseTags(text string) osm.Tags {
	var tags osm.Tags
	for pair := range strings.SplitSeq(text, ",") {
		if key, value, isPair := strings.Cut(strings.TrimSpace(pair), "="); isPair {
			tags = append(tags, osm.Tag{Key: key, Value: value})
		}
	}
	return tags
}

func (m Map) locateNodes() map[rune]orb.Point {
	columnWidthDeg := cmp.Or(m.ColumnWidthM, defaultColumnWidthM) * degreesPerMeter
	locations := map[rune]orb.Point{}
	for row, line := range strings.Split(m.Sketch, "\n") {
		for column, character := range []rune(strings.TrimLeft(line, "\t")) {
			if unicode.IsLetter(character) || unicode.IsDigit(character) {
				locations[character] = orb.Point{float64(column) * columnWidthDeg, -2 * float64(row) * columnWidthDeg}
			}
		}
	}
	return locations
}

func newWay(id osm.WayID, nodes string, tags osm.Tags) *osm.Way {
	if !tags.HasTag("highway") && !tags.HasTag("route") && !tags.HasTag("amenity") {
		tags = append(tags, osm.Tag{Key: "highway", Value: "residential"})
	}
	way := &osm.Way{ID: id, Tags: tags}
	for _, name := range nodes {
		way.Nodes = append(way.Nodes, osm.WayNode{ID: osm.NodeID(name)})
	}
	return way
}

func (restriction Restriction) toRelation(id osm.RelationID, wayKeys []string) *osm.Relation {
	relation := &osm.Relation{ID: id, Tags: ParseTags("type=restriction," + restriction.Tags)}
	addMembers := func(role, keys string) {
		for key := range strings.FieldsSeq(keys) {
			member := osm.Member{Role: role, Type: osm.TypeWay, Ref: int64(slices.Index(wayKeys, key) + 1)}
			if nodes := []rune(key); len(nodes) == 1 {
				member.Type, member.Ref = osm.TypeNode, int64(nodes[0])
			}
			relation.Members = append(relation.Members, member)
		}
	}
	addMembers("from", restriction.From)
	addMembers("via", restriction.Via)
	addMembers("to", restriction.To)
	return relation
}
