package osmimport

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"

	"layby/internal/roadgraph"
)

// A car park whose edge is further than this from every road has no mapped way in.
const maxCarParkRoadDistanceM = 80

// carParkSource is a car park as read from the file. One mapped as a way has an outline and no Point yet.
type carParkSource struct {
	roadgraph.CarPark
	outline []nodeIndex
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
	for _, source := range b.carParks {
		if source.outline != nil {
			outline := orb.Ring(b.getLine(source.outline))
			if len(outline) == 0 {
				continue
			}
			source.Point, source.AreaM2 = outline.Bound().Center(), float32(geo.Area(outline))
		}
		if nearest, isFound := index.FindNearestStoppable(source.Point, source.GetRadiusM()+maxCarParkRoadDistanceM); isFound {
			source.Segment = nearest.Segment
			b.graph.CarParks = append(b.graph.CarParks, source.CarPark)
		}
	}
}
