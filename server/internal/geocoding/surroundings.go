package geocoding

import (
	"cmp"
	"errors"
	"fmt"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/quadtree"
)

const (
	metersPerDegree      = 111_320
	neighborCount        = 7
	maxNeighborDistanceM = 400
	// nearbyAreaCount is how many settlements, and how many districts, a query may name for a place.
	nearbyAreaCount        = 3
	maxSettlementDistanceM = 20_000
	maxStreetDistanceM     = 250
)

// areaRadiiM gives, for each value of the place tag, how far from its node people use its name.
var areaRadiiM = map[string]float64{
	"city": 15_000, "town": 6000, "village": 3000,
	"suburb": 2000, "hamlet": 1500, "quarter": 1500, "neighbourhood": 1000,
}

// surroundings answers what lies around a point. Extracts often clip administrative boundaries, so it uses none.
type surroundings struct {
	cityAddresses, settlements, districts, streets *quadtree.Quadtree
}

func indexSurroundings(objects []mapObject) (*surroundings, error) {
	world := orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}
	s := &surroundings{quadtree.New(world), quadtree.New(world), quadtree.New(world), quadtree.New(world)}
	for index := range objects {
		object := &objects[index]
		var err error
		switch placeType := object.tags.Find("place"); {
		case placeType == "city" || placeType == "town" || placeType == "village":
			err = s.settlements.Add(object)
		case areaRadiiM[placeType] > 0:
			err = s.districts.Add(object)
		case isStreet(object.tags) || hasAddress(object.tags):
			err = s.streets.Add(object)
		}
		if object.tags.Find("addr:city") != "" {
			err = errors.Join(err, s.cityAddresses.Add(object))
		}
		if err != nil {
			return nil, fmt.Errorf("index the object at lat %v, lng %v: %w", object.point.Lat(), object.point.Lon(), err)
		}
	}
	return s, nil
}

// getLocality returns the town in the object's label.
func (s *surroundings) getLocality(object mapObject) string {
	if city := object.tags.Find("addr:city"); city != "" {
		return city
	}
	if city := s.getNeighborsCity(object.point, maxNeighborDistanceM); city != "" {
		return city
	}
	if nearest := findNearest(s.settlements, object.point, 1, maxSettlementDistanceM); len(nearest) > 0 {
		return nearest[0].tags.Find("name")
	}
	return s.getNeighborsCity(object.point, areaRadiiM["village"])
}

// getNeighborsCity returns the commonest addr:city among the nearest objects that have one.
func (s *surroundings) getNeighborsCity(point orb.Point, maxDistanceM float64) string {
	commonest, counts := "", map[string]int{}
	for _, neighbor := range findNearest(s.cityAddresses, point, neighborCount, maxDistanceM) {
		city := neighbor.tags.Find("addr:city")
		if counts[city]++; counts[city] > counts[commonest] {
			commonest = city
		}
	}
	return commonest
}

// listNearbyTokens returns the tokens of the settlements and districts around point.
func (s *surroundings) listNearbyTokens(point orb.Point) []string {
	var names []string
	for _, tree := range []*quadtree.Quadtree{s.settlements, s.districts} {
		for _, area := range findNearest(tree, point, nearbyAreaCount, maxSettlementDistanceM) {
			if geo.Distance(point, area.point) <= areaRadiiM[area.tags.Find("place")] {
				names = append(append(names, area.tags.Find("name")), listAlternativeNames(area.tags)...)
			}
		}
	}
	return tokenizeText(strings.Join(names, " "))
}

func (s *surroundings) getNearestStreetName(point orb.Point) string {
	if nearest := findNearest(s.streets, point, 1, maxStreetDistanceM); len(nearest) > 0 {
		return cmp.Or(getAddressStreet(nearest[0].tags), nearest[0].tags.Find("name"))
	}
	return ""
}

// findNearest returns up to count objects, nearest first. It measures in degrees, so its reach to
// the east and west is less than maxDistanceM away from the equator.
func findNearest(tree *quadtree.Quadtree, point orb.Point, count int, maxDistanceM float64) []*mapObject {
	var objects []*mapObject
	for _, pointer := range tree.KNearest(nil, point, count, maxDistanceM/metersPerDegree) {
		objects = append(objects, pointer.(*mapObject))
	}
	return objects
}
