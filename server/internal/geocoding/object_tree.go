package geocoding

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/tidwall/rtree"
)

const metersPerDegree = orb.EarthRadius * math.Pi / 180

// objectTree is a spatial index of objects.
type objectTree struct {
	tree rtree.RTreeG[*mapObject]
}

func (t *objectTree) addObject(object *mapObject) {
	t.tree.Insert(object.point, object.point, object)
}

// findNearest returns up to count objects within maxDistanceM of point, nearest first.
func (t *objectTree) findNearest(point orb.Point, count int, maxDistanceM float64) []*mapObject {
	lngScale := math.Cos(point.Lat() * math.Pi / 180)
	getSquaredDistanceM2 := func(low, high [2]float64, _ *mapObject, _ bool) float64 {
		eastM := max(0, low[0]-point[0], point[0]-high[0]) * metersPerDegree * lngScale
		northM := max(0, low[1]-point[1], point[1]-high[1]) * metersPerDegree
		return eastM*eastM + northM*northM
	}
	var objects []*mapObject
	t.tree.Nearby(getSquaredDistanceM2, func(_, _ [2]float64, object *mapObject, squaredDistanceM2 float64) bool {
		if squaredDistanceM2 > maxDistanceM*maxDistanceM {
			return false
		}
		objects = append(objects, object)
		return len(objects) < count
	})
	return objects
}
