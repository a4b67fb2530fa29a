package osmimport

import (
	"slices"

	"github.com/paulmach/osm"
)

// carParkRelations collects the car parks that are mapped as multipolygons. Their member ways have
// no tags of their own, so the relations must be read before the ways.
type carParkRelations struct {
	relations []*osm.Relation
	// memberNodes has an entry for each member way, which is nil until the way is read.
	memberNodes map[osm.WayID][]nodeIndex
}

func (source *extract) addCarParkRelation(relation *osm.Relation) {
	if _, isCarPark := parseCarPark(relation.Tags); !isCarPark || relation.Tags.Find("type") != "multipolygon" {
		return
	}
	source.carParkRelations.relations = append(source.carParkRelations.relations, relation)
	for _, member := range relation.Members {
		if member.Type == osm.TypeWay {
			source.carParkRelations.memberNodes[osm.WayID(member.Ref)] = nil
		}
	}
}

// addCarParkMember leaves out a way that is tagged as a car park itself, which would otherwise count twice.
func (source *extract) addCarParkMember(way *osm.Way) {
	if _, isMember := source.carParkRelations.memberNodes[way.ID]; isMember && way.Tags.Find("amenity") != "parking" {
		source.carParkRelations.memberNodes[way.ID] = source.registerNodes(way.Nodes)
	}
}

// listCarParks returns one car park for each outer ring, since those of one relation may lie far apart.
func (set carParkRelations) listCarParks() []carParkSource {
	var carParks []carParkSource
	for _, relation := range set.relations {
		var outerWays, innerWays [][]nodeIndex
		for _, member := range relation.Members {
			nodes := set.memberNodes[osm.WayID(member.Ref)]
			if member.Type != osm.TypeWay || len(nodes) < 2 {
				continue
			}
			if member.Role == "inner" {
				innerWays = append(innerWays, nodes)
			} else {
				outerWays = append(outerWays, nodes)
			}
		}
		carPark, _ := parseCarPark(relation.Tags)
		carPark.holes = joinRings(innerWays)
		for _, ring := range joinRings(outerWays) {
			carPark.outline = ring
			carParks = append(carParks, carPark)
		}
	}
	return carParks
}

// joinRings joins ways, in any order and direction, into closed rings. It drops those that do not close.
func joinRings(ways [][]nodeIndex) [][]nodeIndex {
	var rings [][]nodeIndex
	for len(ways) > 0 {
		ring := slices.Clone(ways[0])
		ways = ways[1:]
		for ring[0] != ring[len(ring)-1] {
			end := ring[len(ring)-1]
			index := slices.IndexFunc(ways, func(way []nodeIndex) bool { return way[0] == end || way[len(way)-1] == end })
			if index < 0 {
				break
			}
			next := slices.Clone(ways[index])
			if next[0] != end {
				slices.Reverse(next)
			}
			ring, ways = append(ring, next[1:]...), slices.Delete(ways, index, index+1)
		}
		if ring[0] == ring[len(ring)-1] {
			rings = append(rings, ring)
		}
	}
	return rings
}
