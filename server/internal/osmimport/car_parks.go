package osmimport

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/osm"

	"layby/internal/roadgraph"
)

// A car park whose edge is further than this from every road has no mapped way in.
const maxCarParkRoadDistanceM = 80

// carParkSource is a car park as read from the file. One mapped as an area has an outline and no Point yet.
type carParkSource struct {
	roadgraph.CarPark
	outline []nodeIndex
	// holes are the inner rings of a multipolygon, including those of its other outlines.
	holes [][]nodeIndex
}

// parseCarPark accepts car parks and rest areas that are open to the public or to customers.
func parseCarPark(tags osm.Tags) (source carParkSource, isCarPark bool) {
	isParking := tags.Find("amenity") == "parking"
	if !isParking && tags.Find("highway") != "rest_area" {
		return carParkSource{}, false
	}
	carAccess, _ := findCarAccess(tags)
	kind := tags.Find("parking")
	source.Name = tags.Find("name")
	source.IsSurface = isParking && (kind == "surface" || kind == "" && !tags.HasTag("building"))
	return source, carAccess == accessPublic || findFirstTag(tags, carAccessKeys...) == "customers"
}

func (b *builder) addCarParks() {
	index := roadgraph.NewSegmentIndex(b.graph)
	for _, source := range append(b.carParks, b.carParkRelations.listCarParks()...) {
		if source.outline != nil {
			outline := orb.Ring(b.getLine(source.outline))
			if len(outline) == 0 {
				continue
			}
			source.Point, source.AreaM2 = outline.Bound().Center(), float32(b.getAreaM2(outline, source.holes))
		}
		if nearest, isFound := index.FindNearestStoppable(source.Point, source.GetRadiusM()+maxCarParkRoadDistanceM); isFound {
			source.Segment = nearest.Segment
			b.graph.CarParks = append(b.graph.CarParks, source.CarPark)
		}
	}
}

// getAreaM2 returns the area of outline without those of holes that lie inside it.
func (b *builder) getAreaM2(outline orb.Ring, holes [][]nodeIndex) float64 {
	areaM2 := geo.Area(outline)
	for _, nodes := range holes {
		if hole := orb.Ring(b.getLine(nodes)); len(hole) > 0 && planar.RingContains(outline, hole[0]) {
			areaM2 -= geo.Area(hole)
		}
	}
	return max(areaM2, 0)
}
