package osmimport_test

import (
	"bufio"
	"encoding/xml"
	"math/rand/v2"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
)

const (
	townSideJunctionCount = 12
	blockDeg              = 0.0012
	townSpacingDeg        = 0.06
	shapeNodesPerSegment  = 6
)

// mapGenerator writes a square lattice of towns as OSM XML. Each town is an irregular street grid
// with two main streets, which continue to the neighboring towns as main roads or motorways.
type mapGenerator struct {
	b       *testing.B
	encoder *xml.Encoder
	random  *rand.Rand
	lastID  int64
}

func writeGeneratedMap(b *testing.B, sideTownCount int) string {
	file, err := os.Create(filepath.Join(b.TempDir(), "generated.osm"))
	require.NoError(b, err)
	defer file.Close()
	writer := bufio.NewWriterSize(file, 1<<20)
	g := mapGenerator{b: b, encoder: xml.NewEncoder(writer), random: rand.New(rand.NewPCG(1, 0))}
	root := xml.StartElement{Name: xml.Name{Local: "osm"}}
	require.NoError(b, g.encoder.EncodeToken(root))

	sideCount := sideTownCount * townSideJunctionCount
	junctions := make([]*osm.Node, sideCount)
	for row := range sideCount {
		for column := range sideCount {
			junction := g.addNode(g.getJunctionDeg(row), g.getJunctionDeg(column))
			if row > 0 {
				g.addRoad(junctions[column], junction, column, row)
			}
			if column > 0 {
				g.addRoad(junctions[column-1], junction, row, column)
			}
			junctions[column] = junction
		}
	}
	require.NoError(b, g.encoder.EncodeToken(root.End()))
	require.NoError(b, g.encoder.Close())
	require.NoError(b, writer.Flush())
	return file.Name()
}

func (g *mapGenerator) getJunctionDeg(index int) float64 {
	return float64(index/townSideJunctionCount)*townSpacingDeg + (float64(index%townSideJunctionCount)+g.random.Float64()/2)*blockDeg
}

// addRoad joins two neighbors on the grid line lineIndex, unless the layout has no road there. to is
// at toIndex along the line.
func (g *mapGenerator) addRoad(from, to *osm.Node, lineIndex, toIndex int) {
	isMainLine, isBetweenTowns := lineIndex%townSideJunctionCount == townSideJunctionCount/2, toIndex%townSideJunctionCount == 0
	var tags string
	switch {
	case isMainLine && isBetweenTowns && lineIndex/townSideJunctionCount%4 == 0:
		tags = "highway=motorway, oneway=no"
	case isMainLine:
		tags = "highway=secondary"
	case !isBetweenTowns && g.random.IntN(4) > 0:
		tags = "highway=residential"
	default:
		return
	}
	if g.random.IntN(80) == 0 {
		tags += ", bridge=yes"
	}
	nodes := osm.WayNodes{{ID: from.ID}}
	for index := range shapeNodesPerSegment {
		fraction := float64(index+1) / (shapeNodesPerSegment + 1)
		nodes = append(nodes, osm.WayNode{ID: g.addNode(from.Lat+(to.Lat-from.Lat)*fraction, from.Lon+(to.Lon-from.Lon)*fraction).ID})
	}
	way := osm.Way{ID: osm.WayID(g.lastID), Nodes: append(nodes, osm.WayNode{ID: to.ID}), Tags: testmap.ParseTags(tags + ", name=Generated Street")}
	require.NoError(g.b, g.encoder.Encode(way))
}

// addNode omits the metadata attributes of osm.Node, as an extract does.
func (g *mapGenerator) addNode(lat, lng float64) *osm.Node {
	type node struct {
		ID  int64   `xml:"id,attr"`
		Lat float64 `xml:"lat,attr"`
		Lon float64 `xml:"lon,attr"`
	}
	g.lastID++
	require.NoError(g.b, g.encoder.Encode(node{g.lastID, lat, lng}))
	return &osm.Node{ID: osm.NodeID(g.lastID), Lat: lat, Lon: lng}
}
