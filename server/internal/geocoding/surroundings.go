package geocoding

import (
	"cmp"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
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
	cityAddresses, settlements, districts, streets objectTree
}

func indexSurroundings(objects []mapObject) *surroundings {
	s := &surroundings{}
	for index := range objects {
		object := &objects[index]
		switch placeType := object.tags.Find("place"); {
		case placeType == "city" || placeType == "town" || placeType == "village":
			s.settlements.addObject(object)
		case areaRadiiM[placeType] > 0:
			s.districts.addObject(object)
		case isStreet(object.tags) || hasAddress(object.tags):
			s.streets.addObject(object)
		}
		if object.tags.Find("addr:city") != "" {
			s.cityAddresses.addObject(object)
		}
	}
	return s
}

// getLocality returns the town in the object's label.
func (s *surroundings) getLocality(object mapObject) string {
	if city := object.tags.Find("addr:city"); city != "" {
		return city
	}
	if city := s.getNeighborsCity(object.point, maxNeighborDistanceM); city != "" {
		return city
	}
	if nearest := s.settlements.findNearest(object.point, 1, maxSettlementDistanceM); len(nearest) > 0 {
		return nearest[0].tags.Find("name")
	}
	return s.getNeighborsCity(object.point, areaRadiiM["village"])
}

// getNeighborsCity returns the commonest addr:city among the nearest objects that have one.
func (s *surroundings) getNeighborsCity(point orb.Point, maxDistanceM float64) string {
	commonest, counts := "", map[string]int{}
	for _, neighbor := range s.cityAddresses.findNearest(point, neighborCount, maxDistanceM) {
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
	for _, tree := range []*objectTree{&s.settlements, &s.districts} {
		for _, area := range tree.findNearest(point, nearbyAreaCount, maxSettlementDistanceM) {
			if geo.Distance(point, area.point) <= areaRadiiM[area.tags.Find("place")] {
				names = append(append(names, area.tags.Find("name")), listAlternativeNames(area.tags)...)
			}
		}
	}
	return tokenizeText(strings.Join(names, " "))
}

func (s *surroundings) getNearestStreetName(point orb.Point) string {
	if nearest := s.streets.findNearest(point, 1, maxStreetDistanceM); len(nearest) > 0 {
		return cmp.Or(getAddressStreet(nearest[0].tags), nearest[0].tags.Find("name"))
	}
	return ""
}
