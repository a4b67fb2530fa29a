package osmimport_test

import (
	"encoding/xml"
	"os"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/testmap"
	"layby/internal/osmimport"
	"layby/internal/roadgraph"
)

// multipolygonMap has the outlines 1234 (4,800 m²), 5678 (400 m², inside the first) and pqrs (1,600 m²).
var multipolygonMap = testmap.Map{
	Sketch: `
		a---------------------b
		  1-------2   p---q
		  | 5-6   |   |   |
		  | 8-7   |   s---r
		  4-------3`,
	ColumnWidthM: 10,
	Ways:         map[string]string{"ab": ""},
}

type relationMember struct{ role, nodes, tags string }

func importCarParkRelation(t *testing.T, tags string, members ...relationMember) []roadgraph.CarPark {
	t.Helper()
	path := multipolygonMap.WriteFile(t)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var document osm.OSM
	require.NoError(t, xml.Unmarshal(content, &document))

	relation := &osm.Relation{ID: 1, Tags: testmap.ParseTags("type=multipolygon, amenity=parking, " + tags)}
	for _, member := range members {
		way := &osm.Way{ID: osm.WayID(len(document.Ways) + 1), Tags: testmap.ParseTags(member.tags)}
		for _, name := range member.nodes {
			way.Nodes = append(way.Nodes, osm.WayNode{ID: osm.NodeID(name)})
		}
		document.Append(way)
		relation.Members = append(relation.Members, osm.Member{Type: osm.TypeWay, Ref: int64(way.ID), Role: member.role})
	}
	document.Append(relation)
	content, err = xml.Marshal(document)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, content, 0o600))

	graph, err := osmimport.BuildGraph(t.Context(), path, osmimport.Options{})
	require.NoError(t, err)
	return graph.CarParks
}

func TestMultipolygonCarParkIsJoinedFromWaysInAnyOrderAndDirection(t *testing.T) {
	carParks := importCarParkRelation(t, "name=Market", relationMember{"outer", "12", ""}, relationMember{"outer", "341", ""}, relationMember{"outer", "32", ""})

	require.Len(t, carParks, 1)
	assert.Equal(t, "Market", carParks[0].Name)
	assert.InEpsilon(t, 4800, carParks[0].AreaM2, 0.01)
}

func TestMultipolygonHoleReducesOnlyTheCarParkAroundIt(t *testing.T) {
	carParks := importCarParkRelation(t, "", relationMember{"outer", "12341", ""}, relationMember{"inner", "56785", ""}, relationMember{"outer", "pqrsp", ""})

	require.Len(t, carParks, 2)
	assert.InEpsilon(t, 4400, carParks[0].AreaM2, 0.01)
	assert.InEpsilon(t, 1600, carParks[1].AreaM2, 0.01)
}

func TestMultipolygonCarParkWithAnOpenRingIsLeftOut(t *testing.T) {
	assert.Empty(t, importCarParkRelation(t, "", relationMember{"outer", "12", ""}, relationMember{"outer", "234", ""}))
}

func TestPrivateMultipolygonCarParkIsLeftOut(t *testing.T) {
	assert.Empty(t, importCarParkRelation(t, "access=private", relationMember{"outer", "12341", ""}))
}

func TestCarParkTaggedOnBothWayAndRelationCountsOnce(t *testing.T) {
	assert.Len(t, importCarParkRelation(t, "", relationMember{"outer", "12341", "amenity=parking"}), 1)
}
