package sampletown

import (
	"maps"
	"slices"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const (
	firstHouseNumber = 10
	houseSpacingM    = 45
	houseSetbackM    = 16
	// riverClearanceM keeps houses off the river, its meadows and its bridges.
	riverClearanceM = 330
)

// landmark stands beside a road, at a fraction of the road's length. side is 1 for the right and -1 for the left.
type landmark struct {
	name, key, value string
	roadName         string
	fraction, side   float64
	hasCarPark       bool
}

var landmarks = []landmark{
	{"Alderbrook Library", "amenity", "library", "Quarry Road", 0.66, -1, true},
	{"Alderbrook Town Hall", "amenity", "townhall", "Court Street", 0.5, 1, false},
	{"Alderbrook Station", "railway", "station", "Station Road", 0.42, -1, true},
	{"Alderbrook Medical Center", "amenity", "hospital", "Highland Avenue", 0.2, 1, true},
	{"Northfield School", "amenity", "school", "Northfield Street", 0.35, 1, false},
	{"Meadow Market", "shop", "supermarket", "Meadow Road", 0.5, 1, true},
	{"Willow Pond Café", "amenity", "cafe", "School Street", 0.46, -1, true},
	{"Corner Bakery", "shop", "bakery", "Maple Street", 0.4, 1, false},
	{"St. Anne's Church", "amenity", "place_of_worship", "Chapel Lane", 0.5, 1, false},
	{"Mill Street Pharmacy", "amenity", "pharmacy", "Mill Street", 0.31, 1, false},
	{"Old Mill Museum", "tourism", "museum", "Riverside Drive", 0.7, 1, false},
	{"Westfield Garden Center", "shop", "garden_centre", "Orchard Road", 0.86, -1, true},
	{"Regent Cinema", "amenity", "cinema", "Union Street", 0.6, 1, false},
	{"Lake Alder Marina", "leisure", "marina", "Marina Way", 0.15, 1, true},
	{"Gull Point Lighthouse", "tourism", "attraction", "Lighthouse Lane", 0.25, -1, false},
}

// ListSampleAddresses returns queries that each resolve to one place in the town.
func ListSampleAddresses() []string {
	addresses := []string{"14 Orchard Lane", "Riverside Park"}
	for _, landmark := range landmarks {
		addresses = append(addresses, landmark.name)
	}
	return addresses
}

func (t *town) addLandmarks() {
	t.addNode(orb.Point{800, 300}, tagMap{"place": "town", "name": townName})
	t.addCarPark("Riverside Park parking", "Riverside Drive", 0.45, -1)
	for _, landmark := range landmarks {
		line := t.roadLines[landmark.roadName]
		t.addNode(
			getPointAt(line, planar.Length(line)*landmark.fraction, landmark.side*houseSetbackM),
			tagMap{"name": landmark.name, landmark.key: landmark.value, "addr:street": landmark.roadName, "addr:city": townName},
		)
		if landmark.hasCarPark {
			t.addCarPark(landmark.name+" parking", landmark.roadName, landmark.fraction, landmark.side)
		}
	}
}

// addCarPark adds a surface car park with an aisle that leaves the road and rejoins it.
func (t *town) addCarPark(name, roadName string, fraction, side float64) {
	line := t.roadLines[roadName]
	getPoint := func(alongM, awayM float64) orb.Point {
		return getPointAt(line, planar.Length(line)*fraction+alongM, side*awayM)
	}
	t.addWay(
		orb.LineString{getPoint(-40, 22), getPoint(-40, 65), getPoint(40, 65), getPoint(40, 22), getPoint(-40, 22)},
		tagMap{"amenity": "parking", "parking": "surface", "name": name},
	)
	t.addWay(
		orb.LineString{getPoint(-30, 0), getPoint(-30, 45), getPoint(30, 45), getPoint(30, 0)},
		tagMap{"highway": "service", "service": "parking_aisle"},
	)
}

// addAddresses numbers the houses of every named road, with odd numbers on the left.
func (t *town) addAddresses() {
	riverLine := buildRiverLine()
	for _, roadName := range slices.Sorted(maps.Keys(t.roadLines)) {
		line := t.roadLines[roadName]
		for index := range int(planar.Length(line)/houseSpacingM) - 1 {
			number := firstHouseNumber + index
			side := float64(1 - 2*(number%2))
			point := getPointAt(line, float64((index+1)*houseSpacingM), side*houseSetbackM)
			if planar.DistanceFrom(riverLine, point) > riverClearanceM {
				t.addNode(point, tagMap{"addr:housenumber": strconv.Itoa(number), "addr:street": roadName})
			}
		}
	}
}
